import { extractBackup, type RestorePrompts } from '@/features/backups/api/extractBackup'
import { importBackup, type RestoreSummary } from '@/features/backups/api/importBackup'
import { reportMissingAssets } from '@/features/backups/utils/reportMissingAssets'
import { getPdfTextIndexer } from '@/features/documents/stores/pdfTextIndexer'
import type { Runtime } from '@/runtime/Runtime'
import { runInTemporaryDirectory } from '@/services/temporaryFiles'
import { CancellationError } from '@/utils/cancellation'
import { pickFile } from './pickFile'
import { deleteIncompleteEntities } from './deleteIncompleteEntities'

/** Asks for a backup file and adds its notes to the library, all or none. */
export async function restoreBackup(
  runtime: Runtime,
  prompts: RestorePrompts
): Promise<RestoreSummary> {
  const { fileStore } = runtime.services
  const pickResult = await pickFile(runtime, 'backup')
  if (pickResult.status === 'cancelled') throw new CancellationError()
  if (pickResult.status !== 'picked')
    throw new Error(`pickFile returned status ${pickResult.status}`)

  return runInTemporaryDirectory(fileStore, async (directory) => {
    const backup = await extractBackup(runtime, pickResult.path, directory, prompts).finally(() =>
      fileStore.deletePath(pickResult.path)
    )
    const summary = await prompts.runOperation(
      runtime.i18n.t('backup.restoring'),
      async (options) => {
        // An earlier rollback can have failed, and this restore's last batch clears the whole journal.
        await deleteIncompleteEntities(runtime)
        try {
          return await importBackup(runtime, backup, options)
        } catch (error) {
          await deleteIncompleteEntities(runtime)
          throw error
        }
      }
    )
    void getPdfTextIndexer(runtime).resumeIndexing()
    reportMissingAssets(runtime, backup.manifest)
    return summary
  })
}
