import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { Icon } from '@/components/Icon'
import { iconButtonStyles } from '@/components/IconButton'
import { MenuItem } from '@/components/MenuItem'
import { PopoverMenu } from '@/components/PopoverMenu'
import { Touchable } from '@/components/Touchable'
import { Typography } from '@/components/Typography'
import { useNoteSession } from '@/features/notes/session/useNoteSession'
import { useSetting } from '@/features/settings/hooks/useSetting'
import { spacing } from '@/theme/tokens'
import { useActiveTool } from '../hooks/useActiveTool'
import { getSelectionActions } from '../stores/selectionActions'
import { EraserPanel } from './EraserPanel'
import { InkStylePanel } from './InkStylePanel'
import { Swatch } from './Swatch'
import { SWATCH_MENU_WIDTH } from './SwatchGroup'

/** Shows the active tool's colour, and opens that tool's options. */
export function ToolStyleButton(): ReactElement {
  const { t } = useTranslation()
  const session = useNoteSession()
  const tool = useActiveTool()
  const inkTool = tool === 'pen' || tool === 'highlighter' ? tool : null
  const color = useSetting((settings) => inkTool && settings[`${inkTool}Style`].color)
  const label = t(inkTool ? 'drawing.colorAndWidth' : 'drawing.toolOptions')
  return (
    <PopoverMenu
      label={label}
      width={SWATCH_MENU_WIDTH}
      renderAnchor={(openMenu) => (
        <Touchable aria-label={label} style={iconButtonStyles.button} onPress={openMenu}>
          {color ? <Swatch color={color} diameter={24} /> : <Icon name="sliders-horizontal" />}
        </Touchable>
      )}
    >
      {inkTool && <InkStylePanel tool={inkTool} />}
      {tool === 'eraser' && <EraserPanel />}
      {(tool === 'lasso' || tool === 'seek') && (
        <Typography color="textSecondary" style={styles.hint}>
          {t(`drawing.hints.${tool}`)}
        </Typography>
      )}
      {tool === 'lasso' && (
        <MenuItem
          icon="square-dashed"
          label={t('drawing.selection.selectAll')}
          onPress={getSelectionActions(session).selectAllItems}
        />
      )}
    </PopoverMenu>
  )
}

const styles = StyleSheet.create({
  hint: { padding: spacing.md },
})
