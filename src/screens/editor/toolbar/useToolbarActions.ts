import { useTranslation } from 'react-i18next'
import { useStore } from 'zustand'
import type { IconName } from '@/components/Icon'
import { useActiveTool } from '@/features/drawing/hooks/useActiveTool'
import { getToolController } from '@/features/drawing/stores/toolController'
import { TOOL_ICONS } from '@/features/drawing/utils/toolIcons'
import { useNoteSession } from '@/features/notes/session/useNoteSession'
import type { OperationRunner } from '@/utils/longOperation'
import { importDocument } from '@/workflows/importDocument'
import { insertPicture } from '@/workflows/insertPicture'
import type { PanelName } from '../panels/getPanelLayout'
import type { Panels } from '../panels/usePanels'
import type { OverflowItem } from './getToolbarLayout'

/** The props of either an `IconButton` or a `MenuItem`. */
export interface ToolbarAction {
  icon: IconName
  label: string
  isSelected?: boolean
  isDisabled?: boolean
  onPress: () => void
}

export function useToolbarActions(
  panels: Panels,
  runOperation: OperationRunner
): Record<OverflowItem | 'undo', ToolbarAction> {
  const { t } = useTranslation()
  const session = useNoteSession()
  const { history } = session
  const canUndo = useStore(history.store, (state) => state.canUndo)
  const canRedo = useStore(history.store, (state) => state.canRedo)
  const toolController = getToolController(session)
  const activeTool = useActiveTool()

  function createToolAction(tool: 'lasso' | 'seek'): ToolbarAction {
    return {
      icon: TOOL_ICONS[tool],
      label: t(`drawing.tools.${tool}`),
      isSelected: tool === activeTool,
      onPress: () => toolController.selectTool(tool),
    }
  }

  function createPanelAction(name: PanelName): ToolbarAction {
    const { side, mode, setExpanded } = panels[name]
    const isCollapsed = mode === 'collapsed'
    return {
      icon: `panel-${side}-${isCollapsed ? 'open' : 'close'}`,
      label: t(`editor.panels.${name}.${isCollapsed ? 'show' : 'hide'}`),
      onPress: () => setExpanded(isCollapsed),
    }
  }

  return {
    lasso: createToolAction('lasso'),
    seek: createToolAction('seek'),
    pageList: createPanelAction('pageList'),
    transcript: createPanelAction('transcript'),
    undo: {
      icon: 'undo-2',
      label: t('editor.undo'),
      isDisabled: !canUndo,
      onPress: history.undoCommand,
    },
    redo: {
      icon: 'redo-2',
      label: t('editor.redo'),
      isDisabled: !canRedo,
      onPress: history.redoCommand,
    },
    insertPicture: {
      icon: 'image-plus',
      label: t('editor.insertPicture'),
      onPress: () => void insertPicture(session),
    },
    importDocument: {
      icon: 'file-input',
      label: t('editor.import.label'),
      onPress: () => void importDocument(session, runOperation),
    },
  }
}
