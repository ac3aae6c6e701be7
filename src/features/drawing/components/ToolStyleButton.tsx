import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { useStore } from 'zustand'
import { Icon } from '@/components/Icon'
import { MenuItem } from '@/components/MenuItem'
import { PopoverMenu } from '@/components/PopoverMenu'
import { Touchable } from '@/components/Touchable'
import { Typography } from '@/components/Typography'
import { useNoteSession } from '@/features/notes/session/useNoteSession'
import { useSetting } from '@/features/settings/hooks/useSetting'
import { MIN_TOUCH_TARGET, radii, spacing } from '@/theme/tokens'
import { getSelectionActions } from '../stores/selectionActions'
import { getToolController } from '../stores/toolController'
import { EraserPanel } from './EraserPanel'
import { InkStylePanel } from './InkStylePanel'
import { Swatch } from './Swatch'
import { SWATCH_MENU_WIDTH } from './SwatchGroup'

/** Shows the active tool's colour, and opens that tool's options. */
export function ToolStyleButton(): ReactElement {
  const { t } = useTranslation()
  const session = useNoteSession()
  const tool = useStore(getToolController(session).store, (state) => state.activeTool)
  const inkTool = tool === 'pen' || tool === 'highlighter' ? tool : null
  const color = useSetting((settings) => inkTool && settings[`${inkTool}Style`].color)
  const label = t(inkTool ? 'drawing.colorAndWidth' : 'drawing.toolOptions')
  return (
    <PopoverMenu
      label={label}
      width={SWATCH_MENU_WIDTH}
      renderAnchor={(openMenu) => (
        <Touchable aria-label={label} style={styles.button} onPress={openMenu}>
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
  button: {
    width: MIN_TOUCH_TARGET,
    height: MIN_TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
  },
  hint: { padding: spacing.md },
})
