import { PaintStyle, PathVerb, Skia, type SkCanvas, type SkPaint } from '@shopify/react-native-skia'
import { lightPalette } from '@/theme/palettes'
import type { Point } from '@/types/geometry'
import type { Polyline } from '../codec/strokePoints'
import type { SelectionFrame } from '../tools/selection'
import { drawPathCommands } from './inkPaint'
import { drawWithPaint } from './skiaResources'

/** In view points. */
const LINE_WIDTH = 1.5
const DASH_LENGTH = 5
const HANDLE_RADIUS = 6
const LASSO_VERTEX_SPACING = 3

const ERASER_FILL_COLOR = 'rgba(255, 255, 255, 0.6)'

function setOutlineStyle(paint: SkPaint, color: string, zoom: number): void {
  paint.setStyle(PaintStyle.Stroke)
  paint.setStrokeWidth(LINE_WIDTH / zoom)
  paint.setColor(Skia.Color(color))
}

function drawRing(
  canvas: SkCanvas,
  { x, y }: Point,
  radius: number,
  colors: { fill: string; outline: string },
  zoom: number
): void {
  drawWithPaint((paint) => {
    paint.setColor(Skia.Color(colors.fill))
    canvas.drawCircle(x, y, radius, paint)
    setOutlineStyle(paint, colors.outline, zoom)
    canvas.drawCircle(x, y, radius, paint)
  })
}

function drawDashedLine(canvas: SkCanvas, vertices: readonly Point[], zoom: number): void {
  const commands = vertices.map(({ x, y }, index) => [index ? PathVerb.Line : PathVerb.Move, x, y])
  const dashes = Skia.PathEffect.MakeDash([DASH_LENGTH / zoom, DASH_LENGTH / zoom])
  drawWithPaint((paint) => {
    // The white line beneath the dashes shows on dark slides.
    setOutlineStyle(paint, lightPalette.page, zoom)
    drawPathCommands(canvas, commands, paint)
    setOutlineStyle(paint, lightPalette.action, zoom)
    paint.setPathEffect(dashes)
    drawPathCommands(canvas, commands, paint)
  })
  dashes.dispose()
}

export function drawEraserCursor(
  canvas: SkCanvas,
  center: Point,
  radius: number,
  zoom: number
): void {
  const colors = { fill: ERASER_FILL_COLOR, outline: lightPalette.borderStrong }
  drawRing(canvas, center, radius, colors, zoom)
}

/** Draws `path` relative to `origin`. */
export function drawLassoPath(canvas: SkCanvas, path: Polyline, origin: Point, zoom: number): void {
  const vertices: Point[] = []
  let last = { x: Infinity, y: Infinity }
  for (let index = 0; index < path.x.length; index++) {
    const x = path.x[index] - origin.x
    const y = path.y[index] - origin.y
    if ((Math.abs(x - last.x) + Math.abs(y - last.y)) * zoom < LASSO_VERTEX_SPACING) continue
    last = { x, y }
    vertices.push(last)
  }
  if (vertices.length > 1) drawDashedLine(canvas, vertices, zoom)
}

export function drawSelectionFrame(canvas: SkCanvas, frame: SelectionFrame, zoom: number): void {
  const { corners, rotationHandle } = frame
  const { action, page } = lightPalette
  const radius = HANDLE_RADIUS / zoom
  drawDashedLine(canvas, [...corners, corners[0]], zoom)
  for (const corner of corners)
    drawRing(canvas, corner, radius, { fill: page, outline: action }, zoom)
  if (!rotationHandle) return
  const topMidpoint = { x: (corners[0].x + corners[1].x) / 2, y: (corners[0].y + corners[1].y) / 2 }
  drawDashedLine(canvas, [topMidpoint, rotationHandle], zoom)
  drawRing(canvas, rotationHandle, radius * 1.25, { fill: action, outline: page }, zoom)
}
