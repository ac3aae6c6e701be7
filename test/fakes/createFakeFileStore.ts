import { StorageFullError } from '@/services/StorageFullError'
import { createFakeDisk } from './createFakeDisk'

export function createFakeFileStore(disk = createFakeDisk()) {
  /** Each file is a list of chunks, so that appending takes constant time. */
  const files = new Map<string, Uint8Array[]>()

  function readFile(path: string) {
    const chunks = files.get(path)
    if (!chunks) throw new Error(`path ${path} does not exist`)
    if (chunks.length > 1) chunks.splice(0, Infinity, new Uint8Array(Buffer.concat(chunks)))
    return chunks[0]
  }

  function writeFile(path: string, chunks: Uint8Array[]) {
    disk.beforeWrite(`writeFile ${path}`)
    if (disk.isFull) throw new StorageFullError(`No space left for path ${path}`)
    files.set(path, chunks)
  }

  function listPaths(directory: string) {
    return [...files.keys()].filter((path) => path.startsWith(`${directory}/`))
  }

  return {
    listAllPaths: () => [...files.keys()],
    async readBytes(path, range?) {
      return readFile(path).slice(range?.offset, range && range.offset + range.length)
    },
    writeBytes: async (path, bytes) => writeFile(path, [new Uint8Array(bytes)]),
    appendBytes: async (path, bytes) =>
      writeFile(path, [...(files.get(path) ?? []), new Uint8Array(bytes)]),
    readText: async (path) => new TextDecoder().decode(readFile(path)),
    writeText: async (path, text) => writeFile(path, [new TextEncoder().encode(text)]),
    getByteSize: async (path) => (files.has(path) ? readFile(path).length : null),
    listFiles: async (directory) =>
      listPaths(directory).map((path) => ({ path, byteSize: readFile(path).length })),
    copyFile: async (sourcePath, destinationPath) =>
      writeFile(destinationPath, [readFile(sourcePath)]),
    async moveFile(sourcePath, destinationPath) {
      disk.beforeWrite(`moveFile ${destinationPath}`)
      const bytes = readFile(sourcePath)
      files.delete(sourcePath)
      files.set(destinationPath, [bytes])
    },
    async deletePath(path) {
      disk.beforeWrite(`deletePath ${path}`)
      for (const filePath of [path, ...listPaths(path)]) files.delete(filePath)
    },
    getFreeByteCount: async () => (disk.isFull ? 0 : disk.freeByteCount),
  }
}
