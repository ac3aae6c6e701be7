import { useFocusEffect } from '@react-navigation/native'
import { useCallback, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { useNoteSession } from '@/features/notes/session/useNoteSession'
import { useRecordings } from '@/features/recordings/api/listRecordings'
import { RecordButton } from '@/features/recordings/components/RecordButton'
import { useRecorderState } from '@/features/recordings/hooks/useRecorderState'
import { MIN_TOUCH_TARGET } from '@/theme/tokens'
import { getBarVisibility } from './barVisibility'
import { CaptureControls } from './CaptureControls'
import { PlaybackControls } from './PlaybackControls'

/** The recording controls, in one row of `width` points. The scrubber is `RecordingBarFooter`. */
export function RecordingBar({ width }: { width: number }): ReactElement {
  const { runtime, noteId } = useNoteSession()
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
          <RecordButton hasLabel={!hasAudio} />
          {hasAudio && <PlaybackControls width={width} />}
        </>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', minHeight: MIN_TOUCH_TARGET },
})
