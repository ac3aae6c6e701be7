import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { Typography } from '@/components/Typography'
import { usePlaybackSeconds } from '@/features/playback/hooks/usePlayerState'
import { useElapsedTime } from '@/features/recordings/hooks/useRecorderState'
import { getLiveTimelineSpanMs } from '@/features/recordings/utils/getLiveTimelineSpanMs'
import { spacing } from '@/theme/tokens'
import { formatDuration } from '@/utils/formatDuration'
import { Scrubber } from './Scrubber'
import { useTimelineRecording } from './useTimelineRecording'

/** The scrubber between its position and duration, along the bottom edge of the toolbar card. */
export function RecordingBarFooter(): ReactElement | null {
  const recording = useTimelineRecording()
  const liveSpanMs = useElapsedTime(getLiveTimelineSpanMs)
  if (!recording) return null
  const { id, durationMs } = recording
  const spanMs = durationMs ?? liveSpanMs
  return (
    <View style={styles.footer}>
      <PlaybackPosition recordingId={id} spanMs={spanMs} />
      <Scrubber recordingId={id} spanMs={Math.max(1, spanMs)} isOpen={durationMs === null} />
      {durationMs !== null && (
        <Typography testID="playback-duration" variant="caption" color="textSecondary" isTabular>
          {formatDuration(durationMs)}
        </Typography>
      )}
    </View>
  )
}

function PlaybackPosition({
  recordingId,
  spanMs,
}: {
  recordingId: number
  spanMs: number
}): ReactElement {
  const { positionSeconds } = usePlaybackSeconds(recordingId)
  return (
    <View>
      {/* Reserves the width of the longest time, so that the scrubber does not move during a drag. */}
      <Typography aria-hidden variant="captionStrong" isTabular style={styles.placeholder}>
        {formatDuration(spanMs).replace(/\d/g, '0')}
      </Typography>
      <Typography
        testID="playback-position"
        variant="captionStrong"
        align="right"
        isTabular
        style={StyleSheet.absoluteFill}
      >
        {formatDuration(positionSeconds * 1000)}
      </Typography>
    </View>
  )
}

const styles = StyleSheet.create({
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    marginBottom: -spacing.xs,
    paddingHorizontal: spacing.md,
  },
  placeholder: { opacity: 0 },
})
