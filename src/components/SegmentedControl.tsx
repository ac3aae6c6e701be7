import type { ReactElement } from 'react'
import { View, type StyleProp, type ViewStyle } from 'react-native'
import { createThemedStyles } from '@/theme/createThemedStyles'
import { MIN_TOUCH_TARGET, radii, spacing } from '@/theme/tokens'
import { Touchable } from './Touchable'
import { Typography } from './Typography'

interface SegmentedControlProps<Value> {
  /** The accessible name of the group. */
  label: string
  options: readonly { value: Value; label: string }[]
  value: Value
  style?: StyleProp<ViewStyle>
  onValueChange: (value: Value) => void
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  style,
  onValueChange,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles()
  return (
    <View role="radiogroup" aria-label={label} style={[styles.group, style]}>
      {options.map((option) => {
        const isChecked = option.value === value
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isChecked}
            style={styles.target}
            onPress={() => onValueChange(option.value)}
          >
            <View style={[styles.segment, isChecked && styles.checkedSegment]}>
              <Typography
                variant="label"
                align="center"
                color={isChecked ? 'text' : 'textSecondary'}
              >
                {option.label}
              </Typography>
            </View>
          </Touchable>
        )
      })}
    </View>
  )
}

const useStyles = createThemedStyles(({ colors }) => ({
  group: {
    flexDirection: 'row',
    borderRadius: radii.control,
    backgroundColor: colors.surfaceSunken,
  },
  target: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: MIN_TOUCH_TARGET,
    minHeight: MIN_TOUCH_TARGET,
    padding: 3,
    borderRadius: radii.control,
  },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.xxs,
    borderWidth: 1,
    borderColor: 'transparent',
    borderRadius: radii.row,
  },
  checkedSegment: { borderColor: colors.border, backgroundColor: colors.surfaceRaised },
}))
