import { use, useRef, type ReactElement } from 'react'
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native'
import { DISABLED_OPACITY } from '@/theme/tokens'
import { useTheme } from '@/theme/useTheme'
import { ContentHiddenContext } from './ContentHiddenContext'
import { PressGuardContext } from './PressGuardContext'

export interface TouchableProps extends Omit<PressableProps, 'style' | 'disabled'> {
  isDisabled?: boolean
  /** Makes the button a toggle. */
  isSelected?: boolean
  style?: StyleProp<ViewStyle>
  /** Defaults to a tinted background. */
  pressedStyle?: StyleProp<ViewStyle>
}

/** The base of every control: a button with a pressed state that consults `PressGuardContext`. */
export function Touchable({
  isDisabled,
  isSelected,
  style,
  pressedStyle,
  onPress,
  onPressIn,
  ...pressableProps
}: TouchableProps): ReactElement {
  const { colors } = useTheme()
  const isPressAllowed = use(PressGuardContext)
  const isContentHidden = use(ContentHiddenContext)
  const pressStartMs = useRef<number | null>(null)
  return (
    <Pressable
      role="button"
      // VoiceOver and TalkBack announce a toggle as selected; ARIA calls the same state pressed.
      accessibilityState={{ selected: isSelected }}
      aria-pressed={isSelected}
      disabled={isDisabled || isContentHidden}
      onPressIn={(event) => {
        pressStartMs.current = performance.now()
        onPressIn?.(event)
      }}
      onPress={(event) => {
        // A screen reader activates a button without pressing it in.
        const durationMs =
          pressStartMs.current === null ? 0 : performance.now() - pressStartMs.current
        pressStartMs.current = null
        if (isPressAllowed(event, durationMs)) onPress?.(event)
      }}
      style={({ pressed }) => [
        style,
        pressed && (pressedStyle ?? { backgroundColor: colors.surfacePressed }),
        isDisabled && styles.disabled,
      ]}
      {...pressableProps}
    />
  )
}

const styles = StyleSheet.create({ disabled: { opacity: DISABLED_OPACITY } })
