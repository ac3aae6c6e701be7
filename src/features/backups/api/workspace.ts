import type { FilePath, FileStore } from '@/services/FileStore'
import { createTemporaryPath, deleteTemporaryPath } from '@/services/temporaryFiles'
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
  const directory = createTemporaryPath()
  try {
    return await operation(directory)
  } finally {
    await deleteTemporaryPath(fileStore, directory)
  }
}
