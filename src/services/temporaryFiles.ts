import { createUuid } from '@/utils/uuid'
import { TEMPORARY_DIRECTORY, type FilePath, type FileStore } from './FileStore'

export function createTemporaryPath(): FilePath {
  return `${TEMPORARY_DIRECTORY}/${createUuid()}`
}

/** Never rejects, so it cannot replace an operation's result. The next launch deletes what remains. */
export function deleteTemporaryPath(fileStore: FileStore, path: FilePath): Promise<void> {
  return fileStore.deletePath(path).catch(() => undefined)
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
