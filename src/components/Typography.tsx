import type { ReactElement } from 'react'
import { StyleSheet, Text, type TextProps, type TextStyle } from 'react-native'
import type { ColorToken } from '@/theme/palettes'
import { textStyles } from '@/theme/tokens'
import { useTheme } from '@/theme/useTheme'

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
      style={[
        styles[variant],
        { color: colors[color], textAlign: align },
        isTabular && styles.tabular,
        style,
      ]}
      {...textProps}
    />
  )
}

const styles = StyleSheet.create({ ...textStyles, tabular: { fontVariant: ['tabular-nums'] } })
