import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Button } from '@/components/Button'
import { IconButton } from '@/components/IconButton'
import { getLabelEditor } from '@/features/ideas/stores/labelEditor'
import { useNoteSession } from '@/features/notes/session/useNoteSession'
import { CaptureStatus } from '@/features/recordings/components/CaptureStatus'
import { useRecorderState } from '@/features/recordings/hooks/useRecorderState'
import { getRecorder } from '@/features/recordings/stores/recorder'
import { spacing } from '@/theme/tokens'
import { useFontScale } from '@/theme/useFontScale'
import { PlayButton } from './PlayButton'

/** The bar width from which each button shows its label. */
const MIN_LABEL_WIDTHS = { stop: 340, pause: 420 }

/** The timer takes Record's position, so that a double tap on Record cannot pause or stop. */
export function CaptureControls({ width }: { width: number }): ReactElement {
  const { t } = useTranslation()
  const session = useNoteSession()
  const recorder = getRecorder(session.runtime)
  const isPaused = useRecorderState(({ status }) => status === 'paused')
  const fontScale = useFontScale()
  const PauseButton = width >= MIN_LABEL_WIDTHS.pause * fontScale ? Button : IconButton
  const StopButton = width >= MIN_LABEL_WIDTHS.stop * fontScale ? Button : IconButton
  return (
    <>
      <View style={styles.status}>
        <CaptureStatus />
      </View>
      {isPaused && <PlayButton />}
      <IconButton
        icon="tag"
        label={t('recording.labels.addNow')}
        onPress={getLabelEditor(session).addLabel}
      />
      <PauseButton
        icon={isPaused ? 'mic' : 'pause'}
        variant={isPaused ? 'dangerTinted' : 'neutral'}
        label={t(isPaused ? 'recording.resumeCaption' : 'recording.pauseCaption')}
        aria-label={t(isPaused ? 'recording.resumeRecording' : 'recording.pauseRecording')}
        onPress={isPaused ? recorder.resumeRecording : recorder.pauseRecording}
      />
      <StopButton
        icon="circle-stop"
        variant="danger"
        label={t('recording.stop')}
        style={styles.stop}
        onPress={recorder.stopRecording}
      />
    </>
  )
}

const styles = StyleSheet.create({
  status: { flex: 1, flexDirection: 'row', paddingLeft: spacing.sm },
  stop: { marginLeft: spacing.xs },
})
