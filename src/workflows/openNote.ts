import { getNote } from '@/features/notes/api/getNote'
import { createNoteSession, type NoteSession } from '@/features/notes/session/createNoteSession'
import { getNoteLayout } from '@/features/notes/session/noteLayout'
import { getSessionRegistry } from '@/features/notes/session/sessionRegistry'
import { listPages } from '@/features/pages/api/listPages'
import { trackLastPageIndex } from '@/features/pages/api/trackLastPageIndex'
import { getPageList } from '@/features/pages/stores/pageList'
import type { EditorParams } from '@/navigation/types'
import type { Runtime } from '@/runtime/Runtime'
import type { Note, Page } from '@/types/entities'

async function loadNote(runtime: Runtime, noteId: number): Promise<[Note, readonly Page[]]> {
  const unsavedSession = getSessionRegistry(runtime).unsavedSessions.get(noteId)
  if (!unsavedSession) return Promise.all([getNote(runtime, noteId), listPages(runtime, noteId)])
  return [
    { ...(await getNote(runtime, noteId)), ...getNoteLayout(unsavedSession).store.getState() },
    getPageList(unsavedSession).store.getState().pages,
  ]
}

/** The caller passes the session to `closeNote`. */
export function openNote(runtime: Runtime, { noteId, pageId }: EditorParams): Promise<NoteSession> {
  const { enqueueTransition, openSessions } = getSessionRegistry(runtime)
  return enqueueTransition(async () => {
    const [note, pages] = await loadNote(runtime, noteId)
    const session = createNoteSession(runtime, note)
    const currentPage =
      pages.find((page) => page.id === pageId) ??
      pages[Math.min(note.lastPageIndex, pages.length - 1)]
    getPageList(session).store.setState({ pages, currentPageId: currentPage.id })
    trackLastPageIndex(session)
    openSessions.add(session)
    return session
  })
}
