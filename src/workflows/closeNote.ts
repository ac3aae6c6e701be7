import { deleteUnreferencedAssets } from '@/database/assets'
import type { NoteSession } from '@/features/notes/session/createNoteSession'
import { getSessionRegistry } from '@/features/notes/session/sessionRegistry'
import { waitForState } from '@/utils/waitForState'

/** Ends the session and deletes the assets that only its undo history needed. Shows its own failures. */
export function closeNote(session: NoteSession): Promise<void> {
  const { database, services, notices } = session.runtime
  const { enqueueTransition, openSessions, unsavedSessions } = getSessionRegistry(session.runtime)
  openSessions.delete(session)
  session.closeSession()
  return enqueueTransition(async () => {
    if (!(await database.flushWrites())) {
      unsavedSessions.set(session.noteId, session)
      void waitForState(database.writeStatus, ({ failure }) => !failure).then(() =>
        unsavedSessions.delete(session.noteId)
      )
    } else if (openSessions.size === 0) {
      await deleteUnreferencedAssets(database, services.fileStore)
    }
  }).catch(notices.reportError)
}
