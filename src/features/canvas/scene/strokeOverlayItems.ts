import { ClipOp } from '@shopify/react-native-skia'
import { decodeStrokePoints } from '@/ink/codec/strokeCodec'
import { createStrokePoints, type StrokePoints } from '@/ink/codec/strokePoints'
import type { Stroke, StrokeStyle } from '@/ink/model/pageItems'
import { createPartialStroke } from '@/ink/rendering/createPartialStroke'
import { getStartOffsetMs } from '@/ink/rendering/createReplayTimeline'
import { getPageBounds } from '@/ink/rendering/drawPaper'
import { convertToRectangle } from '@/ink/rendering/skiaResources'
import type { LiveStroke } from '@/ink/tools/ToolOverlay'
import type { Page } from '@/types/entities'
import { findLastIndexAtOrBefore } from '@/utils/findLastIndexAtOrBefore'
import type { OverlayItem } from './createOverlayInk'

function createStrokeItem(
  page: Page,
  style: StrokeStyle,
  points: StrokePoints,
  getSampleCount: () => number
): OverlayItem {
  const partialStroke = createPartialStroke(points, style)
  const clip = convertToRectangle(getPageBounds(page))
  return {
    pageId: page.id,
    dispose: partialStroke.dispose,
    paintLayer(canvas, layer, scale) {
      if (layer !== style.tool) return
      canvas.clipRect(clip, ClipOp.Intersect, false)
      partialStroke.drawSamples(canvas, getSampleCount(), scale)
    },
  }
}

export function createLiveStrokeItem(page: Page, stroke: LiveStroke): OverlayItem {
  return createStrokeItem(page, stroke, stroke.points, () => stroke.points.x.length)
}

/** Draws the samples of `stroke` that had been written at the playback position. */
export function createReplayStrokeItem(
  page: Page,
  stroke: Stroke,
  getPositionMs: () => number
): OverlayItem {
  const points = decodeStrokePoints(stroke.points) ?? createStrokePoints()
  return createStrokeItem(page, stroke, points, () => {
    const elapsedMs = getPositionMs() - getStartOffsetMs(stroke)
    return findLastIndexAtOrBefore(points.timeMs, elapsedMs, (timeMs) => timeMs) + 1
  })
}
