import type { StoreApi } from 'zustand/vanilla'
import type { StylusSample } from '@/services/StylusInputView'
import type { InkTool } from '@/types/entities'
import type { InkEditor } from '../commands/InkEditor'
import type { Transform } from '../geometry/transform'
import type { PageFrame, PageLayout } from '../layout/pageLayout'
import type { PageItem } from '../model/pageItems'
import type { Selection } from './selection'
import type { ToolOverlay } from './ToolOverlay'

export type ToolName = InkTool | 'eraser' | 'lasso' | 'seek'

/** Fixed for the length of one gesture. */
export interface ToolContext {
  editor: InkEditor
  overlay: StoreApi<ToolOverlay>
  layout: PageLayout
  /** Screen points for each document point. */
  zoom: number
  /** Tools ignore the items that Replay hides. */
  isItemVisible: (item: PageItem) => boolean
  /** Commits the edit, then clears `selectionTransform`. Scaling many strokes completes after the call. */
  transformSelection: (selection: Selection, transform: Transform, targetFrame: PageFrame) => void
}

/** The active state of a tool. It starts at pen-down, and ends with one finish or one cancellation. */
export interface Gesture {
  /** Receives every sample in document coordinates, including the one at pen-down. */
  addSamples(samples: readonly StylusSample[]): void
  finishGesture(): void
  /** Leaves no edit, undo step or overlay. */
  cancelGesture(): void
}
