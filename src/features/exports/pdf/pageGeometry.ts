import type { Page } from '@/types/entities'

/** In PDF user space, whose y axis points up. */
export type PageBox = [minX: number, minY: number, maxX: number, maxY: number]

export type Matrix = [a: number, b: number, c: number, d: number, x: number, y: number]

/** The part of PDF user space that a viewer displays. */
export interface PageView {
  cropBox: PageBox
  /** Clockwise: 0, 90, 180 or 270. */
  rotation: number
}

/** Maps the note's page coordinates to PDF user space. */
export function getPageMatrix(page: Page, { cropBox, rotation }: PageView): Matrix {
  const [minX, minY, maxX, maxY] = cropBox
  // Differs from 1 where the renderer rounded the page size or applied the page's UserUnit.
  const scaleX = (rotation % 180 === 0 ? maxX - minX : maxY - minY) / page.width
  const scaleY = (rotation % 180 === 0 ? maxY - minY : maxX - minX) / page.height
  switch (rotation) {
    case 90:
      return [0, scaleX, scaleY, 0, minX, minY]
    case 180:
      return [-scaleX, 0, 0, scaleY, maxX, minY]
    case 270:
      return [0, -scaleX, -scaleY, 0, maxX, maxY]
    default:
      return [scaleX, 0, 0, -scaleY, minX, maxY]
  }
}

export function hasArea([minX, minY, maxX, maxY]: PageBox): boolean {
  return maxX > minX && maxY > minY
}

export function intersectBoxes(first: PageBox, second: PageBox): PageBox | null {
  const box: PageBox = [
    Math.max(first[0], second[0]),
    Math.max(first[1], second[1]),
    Math.min(first[2], second[2]),
    Math.min(first[3], second[3]),
  ]
  return hasArea(box) ? box : null
}

/** Returns the bounds of the transformed box. */
export function transformBox(
  [minX, minY, maxX, maxY]: PageBox,
  [a, b, c, d, x, y]: Matrix
): PageBox {
  return [
    x + Math.min(a * minX, a * maxX) + Math.min(c * minY, c * maxY),
    y + Math.min(b * minX, b * maxX) + Math.min(d * minY, d * maxY),
    x + Math.max(a * minX, a * maxX) + Math.max(c * minY, c * maxY),
    y + Math.max(b * minX, b * maxX) + Math.max(d * minY, d * maxY),
  ]
}
