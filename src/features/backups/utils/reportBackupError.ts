import { formatByteCount } from '@/i18n/formatByteCount'
import type { Runtime } from '@/runtime/Runtime'
import { BackupError } from '../BackupError'

/** Shows the translated `message`, with the cause where it is known. */
export function reportBackupError(
  { notices, i18n }: Runtime,
  error: unknown,
  message: string
): void {
  if (!(error instanceof BackupError)) return notices.reportError(error, message)
  const { failure } = error
  const detail =
    failure.reason === 'insufficientSpace'
      ? i18n.t('backup.causes.insufficientSpace', {
          size: formatByteCount(failure.missingByteCount, i18n),
        })
      : i18n.t(`backup.causes.${failure.reason}`)
  notices.showNotice({ tone: 'error', message, detail, cause: error })
}

/** An earlier failure would otherwise stay beside the result of the next attempt. */
export function dismissBackupError({ notices }: Runtime, message: string): void {
  notices.dismissMessage(message)
}
