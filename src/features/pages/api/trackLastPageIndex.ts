import type { NoteSession } from '@/features/notes/session/createNoteSession'
import { getNoteLayout } from '@/features/notes/session/noteLayout'
import { findPageIndex, getPageList } from '../stores/pageList'

/** Scrolling through a deck writes once, after it has stopped. */
const LAST_PAGE_SAVE_DELAY_MS = 500

/** Keeps the note's `lastPageIndex` at the current page until the session closes. */
export function trackLastPageIndex(session: NoteSession): void {
  const pageList = getPageList(session)
  const layout = getNoteLayout(session)
  let saveTimer: ReturnType<typeof setTimeout> | undefined

  function saveLastPageIndex(): void {
    clearTimeout(saveTimer)
    const { pages, currentPageId } = pageList.store.getState()
    const lastPageIndex = findPageIndex(pages, currentPageId)
    if (lastPageIndex >= 0 && lastPageIndex !== layout.store.getState().lastPageIndex) {
      layout.updateLayout({ lastPageIndex })
    }
  }

  session.onClose(
    pageList.store.subscribe(() => {
      clearTimeout(saveTimer)
      saveTimer = setTimeout(saveLastPageIndex, LAST_PAGE_SAVE_DELAY_MS)
    })
  )
  session.onClose(saveLastPageIndex)
}
