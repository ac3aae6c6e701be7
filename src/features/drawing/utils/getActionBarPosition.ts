import type { ViewportTransform } from '@/ink/layout/viewportGeometry'
import type { Bounds, Point, Size } from '@/types/geometry'
import { clampNumber } from '@/utils/clampNumber'

interface ActionBarLayout {
  /** In document coordinates. */
  selectionBounds: Bounds
  /** The screen distance that clears the selection's handles. */
  clearance: number
  barSize: Size
}

/** Returns the bar's top left corner: below the selection, or above it, and always inside `contentArea`. */
export function getActionBarPosition(
  { selectionBounds, clearance, barSize }: ActionBarLayout,
  { translateX, translateY, zoom }: ViewportTransform,
  contentArea: Bounds
): Point {
  'worklet'
  const centerX = ((selectionBounds.minX + selectionBounds.maxX) / 2) * zoom + translateX
  const belowY = selectionBounds.maxY * zoom + translateY + clearance
  const aboveY = selectionBounds.minY * zoom + translateY - clearance - barSize.height
  const { minX, minY } = contentArea
  const maxY = contentArea.maxY - barSize.height
  const maxX = contentArea.maxX - barSize.width
  return {
    x: Math.round(clampNumber(centerX - barSize.width / 2, minX, maxX)),
    y: Math.round(clampNumber(belowY > maxY && aboveY >= minY ? aboveY : belowY, minY, maxY)),
  }
}
