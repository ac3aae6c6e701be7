import type { FilePath, FileStore } from '@/services/FileStore'
import { throwIfAborted } from '@/utils/cancellation'

/** File content crosses the native boundary as base64, which JavaScript converts without yielding. */
export const FILE_CHUNK_BYTE_COUNT = 256 * 1024

/** pdf-lib parses a whole file in memory, at about twice its size. */
export const MAX_SOURCE_BYTE_SIZE = 150_000_000

export class SourceTooLargeError extends Error {
  override readonly name = 'SourceTooLargeError'
}

export async function readFileInChunks(
  fileStore: FileStore,
  path: FilePath,
  signal: AbortSignal | undefined
): Promise<Uint8Array> {
  const byteSize = await fileStore.getByteSize(path)
  if (byteSize === null) throw new Error(`path ${path} does not exist`)
  if (byteSize > MAX_SOURCE_BYTE_SIZE) {
    throw new SourceTooLargeError(
      `byteSize ${byteSize} exceeds MAX_SOURCE_BYTE_SIZE ${MAX_SOURCE_BYTE_SIZE}`
    )
  }
  const bytes = new Uint8Array(byteSize)
  for (let offset = 0; offset < byteSize; offset += FILE_CHUNK_BYTE_COUNT) {
    throwIfAborted(signal)
    bytes.set(await fileStore.readBytes(path, { offset, length: FILE_CHUNK_BYTE_COUNT }), offset)
  }
  return bytes
}
