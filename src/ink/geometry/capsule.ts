import type { Bounds, Point } from '@/types/geometry'
import type { Polyline } from '../codec/strokePoints'

/** The area that a disc sweeps from `x`, `y` over `length` along a unit direction. */
export interface Capsule extends Point {
  directionX: number
  directionY: number
  length: number
  radius: number
}

/** A part of a polyline, in fractional vertex indices. */
export interface Span {
  start: number
  end: number
}

export function createCapsule(from: Point, to: Point, radius: number): Capsule {
  const length = Math.hypot(to.x - from.x, to.y - from.y)
  const directionX = length === 0 ? 1 : (to.x - from.x) / length
  const directionY = length === 0 ? 0 : (to.y - from.y) / length
  return { x: from.x, y: from.y, directionX, directionY, length, radius }
}

/** Returns the distance from a point to the capsule's centre line. */
export function getAxisDistance(capsule: Capsule, x: number, y: number): number {
  const along = (x - capsule.x) * capsule.directionX + (y - capsule.y) * capsule.directionY
  const across = (y - capsule.y) * capsule.directionX - (x - capsule.x) * capsule.directionY
  return Math.hypot(Math.max(0, -along, along - capsule.length), across)
}

/** Conservative: false means that they are disjoint. */
export function canCapsuleIntersectBounds(capsule: Capsule, bounds: Bounds): boolean {
  const { minX, minY, maxX, maxY } = bounds
  const maxDistance = capsule.radius + Math.hypot(maxX - minX, maxY - minY) / 2
  return getAxisDistance(capsule, (minX + maxX) / 2, (minY + maxY) / 2) <= maxDistance
}

/** Returns the t for which `min <= value + t * delta <= max`. */
function solveSlab(value: number, delta: number, min: number, max: number): Span | null {
  if (delta === 0) return value >= min && value <= max ? { start: 0, end: 1 } : null
  const first = (min - value) / delta
  const second = (max - value) / delta
  return first < second ? { start: first, end: second } : { start: second, end: first }
}

/** Returns the t for which `(x, y) + t * (deltaX, deltaY)` is within `radius` of the origin. */
function solveDisc(
  x: number,
  y: number,
  deltaX: number,
  deltaY: number,
  radius: number
): Span | null {
  const squaredLength = deltaX * deltaX + deltaY * deltaY
  const projection = x * deltaX + y * deltaY
  const excess = x * x + y * y - radius * radius
  if (squaredLength === 0) return excess <= 0 ? { start: 0, end: 1 } : null
  const discriminant = projection * projection - squaredLength * excess
  if (discriminant < 0) return null
  const root = Math.sqrt(discriminant)
  return { start: (-projection - root) / squaredLength, end: (root - projection) / squaredLength }
}

/** Returns the parts of `polyline` within `margin` of the capsule. They can overlap, and are unordered. */
export function findCapsuleSpans({ x, y }: Polyline, capsule: Capsule, margin: number): Span[] {
  const { directionX, directionY, length } = capsule
  const radius = capsule.radius + margin
  const spans: Span[] = []
  let along = 0
  let across = 0

  for (let index = 0; index < x.length; index++) {
    const offsetX = x[index] - capsule.x
    const offsetY = y[index] - capsule.y
    const nextAlong = offsetX * directionX + offsetY * directionY
    const nextAcross = offsetY * directionX - offsetX * directionY
    // The first vertex is tested as a segment of zero length, which covers a dot.
    const startAlong = index === 0 ? nextAlong : along
    const startAcross = index === 0 ? nextAcross : across
    along = nextAlong
    across = nextAcross
    if (
      (across > radius && startAcross > radius) ||
      (across < -radius && startAcross < -radius) ||
      (along < -radius && startAlong < -radius) ||
      (along > length + radius && startAlong > length + radius)
    ) {
      continue
    }

    const deltaAlong = along - startAlong
    const deltaAcross = across - startAcross
    const alongSpan = solveSlab(startAlong, deltaAlong, 0, length)
    const acrossSpan = alongSpan && solveSlab(startAcross, deltaAcross, -radius, radius)
    const bodySpan = acrossSpan && {
      start: Math.max(alongSpan.start, acrossSpan.start),
      end: Math.min(alongSpan.end, acrossSpan.end),
    }
    appendSpan(spans, index, bodySpan)
    appendSpan(spans, index, solveDisc(startAlong, startAcross, deltaAlong, deltaAcross, radius))
    appendSpan(
      spans,
      index,
      solveDisc(startAlong - length, startAcross, deltaAlong, deltaAcross, radius)
    )
  }
  return spans
}

/** Clips `segmentSpan` to the segment that ends at `vertexIndex`, and joins it to the last span if they touch. */
function appendSpan(spans: Span[], vertexIndex: number, segmentSpan: Span | null): void {
  if (!segmentSpan) return
  const start = vertexIndex - 1 + (segmentSpan.start > 0 ? segmentSpan.start : 0)
  const end = vertexIndex - 1 + (segmentSpan.end < 1 ? segmentSpan.end : 1)
  if (start > end) return
  const lastSpan = spans.at(-1)
  if (lastSpan && start >= lastSpan.start && start <= lastSpan.end) {
    if (end > lastSpan.end) lastSpan.end = end
  } else {
    spans.push({ start, end })
  }
}
