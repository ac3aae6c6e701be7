import type { SkCanvas } from '@shopify/react-native-skia'
import type { PageLayout } from '@/ink/layout/pageLayout'
import {
  drawEraserCursor,
  drawLassoPath,
  drawSelectionFrame,
} from '@/ink/rendering/drawToolIndicators'
import { getSelectionFrame } from '@/ink/tools/selection'
import type { ToolOverlay } from '@/ink/tools/ToolOverlay'
import { drawInFrame, type SceneSpace } from './sceneGeometry'

/** Draws the eraser cursor, the lasso and the selection's frame, whose sizes do not follow `zoom`. */
export function drawToolOverlay(
  canvas: SkCanvas,
  { eraser, lassoPath, selection, selectionTransform }: ToolOverlay,
  layout: PageLayout,
  space: SceneSpace,
  zoom: number
): void {
  const { origin } = space
  if (eraser) {
    const center = { x: eraser.x - origin.x, y: eraser.y - origin.y }
    drawEraserCursor(canvas, center, eraser.radius, zoom)
  }
  if (lassoPath) drawLassoPath(canvas, lassoPath, origin, zoom)
  const frame = selection && layout.framesByPageId.get(selection.pageId)
  if (!frame) return
  drawInFrame(canvas, space, frame, () =>
    drawSelectionFrame(canvas, getSelectionFrame(selection, selectionTransform, zoom), zoom)
  )
}
