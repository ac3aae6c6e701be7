import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { IconButton } from '@/components/IconButton'
import { useNoteSession } from '@/features/notes/session/useNoteSession'
import type { ToolName } from '@/ink/tools/Tool'
import { useActiveTool } from '../hooks/useActiveTool'
import { getToolController } from '../stores/toolController'
import { TOOL_ICONS } from '../utils/toolIcons'

/** Renders one button for each of `tools`, as children of the caller's row. */
export function ToolButtons({ tools }: { tools: readonly ToolName[] }): ReactElement {
  const { t } = useTranslation()
  const controller = getToolController(useNoteSession())
  const activeTool = useActiveTool()
  return (
    <>
      {tools.map((tool) => (
        <IconButton
          key={tool}
          icon={TOOL_ICONS[tool]}
          label={t(`drawing.tools.${tool}`)}
          isSelected={tool === activeTool}
          onPress={() => controller.selectTool(tool)}
        />
      ))}
    </>
  )
}
