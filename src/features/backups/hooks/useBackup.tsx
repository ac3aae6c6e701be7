import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useLongOperation } from '@/components/useLongOperation'
import { useRuntime } from '@/runtime/useRuntime'
import { createBackup } from '../api/createBackup'
import { requireIdleRecorder } from '../api/preconditions'
import { BackupDialog } from '../components/BackupDialog'
import { dismissBackupError, reportBackupError } from '../utils/reportBackupError'

interface Backup {
  startBackup: () => void
  /** The caller renders it. */
  backupDialog: ReactElement | null
}

/** Backs up one note, or the library if `noteId` is null. */
export function useBackup(noteId: number | null): Backup {
  const { t } = useTranslation()
  const runtime = useRuntime()
  const { runOperation, progressDialog } = useLongOperation()
  const [isDialogOpen, setIsDialogOpen] = useState(false)

  function startBackup(): void {
    dismissBackupError(runtime, t('backup.backupFailed'))
    try {
      // Refuses before the user has typed a password twice.
      requireIdleRecorder(runtime)
      setIsDialogOpen(true)
    } catch (error) {
      reportBackupError(runtime, error, t('backup.backupFailed'))
    }
  }

  async function saveBackup(password: string | null): Promise<void> {
    setIsDialogOpen(false)
    try {
      const result = await createBackup(runtime, { noteId, password }, runOperation)
      if (result === 'saved')
        runtime.notices.showNotice({ tone: 'info', message: t('backup.saved') })
    } catch (error) {
      reportBackupError(runtime, error, t('backup.backupFailed'))
    }
  }

  return {
    startBackup,
    backupDialog: isDialogOpen ? (
      <BackupDialog
        title={t(noteId === null ? 'backup.backUpLibrary' : 'backup.backUpNote')}
        onSubmit={saveBackup}
        onClose={() => setIsDialogOpen(false)}
      />
    ) : (
      progressDialog
    ),
  }
}
