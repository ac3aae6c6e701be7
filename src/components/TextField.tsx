import { use, useState, type ReactElement, type ReactNode, type Ref } from 'react'
import { TextInput, View, type TextInputProps } from 'react-native'
import { createThemedStyles } from '@/theme/createThemedStyles'
import { MAX_FONT_SCALE, MIN_TOUCH_TARGET, radii, spacing, textStyles } from '@/theme/tokens'
import { useTheme } from '@/theme/useTheme'
import { ContentHiddenContext } from './ContentHiddenContext'
import { Icon, type IconName } from './Icon'
import { Typography } from './Typography'

/** Keyboard dictionaries and autofill services store typed text outside the app, and can sync it. */
const PRIVATE_INPUT_PROPS = {
  autoComplete: 'off',
  autoCorrect: false,
  spellCheck: false,
  importantForAutofill: 'no',
  textContentType: 'none',
} as const satisfies TextInputProps

interface TextFieldProps extends Omit<TextInputProps, keyof typeof PRIVATE_INPUT_PROPS> {
  label: string
  /** Keeps `label` as the accessible name only. */
  isLabelHidden?: boolean
  errorMessage?: string
  icon?: IconName
  /** A control inside the field, at its end. */
  trailing?: ReactNode
  ref?: Ref<TextInput>
}

export function TextField({
  label,
  isLabelHidden,
  errorMessage,
  icon,
  trailing,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { colors } = useTheme()
  const styles = useStyles()
  const isContentHidden = use(ContentHiddenContext)
  const [isFocused, setIsFocused] = useState(false)
  return (
    <View style={styles.container}>
      {!isLabelHidden && (
        <Typography aria-hidden variant="captionStrong" color="textSecondary">
          {label}
        </Typography>
      )}
      <View style={[styles.field, isFocused && styles.focused, !!errorMessage && styles.invalid]}>
        {icon && <Icon name={icon} size={18} color="textSecondary" />}
        <TextInput
          readOnly={isContentHidden}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          {...inputProps}
          {...PRIVATE_INPUT_PROPS}
          aria-label={label}
          disableFullscreenUI
          placeholderTextColor={colors.textSecondary}
          style={[styles.input, style]}
          onFocus={(event) => {
            setIsFocused(true)
            onFocus?.(event)
          }}
          onBlur={(event) => {
            setIsFocused(false)
            onBlur?.(event)
          }}
        />
        {trailing}
      </View>
      {errorMessage ? (
        <Typography role="alert" variant="caption" color="dangerText">
          {errorMessage}
        </Typography>
      ) : null}
    </View>
  )
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { gap: spacing.xs },
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.control,
    backgroundColor: colors.surfaceSubtle,
  },
  focused: { borderColor: colors.action, boxShadow: `0 0 0 1px ${colors.action}` },
  invalid: { borderColor: colors.dangerText, boxShadow: `0 0 0 1px ${colors.dangerText}` },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_TARGET,
    paddingLeft: 0,
    paddingRight: spacing.md,
    paddingVertical: spacing.sm,
    // The field's border shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
    color: colors.text,
    // A line height would misalign single-line text on iOS.
    fontFamily: textStyles.body.fontFamily,
    fontSize: textStyles.body.fontSize,
  },
}))
