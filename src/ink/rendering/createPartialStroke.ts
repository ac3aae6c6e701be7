import { Skia, type SkCanvas, type SkPicture } from '@shopify/react-native-skia'
import type { StrokePoints } from '../codec/strokePoints'
import type { StrokeStyle } from '../model/pageItems'
import { completeCenterLine, createCenterLine, extendCenterLine } from './centerLine'
import { applyInkStyle, drawPathCommands } from './inkPaint'
import { recordPicture } from './skiaResources'
import { buildOutline } from './strokeOutline'

const CHUNK_VERTEX_COUNT = 64

/** A stroke that is being written or replayed. */
export interface PartialStroke {
  /** Draws the first `sampleCount` samples, in page coordinates. */
  drawSamples(canvas: SkCanvas, sampleCount: number): void
  dispose(): void
}

/** Records each full chunk of vertices once, so a frame outlines only the tail of the stroke. */
export function createPartialStroke(
  points: StrokePoints,
  style: StrokeStyle,
  scale: number
): PartialStroke {
  const paint = Skia.Paint()
  applyInkStyle(paint, style, false)
  let line = createCenterLine(style, scale)
  const chunks: SkPicture[] = []

  function resetLine(): void {
    for (const chunk of chunks.splice(0)) chunk.dispose()
    line = createCenterLine(style, scale)
  }

  return {
    drawSamples(canvas, sampleCount) {
      if (sampleCount < line.sampleCount) resetLine()
      if (sampleCount === 0) return
      extendCenterLine(line, points, sampleCount)
      let startIndex = chunks.length * CHUNK_VERTEX_COUNT
      for (; startIndex + CHUNK_VERTEX_COUNT < line.x.length; startIndex += CHUNK_VERTEX_COUNT) {
        const outline = buildOutline(line, startIndex, startIndex + CHUNK_VERTEX_COUNT)
        chunks.push(recordPicture((chunkCanvas) => drawPathCommands(chunkCanvas, outline, paint)))
      }
      for (const chunk of chunks) canvas.drawPicture(chunk)
      // The tail begins on the segment that leads to its first vertex.
      const leadCount = Math.min(1, startIndex)
      const tail = completeCenterLine(line, points, startIndex - leadCount)
      drawPathCommands(canvas, buildOutline(tail, leadCount, Infinity), paint)
    },
    dispose() {
      resetLine()
      paint.dispose()
    },
  }
}
