import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { IconMenu } from '@/components/IconMenu'
import { useNoteSession } from '@/features/notes/session/useNoteSession'
import type { Stroke } from '@/ink/model/pageItems'
import type { InkTool } from '@/types/entities'
import { getSelectionActions } from '../stores/selectionActions'
import { ColorPicker } from './ColorPicker'
import { SWATCH_MENU_WIDTH } from './SwatchGroup'

const INK_TOOLS: readonly InkTool[] = ['pen', 'highlighter']

/** Offers the palette of each tool that `strokes` were drawn with. */
export function RecolorMenu({ strokes }: { strokes: readonly Stroke[] }): ReactElement {
  const { t } = useTranslation()
  const { recolorSelection } = getSelectionActions(useNoteSession())
  const label = t('drawing.selection.recolor')

  function renderPicker(tool: InkTool, closeMenu: () => void): ReactElement | null {
    const toolStrokes = strokes.filter((stroke) => stroke.tool === tool)
    if (toolStrokes.length === 0) return null
    const firstColor = toolStrokes[0].color
    return (
      <ColorPicker
        key={tool}
        tool={tool}
        label={t(`drawing.tools.${tool}`)}
        value={toolStrokes.every((stroke) => stroke.color === firstColor) ? firstColor : null}
        onValueChange={(color) => {
          closeMenu()
          recolorSelection(tool, color)
        }}
      />
    )
  }

  return (
    <IconMenu icon="palette" label={label} width={SWATCH_MENU_WIDTH}>
      {(closeMenu) => INK_TOOLS.map((tool) => renderPicker(tool, closeMenu))}
    </IconMenu>
  )
}
