import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Button } from '@/components/Button'
import { Typography } from '@/components/Typography'
import { useNoteSession } from '@/features/notes/session/useNoteSession'
import { addPage } from '@/features/pages/commands/editPageList'
import { createThemedStyles } from '@/theme/createThemedStyles'
import { MAX_PANEL_CONTROL_FONT_SCALE, spacing } from '@/theme/tokens'
import { NoteTitle } from '../NoteTitle'
import { PanelHeader } from '../panels/PanelHeader'
import type { Panel } from '../panels/usePanels'
import { PageList } from './PageList'

export function PageListPanel({
  panel,
  hasTitle,
}: {
  panel: Panel
  hasTitle: boolean
}): ReactElement {
  const { t } = useTranslation()
  const styles = useStyles()
  const session = useNoteSession()
  return (
    <>
      <PanelHeader panel={panel}>
        {hasTitle ? (
          <NoteTitle numberOfLines={2} />
        ) : (
          <Typography role="heading" variant="bodyStrong" style={styles.heading}>
            {t('editor.panels.pageList.label')}
          </Typography>
        )}
      </PanelHeader>
      <PageList
        panelWidth={panel.width}
        onPageSelected={panel.mode === 'overlay' ? () => panel.setExpanded(false) : undefined}
      />
      <View style={styles.footer}>
        <Button
          variant="plain"
          icon="plus"
          label={t('editor.pages.add')}
          maxFontSizeMultiplier={MAX_PANEL_CONTROL_FONT_SCALE}
          style={styles.addButton}
          onPress={() => addPage(session, 'grid')}
        />
      </View>
    </>
  )
}

const useStyles = createThemedStyles(({ colors }) => ({
  heading: { flex: 1, paddingHorizontal: spacing.sm, paddingVertical: spacing.md },
  footer: { padding: spacing.xs, borderTopWidth: 1, borderColor: colors.border },
  addButton: { paddingHorizontal: spacing.sm },
}))
