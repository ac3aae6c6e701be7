import { TEMPORARY_DIRECTORY, type FilePath, type FileStore } from '@/services/FileStore'
import { createUuid } from '@/utils/uuid'
import { BackupError } from '../BackupError'

export async function requireFreeSpace(
  fileStore: FileStore,
  requiredByteCount: number
): Promise<void> {
  const freeByteCount = await fileStore.getFreeByteCount()
  if (freeByteCount >= requiredByteCount) return
  throw new BackupError(
    { reason: 'insufficientSpace', missingByteCount: requiredByteCount - freeByteCount },
    `requiredByteCount ${requiredByteCount} exceeds freeByteCount ${freeByteCount}`
  )
}

export async function runInTemporaryDirectory<Result>(
  fileStore: FileStore,
  operation: (directory: FilePath) => Promise<Result>
): Promise<Result> {
  const directory = `${TEMPORARY_DIRECTORY}/${createUuid()}`
  try {
    return await operation(directory)
  } finally {
    // The next launch deletes what remains, so a failure here must not replace the operation's result.
    await fileStore.deletePath(directory).catch(() => undefined)
  }
}
