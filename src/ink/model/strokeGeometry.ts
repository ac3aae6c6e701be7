import type { Bounds } from '@/types/geometry'
import { encodeStrokePoints } from '../codec/strokeCodec'
import type { Polyline, StrokePoints } from '../codec/strokePoints'
import { getPolylineBounds } from '../geometry/bounds'
import type { Stroke, StrokeStyle } from './pageItems'

export type StrokeGeometry = Pick<Stroke, keyof Bounds | 'durationMs' | 'points'>

/** No paint may lie farther than this from the centre line, at any pressure. */
function getMaxStrokeRadius({ tool, width }: StrokeStyle): number {
  return width * (tool === 'pen' ? 0.775 : 0.5)
}

export function getPaintedBounds(polyline: Polyline, style: StrokeStyle): Bounds {
  const bounds = getPolylineBounds(polyline)
  const radius = getMaxStrokeRadius(style)
  // `| 0` turns -0 into 0, which is what the database returns.
  return {
    minX: Math.floor(bounds.minX - radius) | 0,
    minY: Math.floor(bounds.minY - radius) | 0,
    maxX: Math.ceil(bounds.maxX + radius) | 0,
    maxY: Math.ceil(bounds.maxY + radius) | 0,
  }
}

/** Returns the fields of a `Stroke` that follow from its samples. */
export function buildStrokeGeometry(points: StrokePoints, style: StrokeStyle): StrokeGeometry {
  return {
    ...getPaintedBounds(points, style),
    durationMs: points.timeMs[points.timeMs.length - 1],
    points: encodeStrokePoints(points),
  }
}
