import { deleteOrphanedFiles, deleteUnreferencedAssets } from '@/database/assets'
import { recoverInterruptedRecordings } from '@/features/recordings/api/recoverInterruptedRecordings'
import type { Runtime } from '@/runtime/Runtime'
import { TEMPORARY_DIRECTORY } from '@/services/FileStore'
import { deleteOrphanedSnapshots } from './deleteOrphanedSnapshots'
import { deleteIncompleteEntities } from './deleteIncompleteEntities'

/**
 * Completes what the previous launch left unfinished. It runs before any screen, so no import is
 * running and no note is open. A step that fails is reported and runs again at the next launch.
 */
export async function runStartupRecovery(runtime: Runtime): Promise<void> {
  const { database, notices } = runtime
  const { fileStore } = runtime.services
  const steps = [
    // First, since it can free the space that the other steps need.
    () => fileStore.deletePath(TEMPORARY_DIRECTORY),
    () => deleteIncompleteEntities(runtime),
    () => deleteUnreferencedAssets(database, fileStore),
    () => deleteOrphanedFiles(database, fileStore),
    () => deleteOrphanedSnapshots(runtime),
    // Last, since it goes on in the background and writes files before their rows.
    () => recoverInterruptedRecordings(runtime),
  ]
  for (const runStep of steps) await runStep().catch(notices.reportError)
}
