import type { FilePath, FileStore } from '@/services/FileStore'
import type { EndCause } from '../types'
import { MIN_FREE_BYTE_COUNT } from './recordingLimits'

const CHECK_INTERVAL_MS = 2000

/** Android's recorder can keep reporting progress after it has stopped writing. */
export const FILE_GROWTH_TIMEOUT_MS = 15_000

export interface StorageMonitor {
  /** Checks free space and file growth, once for every `CHECK_INTERVAL_MS` of audio. */
  reportPosition(positionMs: number): void
  reportWriteFailure(): void
}

export function createStorageMonitor(
  fileStore: FileStore,
  capturePath: FilePath,
  onFailure: (cause: EndCause) => void
): StorageMonitor {
  let checkedPositionMs = 0
  let lastGrowth = { byteSize: 0, positionMs: 0 }

  async function hasFreeSpace(): Promise<boolean> {
    // Finalization writes a second file of about the same size.
    return (await fileStore.getFreeByteCount()) >= MIN_FREE_BYTE_COUNT + lastGrowth.byteSize
  }

  async function checkStorage(positionMs: number): Promise<void> {
    const byteSize = (await fileStore.getByteSize(capturePath)) ?? 0
    // Reports that arrive in one burst all read the current size, so growth counts for the latest.
    if (byteSize > lastGrowth.byteSize) lastGrowth = { byteSize, positionMs: checkedPositionMs }
    if (!(await hasFreeSpace())) onFailure('storageLow')
    else if (positionMs - lastGrowth.positionMs > FILE_GROWTH_TIMEOUT_MS) onFailure('writeFailed')
  }

  return {
    reportPosition(positionMs) {
      if (positionMs - checkedPositionMs < CHECK_INTERVAL_MS) return
      checkedPositionMs = positionMs
      // A check that fails says nothing about the capture, which goes on.
      checkStorage(positionMs).catch(() => undefined)
    },
    reportWriteFailure() {
      hasFreeSpace().then(
        (hasSpace) => onFailure(hasSpace ? 'writeFailed' : 'storageFull'),
        () => onFailure('writeFailed')
      )
    },
  }
}
