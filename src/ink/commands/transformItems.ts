import { clampNumber } from '@/utils/clampNumber'
import {
  decodeStrokePoints,
  scaleEncodedPoints,
  translateEncodedPoints,
} from '../codec/strokeCodec'
import { appendStrokePoint, createStrokePoints } from '../codec/strokePoints'
import { transformBox } from '../geometry/orientedBox'
import type { Transform } from '../geometry/transform'
import { MAX_STROKE_WIDTH, type ImageItem, type Stroke } from '../model/pageItems'
import { buildStrokeGeometry, getPaintedBounds } from '../model/strokeGeometry'

const MIN_STROKE_WIDTH = 0.05

function translateStroke(stroke: Stroke, deltaX: number, deltaY: number): Stroke {
  return {
    ...stroke,
    minX: stroke.minX + deltaX,
    minY: stroke.minY + deltaY,
    maxX: stroke.maxX + deltaX,
    maxY: stroke.maxY + deltaY,
    points: translateEncodedPoints(stroke.points, deltaX, deltaY),
  }
}

function scaleStroke(stroke: Stroke, { scale, translateX, translateY }: Transform): Stroke {
  // A stroke block carries 15 significant digits, so a longer width would change on reload.
  const width =
    Math.round(clampNumber(stroke.width * scale, MIN_STROKE_WIDTH, MAX_STROKE_WIDTH) * 1e4) / 1e4
  const style = { tool: stroke.tool, color: stroke.color, width }
  const scaledGeometry = scaleEncodedPoints(stroke.points, scale, { x: translateX, y: translateY })
  if (scaledGeometry)
    return {
      ...stroke,
      ...getPaintedBounds(scaledGeometry.polyline, style),
      width,
      points: scaledGeometry.points,
    }

  const source = decodeStrokePoints(stroke.points)
  if (!source) return stroke
  const points = createStrokePoints()
  source.x.forEach((x, index) => {
    const y = source.y[index] * scale + translateY
    appendStrokePoint(
      points,
      x * scale + translateX,
      y,
      source.pressure[index],
      source.timeMs[index]
    )
  })
  return { ...stroke, ...buildStrokeGeometry(points, style), width }
}

/**
 * Keeps each stroke's identity and times, and ignores `transform.rotation`. Ink that is not scaled
 * moves by whole points, so that its whole-point bounds stay exact without decoding it.
 */
export function transformStrokes(strokes: readonly Stroke[], transform: Transform): Stroke[] {
  if (transform.scale !== 1) return strokes.map((stroke) => scaleStroke(stroke, transform))
  const deltaX = Math.round(transform.translateX)
  const deltaY = Math.round(transform.translateY)
  return strokes.map((stroke) => translateStroke(stroke, deltaX, deltaY))
}

export function transformImages(images: readonly ImageItem[], transform: Transform): ImageItem[] {
  return images.map((image) => ({ ...image, ...transformBox(image, transform) }))
}
