import type { Runtime } from '@/runtime/Runtime'
import { StorageFullError } from '@/services/StorageFullError'

/** SQLite needs free space to delete rows. This file holds that space until the disk is full. */
export const RESERVE_FILE_PATH = 'deletion-reserve'
export const RESERVE_BYTE_COUNT = 4 * 1024 * 1024

const CHUNK_BYTE_COUNT = 64 * 1024

/** Grows the reserve file to its full size, unless that would take the last free space. */
export async function fillReserveFile(
  { services: { fileStore }, scheduler }: Runtime,
  signal: AbortSignal
): Promise<void> {
  let byteSize = (await fileStore.getByteSize(RESERVE_FILE_PATH)) ?? 0
  if ((await fileStore.getFreeByteCount()) < 2 * RESERVE_BYTE_COUNT) return
  try {
    for (; byteSize < RESERVE_BYTE_COUNT; byteSize += CHUNK_BYTE_COUNT) {
      await scheduler.waitForSlice({ priority: 'background', signal })
      await fileStore.appendBytes(RESERVE_FILE_PATH, new Uint8Array(CHUNK_BYTE_COUNT))
    }
  } catch (error) {
    // The next purge continues from the current size.
    if (!(error instanceof StorageFullError)) throw error
  }
}
