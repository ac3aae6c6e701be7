import { sql } from 'kysely'
import { createStatement } from '@/database/statements'
import type { NoteSession } from '@/features/notes/session/createNoteSession'
import { isSessionOpen } from '@/features/notes/session/sessionRegistry'
import { getPageList } from '@/features/pages/stores/pageList'
import type { Page } from '@/types/entities'
import { getWritingMarginWidth } from '../utils/writingMargin'

async function listPageIdsWithMarginContent({ runtime, noteId }: NoteSession): Promise<number[]> {
  const { database } = runtime
  // Rejects while writes wait for storage, since they can hold such content.
  await database.requireSavedWrites()
  const { rows } = await sql<{ id: number }>`
    SELECT id FROM pages WHERE note_id = ${noteId} AND margin_width > 0 AND (
      EXISTS (SELECT 1 FROM strokes WHERE page_id = pages.id AND max_x > pages.width) OR
      EXISTS (SELECT 1 FROM image_items WHERE page_id = pages.id AND x + w > pages.width))
  `.execute(database.query)
  return rows.map((row) => row.id)
}

/** `pages` differs from the current list in margin widths only. */
function applyMarginWidths(session: NoteSession, pages: readonly Page[]): void {
  const { store } = getPageList(session)
  const previousPages = store.getState().pages
  session.saveEdit(
    pages
      .filter((page, index) => page.marginWidth !== previousPages[index].marginWidth)
      .map((page) =>
        createStatement('UPDATE pages SET margin_width = ?, revision = revision + 1 WHERE id = ?', [
          page.marginWidth,
          page.id,
        ])
      )
  )
  store.setState({ pages })
}

/** Adds or removes the margin of every imported page, as one undoable edit. A margin with content stays. */
export async function setWritingMargin(session: NoteSession, isEnabled: boolean): Promise<void> {
  const { notices, i18n } = session.runtime
  const keptPageIds = new Set(isEnabled ? [] : await listPageIdsWithMarginContent(session))
  if (!isSessionOpen(session)) return
  if (keptPageIds.size > 0) {
    const message = i18n.t('editor.margin.kept', { count: keptPageIds.size })
    notices.showNotice({ tone: 'info', message })
  }

  const previousPages = getPageList(session).store.getState().pages
  const pages = previousPages.map((page) => {
    const marginWidth = isEnabled && page.pdf ? getWritingMarginWidth(page) : 0
    const isUnchanged = marginWidth === page.marginWidth || keptPageIds.has(page.id)
    return isUnchanged ? page : { ...page, marginWidth }
  })
  if (pages.every((page, index) => page === previousPages[index])) return
  session.history.executeCommand({
    applyEdit: () => applyMarginWidths(session, pages),
    revertEdit: () => applyMarginWidths(session, previousPages),
  })
}
