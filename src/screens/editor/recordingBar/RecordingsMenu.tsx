import { useState, type ReactElement, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ConfirmDialog } from '@/components/ConfirmDialog'
import { Divider } from '@/components/Divider'
import { IconMenu } from '@/components/IconMenu'
import { useNoteSession } from '@/features/notes/session/useNoteSession'
import { usePlayerState } from '@/features/playback/hooks/usePlayerState'
import { getPlayer } from '@/features/playback/stores/player'
import { useRecordings } from '@/features/recordings/api/listRecordings'
import { deleteRecording } from '@/workflows/deleteRecording'
import { RecordingRow } from './RecordingRow'

const MENU_WIDTH = 320

/** Lists the note's recordings, below the controls that the bar has no room for. */
export function RecordingsMenu({
  overflowControls,
}: {
  overflowControls: ReactNode
}): ReactElement {
  const { t } = useTranslation()
  const { runtime, noteId } = useNoteSession()
  const recordings = useRecordings(noteId).data ?? []
  const selectedId = usePlayerState((state) => state.recordingId)
  const [deletion, setDeletion] = useState<{ recordingId: number; number: number } | null>(null)

  function confirmDeletion(recordingId: number): void {
    setDeletion(null)
    deleteRecording(runtime, recordingId).catch((error) =>
      runtime.notices.reportError(error, t('recording.errors.delete'))
    )
  }

  return (
    <>
      <IconMenu icon="list-music" label={t('recording.list.title')} width={MENU_WIDTH}>
        {(closeMenu) => (
          <>
            {overflowControls}
            {overflowControls && <Divider />}
            {recordings.map((recording, index) => (
              <RecordingRow
                key={recording.id}
                recording={recording}
                number={index + 1}
                isSelected={recording.id === selectedId}
                onSelect={() => {
                  closeMenu()
                  if (recording.id === selectedId) return
                  void getPlayer(runtime).seekTo({ recordingId: recording.id, audioOffsetMs: 0 })
                }}
                onDelete={() => {
                  closeMenu()
                  setDeletion({ recordingId: recording.id, number: index + 1 })
                }}
              />
            ))}
          </>
        )}
      </IconMenu>
      {deletion && (
        <ConfirmDialog
          isDestructive
          title={t('recording.list.deleteTitle', { number: deletion.number })}
          message={t('recording.list.deleteMessage')}
          confirmLabel={t('common.delete')}
          onConfirm={() => confirmDeletion(deletion.recordingId)}
          onCancel={() => setDeletion(null)}
        />
      )}
    </>
  )
}
