import { useEffect, type ReactElement } from 'react'
import { View } from 'react-native'
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated'
import { getPlayer } from '@/features/playback/stores/player'
import { getRecorder } from '@/features/recordings/stores/recorder'
import { useRuntime } from '@/runtime/useRuntime'
import { createThemedStyles } from '@/theme/createThemedStyles'
import { radii } from '@/theme/tokens'

const THUMB_SIZE = 12
const LINE_HEIGHT = 4

interface ScrubberTrackProps {
  width: number
  spanMs: number
  /** Also shows how much has been captured. */
  isOpen: boolean
  hasThumb: boolean
  isScrubbing: boolean
}

/** Follows the recorder and the player through shared values, without rendering. */
export function ScrubberTrack({
  width,
  spanMs,
  isOpen,
  hasThumb,
  isScrubbing,
}: ScrubberTrackProps): ReactElement {
  const styles = useStyles()
  const runtime = useRuntime()
  const player = getPlayer(runtime)
  const { progressStore } = getRecorder(runtime)
  const positionMs = useSharedValue(player.getPositionMs())
  const capturedMs = useSharedValue(progressStore.getState().elapsedMs)

  useEffect(() => {
    positionMs.set(player.getPositionMs())
    return player.subscribeToPosition((value) => positionMs.set(value))
  }, [player, positionMs])
  useEffect(
    () => progressStore.subscribe(({ elapsedMs }) => capturedMs.set(elapsedMs)),
    [progressStore, capturedMs]
  )

  function getX(timeMs: number): number {
    'worklet'
    return Math.min(1, timeMs / spanMs) * width
  }

  const capturedStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: getX(capturedMs.get()) - width }],
  }))
  const playedStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: getX(positionMs.get()) - width }],
  }))
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: getX(positionMs.get()) }, { scale: isScrubbing ? 1.5 : 1 }],
  }))

  return (
    <>
      <View style={styles.line}>
        {isOpen && <Animated.View style={[styles.fill, styles.captured, capturedStyle]} />}
        {hasThumb && <Animated.View style={[styles.fill, playedStyle]} />}
      </View>
      {hasThumb && <Animated.View style={[styles.thumb, thumbStyle]} />}
    </>
  )
}

const useStyles = createThemedStyles(({ colors }) => ({
  line: {
    height: LINE_HEIGHT,
    marginTop: (THUMB_SIZE - LINE_HEIGHT) / 2,
    overflow: 'hidden',
    borderRadius: radii.pill,
    backgroundColor: colors.neutral,
  },
  fill: { position: 'absolute', width: '100%', height: '100%', backgroundColor: colors.action },
  captured: { backgroundColor: colors.danger },
  thumb: {
    position: 'absolute',
    left: -THUMB_SIZE / 2,
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radii.pill,
    backgroundColor: colors.action,
  },
}))
