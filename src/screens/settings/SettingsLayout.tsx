import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { SafeAreaView } from 'react-native-safe-area-context'
import { ScreenHeader } from '@/components/ScreenHeader'
import { LIST_END_PADDING, spacing } from '@/theme/tokens'
import { useTheme } from '@/theme/useTheme'

const MAX_COLUMN_WIDTH = 680

interface SettingsLayoutProps {
  title: string
  onBack: () => void
  children: ReactNode
}

export function SettingsLayout({ title, onBack, children }: SettingsLayoutProps): ReactElement {
  const { colors } = useTheme()
  return (
    <SafeAreaView style={[settingsStyles.screen, { backgroundColor: colors.surfaceSubtle }]}>
      <View style={settingsStyles.header}>
        <ScreenHeader title={title} onBack={onBack} />
      </View>
      {children}
    </SafeAreaView>
  )
}

export const settingsStyles = StyleSheet.create({
  screen: { flex: 1 },
  header: { alignSelf: 'center', width: '100%', maxWidth: MAX_COLUMN_WIDTH },
  column: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_COLUMN_WIDTH,
    paddingHorizontal: spacing.lg,
    paddingBottom: LIST_END_PADDING,
  },
  sections: { gap: spacing.xl },
})
