import type { ReactElement, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { spacing } from '@/theme/tokens'
import { IconButton } from './IconButton'
import { Typography } from './Typography'

interface ScreenHeaderProps {
  title?: string
  onBack: () => void
  /** Controls after the title. */
  children?: ReactNode
}

/** The screen applies the safe area insets. */
export function ScreenHeader({ title, onBack, children }: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation()
  return (
    <View style={styles.header}>
      <IconButton icon="arrow-left" label={t('common.back')} onPress={() => onBack()} />
      {title ? (
        <Typography role="heading" variant="title" style={styles.title}>
          {title}
        </Typography>
      ) : null}
      {children}
    </View>
  )
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, padding: spacing.md },
  title: { flex: 1 },
})
