import { useRef, useState, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { getPlayer } from '@/features/playback/stores/player'
import { useRecorderState } from '@/features/recordings/hooks/useRecorderState'
import { useRuntime } from '@/runtime/useRuntime'
import { MIN_TOUCH_TARGET } from '@/theme/tokens'
import { ScrubberMarkers } from './ScrubberMarkers'
import { ScrubberSlider } from './ScrubberSlider'
import { ScrubberTrack } from './ScrubberTrack'
import { useScrubGesture } from './useScrubGesture'

interface ScrubberProps {
  recordingId: number
  /** The time that the whole track covers. */
  spanMs: number
  isOpen: boolean
}

/** A tap on a marker plays its idea. A tap on the track, or a drag from anywhere, seeks. */
export function Scrubber({ recordingId, spanMs, isOpen }: ScrubberProps): ReactElement {
  const player = getPlayer(useRuntime())
  const isCapturing = useRecorderState(({ status }) => isOpen && status !== 'paused')
  const trackRef = useRef<View>(null)
  const [trackWidth, setTrackWidth] = useState(0)
  const { isScrubbing, responderProps } = useScrubGesture({
    trackRef,
    isEnabled: !isCapturing,
    onScrub: (fraction) => player.seekToOffset(fraction * spanMs),
  })
  return (
    <View style={styles.scrubber} {...responderProps}>
      <ScrubberSlider recordingId={recordingId} isDisabled={isCapturing} />
      <View style={[styles.markers, isScrubbing && styles.inert]}>
        {trackWidth > 0 && (
          <ScrubberMarkers recordingId={recordingId} trackWidth={trackWidth} spanMs={spanMs} />
        )}
      </View>
      {/* Above the markers, so that the track can be tapped however crowded they are. */}
      <View
        ref={trackRef}
        testID="scrubber-track"
        style={styles.track}
        onLayout={({ nativeEvent }) => setTrackWidth(nativeEvent.layout.width)}
      >
        <ScrubberTrack
          width={trackWidth}
          spanMs={spanMs}
          isOpen={isOpen}
          hasThumb={!isCapturing}
          isScrubbing={isScrubbing}
        />
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  scrubber: { flex: 1, height: MIN_TOUCH_TARGET, userSelect: 'none' },
  markers: { ...StyleSheet.absoluteFill, pointerEvents: 'box-none' },
  inert: { pointerEvents: 'box-only' },
  track: {
    position: 'absolute',
    // Half a marker at each end centres the first and the last on their times.
    left: MIN_TOUCH_TARGET / 2,
    right: MIN_TOUCH_TARGET / 2,
    top: 24,
    bottom: 0,
  },
})
