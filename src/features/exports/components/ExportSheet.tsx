import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { ConfirmDialog } from '@/components/ConfirmDialog'
import { useNoteSession } from '@/features/notes/session/useNoteSession'
import { useExportSource } from '../api/getExportSource'
import { ExportForm } from './ExportForm'

interface ExportSheetProps {
  /** A closed recording of the open note. */
  recordingId: number
  onClose: () => void
}

/** Open while it is mounted. */
export function ExportSheet({ recordingId, onClose }: ExportSheetProps): ReactElement | null {
  const { t } = useTranslation()
  const { data: source, isError, refetch } = useExportSource(useNoteSession().noteId)
  const recording = source?.recordings.find(({ id }) => id === recordingId)
  if (source && recording)
    return <ExportForm source={source} recording={recording} onClose={onClose} />
  return (
    <ConfirmDialog
      isVisible={isError}
      title={t('transcript.loadFailed')}
      confirmLabel={t('common.retry')}
      onConfirm={() => void refetch()}
      onCancel={onClose}
    />
  )
}
