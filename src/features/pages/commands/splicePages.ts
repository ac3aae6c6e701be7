import type { QueryTopic } from '@/database/QueryTopic'
import type { Statement } from '@/database/statements'
import { commitNoteEdit } from '@/features/notes/api/commitNoteEdit'
import type { NoteSession } from '@/features/notes/session/createNoteSession'
import type { Page } from '@/types/entities'
import { memoizeByScope } from '@/utils/memoizeByScope'
import { buildPageDeletion, buildPageRestoration } from '../api/deletedPageStatements'
import { buildIndexShift, buildPageInserts } from '../api/pageStatements'
import { getPageList } from '../stores/pageList'

const SPLICE_TOPICS: readonly QueryTopic[] = ['ideas', 'search']

/** Replaces `removedPages`, which start at `index`, with `insertedPages`. */
export interface PageSplice {
  index: number
  removedPages: readonly Page[]
  insertedPages: readonly Page[]
}

/** An edit to other pages that shares a splice's batch and undo step. Each method saves the splice's statements with its own. */
export interface DependentEdit {
  applyAndSave: NoteSession['saveEdit']
  revertAndSave: NoteSession['saveEdit']
}

/** The pages that an undo or redo can restore, by id. */
export const getDeletedPages = memoizeByScope((_session: NoteSession) => new Map<number, Page>())

function listIds(pages: readonly Page[]): number[] {
  return pages.map((page) => page.id)
}

function buildSpliceStatements(
  noteId: number,
  { index, removedPages, insertedPages }: PageSplice,
  insertions = buildPageInserts(insertedPages, index)
): Statement[] {
  return [
    ...buildPageDeletion(listIds(removedPages)),
    buildIndexShift(noteId, index, insertedPages.length - removedPages.length),
    ...insertions,
  ]
}

function showSplice(
  session: NoteSession,
  { index, removedPages, insertedPages }: PageSplice
): void {
  const deletedPages = getDeletedPages(session)
  for (const page of removedPages) deletedPages.set(page.id, page)
  for (const page of insertedPages) deletedPages.delete(page.id)

  const { store, showPage } = getPageList(session)
  const pages = [...store.getState().pages]
  pages.splice(index, removedPages.length, ...insertedPages)
  if (insertedPages.length === 0 && !deletedPages.has(store.getState().currentPageId)) {
    return store.setState({ pages })
  }
  const pageId = pages[Math.min(index, pages.length - 1)].id
  store.setState({ pages, currentPageId: pageId })
  showPage({ pageId })
}

/** Saves and shows a splice whose inserted pages were deleted earlier. */
function restoreSplice(
  session: NoteSession,
  splice: PageSplice,
  saveEdit = session.saveEdit
): void {
  const restorations = buildPageRestoration(listIds(splice.insertedPages))
  saveEdit(buildSpliceStatements(session.noteId, splice, restorations), SPLICE_TOPICS)
  showSplice(session, splice)
}

/** Shows a splice whose batch is already queued or committed, and makes it undoable. */
function executeSavedSplice(
  session: NoteSession,
  splice: PageSplice,
  dependentEdit?: DependentEdit
): void {
  const { index, removedPages, insertedPages } = splice
  let wasReverted = false
  session.history.executeCommand({
    applyEdit() {
      if (wasReverted) restoreSplice(session, splice, dependentEdit?.applyAndSave)
      else showSplice(session, splice)
    },
    revertEdit() {
      wasReverted = true
      restoreSplice(
        session,
        { index, removedPages: insertedPages, insertedPages: removedPages },
        dependentEdit?.revertAndSave
      )
    },
  })
}

/** Applies `splice` at once. Its inserted pages are new. */
export function splicePages(
  session: NoteSession,
  splice: PageSplice,
  dependentEdit?: DependentEdit
): void {
  const saveEdit = dependentEdit?.applyAndSave ?? session.saveEdit
  saveEdit(buildSpliceStatements(session.noteId, splice), SPLICE_TOPICS)
  executeSavedSplice(session, splice, dependentEdit)
}

/** Applies `splice` only once it is committed, in one batch after `leadingStatements`. Rejects without any change. */
export async function commitPageSplice(
  session: NoteSession,
  splice: PageSplice,
  leadingStatements: readonly Statement[]
): Promise<void> {
  const { runtime, noteId } = session
  const statements = [...leadingStatements, ...buildSpliceStatements(noteId, splice)]
  await commitNoteEdit(runtime, noteId, statements, { topics: SPLICE_TOPICS, mode: 'once' })
  executeSavedSplice(session, splice)
}
