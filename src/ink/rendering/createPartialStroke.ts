import { Skia, type SkCanvas, type SkPicture } from '@shopify/react-native-skia'
import type { StrokePoints } from '../codec/strokePoints'
import type { StrokeStyle } from '../model/pageItems'
import {
  completeCenterLine,
  createCenterLine,
  extendCenterLine,
  type CenterLine,
} from './centerLine'
import { drawStrokeChunk } from './drawStrokeChunk'
import { applyInkStyle } from './inkPaint'
import { recordPicture } from './skiaResources'

const CHUNK_VERTEX_COUNT = 32

/** A stroke that is being written or replayed. */
export interface PartialStroke {
  /** Draws the first `sampleCount` samples, in page coordinates, at `scale` pixels for each point. */
  drawSamples(canvas: SkCanvas, sampleCount: number, scale: number): void
  dispose(): void
}

/** Records each full chunk of vertices once, so a frame outlines only the tail of the stroke. */
export function createPartialStroke(points: StrokePoints, style: StrokeStyle): PartialStroke {
  const paint = Skia.Paint()
  applyInkStyle(paint, style, false)
  let line: CenterLine | undefined
  const chunks: SkPicture[] = []

  function disposeChunks(): void {
    for (const chunk of chunks.splice(0)) chunk.dispose()
  }

  function recordChunk(centerLine: CenterLine, startIndex: number): SkPicture {
    return recordPicture((canvas) =>
      drawStrokeChunk(canvas, centerLine, startIndex, startIndex + CHUNK_VERTEX_COUNT, paint)
    )
  }

  return {
    drawSamples(canvas, sampleCount, scale) {
      if (line?.scale !== scale || sampleCount < line.sampleCount) {
        disposeChunks()
        line = createCenterLine(style, scale)
      }
      if (sampleCount === 0) return
      extendCenterLine(line, points, sampleCount)
      let startIndex = chunks.length * CHUNK_VERTEX_COUNT
      for (; startIndex + CHUNK_VERTEX_COUNT < line.x.length; startIndex += CHUNK_VERTEX_COUNT) {
        chunks.push(recordChunk(line, startIndex))
      }
      for (const chunk of chunks) canvas.drawPicture(chunk)
      // The tail begins on the segment that leads to its first vertex.
      const leadCount = Math.min(1, startIndex)
      const tail = completeCenterLine(line, points, startIndex - leadCount)
      drawStrokeChunk(canvas, tail, leadCount, Infinity, paint)
    },
    dispose() {
      disposeChunks()
      paint.dispose()
    },
  }
}
