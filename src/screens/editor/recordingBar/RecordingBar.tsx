import { useFocusEffect } from '@react-navigation/native'
import { useCallback, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Typography } from '@/components/Typography'
import { useNoteSession } from '@/features/notes/session/useNoteSession'
import { useRecordings } from '@/features/recordings/api/listRecordings'
import { RecordButton } from '@/features/recordings/components/RecordButton'
import { useRecorderState } from '@/features/recordings/hooks/useRecorderState'
import { MIN_TOUCH_TARGET, spacing } from '@/theme/tokens'
import { useFontScale } from '@/theme/useFontScale'
import { getBarVisibility } from './barVisibility'
import { CaptureControls } from './CaptureControls'
import { PlaybackControls } from './PlaybackControls'

const MIN_HINT_WIDTH = 320

/** From this width, Record keeps its label beside the playback controls. */
const MIN_RECORD_LABEL_WIDTH = 485

/** The recording controls, in one row of `width` points. The scrubber is `RecordingBarFooter`. */
export function RecordingBar({ width }: { width: number }): ReactElement {
  const { t } = useTranslation()
  const { runtime, noteId } = useNoteSession()
  const fontScale = useFontScale()
  const isRecordingHere = useRecorderState(({ openRecording }) => openRecording?.noteId === noteId)
  const isStarting = useRecorderState(({ status }) => status === 'starting')
  // The row of a recording that is starting exists before its capture does.
  const hasAudio = useRecordings(noteId).data?.some(
    ({ state }) => !isStarting || state !== 'recording'
  )

  useFocusEffect(
    useCallback(() => {
      const visibility = getBarVisibility(runtime)
      visibility.setState({ noteId })
      return () => {
        if (visibility.getState().noteId === noteId) visibility.setState({ noteId: null })
      }
    }, [runtime, noteId])
  )

  return (
    <View testID="recording-bar" style={[styles.bar, { width }]}>
      {isRecordingHere ? (
        <CaptureControls width={width} />
      ) : (
        <>
          <RecordButton hasLabel={!hasAudio || width >= MIN_RECORD_LABEL_WIDTH * fontScale} />
          {hasAudio && <PlaybackControls width={width} />}
          {hasAudio === false && width >= MIN_HINT_WIDTH && (
            <Typography
              variant="caption"
              color="textSecondary"
              numberOfLines={2}
              style={styles.hint}
            >
              {t('recording.hint')}
            </Typography>
          )}
        </>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', minHeight: MIN_TOUCH_TARGET },
  hint: { flex: 1, paddingHorizontal: spacing.md },
})
