import type { TFunction } from 'i18next'
import { StorageFullError } from '@/services/StorageFullError'

/** For a dialog that shows its own failure: "Storage full" if that is the cause, otherwise `message`. */
export function describeFailure(
  error: unknown,
  t: TFunction,
  message: string = t('common.saveFailed')
): string {
  return error instanceof StorageFullError ? t('common.storageFull') : message
}
