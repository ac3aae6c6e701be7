import { createFileStore } from '@/platform/storage/createFileStore'
import { createSandbox } from '@/platform/storage/createSandbox'
import { getParentDirectory } from '@/utils/pathSegments'
import { createFakeDisk } from '../../fakes/createFakeDisk'

export function createNativeError(code: string, message = code) {
  return Object.assign(new Error(message), { code })
}

/** @dr.pogodin/react-native-fs in memory, with the faults that it has on `systemName`. */
function createFileSystemDouble(systemName, disk) {
  const files = new Map<string, Buffer>()
  const directories = new Set(['/app/Documents', '/app/Caches'])
  const isIos = systemName === 'ios'

  function getFile(path) {
    if (!files.has(path))
      throw createNativeError('ENOENT', `ENOENT: no such file or directory, open '${path}'`)
    return files.get(path)
  }

  function setFile(path, bytes) {
    if (!directories.has(getParentDirectory(path))) throw createNativeError('ENOENT')
    files.set(path, bytes)
  }

  function assertFreeSpace() {
    if (!disk.isFull) return
    throw isIos
      ? createNativeError('ENOENT')
      : createNativeError('RNFS', 'write failed: ENOSPC (No space left on device)')
  }

  function copyFile(sourcePath, destinationPath) {
    if (isIos && files.has(destinationPath)) throw createNativeError('NSCocoaErrorDomain:516')
    setFile(destinationPath, getFile(sourcePath))
  }

  const listPaths = () => [...files.keys(), ...directories]

  const fileSystem = {
    files,
    directories,
    excludedDirectories: [],
    DocumentDirectoryPath: '/app/Documents',
    CachesDirectoryPath: '/app/Caches',
    exists: async (path) => listPaths().includes(path),
    stat: async (path) => ({ size: getFile(path).length }),
    getFSInfo: async () => ({ freeSpace: disk.isFull ? 0 : disk.freeByteCount }),
    async mkdir(path, options?) {
      for (let directory = path; directory; directory = getParentDirectory(directory))
        directories.add(directory)
      if (options?.NSURLIsExcludedFromBackupKey) fileSystem.excludedDirectories.push(path)
    },
    readFile: async (path, encoding) => getFile(path).toString(encoding),
    async read(path, length, position, encoding) {
      const file = getFile(path)
      if (!isIos && position >= file.length) throw createNativeError('RNFS', 'length=-1')
      return file
        .subarray(position, isIos && length === 0 ? undefined : position + length)
        .toString(encoding)
    },
    async readDir(directory) {
      if (!directories.has(directory)) throw createNativeError('RNFS', 'Folder does not exist')
      return listPaths()
        .filter((path) => getParentDirectory(path) === directory)
        .map((path) => ({
          path,
          name: path.slice(directory.length + 1),
          size: files.get(path)?.length ?? 0,
          isDirectory: () => directories.has(path),
        }))
    },
    async writeFile(path, content, encoding) {
      assertFreeSpace()
      setFile(path, Buffer.from(content, encoding))
    },
    async appendFile(path, content, encoding) {
      assertFreeSpace()
      setFile(
        path,
        Buffer.concat([files.get(path) ?? Buffer.alloc(0), Buffer.from(content, encoding)])
      )
    },
    async copyFile(sourcePath, destinationPath) {
      assertFreeSpace()
      copyFile(sourcePath, destinationPath)
    },
    async moveFile(sourcePath, destinationPath) {
      copyFile(sourcePath, destinationPath)
      files.delete(sourcePath)
    },
    async unlink(rootPath) {
      if (!listPaths().includes(rootPath)) throw createNativeError('ENOENT')
      for (const path of listPaths().filter((path) => `${path}/`.startsWith(`${rootPath}/`))) {
        files.delete(path)
        directories.delete(path)
      }
    },
  }
  return fileSystem
}

/** The device's storage adapters over the double. */
export function createDeviceStorage(systemName = 'ios', disk = createFakeDisk()) {
  const fileSystem = createFileSystemDouble(systemName, disk)
  const sandbox = createSandbox(fileSystem)
  return { disk, fileSystem, sandbox, fileStore: createFileStore(fileSystem, sandbox) }
}
