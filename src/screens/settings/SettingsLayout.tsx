import type { ReactElement, ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { SafeAreaView } from 'react-native-safe-area-context'
import { ScreenHeader } from '@/components/ScreenHeader'
import { spacing } from '@/theme/tokens'
import { useTheme } from '@/theme/useTheme'

interface SettingsLayoutProps {
  title: string
  onBack: () => void
  children: ReactNode
}

export function SettingsLayout({ title, onBack, children }: SettingsLayoutProps): ReactElement {
  const { colors } = useTheme()
  return (
    <SafeAreaView style={[settingsStyles.screen, { backgroundColor: colors.surfaceSubtle }]}>
      <ScreenHeader title={title} onBack={onBack} />
      {children}
    </SafeAreaView>
  )
}

export const settingsStyles = StyleSheet.create({
  screen: { flex: 1 },
  /** The bottom padding lets the last row scroll clear of notices and the recording pill. */
  column: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: 680,
    paddingHorizontal: spacing.lg,
    paddingBottom: 3 * spacing.xxl,
  },
  sections: { gap: spacing.xl },
})
