import type { Bounds } from '@/types/geometry'
import type { Polyline } from '../codec/strokePoints'
import { getPolylineBounds } from './bounds'

/** A polygon cut into rows, so that a test does not depend on its vertex count. */
export interface PolygonMask {
  bounds: Bounds
  containsPoint(x: number, y: number): boolean
  classifyBounds(bounds: Bounds): 'inside' | 'outside' | 'crossing'
}

interface Crossing {
  x: number
  direction: number
}

/** Returns the x coordinates at which a row alternately enters and leaves the polygon. */
function findRowEdges(crossings: Crossing[]): number[] {
  const edges: number[] = []
  let winding = 0
  for (const { x, direction } of crossings.sort((first, second) => first.x - second.x)) {
    if (winding === 0 || winding + direction === 0) edges.push(x)
    winding += direction
  }
  return edges
}

function countEdgesBefore(edges: readonly number[] | undefined, x: number): number {
  let count = 0
  while (edges && count < edges.length && edges[count] <= x) count++
  return count
}

/** Closes `polygon` and uses the nonzero rule, so an area that is circled twice stays inside. */
export function createPolygonMask(polygon: Polyline, rowHeight: number): PolygonMask {
  const bounds = getPolylineBounds(polygon)
  const rowCount = Math.ceil((bounds.maxY - bounds.minY) / rowHeight) + 1
  const crossingsByRow = Array.from({ length: rowCount }, (): Crossing[] => [])
  // Row n is sampled at its centre, which has the position n.
  const rowPositions = polygon.y.map((y) => (y - bounds.minY) / rowHeight - 0.5)
  rowPositions.forEach((from, index) => {
    const nextIndex = (index + 1) % rowPositions.length
    const to = rowPositions[nextIndex]
    const slope = (polygon.x[nextIndex] - polygon.x[index]) / (to - from)
    for (let row = Math.ceil(Math.min(from, to)); row < Math.max(from, to); row++) {
      const x = polygon.x[index] + (row - from) * slope
      crossingsByRow[row].push({ x, direction: Math.sign(to - from) })
    }
  })
  const edgesByRow = crossingsByRow.map(findRowEdges)

  function getRowIndex(y: number): number {
    return Math.floor((y - bounds.minY) / rowHeight)
  }

  return {
    bounds,
    containsPoint: (x, y) => countEdgesBefore(edgesByRow[getRowIndex(y)], x) % 2 === 1,
    classifyBounds({ minX, minY, maxX, maxY }) {
      const firstRow = getRowIndex(minY)
      const lastRow = getRowIndex(maxY)
      let insideRowCount = 0
      for (let row = firstRow; row <= lastRow; row++) {
        const edges: number[] | undefined = edgesByRow[row]
        const edgeCount = countEdgesBefore(edges, minX)
        if (edges && edges[edgeCount] <= maxX) return 'crossing'
        insideRowCount += edgeCount % 2
      }
      if (insideRowCount === 0) return 'outside'
      return insideRowCount > lastRow - firstRow ? 'inside' : 'crossing'
    },
  }
}
