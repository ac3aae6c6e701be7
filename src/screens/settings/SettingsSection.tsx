import type { ReactElement, ReactNode } from 'react'
import { View } from 'react-native'
import { Typography } from '@/components/Typography'
import { createThemedStyles } from '@/theme/createThemedStyles'
import { radii, spacing } from '@/theme/tokens'

export function SettingsSection({
  title,
  children,
}: {
  title: string
  children: ReactNode
}): ReactElement {
  const styles = useStyles()
  return (
    <View>
      <Typography
        role="heading"
        aria-level={2}
        variant="bodyStrong"
        color="textSecondary"
        style={styles.title}
      >
        {title}
      </Typography>
      <View style={styles.card}>{children}</View>
    </View>
  )
}

const useStyles = createThemedStyles(({ colors }) => ({
  title: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
  card: {
    padding: spacing.xs,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
    backgroundColor: colors.surfaceRaised,
  },
}))
