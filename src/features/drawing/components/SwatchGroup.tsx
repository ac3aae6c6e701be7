import type { ReactElement } from 'react'
import { View } from 'react-native'
import { Touchable } from '@/components/Touchable'
import { Typography } from '@/components/Typography'
import { createThemedStyles } from '@/theme/createThemedStyles'
import { MIN_TOUCH_TARGET, radii, spacing } from '@/theme/tokens'
import { Swatch } from './Swatch'

/** The width of a `PopoverMenu` that fits six swatches in a row. */
export const SWATCH_MENU_WIDTH = 6 * MIN_TOUCH_TARGET + 4 * spacing.xs + 4

interface SwatchGroupProps<Value> {
  label: string
  options: readonly { value: Value; label: string; color: string; diameter: number }[]
  value: Value | null
  onValueChange: (value: Value) => void
}

/** A labelled single choice among round swatches. */
export function SwatchGroup<Value extends string | number>({
  label,
  options,
  value,
  onValueChange,
}: SwatchGroupProps<Value>): ReactElement {
  const styles = useStyles()
  return (
    <View style={styles.group}>
      <View aria-hidden style={styles.heading}>
        <Typography variant="captionStrong" color="textSecondary">
          {label}
        </Typography>
        <Typography variant="caption" color="textSecondary">
          {options.find((option) => option.value === value)?.label}
        </Typography>
      </View>
      <View role="radiogroup" aria-label={label} style={styles.options}>
        {options.map((option) => (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={option.value === value}
            style={styles.target}
            onPress={() => onValueChange(option.value)}
          >
            <View style={[styles.ring, option.value === value && styles.checkedRing]}>
              <Swatch color={option.color} diameter={option.diameter} />
            </View>
          </Touchable>
        ))}
      </View>
    </View>
  )
}

const useStyles = createThemedStyles(({ colors }) => ({
  group: { padding: spacing.xs, gap: spacing.xxs },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    paddingTop: spacing.xs,
    paddingHorizontal: spacing.sm,
  },
  options: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
  target: {
    width: MIN_TOUCH_TARGET,
    height: MIN_TOUCH_TARGET,
    padding: 3,
    borderRadius: radii.pill,
  },
  ring: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: radii.pill,
  },
  checkedRing: { borderColor: colors.actionText },
}))
