import { getNote } from '@/features/notes/api/getNote'
import { createNoteSession, type NoteSession } from '@/features/notes/session/createNoteSession'
import { listPages } from '@/features/pages/api/listPages'
import { getPageList } from '@/features/pages/stores/pageList'
import type { EditorParams } from '@/navigation/types'
import type { Runtime } from '@/runtime/Runtime'

export async function openNote(
  runtime: Runtime,
  { noteId, pageId }: EditorParams
): Promise<NoteSession> {
  const [note, pages] = await Promise.all([getNote(runtime, noteId), listPages(runtime, noteId)])
  const session = createNoteSession(runtime, note)
  const currentPage =
    pages.find((page) => page.id === pageId) ??
    pages[Math.min(note.lastPageIndex, pages.length - 1)]
  getPageList(session).store.setState({ pages, currentPageId: currentPage.id })
  return session
}
