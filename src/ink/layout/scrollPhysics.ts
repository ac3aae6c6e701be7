import type { Point } from '@/types/geometry'
import {
  alignPoints,
  clampTransform,
  convertToDocumentPoint,
  type ViewportLimits,
  type ViewportTransform,
} from './viewportGeometry'

/** Velocity decays by 0.998 each millisecond, like a scroll view at its normal deceleration rate. */
const MOMENTUM_TIME_CONSTANT_MS = 500

/** Past an end of the document, velocity decays by the first and the overscroll by the second. */
const BRAKING_TIME_CONSTANT_MS = 25
const RETURN_TIME_CONSTANT_MS = 90

/** A drag past an end moves the pages by this fraction, which halves at `OVERSCROLL_RANGE` view points. */
const OVERSCROLL_DRAG_RATIO = 0.55
const OVERSCROLL_RANGE = 80

/** Motion ends below this speed, in view points for each millisecond, and this overscroll. */
const MIN_SPEED = 0.02
const MIN_OVERSCROLL = 0.5

export interface Motion {
  transform: ViewportTransform
  /** In view points for each millisecond. Null once the view is at rest. */
  velocity: Point | null
}

function getOverscroll(transform: ViewportTransform, limits: ViewportLimits): number {
  'worklet'
  return transform.translateY - clampTransform(transform, limits).translateY
}

/** Moves the document point under `from` to `to`, with resistance past the first and last page. */
export function dragTransform(
  transform: ViewportTransform,
  { from, to, scale }: { from: Point; to: Point; scale: number },
  limits: ViewportLimits
): ViewportTransform {
  'worklet'
  const documentPoint = convertToDocumentPoint(transform, from)
  const clamped = alignPoints(documentPoint, to, transform.zoom * scale, limits)
  const excess = to.y - documentPoint.y * clamped.zoom - clamped.translateY
  if (excess === 0) return clamped
  const overscroll = getOverscroll(transform, limits)
  const ratio = OVERSCROLL_DRAG_RATIO / (1 + Math.abs(overscroll) / OVERSCROLL_RANGE)
  return { ...clamped, translateY: clamped.translateY + overscroll + (excess - overscroll) * ratio }
}

/** Advances the motion that follows a drag: momentum, and the return from an overscroll. */
export function advanceMotion(
  transform: ViewportTransform,
  velocity: Point,
  elapsedMs: number,
  limits: ViewportLimits
): Motion {
  'worklet'
  const isBraking = getOverscroll(transform, limits) * velocity.y > 0
  const timeConstantMs = isBraking ? BRAKING_TIME_CONSTANT_MS : MOMENTUM_TIME_CONSTANT_MS
  const decay = Math.exp(-elapsedMs / timeConstantMs)
  const travelMs = (1 - decay) * timeConstantMs
  const translateX = transform.translateX + velocity.x * travelMs
  const translateY = transform.translateY + velocity.y * travelMs
  const clamped = clampTransform({ translateX, translateY, zoom: transform.zoom }, limits)
  const overscroll =
    (translateY - clamped.translateY) * Math.exp(-elapsedMs / RETURN_TIME_CONSTANT_MS)
  if (Math.hypot(velocity.x, velocity.y) < MIN_SPEED && Math.abs(overscroll) < MIN_OVERSCROLL) {
    return { transform: clamped, velocity: null }
  }
  return {
    transform: { ...clamped, translateY: clamped.translateY + overscroll },
    velocity: { x: velocity.x * decay, y: velocity.y * decay },
  }
}
