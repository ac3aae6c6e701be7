import { COMPACT_WIDTH_BREAKPOINT, MIN_TOUCH_TARGET, spacing } from '@/theme/tokens'
import { clampNumber } from '@/utils/clampNumber'

/** In the order of the More menu. An item is in the toolbar if at least `slotCount` of them fit. */
const OVERFLOW_ITEMS = [
  { name: 'lasso', slotCount: 1 },
  { name: 'seek', slotCount: 2 },
  { name: 'redo', slotCount: 4 },
  { name: 'insertPicture', slotCount: 6 },
  { name: 'importDocument', slotCount: 7 },
  { name: 'pageList', slotCount: 3 },
  { name: 'transcript', slotCount: 5 },
] as const

export type OverflowItem = (typeof OVERFLOW_ITEMS)[number]['name']

export const CARD_MARGIN = spacing.sm
export const CARD_PADDING = spacing.xs

/** The card's margin, border and padding, on two opposite sides. */
const CARD_INSETS = 2 * (CARD_MARGIN + 1 + CARD_PADDING)
export const SINGLE_ROW_TOOLBAR_HEIGHT = MIN_TOUCH_TARGET + CARD_INSETS

const DIVIDER_WIDTH = 2 * spacing.xs + 1
/** Back, Pen, Highlighter, Eraser, the tool style, Undo and More, in three groups. */
const FIXED_ITEMS_WIDTH = 7 * MIN_TOUCH_TARGET + 2 * DIVIDER_WIDTH
const MIN_TITLE_WIDTH = 120
const RECORDING_BAR_WIDTH = { min: 250, max: 490, rowFraction: 0.37 }

export interface ToolbarLayout {
  overflowItems: readonly OverflowItem[]
  hasTitle: boolean
  /** Null while the bar is hidden. */
  recordingBarPosition: 'sharedRow' | 'ownRow' | null
  recordingBarWidth: number
}

/** Depends on no recording state, so that no tool moves when a recording starts. */
export function getToolbarLayout(editorWidth: number, hasRecordingBar: boolean): ToolbarLayout {
  const rowWidth = editorWidth - CARD_INSETS
  const isRowShared = hasRecordingBar && editorWidth >= COMPACT_WIDTH_BREAKPOINT
  const { min, max, rowFraction } = RECORDING_BAR_WIDTH
  const reservedBarWidth = Math.floor(clampNumber(rowWidth * rowFraction, min, max))
  const availableWidth =
    rowWidth - FIXED_ITEMS_WIDTH - (isRowShared ? reservedBarWidth + DIVIDER_WIDTH : 0)
  const visibleCount = clampNumber(
    Math.floor(availableWidth / MIN_TOUCH_TARGET),
    0,
    OVERFLOW_ITEMS.length
  )
  const remainingWidth = availableWidth - visibleCount * MIN_TOUCH_TARGET
  const hasTitle = remainingWidth >= MIN_TITLE_WIDTH
  const position = isRowShared ? 'sharedRow' : 'ownRow'
  return {
    overflowItems: OVERFLOW_ITEMS.filter((item) => item.slotCount > visibleCount).map(
      (item) => item.name
    ),
    hasTitle,
    recordingBarPosition: hasRecordingBar ? position : null,
    recordingBarWidth: isRowShared ? reservedBarWidth + (hasTitle ? 0 : remainingWidth) : rowWidth,
  }
}
