import type { ReactElement, ReactNode } from 'react'
import { ScrollView, View } from 'react-native'
import { createThemedStyles } from '@/theme/createThemedStyles'
import { radii, spacing } from '@/theme/tokens'
import { Icon, type IconName } from './Icon'
import { Typography } from './Typography'
import { useFontScale } from '@/theme/useFontScale'

const MAX_TEXT_WIDTH = 360

interface EmptyStateProps {
  icon: IconName
  title: string
  message?: string
  /** Buttons for the next step. */
  children?: ReactNode
}

/** Fills its parent when there is no content, or when loading it failed. */
export function EmptyState({ icon, title, message, children }: EmptyStateProps): ReactElement {
  const styles = useStyles()
  const maxWidth = MAX_TEXT_WIDTH * useFontScale()
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.container}
    >
      <View style={styles.badge}>
        <Icon name={icon} size={26} color="actionText" />
      </View>
      <View style={[styles.text, { maxWidth }]}>
        <Typography role="heading" variant="heading" align="center">
          {title}
        </Typography>
        {message ? (
          <Typography color="textSecondary" align="center">
            {message}
          </Typography>
        ) : null}
      </View>
      {children}
    </ScrollView>
  )
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.xl,
  },
  badge: { padding: spacing.lg, borderRadius: radii.dialog, backgroundColor: colors.infoSurface },
  text: { width: '100%', gap: spacing.sm },
}))
