import type { EdgeInsets } from 'react-native-safe-area-context'
import { spacing } from '@/theme/tokens'
import type { Rectangle, Size } from '@/types/geometry'
import { clampNumber } from '@/utils/clampNumber'

const WINDOW_MARGIN = spacing.sm
const ANCHOR_GAP = spacing.xs

export type MenuPosition = { left: number; width: number; maxHeight: number } & (
  { top: number } | { bottom: number }
)

/** Centres a menu on the side of `anchor` that has more room, within the safe area. */
export function getMenuPosition(
  anchor: Rectangle,
  preferredWidth: number,
  windowSize: Size,
  insets: EdgeInsets
): MenuPosition {
  const minX = insets.left + WINDOW_MARGIN
  const maxX = windowSize.width - insets.right - WINDOW_MARGIN
  const width = Math.min(preferredWidth, maxX - minX)
  const left = clampNumber(anchor.x + (anchor.width - width) / 2, minX, maxX - width)
  const top = anchor.y + anchor.height + ANCHOR_GAP
  const heightBelow = windowSize.height - insets.bottom - WINDOW_MARGIN - top
  const heightAbove = anchor.y - ANCHOR_GAP - insets.top - WINDOW_MARGIN
  return heightBelow >= heightAbove
    ? { left, width, top, maxHeight: heightBelow }
    : { left, width, bottom: windowSize.height - anchor.y + ANCHOR_GAP, maxHeight: heightAbove }
}
