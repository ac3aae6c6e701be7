import { listIdeaContinuationPageIds } from '@/features/drawing/api/listIdeaContinuationPageIds'
import { getInkEditor } from '@/features/drawing/stores/inkEditor'
import { getPageContents } from '@/features/drawing/stores/pageContents'
import { getToolController } from '@/features/drawing/stores/toolController'
import type { NoteSession } from '@/features/notes/session/createNoteSession'
import { isSessionOpen } from '@/features/notes/session/sessionRegistry'
import { deletePage } from '@/features/pages/commands/editPageList'
import { findPageIndex, getPageList } from '@/features/pages/stores/pageList'
import { waitForState } from '@/utils/waitForState'

/** Deletes a page and keeps its content in memory: an undo shows the page before its rows are back. */
export async function deleteLoadedPage(session: NoteSession, pageId: number): Promise<void> {
  const { database, notices, i18n } = session.runtime
  const pageContents = getPageContents(session.runtime)
  const releasePage = pageContents.retainPage(pageId)
  session.onClose(() => {
    void waitForState(database.writeStatus, ({ failure }) => !failure).then(releasePage)
  })
  const content = await pageContents.loadPage(pageId)
  const continuationPageIds = await listIdeaContinuationPageIds(session.runtime, pageId)
  await Promise.all(continuationPageIds.map(pageContents.loadPage))

  const index = findPageIndex(getPageList(session).store.getState().pages, pageId)
  if (index < 0 || !isSessionOpen(session)) return
  getToolController(session).finishGesture()
  deletePage(session, index, getInkEditor(session).createIdeaReassignment(content))
  notices.showNotice({
    tone: 'info',
    message: i18n.t('editor.pages.deleted'),
    detail: i18n.t('editor.pages.deletedDetail'),
  })
}
