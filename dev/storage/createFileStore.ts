import { wrap } from 'comlink'
import {
  SNAPSHOT_DIRECTORY,
  TEMPORARY_DIRECTORY,
  type FilePath,
  type FileStore,
} from '@/services/FileStore'
import type { DiskQuota } from './createDiskQuota'
import type { FileWorkerApi } from './files.worker'

/** Cache turnover would otherwise end the simulated full disk at an arbitrary moment. */
const UNMETERED_DIRECTORIES = [SNAPSHOT_DIRECTORY, TEMPORARY_DIRECTORY]

/** Adds transfers of `Blob`s, which the browser streams without loading them into memory. */
export interface BrowserFileStore extends FileStore {
  /** The result is unreadable once the file changes. */
  getFile(path: FilePath): Promise<File>
  writeBlob(path: FilePath, blob: Blob): Promise<void>
}

export function createFileStore(quota: DiskQuota): BrowserFileStore {
  const worker = wrap<FileWorkerApi>(
    new Worker(new URL('./files.worker.ts', import.meta.url), { type: 'module' })
  )

  function writeBlob(path: FilePath, blob: Blob): Promise<void> {
    return quota.runWrite(blob.size, () => worker.writeBlob(path, blob))
  }

  function writeBytes(path: FilePath, bytes: Uint8Array): Promise<void> {
    return quota.runWrite(bytes.length, () => worker.writeBytes(path, bytes, 'replace'))
  }

  return {
    writeBlob,
    writeBytes,
    getFile: (path) => worker.getFile(path),
    readBytes: (path, range) => worker.readBytes(path, range),
    appendBytes: (path, bytes) =>
      quota.runWrite(bytes.length, () => worker.writeBytes(path, bytes, 'append')),
    readText: async (path) => new TextDecoder().decode(await worker.readBytes(path)),
    writeText: (path, text) => writeBytes(path, new TextEncoder().encode(text)),
    getByteSize: (path) => worker.getByteSize(path),
    listFiles: (directory) => worker.listFiles(directory),
    moveFile: (sourcePath, destinationPath) => worker.moveFile(sourcePath, destinationPath),
    copyFile: async (sourcePath, destinationPath) =>
      writeBlob(destinationPath, await worker.getFile(sourcePath)),
    async deletePath(path) {
      const [byteSize] = await Promise.all([worker.getByteSize(path), worker.deletePath(path)])
      if (!UNMETERED_DIRECTORIES.includes(path.split('/')[0])) quota.releaseBytes(byteSize ?? 0)
    },
    getFreeByteCount: quota.getFreeByteCount,
  }
}
