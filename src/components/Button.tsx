import type { ReactElement } from 'react'
import { createThemedStyles } from '@/theme/createThemedStyles'
import { MAX_FONT_SCALE, MIN_TOUCH_TARGET, radii, spacing } from '@/theme/tokens'
import { useTheme } from '@/theme/useTheme'
import { BUTTON_COLORS, type ButtonVariant } from './buttonVariants'
import { Icon, type IconName } from './Icon'
import { Touchable, type TouchableProps } from './Touchable'
import { Typography } from './Typography'

interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string
  icon?: IconName
  variant?: ButtonVariant
  maxFontSizeMultiplier?: number
}

export function Button({
  label,
  icon,
  variant = 'primary',
  maxFontSizeMultiplier = MAX_FONT_SCALE,
  style,
  ...touchableProps
}: ButtonProps): ReactElement {
  const { colors } = useTheme()
  const styles = useStyles()
  const { fill, pressedFill, content } = BUTTON_COLORS[variant]
  return (
    <Touchable
      aria-label={label}
      style={[
        styles.button,
        variant === 'secondary' && styles.outline,
        fill && { backgroundColor: colors[fill] },
        style,
      ]}
      pressedStyle={{ backgroundColor: colors[pressedFill] }}
      {...touchableProps}
    >
      {icon && <Icon name={icon} size={18} color={content} />}
      <Typography
        variant="label"
        color={content}
        align="center"
        maxFontSizeMultiplier={maxFontSizeMultiplier}
        style={styles.label}
      >
        {label}
      </Typography>
    </Touchable>
  )
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: MIN_TOUCH_TARGET,
    maxWidth: '100%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
  },
  outline: { borderWidth: 1, borderColor: colors.border },
  label: { flexShrink: 1 },
}))
