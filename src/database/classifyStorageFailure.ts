import { StorageFullError } from '@/services/StorageFullError'
import { getErrorMessage } from '@/utils/getErrorMessage'

export type StorageFailure = 'storageFull' | 'ioError'

/** Returns null for an error that a retry cannot fix. Matches messages, since nitro-sqlite reports no result code. */
export function classifyStorageFailure(error: unknown): StorageFailure | null {
  const message = getErrorMessage(error)
  if (error instanceof StorageFullError || message.includes('database or disk is full')) {
    return 'storageFull'
  }
  return /disk I\/O error|unable to open database file|database is locked/.test(message)
    ? 'ioError'
    : null
}
