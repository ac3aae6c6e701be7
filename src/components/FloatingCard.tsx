import type { ReactElement } from 'react'
import { View, type ViewProps } from 'react-native'
import { createThemedStyles } from '@/theme/createThemedStyles'
import { radii, spacing } from '@/theme/tokens'

export function FloatingCard({ style, ...viewProps }: ViewProps): ReactElement {
  return <View style={[useStyles().card, style]} {...viewProps} />
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    padding: spacing.sm,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
    backgroundColor: colors.surfaceRaised,
    boxShadow: `0 2px 12px ${colors.shadow}`,
  },
}))
