import type { ReactElement } from 'react'
import { View } from 'react-native'
import Animated from 'react-native-reanimated'
import { createThemedStyles } from '@/theme/createThemedStyles'
import { radii, spacing } from '@/theme/tokens'
import { useTheme } from '@/theme/useTheme'
import type { IconName } from './Icon'
import { ListRow } from './ListRow'

const THUMB_SIZE = 24
const THUMB_TRAVEL = 20
const TRANSITION_DURATION_MS = 150

interface SwitchRowProps {
  label: string
  caption?: string
  icon?: IconName
  value: boolean
  isDisabled?: boolean
  onValueChange: (value: boolean) => void
}

/** The whole row is one switch. Unlike the native `Switch`, it moves only when `value` has changed. */
export function SwitchRow({
  label,
  value,
  onValueChange,
  ...rowProps
}: SwitchRowProps): ReactElement {
  const { colors } = useTheme()
  const styles = useStyles()
  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={rowProps.caption}
      title={label}
      onPress={() => onValueChange(!value)}
      trailing={
        <View
          style={[styles.track, { backgroundColor: value ? colors.action : colors.borderStrong }]}
        >
          <Animated.View
            style={[
              styles.thumb,
              {
                transform: [{ translateX: value ? THUMB_TRAVEL : 0 }],
                transitionProperty: 'transform',
                transitionDuration: TRANSITION_DURATION_MS,
              },
            ]}
          />
        </View>
      }
    />
  )
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * spacing.xxs,
    padding: spacing.xxs,
    borderRadius: radii.pill,
  },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radii.pill,
    backgroundColor: colors.textOnFill,
  },
}))
