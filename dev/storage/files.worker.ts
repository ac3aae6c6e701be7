import { expose } from 'comlink'
import type { ByteRange, FileEntry, FilePath } from '@/services/FileStore'
import { createSerialQueue } from '@/utils/createSerialQueue'
import {
  getFileHandle,
  ignoreMissingEntry,
  listFileHandles,
  resolveParentDirectory,
} from './opfsHandles'

const BLOB_CHUNK_BYTE_SIZE = 8 * 1024 ** 2

async function getFile(path: FilePath): Promise<File> {
  const handle = await ignoreMissingEntry(getFileHandle(path))
  if (!handle) throw new Error(`path ${path} does not exist`)
  return handle.getFile()
}

async function readBytes(path: FilePath, range?: ByteRange): Promise<Uint8Array> {
  const file = await getFile(path)
  const blob = range ? file.slice(range.offset, range.offset + range.length) : file
  return new Uint8Array(await blob.arrayBuffer())
}

async function getByteSize(path: FilePath): Promise<number | null> {
  const handle = await ignoreMissingEntry(getFileHandle(path))
  return handle && (await handle.getFile()).size
}

/** A sync access handle appends in place; a writable stream would copy the whole file first. */
async function writeBytes(
  path: FilePath,
  bytes: Uint8Array,
  mode: 'replace' | 'append'
): Promise<void> {
  const access = await (await getFileHandle(path, { create: true })).createSyncAccessHandle()
  try {
    if (mode === 'replace') access.truncate(0)
    const writtenByteCount = access.write(bytes, { at: access.getSize() })
    if (writtenByteCount !== bytes.length) {
      const message = `writtenByteCount ${writtenByteCount} is not length ${bytes.length} for path ${path}`
      throw new DOMException(message, 'QuotaExceededError')
    }
    access.flush()
  } finally {
    access.close()
  }
}

async function listFiles(directory: FilePath): Promise<FileEntry[]> {
  const entries = await listFileHandles(directory)
  return Promise.all(
    entries.map(async ({ path, handle }) => ({ path, byteSize: (await handle.getFile()).size }))
  )
}

async function moveFile(sourcePath: FilePath, destinationPath: FilePath): Promise<void> {
  const handle = await getFileHandle(sourcePath)
  const { parent, name } = await resolveParentDirectory(destinationPath, { create: true })
  await handle.move(parent, name)
}

async function deletePath(path: FilePath): Promise<void> {
  await ignoreMissingEntry(
    resolveParentDirectory(path).then(({ parent, name }) =>
      parent.removeEntry(name, { recursive: true })
    )
  )
}

const enqueueOperation = createSerialQueue()

/** An open file is locked, and a write invalidates a read in progress, so operations never overlap. */
function serializeCalls<Args extends unknown[], Result>(
  operation: (...args: Args) => Promise<Result>
): (...args: Args) => Promise<Result> {
  return (...args) => enqueueOperation(() => operation(...args))
}

/** Queues one chunk at a time, so that a long copy does not delay the recorder's writes. */
async function writeBlob(path: FilePath, blob: Blob): Promise<void> {
  for (let offset = 0; offset === 0 || offset < blob.size; offset += BLOB_CHUNK_BYTE_SIZE) {
    const chunk = new Uint8Array(
      await blob.slice(offset, offset + BLOB_CHUNK_BYTE_SIZE).arrayBuffer()
    )
    await enqueueOperation(() => writeBytes(path, chunk, offset === 0 ? 'replace' : 'append'))
  }
}

const api = {
  writeBlob,
  getFile: serializeCalls(getFile),
  readBytes: serializeCalls(readBytes),
  getByteSize: serializeCalls(getByteSize),
  writeBytes: serializeCalls(writeBytes),
  listFiles: serializeCalls(listFiles),
  moveFile: serializeCalls(moveFile),
  deletePath: serializeCalls(deletePath),
}

export type FileWorkerApi = typeof api

expose(api)
