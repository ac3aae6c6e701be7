import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { ListRow } from '@/components/ListRow'
import { useLongOperation } from '@/components/useLongOperation'
import {
  RestorePasswordDialog,
  type RestorePasswordDialogProps,
} from '@/features/backups/components/RestorePasswordDialog'
import { useBackup } from '@/features/backups/hooks/useBackup'
import { dismissBackupError, reportBackupError } from '@/features/backups/utils/reportBackupError'
import { useSetting } from '@/features/settings/hooks/useSetting'
import { useRuntime } from '@/runtime/useRuntime'
import { restoreBackup } from '@/workflows/restoreBackup'

export function BackupRows(): ReactElement {
  const { t } = useTranslation()
  const runtime = useRuntime()
  const lastBackupAt = useSetting((settings) => settings.lastBackupAt)
  const { startBackup, backupDialog } = useBackup(null)
  const { runOperation, progressDialog } = useLongOperation()
  const [passwordRequest, setPasswordRequest] = useState<RestorePasswordDialogProps | null>(null)
  // The picker copies a large file before any dialog shows, and a second restore must not start meanwhile.
  const [isRestoring, setIsRestoring] = useState(false)

  function requestPassword(wasRejected: boolean): Promise<string | null> {
    return new Promise<string | null>((onAnswer) =>
      setPasswordRequest({ wasRejected, onAnswer })
    ).finally(() => setPasswordRequest(null))
  }

  async function startRestore(): Promise<void> {
    setIsRestoring(true)
    dismissBackupError(runtime, t('backup.restoreFailed'))
    try {
      const { addedCount, copyCount, skippedCount } = await restoreBackup(runtime, {
        runOperation,
        requestPassword,
      })
      const details = [
        copyCount > 0 && t('backup.summary.copies', { count: copyCount }),
        skippedCount > 0 && t('backup.summary.skipped', { count: skippedCount }),
      ]
      runtime.notices.showNotice({
        tone: 'info',
        message: t('backup.summary.restored', { count: addedCount + copyCount }),
        detail: details.filter(Boolean).join(' '),
      })
    } catch (error) {
      reportBackupError(runtime, error, t('backup.restoreFailed'))
    } finally {
      setIsRestoring(false)
    }
  }

  return (
    <>
      <ListRow
        icon="archive"
        title={t('backup.backUpLibrary')}
        caption={
          lastBackupAt === null
            ? t('backup.neverBackedUp')
            : t('backup.lastBackup', { date: new Date(lastBackupAt) })
        }
        isDisabled={isRestoring}
        onPress={startBackup}
      />
      <ListRow
        icon="archive-restore"
        title={t('backup.restoreFromBackup')}
        caption={t(isRestoring ? 'backup.opening' : 'backup.restoreCaption')}
        isDisabled={isRestoring}
        onPress={startRestore}
      />
      {backupDialog}
      {progressDialog}
      {passwordRequest && <RestorePasswordDialog {...passwordRequest} />}
    </>
  )
}
