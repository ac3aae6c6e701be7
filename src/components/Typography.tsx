import type { ReactElement } from 'react'
import { StyleSheet, Text, type TextProps, type TextStyle } from 'react-native'
import type { ColorToken } from '@/theme/palettes'
import { MAX_FONT_SCALE, textStyles } from '@/theme/tokens'
import { useTheme } from '@/theme/useTheme'

/** At this scale a title is still larger than body text at `MAX_FONT_SCALE`. */
const MAX_TITLE_FONT_SCALE = 1.5

interface TypographyProps extends TextProps {
  variant?: keyof typeof textStyles
  color?: ColorToken
  align?: TextStyle['textAlign']
  /** Gives all digits one width, for timers and counts. */
  isTabular?: boolean
}

export function Typography({
  variant = 'body',
  color = 'text',
  align,
  isTabular,
  style,
  ...textProps
}: TypographyProps): ReactElement {
  const { colors } = useTheme()
  return (
    <Text
      maxFontSizeMultiplier={variant === 'title' ? MAX_TITLE_FONT_SCALE : MAX_FONT_SCALE}
      style={[
        styles.base,
        styles[variant],
        { color: colors[color], textAlign: align },
        isTabular && styles.tabular,
        style,
      ]}
      {...textProps}
    />
  )
}

const styles = StyleSheet.create({
  ...textStyles,
  // Lets a word that is longer than its row break, instead of pushing its neighbours out.
  base: { minWidth: 0 },
  tabular: { fontVariant: ['tabular-nums'] },
})
