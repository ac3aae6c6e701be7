import { appendStrokePoint, createStrokePoints, type StrokePoints } from '../codec/strokePoints'
import { getPolylineBounds } from './bounds'
import type { Span } from './capsule'

/** A smaller remainder would look like a stray dot. */
const MIN_PIECE_SIZE = 0.25

export interface StrokePiece {
  points: StrokePoints
  /** The time of the piece's first sample within the original stroke. */
  startOffsetMs: number
}

function interpolateValue(values: readonly number[], position: number): number {
  const index = Math.floor(position)
  if (index === position) return values[index]
  return values[index] + (values[index + 1] - values[index]) * (position - index)
}

function slicePoints({ x, y, pressure, timeMs }: StrokePoints, { start, end }: Span): StrokePiece {
  const points = createStrokePoints()
  const startOffsetMs = Math.round(interpolateValue(timeMs, start))

  function appendInterpolatedPoint(position: number): void {
    appendStrokePoint(
      points,
      interpolateValue(x, position),
      interpolateValue(y, position),
      interpolateValue(pressure, position),
      interpolateValue(timeMs, position) - startOffsetMs
    )
  }

  appendInterpolatedPoint(start)
  // Inner samples are already on the codec's grid.
  for (let index = Math.floor(start) + 1, pointCount = 1; index < end; index++, pointCount++) {
    points.x[pointCount] = x[index]
    points.y[pointCount] = y[index]
    points.pressure[pointCount] = pressure[index]
    points.timeMs[pointCount] = timeMs[index] - startOffsetMs
  }
  appendInterpolatedPoint(end)
  return { points, startOffsetMs }
}

/** Returns what is left of `points` outside `spans`, in order. */
export function removeSpans(points: StrokePoints, spans: readonly Span[]): StrokePiece[] {
  const lastIndex = points.x.length - 1
  const sortedSpans = [...spans].sort((first, second) => first.start - second.start)
  const pieces: StrokePiece[] = []
  let start = 0
  for (const span of [...sortedSpans, { start: lastIndex, end: lastIndex }]) {
    if (span.start > start) pieces.push(slicePoints(points, { start, end: span.start }))
    start = Math.max(start, span.end)
  }
  return pieces.filter((piece) => {
    const { minX, minY, maxX, maxY } = getPolylineBounds(piece.points)
    return Math.max(maxX - minX, maxY - minY) >= MIN_PIECE_SIZE
  })
}
