import type { Page } from '@/types/entities'

/** In PDF user space, whose y axis points up. */
export type PageBox = [minX: number, minY: number, maxX: number, maxY: number]

type Matrix = [a: number, b: number, c: number, d: number, x: number, y: number]

/** The part of PDF user space that a viewer displays. */
export interface PageView {
  cropBox: PageBox
  /** Clockwise: 0, 90, 180 or 270. */
  rotation: number
}

export interface PageGeometry {
  /** Maps the note's page coordinates to PDF user space. */
  matrix: Matrix
  /** The crop box, extended by the writing margin. */
  mediaBox: PageBox
}

function getPageMatrix(page: Page, { cropBox, rotation }: PageView): Matrix {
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

export function getPageGeometry(page: Page, view: PageView): PageGeometry {
  const matrix = getPageMatrix(page, view)
  const [a, b, c, d, x, y] = matrix
  const width = page.width + page.marginWidth
  const endX = x + a * width + c * page.height
  const endY = y + b * width + d * page.height
  return {
    matrix,
    mediaBox: [Math.min(x, endX), Math.min(y, endY), Math.max(x, endX), Math.max(y, endY)],
  }
}
