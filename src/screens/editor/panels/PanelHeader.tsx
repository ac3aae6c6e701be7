import type { ReactElement, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { IconButton } from '@/components/IconButton'
import { createThemedStyles } from '@/theme/createThemedStyles'
import { spacing } from '@/theme/tokens'
import type { Panel } from './usePanels'

export function PanelHeader({
  panel,
  children,
}: {
  panel: Panel
  children: ReactNode
}): ReactElement {
  const { t } = useTranslation()
  // A docked page list leaves its narrow header to the note's title.
  const hasCloseButton = panel.name === 'transcript' || panel.mode === 'overlay'
  return (
    <View style={useStyles().header}>
      {children}
      {hasCloseButton && (
        <IconButton
          icon="x"
          label={t(`editor.panels.${panel.name}.close`)}
          onPress={() => panel.setExpanded(false)}
        />
      )}
    </View>
  )
}

const useStyles = createThemedStyles(({ colors }) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
}))
