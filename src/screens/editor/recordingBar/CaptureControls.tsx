import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { Button } from '@/components/Button'
import { IconButton } from '@/components/IconButton'
import { getLabelEditor } from '@/features/ideas/stores/labelEditor'
import { useNoteSession } from '@/features/notes/session/useNoteSession'
import { CaptureStatus } from '@/features/recordings/components/CaptureStatus'
import { useRecorderState } from '@/features/recordings/hooks/useRecorderState'
import { getRecorder } from '@/features/recordings/stores/recorder'
import { spacing } from '@/theme/tokens'
import { PlayButton } from './PlayButton'

const STOP_LABEL_MIN_WIDTH = 340

/** The timer takes Record's position, so that a double tap on Record cannot pause or stop. */
export function CaptureControls({ width }: { width: number }): ReactElement {
  const { t } = useTranslation()
  const session = useNoteSession()
  const recorder = getRecorder(session.runtime)
  const isPaused = useRecorderState(({ status }) => status === 'paused')
  const { fontScale } = useWindowDimensions()
  const StopButton = width >= STOP_LABEL_MIN_WIDTH * fontScale ? Button : IconButton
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
      <IconButton
        icon={isPaused ? 'mic' : 'pause'}
        variant={isPaused ? 'dangerTinted' : 'neutral'}
        label={t(isPaused ? 'recording.resumeRecording' : 'recording.pauseRecording')}
        onPress={isPaused ? recorder.resumeRecording : recorder.pauseRecording}
      />
      <StopButton
        icon="square"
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
