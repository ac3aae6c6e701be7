import { BlendMode, Skia, type SkCanvas, type SkPaint } from '@shopify/react-native-skia'
import type { InkTool } from '@/types/entities'
import type { Stroke } from '../model/pageItems'
import { paintStrokes } from './paintStrokes'
import { drawWithPaint } from './skiaResources'

/**
 * Darken has no effect on a dark background, so a highlighter also has a tint pass: its colour
 * plus this offset, blended with Lighten. Together they clamp each channel of the background to a
 * range, which is idempotent. A higher offset would lower the contrast of dark text.
 */
export const TINT_CHANNEL_OFFSET = -0.65

const TINT_COLOR_MATRIX = [
  [1, 0, 0, 0, TINT_CHANNEL_OFFSET],
  [0, 1, 0, 0, TINT_CHANNEL_OFFSET],
  [0, 0, 1, 0, TINT_CHANNEL_OFFSET],
  [0, 0, 0, 1, 0],
].flat()

function applyTint(paint: SkPaint): void {
  const colorFilter = Skia.ColorFilter.MakeMatrix(TINT_COLOR_MATRIX)
  paint.setColorFilter(colorFilter)
  paint.setBlendMode(BlendMode.Lighten)
  colorFilter.dispose()
}

/** Calls `drawInk` for each pass of `tool`, starting with `paint`. The destination must be opaque. */
export function compositeInk(
  tool: InkTool,
  paint: SkPaint,
  drawInk: (passPaint: SkPaint) => void
): void {
  drawInk(paint)
  if (tool !== 'highlighter') return
  const tintPaint = paint.copy()
  applyTint(tintPaint)
  drawInk(tintPaint)
  tintPaint.dispose()
}

/** The tint pass of the highlighters among `strokes`, for ink that is painted directly on the page. */
export function* paintHighlighterTint(
  canvas: SkCanvas,
  strokes: readonly Stroke[],
  scale: number
): Generator<void, void> {
  const highlighters = strokes.filter((stroke) => stroke.tool === 'highlighter')
  if (highlighters.length === 0) return
  drawWithPaint((paint) => {
    applyTint(paint)
    canvas.saveLayer(paint)
  })
  yield* paintStrokes(canvas, highlighters, scale)
  canvas.restore()
}
