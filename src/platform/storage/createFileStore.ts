import { fromByteArray, toByteArray } from 'base64-js'
import type { FileEntry, FilePath, FileStore } from '@/services/FileStore'
import { clampNumber } from '@/utils/clampNumber'
import type { FileSystem, Sandbox } from './createSandbox'

/** Content crosses to native code as base64. Chunks bound the memory and the JavaScript time of each conversion. */
export const CHUNK_BYTE_COUNT = 192 * 1024

export function createFileStore(fileSystem: FileSystem, sandbox: Sandbox): FileStore {
  async function getByteSize(path: FilePath): Promise<number | null> {
    const absolutePath = sandbox.getAbsolutePath(path)
    return (await fileSystem.exists(absolutePath))
      ? (await fileSystem.stat(absolutePath)).size
      : null
  }

  async function listFiles(directory: FilePath): Promise<FileEntry[]> {
    const absolutePath = sandbox.getAbsolutePath(directory)
    if (!(await fileSystem.exists(absolutePath))) return []
    const entries = (await fileSystem.readDir(absolutePath)).map(async (item) => {
      const path = `${directory}/${item.name}`
      return item.isDirectory() ? listFiles(path) : [{ path, byteSize: item.size }]
    })
    return (await Promise.all(entries)).flat()
  }

  function writeChunks(
    path: FilePath,
    bytes: Uint8Array,
    firstOperation: 'writeFile' | 'appendFile'
  ): Promise<void> {
    async function writeAllChunks(absolutePath: string): Promise<void> {
      for (let offset = 0; offset === 0 || offset < bytes.length; offset += CHUNK_BYTE_COUNT) {
        const chunk = fromByteArray(bytes.subarray(offset, offset + CHUNK_BYTE_COUNT))
        await fileSystem[offset === 0 ? firstOperation : 'appendFile'](
          absolutePath,
          chunk,
          'base64'
        )
      }
    }
    return sandbox.runWrite(path, writeAllChunks, bytes.length)
  }

  async function transferFile(
    sourcePath: FilePath,
    destinationPath: FilePath,
    operation: 'moveFile' | 'copyFile'
  ): Promise<void> {
    const source = sandbox.getAbsolutePath(sourcePath)
    // Rejects for a missing source before the destination is deleted.
    const { size } = await fileSystem.stat(source)
    if (sourcePath === destinationPath) return
    // iOS refuses an existing destination.
    await sandbox.deletePath(destinationPath)
    await sandbox.runWrite(
      destinationPath,
      (destination) => fileSystem[operation](source, destination),
      size
    )
  }

  return {
    getByteSize,
    listFiles,
    async readBytes(path, range) {
      const absolutePath = sandbox.getAbsolutePath(path)
      const { size } = await fileSystem.stat(absolutePath)
      const startOffset = range?.offset ?? 0
      // Android rejects a read at the end of the file, and iOS reads all of it for a length of 0.
      const bytes = new Uint8Array(clampNumber(size - startOffset, 0, range?.length ?? size))
      for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTE_COUNT) {
        const length = Math.min(CHUNK_BYTE_COUNT, bytes.length - offset)
        const chunk = await fileSystem.read(absolutePath, length, startOffset + offset, 'base64')
        bytes.set(toByteArray(chunk), offset)
      }
      return bytes
    },
    writeBytes: (path, bytes) => writeChunks(path, bytes, 'writeFile'),
    appendBytes: (path, bytes) => writeChunks(path, bytes, 'appendFile'),
    readText: async (path) => fileSystem.readFile(sandbox.getAbsolutePath(path), 'utf8'),
    writeText: (path, text) =>
      sandbox.runWrite(
        path,
        (absolutePath) => fileSystem.writeFile(absolutePath, text, 'utf8'),
        text.length
      ),
    moveFile: (sourcePath, destinationPath) =>
      transferFile(sourcePath, destinationPath, 'moveFile'),
    copyFile: (sourcePath, destinationPath) =>
      transferFile(sourcePath, destinationPath, 'copyFile'),
    deletePath: sandbox.deletePath,
    getFreeByteCount: async () => (await fileSystem.getFSInfo()).freeSpace,
  }
}
