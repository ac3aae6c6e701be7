import { expect, test, vi } from 'vitest'
import { createStore } from 'zustand/vanilla'
import { StorageFullError } from '@/services/StorageFullError'
import { createDiskQuota } from './createDiskQuota'

test('a full disk accepts only the bytes that deletions have released', async () => {
  const conditions = createStore(() => ({ isStorageFull: false }))
  const quota = createDiskQuota(conditions)
  const writeData = vi.fn()

  conditions.setState({ isStorageFull: true })
  await expect(quota.runWrite(0, writeData)).rejects.toThrow(StorageFullError)
  quota.releaseBytes(100)
  await quota.runWrite(60, writeData)
  await expect(quota.runWrite(60, writeData)).rejects.toThrow(StorageFullError)
  conditions.setState({ isStorageFull: false })
  await quota.runWrite(60, writeData)

  expect(writeData).toHaveBeenCalledTimes(2)
})

test("the browser's quota error becomes StorageFullError", async () => {
  const quota = createDiskQuota(createStore(() => ({ isStorageFull: false })))
  const error = new DOMException('The quota is exceeded', 'QuotaExceededError')
  await expect(quota.runWrite(1, () => Promise.reject(error))).rejects.toThrow(StorageFullError)
})
