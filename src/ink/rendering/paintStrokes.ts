import {
  PaintStyle,
  PathVerb,
  Skia,
  StrokeCap,
  type PathCommand,
  type SkCanvas,
  type SkPaint,
} from '@shopify/react-native-skia'
import { decodeStrokePoints, decodeStrokePolyline } from '../codec/strokeCodec'
import type { Stroke } from '../model/pageItems'
import { buildCenterLine } from './centerLine'
import { applyInkStyle, drawPathCommands } from './inkPaint'
import { buildOutline } from './strokeOutline'

const { Move, Line } = PathVerb

/** Encoded bytes that one step decodes, which takes about a millisecond in an interpreter. */
const STEP_BYTE_COUNT = 2048
const STEP_VERTEX_COUNT = 192

/** Hairline widths are rounded to this fraction of a pixel, so that similar strokes share a path. */
const HAIRLINE_WIDTH_STEP = 1 / 16
const HAIRLINE_SPACING_PIXELS = 0.8

/** About how far a segment of a hairline may pass from the vertices that it replaces. */
const HAIRLINE_TOLERANCE_PIXELS = 0.2

/** Returns the width in pixels of a stroke too thin to show pressure, or 0 if it needs an outline. */
function getHairlineWidth({ tool, width }: Stroke, scale: number): number {
  const stepCount = Math.round((width * scale) / HAIRLINE_WIDTH_STEP) || 1
  const pixelWidth = stepCount * HAIRLINE_WIDTH_STEP
  return tool === 'pen' && pixelWidth < 1 ? pixelWidth : 0
}

/** Skia's time for a hairline grows with its segment count, so nearly collinear vertices are dropped. */
function appendPolyline(commands: PathCommand[], stroke: Stroke, scale: number): void {
  const polyline = decodeStrokePolyline(stroke.points)
  if (!polyline) return
  const { x, y } = polyline
  const lastIndex = x.length - 1
  const squaredSpacing = (HAIRLINE_SPACING_PIXELS / scale) ** 2
  const squaredTolerance = (HAIRLINE_TOLERANCE_PIXELS / scale) ** 2
  // The pending segment, and twice the area between it and the vertices that it replaces.
  let startX = x[0]
  let startY = y[0]
  let endX = startX
  let endY = startY
  let doubleArea = 0
  commands.push([Move, startX, startY])
  for (let index = 1; index <= lastIndex; index++) {
    const deltaX = x[index] - endX
    const deltaY = y[index] - endY
    if (deltaX * deltaX + deltaY * deltaY < squaredSpacing && index < lastIndex) continue
    const chordX = x[index] - startX
    const chordY = y[index] - startY
    doubleArea += chordX * deltaY - chordY * deltaX
    const isCurved =
      doubleArea * doubleArea > squaredTolerance * (chordX * chordX + chordY * chordY)
    const isReversal = (endX - startX) * deltaX + (endY - startY) * deltaY < 0
    if (isCurved || isReversal) {
      commands.push([Line, endX, endY])
      startX = endX
      startY = endY
      doubleArea = 0
    }
    endX += deltaX
    endY += deltaY
  }
  commands.push([Line, endX, endY])
}

function* fillOutline(
  canvas: SkCanvas,
  stroke: Stroke,
  scale: number,
  paint: SkPaint
): Generator<void, void> {
  const points = decodeStrokePoints(stroke.points)
  if (!points) return
  if (stroke.points.length > STEP_BYTE_COUNT) yield
  const line = buildCenterLine(points, stroke, scale)
  for (let index = 0; index < line.x.length; index += STEP_VERTEX_COUNT) {
    drawPathCommands(canvas, buildOutline(line, index, index + STEP_VERTEX_COUNT), paint)
    yield
  }
}

/**
 * Paints `strokes` in order, in short steps, and skips damaged ones. `canvas` must map a point to
 * `scale` pixels. `fadesUnlinkedInk` fades the strokes that have no recording.
 */
export function* paintStrokes(
  canvas: SkCanvas,
  strokes: readonly Stroke[],
  scale: number,
  fadesUnlinkedInk = false
): Generator<void, void> {
  const isFaded = (stroke: Stroke): boolean => fadesUnlinkedInk && stroke.recordingId === null
  const hasSamePaint = (first: Stroke, second: Stroke): boolean =>
    first.color === second.color &&
    first.tool === second.tool &&
    isFaded(first) === isFaded(second) &&
    (first.width === second.width ||
      getHairlineWidth(first, scale) === getHairlineWidth(second, scale))

  const paint = Skia.Paint()
  paint.setStrokeCap(StrokeCap.Round)
  try {
    for (let index = 0; index < strokes.length;) {
      const stroke = strokes[index]
      const hairlineWidth = getHairlineWidth(stroke, scale)
      if (index === 0 || !hasSamePaint(strokes[index - 1], stroke)) {
        applyInkStyle(paint, stroke, isFaded(stroke))
        paint.setStyle(hairlineWidth > 0 ? PaintStyle.Stroke : PaintStyle.Fill)
        paint.setStrokeWidth(hairlineWidth / scale)
      }
      if (hairlineWidth === 0) {
        yield* fillOutline(canvas, strokes[index++], scale, paint)
        continue
      }
      // Skia draws each segment of a hairline separately, so sharing a path changes no pixel.
      const commands: PathCommand[] = []
      let byteCount = 0
      do {
        appendPolyline(commands, strokes[index], scale)
        byteCount += strokes[index++].points.length
      } while (
        index < strokes.length &&
        byteCount < STEP_BYTE_COUNT &&
        hasSamePaint(stroke, strokes[index])
      )
      if (commands.length > 0) drawPathCommands(canvas, commands, paint)
      yield
    }
  } finally {
    paint.dispose()
  }
}
