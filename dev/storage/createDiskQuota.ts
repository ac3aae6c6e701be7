import type { StoreApi } from 'zustand/vanilla'
import { StorageFullError } from '@/services/StorageFullError'
import type { DeviceConditions } from '../device/createSimulatedDevice'

/** While `isStorageFull` is set, the only free space is what deletions have released since. */
export interface DiskQuota {
  /** Starts `writeData` synchronously. Rejects with `StorageFullError` if the simulated or real disk is full. */
  runWrite(byteCount: number, writeData: () => Promise<void> | void): Promise<void>
  releaseBytes(byteCount: number): void
  getFreeByteCount(): Promise<number>
}

export function createDiskQuota(conditions: StoreApi<DeviceConditions>): DiskQuota {
  let freeByteCount = Infinity

  conditions.subscribe(({ isStorageFull }, previous) => {
    if (isStorageFull !== previous.isStorageFull) freeByteCount = isStorageFull ? 0 : Infinity
  })

  return {
    async runWrite(byteCount, writeData) {
      if (byteCount >= freeByteCount) {
        throw new StorageFullError(`byteCount ${byteCount} exhausts freeByteCount ${freeByteCount}`)
      }
      freeByteCount -= byteCount
      try {
        await writeData()
      } catch (error) {
        const isQuotaError = error instanceof Error && error.name === 'QuotaExceededError'
        throw isQuotaError ? new StorageFullError(error.message) : error
      }
    },
    releaseBytes(byteCount) {
      freeByteCount += byteCount
    },
    async getFreeByteCount() {
      const { quota = 0, usage = 0 } = await navigator.storage.estimate()
      return Math.min(freeByteCount, quota - usage)
    },
  }
}
