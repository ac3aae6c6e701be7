import { TEMPORARY_DIRECTORY, type FilePath } from '@/services/FileStore'
import { StorageFullError } from '@/services/StorageFullError'
import { getErrorMessage } from '@/utils/getErrorMessage'
import { getParentDirectory } from '@/utils/pathSegments'

export type FileSystem = Pick<
  typeof import('@dr.pogodin/react-native-fs'),
  | 'CachesDirectoryPath'
  | 'DocumentDirectoryPath'
  | 'appendFile'
  | 'copyFile'
  | 'exists'
  | 'getFSInfo'
  | 'mkdir'
  | 'moveFile'
  | 'read'
  | 'readDir'
  | 'readFile'
  | 'stat'
  | 'unlink'
  | 'writeFile'
>

/** Under the system's document directory. Holds the database and every file that is not temporary. */
export const DATA_DIRECTORY_NAME = 'data'

/** File systems refuse writes before their reported free space is zero. */
const FULL_DISK_MARGIN_BYTE_COUNT = 16 * 1024 ** 2

/** Maps relative paths to the app's directories, whose absolute paths change with each iOS update of the app. */
export interface Sandbox {
  createDataDirectory(): Promise<void>
  getAbsolutePath(path: FilePath): string
  getFileUri(path: FilePath): string
  /** Deletes a file, or a directory recursively. Resolves if `path` is missing. */
  deletePath(path: FilePath): Promise<void>
  /** Creates the parent directory, then runs `writeFile`. `byteCount` is the size of the output, where known. */
  runWrite<Result>(
    path: FilePath,
    writeFile: (absolutePath: string) => Promise<Result>,
    byteCount?: number
  ): Promise<Result>
  /** Returns a `StorageFullError` if a full disk explains `error`, otherwise `error` itself. */
  classifyWriteError(error: unknown, byteCount?: number): Promise<unknown>
}

export function createSandbox(fileSystem: FileSystem): Sandbox {
  const dataDirectory = `${fileSystem.DocumentDirectoryPath}/${DATA_DIRECTORY_NAME}`

  function getAbsolutePath(path: FilePath): string {
    const segments = path.split('/')
    if (segments.some((segment) => segment === '' || segment === '.' || segment === '..')) {
      throw new Error(`path "${path}" is not a normalized relative path`)
    }
    return `${segments[0] === TEMPORARY_DIRECTORY ? fileSystem.CachesDirectoryPath : dataDirectory}/${path}`
  }

  // No library has a code for a full disk, and iOS reports any failed write as ENOENT.
  async function classifyWriteError(error: unknown, byteCount = 0): Promise<unknown> {
    const message = getErrorMessage(error)
    const isFull =
      /ENOSPC|No space left|disk is full/.test(message) ||
      (await fileSystem.getFSInfo()).freeSpace < byteCount + FULL_DISK_MARGIN_BYTE_COUNT
    return isFull ? new StorageFullError(message) : error
  }

  return {
    getAbsolutePath,
    classifyWriteError,
    createDataDirectory: () =>
      fileSystem.mkdir(dataDirectory, { NSURLIsExcludedFromBackupKey: true }),
    getFileUri: (path) =>
      `file://${getAbsolutePath(path).split('/').map(encodeURIComponent).join('/')}`,
    async deletePath(path) {
      const absolutePath = getAbsolutePath(path)
      try {
        await fileSystem.unlink(absolutePath)
      } catch (error) {
        if (await fileSystem.exists(absolutePath)) throw error
      }
    },
    async runWrite(path, writeFile, byteCount) {
      const absolutePath = getAbsolutePath(path)
      try {
        await fileSystem.mkdir(getParentDirectory(absolutePath))
        return await writeFile(absolutePath)
      } catch (error) {
        throw await classifyWriteError(error, byteCount)
      }
    },
  }
}
