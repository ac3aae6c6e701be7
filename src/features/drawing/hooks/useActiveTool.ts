import { useStore } from 'zustand'
import { useNoteSession } from '@/features/notes/session/useNoteSession'
import type { ToolName } from '@/ink/tools/Tool'
import { getToolController } from '../stores/toolController'

export function useActiveTool(): ToolName {
  return useStore(getToolController(useNoteSession()).store, (state) => state.activeTool)
}
