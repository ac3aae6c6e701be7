import type { Bounds, Point } from '@/types/geometry'
import type { Polyline } from '../codec/strokePoints'

/** Returns inverted, infinite bounds for an empty list; they intersect nothing. */
export function mergeBounds(boundsList: readonly Bounds[]): Bounds {
  let minX = Infinity
  let minY = Infinity
  let maxX = -Infinity
  let maxY = -Infinity
  for (let index = 0; index < boundsList.length; index++) {
    const bounds = boundsList[index]
    if (bounds.minX < minX) minX = bounds.minX
    if (bounds.minY < minY) minY = bounds.minY
    if (bounds.maxX > maxX) maxX = bounds.maxX
    if (bounds.maxY > maxY) maxY = bounds.maxY
  }
  return { minX, minY, maxX, maxY }
}

export function getPolylineBounds({ x, y }: Polyline): Bounds {
  let minX = x[0]
  let minY = y[0]
  let maxX = minX
  let maxY = minY
  for (let index = x.length - 1; index > 0; index--) {
    const vertexX = x[index]
    const vertexY = y[index]
    if (vertexX < minX) minX = vertexX
    else if (vertexX > maxX) maxX = vertexX
    if (vertexY < minY) minY = vertexY
    else if (vertexY > maxY) maxY = vertexY
  }
  return { minX, minY, maxX, maxY }
}

export function getPointBounds(points: readonly Point[]): Bounds {
  return getPolylineBounds({ x: points.map(({ x }) => x), y: points.map(({ y }) => y) })
}

export function expandBounds({ minX, minY, maxX, maxY }: Bounds, margin: number): Bounds {
  return { minX: minX - margin, minY: minY - margin, maxX: maxX + margin, maxY: maxY + margin }
}

export function doBoundsIntersect(first: Bounds, second: Bounds): boolean {
  return (
    first.minX <= second.maxX &&
    first.maxX >= second.minX &&
    first.minY <= second.maxY &&
    first.maxY >= second.minY
  )
}
