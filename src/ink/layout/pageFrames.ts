import type { Bounds, Point } from '@/types/geometry'
import { findFrameIndexAtY, type PageFrame, type PageLayout } from './pageLayout'

export function findNearestFrame(layout: PageLayout, documentPoint: Point): PageFrame {
  return layout.frames[findFrameIndexAtY(layout, documentPoint.y)]
}

export function findFramesInBounds(layout: PageLayout, { minY, maxY }: Bounds): PageFrame[] {
  return layout.frames.slice(findFrameIndexAtY(layout, minY), findFrameIndexAtY(layout, maxY) + 1)
}

export function getPageFrame(layout: PageLayout, pageId: number): PageFrame {
  const frame = layout.framesByPageId.get(pageId)
  if (!frame) throw new Error(`pageId ${pageId} is not in the layout`)
  return frame
}

export function convertToPagePoint(documentPoint: Point, frame: PageFrame): Point {
  return { x: documentPoint.x - frame.x, y: documentPoint.y - frame.y }
}

/** The writable area, in page coordinates. */
export function getFrameBounds({ width, height }: PageFrame): Bounds {
  return { minX: 0, minY: 0, maxX: width, maxY: height }
}
