import { useEffect, type ReactElement } from 'react'
import { View } from 'react-native'
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  type SharedValue,
} from 'react-native-reanimated'
import { useRuntime } from '@/runtime/useRuntime'
import { createThemedStyles } from '@/theme/createThemedStyles'
import { spacing } from '@/theme/tokens'
import { getRecorder } from '../stores/recorder'

const SILENT_LEVELS = [0, 0, 0, 0, 0]
const MIN_BAR_SCALE = 0.18

/** The latest input levels, newest at the right. */
export function LevelMeter(): ReactElement {
  const { progressStore } = getRecorder(useRuntime())
  const levels = useSharedValue(SILENT_LEVELS)

  useEffect(() => {
    let recentLevels = SILENT_LEVELS
    return progressStore.subscribe(({ level }) => {
      // The level is logarithmic. Squaring it separates speech from room noise.
      recentLevels = [...recentLevels.slice(1), level ** 2]
      levels.set(recentLevels)
    })
  }, [progressStore, levels])

  return (
    <View aria-hidden style={useStyles().meter}>
      {SILENT_LEVELS.map((_, index) => (
        <LevelBar key={index} levels={levels} index={index} />
      ))}
    </View>
  )
}

function LevelBar({
  levels,
  index,
}: {
  levels: SharedValue<number[]>
  index: number
}): ReactElement {
  const scaleStyle = useAnimatedStyle(() => ({
    transform: [{ scaleY: Math.max(MIN_BAR_SCALE, levels.get()[index]) }],
  }))
  return <Animated.View style={[useStyles().bar, scaleStyle]} />
}

const useStyles = createThemedStyles(({ colors }) => ({
  meter: { flexDirection: 'row', gap: spacing.xxs },
  bar: { width: 3, height: 20, borderRadius: 1.5, backgroundColor: colors.dangerText },
}))
