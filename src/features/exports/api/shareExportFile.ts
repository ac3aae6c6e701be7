import { getNoteTemporaryDirectory } from '@/database/filePaths'
import { getLock } from '@/features/lock/stores/lock'
import type { Runtime } from '@/runtime/Runtime'
import type { FilePath } from '@/services/FileStore'
import { deleteTemporaryPath } from '@/services/temporaryFiles'
import { throwIfAborted } from '@/utils/cancellation'
import { createUuid } from '@/utils/uuid'

/** Android reports the selection of a share target, not the end of its read. */
export const ANDROID_SHARE_RETENTION_MS = 15 * 60_000

export type ShareResult = 'shared' | 'cancelled'

interface ExportFile {
  /** Deleting this note also deletes the file. */
  noteId: number
  /** From `buildExportFileName`. */
  fileName: string
  mimeType: string
  writeFile: (outputPath: FilePath) => Promise<void>
  signal?: AbortSignal
}

export function getExportDirectory(noteId: number): FilePath {
  return `${getNoteTemporaryDirectory(noteId)}/exports`
}

/** Writes a temporary file, offers it in the share sheet and deletes it, also after a failure or cancellation. */
export async function shareExportFile(
  runtime: Runtime,
  { noteId, fileName, mimeType, writeFile, signal }: ExportFile
): Promise<ShareResult> {
  const { appLifecycle, fileStore, shareSheet } = runtime.services
  const outputDirectory = `${getExportDirectory(noteId)}/${createUuid()}`
  const outputPath = `${outputDirectory}/${fileName}`

  const deleteOutput = (): Promise<void> => deleteTemporaryPath(fileStore, outputDirectory)

  let result: ShareResult = 'cancelled'
  try {
    await writeFile(outputPath)
    throwIfAborted(signal)
    // The app can lock during a long export, and the share sheet would open above the Lock screen.
    await getLock(runtime).waitUntilUnlocked()
    result = await shareSheet.shareFile(outputPath, mimeType)
  } finally {
    if (result === 'shared' && appLifecycle.systemName === 'android') {
      const timer = setTimeout(deleteOutput, ANDROID_SHARE_RETENTION_MS)
      runtime.onDispose(() => clearTimeout(timer))
    } else {
      await deleteOutput()
    }
  }
  await getLock(runtime).waitUntilUnlocked()
  return result
}
