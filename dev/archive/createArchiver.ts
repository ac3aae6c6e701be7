import {
  ERR_ENCRYPTED,
  ERR_INVALID_PASSWORD,
  ERR_UNSAFE_FILENAME,
  Reader,
  ZipReader,
  ZipWriter,
  type FileEntry,
} from '@zip.js/zip.js'
import type { ArchiveRequest, Archiver, ExtractionResult } from '@/services/Archiver'
import type { FilePath, FileStore } from '@/services/FileStore'
import { throwIfAborted } from '@/utils/cancellation'
import { getErrorMessage } from '@/utils/getErrorMessage'

const AES_256_STRENGTH = 3

const RESULTS_BY_ERROR_MESSAGE: Record<string, ExtractionResult | undefined> = {
  [ERR_ENCRYPTED]: 'wrongPassword',
  [ERR_INVALID_PASSWORD]: 'wrongPassword',
  [ERR_UNSAFE_FILENAME]: 'unsafePath',
}

class FileStoreReader extends Reader<FilePath> {
  override readUint8Array: (offset: number, length: number) => Promise<Uint8Array>

  constructor(fileStore: FileStore, path: FilePath, byteSize: number) {
    super(path)
    this.size = byteSize
    this.readUint8Array = (offset, length) => fileStore.readBytes(path, { offset, length })
  }
}

function sumUncompressedSizes(entries: FileEntry[]): number {
  return entries.reduce((total, entry) => total + entry.uncompressedSize, 0)
}

/** Streams through any `FileStore`, so it runs in the browser and in Node. */
export function createArchiver(fileStore: FileStore): Archiver {
  async function createFileWriter(
    path: FilePath,
    onWriteError?: (error: unknown) => void
  ): Promise<WritableStream<Uint8Array>> {
    function rethrowError(error: unknown): never {
      onWriteError?.(error)
      throw error
    }
    await fileStore.writeBytes(path, new Uint8Array()).catch(rethrowError)
    return new WritableStream({
      write: (chunk) => fileStore.appendBytes(path, chunk).catch(rethrowError),
    })
  }

  async function listFileEntries(
    archivePath: FilePath,
    filenameValidation: 'strict' | 'tolerant'
  ): Promise<FileEntry[]> {
    const byteSize = (await fileStore.getByteSize(archivePath)) ?? 0
    const reader = new ZipReader(new FileStoreReader(fileStore, archivePath, byteSize), {
      useWebWorkers: false,
      checkCrc32: true,
    })
    const entries = await reader.getEntries({ filenameValidation })
    return entries.filter((entry) => !entry.directory)
  }

  async function writeArchive(request: ArchiveRequest): Promise<void> {
    const { archivePath, directory, password, signal, onProgress } = request
    const files = await fileStore.listFiles(directory)
    const totalByteCount = files.reduce((total, file) => total + file.byteSize, 0)
    const writer = new ZipWriter(await createFileWriter(archivePath), {
      password: password ?? undefined,
      encryptionStrength: AES_256_STRENGTH,
      useWebWorkers: false,
      signal,
    })
    let completedByteCount = 0
    for (const { path, byteSize } of files) {
      const reader = new FileStoreReader(fileStore, path, byteSize)
      await writer.add(path.slice(directory.length + 1), reader, {
        onprogress: (byteCount) => onProgress?.((completedByteCount + byteCount) / totalByteCount),
      })
      completedByteCount += byteSize
    }
    await writer.close()
  }

  async function extractEntries(
    { archivePath, directory, password, signal, onProgress }: ArchiveRequest,
    onWriteError: (error: unknown) => void
  ): Promise<void> {
    const entries = await listFileEntries(archivePath, 'strict')
    const totalByteCount = sumUncompressedSizes(entries)
    let completedByteCount = 0
    for (const entry of entries) {
      await entry.getData(await createFileWriter(`${directory}/${entry.filename}`, onWriteError), {
        password: password ?? undefined,
        signal,
        onprogress: (byteCount) => onProgress?.((completedByteCount + byteCount) / totalByteCount),
      })
      completedByteCount += entry.uncompressedSize
    }
  }

  return {
    // zip.js rejects with the signal's reason, and callers expect `CancellationError`.
    createArchive: (request) => writeArchive(request).finally(() => throwIfAborted(request.signal)),
    inspectArchive: (archivePath) =>
      listFileEntries(archivePath, 'tolerant').then(
        (entries) => ({
          status: 'readable',
          isEncrypted: entries.some((entry) => entry.encrypted),
          uncompressedByteSize: sumUncompressedSizes(entries),
        }),
        () => ({ status: 'corrupt' })
      ),
    async extractArchive(request) {
      const writeErrors: unknown[] = []
      try {
        await extractEntries(request, (error) => writeErrors.push(error))
        return 'extracted'
      } catch (error) {
        throwIfAborted(request.signal)
        // A failed write says nothing about the archive.
        if (writeErrors.length > 0) throw writeErrors[0]
        return RESULTS_BY_ERROR_MESSAGE[getErrorMessage(error)] ?? 'corrupt'
      }
    },
  }
}
