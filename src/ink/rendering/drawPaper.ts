import { BlendMode, PointMode, Skia, type SkCanvas } from '@shopify/react-native-skia'
import { lightPalette } from '@/theme/palettes'
import type { Page } from '@/types/entities'
import type { Bounds, Point } from '@/types/geometry'
import { clampNumber } from '@/utils/clampNumber'
import { expandBounds } from '../geometry/bounds'
import { mixWithWhite } from './inkPaint'
import { convertToRectangle, drawWithPaint } from './skiaResources'

export const GRID_SPACING = 20

/** Lines are one pixel wide at any scale, so they are lighter where they are closer together. */
const FULL_OPACITY_SCALE = 2
const MIN_LINE_OPACITY = 0.3

/** The writable area of `page`, in page coordinates. */
export function getPageBounds(page: Page): Bounds {
  return { minX: 0, minY: 0, maxX: page.width + page.marginWidth, maxY: page.height }
}

/**
 * `getPageBounds` on whole pixels. Skia fills such a rectangle with a clear, and any other by
 * running a shader for each pixel.
 */
export function getPaperBounds(page: Page, scale: number): Bounds {
  const { maxX, maxY } = getPageBounds(page)
  const roundToPixel = (length: number): number => Math.round(length * scale) / scale
  return { minX: 0, minY: 0, maxX: roundToPixel(maxX), maxY: roundToPixel(maxY) }
}

function listGridLineEndpoints({ maxX, maxY }: Bounds): Point[] {
  const endpoints: Point[] = []
  for (let x = GRID_SPACING; x < maxX; x += GRID_SPACING)
    endpoints.push({ x, y: 0 }, { x, y: maxY })
  for (let y = GRID_SPACING; y < maxY; y += GRID_SPACING)
    endpoints.push({ x: 0, y }, { x: maxX, y })
  return endpoints
}

export function fillPaper(canvas: SkCanvas, page: Page, scale: number): void {
  drawWithPaint((paint) => {
    paint.setAntiAlias(false)
    paint.setColor(Skia.Color(lightPalette.page))
    canvas.drawRect(convertToRectangle(getPaperBounds(page, scale)), paint)
  })
}

/**
 * Draws the grid, or the line between an imported page and its margin. The lines multiply what lies
 * below them, so they can be drawn after highlighters as well as before.
 */
export function drawPaperLines(canvas: SkCanvas, page: Page, scale: number): void {
  const color = Skia.Color(lightPalette.border)
  drawWithPaint((paint) => {
    paint.setAntiAlias(false)
    paint.setBlendMode(BlendMode.Modulate)
    if (page.background === 'grid') {
      const opacity = clampNumber(scale / FULL_OPACITY_SCALE, MIN_LINE_OPACITY, 1)
      paint.setColor(mixWithWhite(color, opacity))
      const endpoints = listGridLineEndpoints(getPaperBounds(page, scale))
      // The native binding throws for an empty list.
      if (endpoints.length > 0) canvas.drawPoints(PointMode.Lines, endpoints, paint)
    } else if (page.marginWidth > 0) {
      const x = page.width + 1 / scale
      paint.setColor(color)
      canvas.drawLine(x, 0, x, page.height, paint)
    }
  })
}

/** Draws a line one pixel wide just outside the page. */
export function drawPageBorder(canvas: SkCanvas, page: Page, scale: number): void {
  const { minX, minY, maxX, maxY } = expandBounds(getPaperBounds(page, scale), 0.5 / scale)
  const corners = [
    { x: minX, y: minY },
    { x: maxX, y: minY },
    { x: maxX, y: maxY },
    { x: minX, y: maxY },
  ]
  drawWithPaint((paint) => {
    paint.setAntiAlias(false)
    paint.setColor(Skia.Color(lightPalette.shadow))
    canvas.drawPoints(PointMode.Polygon, [...corners, corners[0]], paint)
  })
}
