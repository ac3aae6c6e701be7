import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import type { ColorToken } from '@/theme/palettes'
import { MIN_TOUCH_TARGET, radii } from '@/theme/tokens'
import { useTheme } from '@/theme/useTheme'
import { BUTTON_COLORS, type ButtonVariant } from './buttonVariants'
import { Icon, type IconName } from './Icon'
import { Touchable, type TouchableProps } from './Touchable'

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconName
  /** The accessible name. */
  label: string
  /** Defaults to no fill, or to `tinted` while `isSelected`. */
  variant?: ButtonVariant
  /** Replaces the variant's icon colour. */
  color?: ColorToken
}

export function IconButton({
  icon,
  label,
  isSelected,
  variant = isSelected ? 'tinted' : 'secondary',
  color,
  style,
  ...touchableProps
}: IconButtonProps): ReactElement {
  const { colors } = useTheme()
  const { fill, pressedFill, content } = BUTTON_COLORS[variant]
  return (
    <Touchable
      aria-label={label}
      isSelected={isSelected}
      style={[iconButtonStyles.button, fill && { backgroundColor: colors[fill] }, style]}
      pressedStyle={{ backgroundColor: colors[pressedFill] }}
      {...touchableProps}
    >
      <Icon name={icon} color={color ?? content} />
    </Touchable>
  )
}

/** Also for an icon-sized button whose content is not one `Icon`. */
export const iconButtonStyles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_TARGET,
    height: MIN_TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
  },
})
