import type { Bounds, Point } from '@/types/geometry'
import { decodeStrokePolyline } from '../codec/strokeCodec'
import { expandBounds, getPointBounds } from '../geometry/bounds'
import { createCapsule, getAxisDistance } from '../geometry/capsule'
import type { PolygonMask } from '../geometry/createPolygonMask'
import { getBoxCenter, getBoxCorners, isPointInBox } from '../geometry/orientedBox'
import type { PageContent } from '../model/createPageContent'
import {
  compareZOrder,
  type ImageItem,
  type PageItem,
  type PageItems,
  type Stroke,
} from '../model/pageItems'

/** In screen points. */
const MAX_TAP_EXTENT = 10

type ItemPredicate = (item: PageItem) => boolean

/** `pathBounds` covers the samples of a gesture, in document coordinates. */
export function isTap({ minX, minY, maxX, maxY }: Bounds, zoom: number): boolean {
  return Math.max(maxX - minX, maxY - minY) * zoom <= MAX_TAP_EXTENT
}

function getStrokeDistance(stroke: Stroke, point: Point): number {
  const polyline = decodeStrokePolyline(stroke.points)
  if (!polyline) return Infinity
  let distance = Infinity
  let previousVertex = { x: polyline.x[0], y: polyline.y[0] }
  polyline.x.forEach((x, index) => {
    const vertex = { x, y: polyline.y[index] }
    const segment = createCapsule(previousVertex, vertex, 0)
    distance = Math.min(distance, getAxisDistance(segment, point.x, point.y))
    previousVertex = vertex
  })
  return distance
}

function getBoundsDistance({ minX, minY, maxX, maxY }: Bounds, { x, y }: Point): number {
  return Math.hypot(Math.max(0, minX - x, x - maxX), Math.max(0, minY - y, y - maxY))
}

/**
 * Returns one item or none: a stroke whose paint is within `tolerance`, or else the top picture.
 * The nearest centre line wins, so writing can be hit through the highlighter that covers it.
 */
export function findItemAtPoint(
  page: PageContent,
  point: Point,
  tolerance: number,
  isCandidate: ItemPredicate
): PageItems {
  const candidates = page
    .findStrokes(expandBounds(getPointBounds([point]), tolerance))
    .filter(isCandidate)
    .map((stroke) => ({ stroke, minDistance: getBoundsDistance(stroke, point) }))
    .sort(
      (first, second) =>
        first.minDistance - second.minDistance || compareZOrder(second.stroke, first.stroke)
    )
  let nearestStroke: Stroke | null = null
  let nearestDistance = Infinity
  for (const { stroke, minDistance } of candidates) {
    if (minDistance > nearestDistance) break
    const distance = getStrokeDistance(stroke, point)
    if (distance < nearestDistance && distance <= tolerance + stroke.width / 2) {
      nearestStroke = stroke
      nearestDistance = distance
    }
  }
  if (nearestStroke) return { strokes: [nearestStroke], images: [] }
  const images = page.images.filter((image) => isCandidate(image) && isPointInBox(point, image))
  return { strokes: [], images: images.slice(-1) }
}

function isStrokeEnclosed(stroke: Stroke, mask: PolygonMask): boolean {
  const position = mask.classifyBounds(stroke)
  if (position !== 'crossing') return position === 'inside'
  const polyline = decodeStrokePolyline(stroke.points)
  if (!polyline) return false
  // Weighted by length, since samples are denser where the pen is slow.
  let netInsideLength = mask.containsPoint(polyline.x[0], polyline.y[0]) ? Number.MIN_VALUE : 0
  for (let index = 1; index < polyline.x.length; index++) {
    const deltaX = polyline.x[index] - polyline.x[index - 1]
    const deltaY = polyline.y[index] - polyline.y[index - 1]
    const isInside = mask.containsPoint(
      polyline.x[index] - deltaX / 2,
      polyline.y[index] - deltaY / 2
    )
    netInsideLength += Math.hypot(deltaX, deltaY) * (isInside ? 1 : -1)
  }
  return netInsideLength > 0
}

function isImageEnclosed(image: ImageItem, mask: PolygonMask): boolean {
  const center = getBoxCenter(image)
  return getBoxCorners(image).every((corner) =>
    mask.containsPoint((center.x + 2 * corner.x) / 3, (center.y + 2 * corner.y) / 3)
  )
}

/** Returns the items that lie mostly inside `mask`, in paint order. */
export function findItemsInMask(
  page: PageContent,
  mask: PolygonMask,
  isCandidate: ItemPredicate
): PageItems {
  return {
    strokes: page
      .findStrokes(mask.bounds)
      .filter((stroke) => isCandidate(stroke) && isStrokeEnclosed(stroke, mask))
      .sort(compareZOrder),
    images: page.images.filter((image) => isCandidate(image) && isImageEnclosed(image, mask)),
  }
}
