import { useMutation } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '@/components/Button'
import { Dialog } from '@/components/Dialog'
import { NoticeBox } from '@/components/NoticeBox'
import { useRuntime } from '@/runtime/useRuntime'
import { useContentCounts, type NoteScope } from '../api/countContent'
import { describeDeletion } from '../utils/describeDeletion'

interface DeletionDialogProps {
  /** The title of the note or notebook. */
  title: string
  scope: NoteScope
  onDelete: () => Promise<void>
  onClose: () => void
}

export function DeletionDialog({
  title,
  scope,
  onDelete,
  onClose,
}: DeletionDialogProps): ReactElement {
  const { t } = useTranslation()
  const { notices } = useRuntime()
  const deletion = useMutation({
    mutationFn: onDelete,
    onError: (error) => notices.reportError(error, t('library.deleteFailed')),
    onSettled: onClose,
  })
  const { data: counts, isPending: isCounting } = useContentCounts(scope, deletion.isIdle)
  return (
    <Dialog
      isVisible={!isCounting}
      title={t('library.deleteTitle', { title })}
      message={counts ? describeDeletion(scope, counts, t) : t('library.deleteUncountedMessage')}
      onClose={deletion.isIdle ? onClose : undefined}
      actions={
        <>
          <Button
            variant="secondary"
            label={t('common.cancel')}
            isDisabled={!deletion.isIdle}
            onPress={onClose}
          />
          <Button
            variant="danger"
            label={t(deletion.isIdle ? 'common.delete' : 'library.deleting')}
            isDisabled={!deletion.isIdle}
            onPress={() => deletion.mutate()}
          />
        </>
      }
    >
      {counts?.openRecordingCount ? (
        <NoticeBox tone="warning" message={t('library.deleteStopsRecording')} />
      ) : null}
    </Dialog>
  )
}
