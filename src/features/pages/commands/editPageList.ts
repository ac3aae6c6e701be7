import { DEFAULT_PAGE_SIZE } from '@/features/notes/api/createNote'
import type { NoteSession } from '@/features/notes/session/createNoteSession'
import { getWritableWidth } from '@/ink/layout/pageLayout'
import type { Page, PageBackground } from '@/types/entities'
import type { Size } from '@/types/geometry'
import { moveItem } from '@/utils/moveItem'
import { buildPageMove } from '../api/pageStatements'
import { findPageIndex, getPageList } from '../stores/pageList'
import { splicePages, type DependentEdit } from './splicePages'

type PaperBackground = Exclude<PageBackground, 'pdf'>

function createPaperPage(session: NoteSession, background: PaperBackground, size: Size): Page {
  const id = session.runtime.database.allocateId('pages')
  return { id, noteId: session.noteId, background, ...size, marginWidth: 0, pdf: null }
}

/** Inserts a page after `previousPageId`, with the same writable size, so the zoom still fits. */
export function addPage(
  session: NoteSession,
  background: PaperBackground,
  previousPageId = getPageList(session).store.getState().currentPageId
): void {
  const { pages } = getPageList(session).store.getState()
  const previousIndex = findPageIndex(pages, previousPageId)
  const previousPage = pages[previousIndex]
  const size = { width: getWritableWidth(previousPage), height: previousPage.height }
  const page = createPaperPage(session, background, size)
  splicePages(session, { index: previousIndex + 1, removedPages: [], insertedPages: [page] })
}

/** A note always has a page, so an empty one replaces the only page. */
export function deletePage(
  session: NoteSession,
  index: number,
  dependentEdit?: DependentEdit
): void {
  const { pages } = getPageList(session).store.getState()
  const insertedPages =
    pages.length === 1 ? [createPaperPage(session, 'grid', DEFAULT_PAGE_SIZE)] : []
  splicePages(session, { index, removedPages: [pages[index]], insertedPages }, dependentEdit)
}

export function movePage(session: NoteSession, fromIndex: number, toIndex: number): void {
  if (fromIndex === toIndex) return
  const { store } = getPageList(session)

  function applyMove(sourceIndex: number, targetIndex: number): void {
    session.saveEdit([buildPageMove(session.noteId, sourceIndex, targetIndex)], ['search'])
    store.setState(({ pages }) => ({ pages: moveItem(pages, sourceIndex, targetIndex) }))
  }

  session.history.executeCommand({
    applyEdit: () => applyMove(fromIndex, toIndex),
    revertEdit: () => applyMove(toIndex, fromIndex),
  })
}
