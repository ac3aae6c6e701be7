import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useStore } from 'zustand'
import { Button } from '@/components/Button'
import { ConfirmDialog } from '@/components/ConfirmDialog'
import { IconButton } from '@/components/IconButton'
import { useNoteSession } from '@/features/notes/session/useNoteSession'
import { useRecorderState } from '../hooks/useRecorderState'
import { getMicrophoneAccess } from '../stores/microphoneAccess'
import { getRecorder } from '../stores/recorder'

/** Without microphone access it only looks disabled, so that a tap can explain why. */
export function RecordButton({ hasLabel }: { hasLabel: boolean }): ReactElement {
  const { t } = useTranslation()
  const { runtime, noteId } = useNoteSession()
  const recorder = getRecorder(runtime)
  const isDenied = useStore(getMicrophoneAccess(runtime).store, (state) => state.isDenied)
  const status = useRecorderState((state) => state.status)
  const [isConfirming, setIsConfirming] = useState(false)

  async function replaceOpenRecording(): Promise<void> {
    setIsConfirming(false)
    await recorder.stopCapture()
    await recorder.startRecording(noteId)
  }

  const buttonProps = {
    label: t('recording.record'),
    icon: isDenied ? 'mic-off' : 'mic',
    variant: isDenied ? 'neutral' : 'dangerTinted',
    isDisabled: status === 'starting',
    onPress: () => (status === 'idle' ? recorder.startRecording(noteId) : setIsConfirming(true)),
  } as const

  return (
    <>
      {hasLabel ? <Button {...buttonProps} /> : <IconButton {...buttonProps} />}
      <ConfirmDialog
        isVisible={isConfirming}
        title={t('recording.otherNote.title')}
        message={t('recording.otherNote.message')}
        confirmLabel={t('recording.otherNote.confirm')}
        onConfirm={replaceOpenRecording}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  )
}
