import { deleteUnreferencedAssets } from '@/database/assets'
import { deletePageSnapshots } from '@/features/canvas/snapshots/snapshotFiles'
import { getPageContents } from '@/features/drawing/stores/pageContents'
import type { NoteSession } from '@/features/notes/session/createNoteSession'
import { getSessionRegistry } from '@/features/notes/session/sessionRegistry'
import { buildDeletedPageRelease } from '@/features/pages/api/deletedPageStatements'
import { getDeletedPages } from '@/features/pages/commands/splicePages'
import { waitForState } from '@/utils/waitForState'

async function releaseDeletedPages(session: NoteSession): Promise<void> {
  const { runtime, noteId } = session
  const pagesById = getDeletedPages(session)
  runtime.database
    .commitBatch(buildDeletedPageRelease([...pagesById.keys()]), { noteId })
    .catch(runtime.notices.reportError)
  for (const page of pagesById.values()) {
    getPageContents(runtime).forgetPage(page.id)
    await deletePageSnapshots(runtime, page)
  }
}

/** Ends the session and deletes the rows and files that only its undo history needed. Shows its own failures. */
export function closeNote(session: NoteSession): Promise<void> {
  const { database, services, notices } = session.runtime
  const { enqueueTransition, openSessions, unsavedSessions } = getSessionRegistry(session.runtime)
  openSessions.delete(session)
  session.closeSession()
  return enqueueTransition(async () => {
    await releaseDeletedPages(session).catch(notices.reportError)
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
