import type { Point } from '@/types/geometry'

/** Distance in view points that a touch travels before it pans. */
const TOUCH_SLOP = 8

/** Change of finger distance that starts zooming, so that a two-finger pan keeps its zoom. */
const PINCH_SLOP = 20

/** A second finger turns a finger stroke into a pan unless the stroke exceeds both limits. */
const STROKE_COMMIT_DURATION_MS = 300
const STROKE_COMMIT_DISTANCE = 48

const MAX_TAP_DURATION_MS = 400
const VELOCITY_WINDOW_MS = 100

/** In view points for each millisecond. A slower release has no momentum. */
const MIN_FLING_SPEED = 0.15

export interface TrackedTouch extends Point {
  id: number
}

export type TouchAction =
  | { type: 'tool'; phase: 'down' | 'move' | 'up' | 'cancel'; point: Point }
  | { type: 'tap'; point: Point }
  /** The document point under `from` moves to `to`, and the zoom is multiplied by `scale`. */
  | { type: 'transform'; from: Point; to: Point; scale: number }
  /** `velocity` is in view points for each millisecond. */
  | { type: 'release'; velocity: Point }

/** State of one finger gesture. Every function here is a worklet and mutates it on the UI thread. */
export interface TouchTracker {
  mode: 'tool' | 'undecided' | 'pan' | 'pinch'
  /** The accepted touches, at most two. Events of any other touch are ignored. */
  touches: TrackedTouch[]
  /** Where the previous action left the centroid, and the finger distance at that time. */
  centroid: Point
  span: number
  startTimeMs: number
  travelDistance: number
  recentCentroids: (Point & { timeMs: number })[]
}

export function createTouchTracker(): TouchTracker {
  return {
    mode: 'undecided',
    touches: [],
    centroid: { x: 0, y: 0 },
    span: 0,
    startTimeMs: 0,
    travelDistance: 0,
    recentCentroids: [],
  }
}

function measureTouches(touches: readonly TrackedTouch[]): { centroid: Point; span: number } {
  'worklet'
  const first = touches[0]
  const last = touches[touches.length - 1]
  return {
    centroid: { x: (first.x + last.x) / 2, y: (first.y + last.y) / 2 },
    span: Math.hypot(first.x - last.x, first.y - last.y),
  }
}

/** The centroid jumps when a finger lands or lifts, and that jump is not movement. */
function resetBaseline(tracker: TouchTracker): void {
  'worklet'
  Object.assign(tracker, measureTouches(tracker.touches))
  tracker.recentCentroids = []
}

/** `isToolTouch` says whether this touch, if it is the first, operates the active tool. */
export function addTouch(
  tracker: TouchTracker,
  { id, x, y }: TrackedTouch,
  timeMs: number,
  isToolTouch: boolean
): TouchAction | null {
  'worklet'
  if (tracker.touches.length === 0) {
    tracker.mode = isToolTouch ? 'tool' : 'undecided'
    tracker.touches = [{ id, x, y }]
    tracker.startTimeMs = timeMs
    tracker.travelDistance = 0
    resetBaseline(tracker)
    return isToolTouch ? { type: 'tool', phase: 'down', point: { x, y } } : null
  }
  const isUsingTool = tracker.mode === 'tool'
  const isStrokeCommitted =
    timeMs - tracker.startTimeMs > STROKE_COMMIT_DURATION_MS &&
    tracker.travelDistance > STROKE_COMMIT_DISTANCE
  if (tracker.touches.length === 2 || (isUsingTool && isStrokeCommitted)) return null
  tracker.mode = 'pan'
  tracker.touches.push({ id, x, y })
  resetBaseline(tracker)
  return isUsingTool ? { type: 'tool', phase: 'cancel', point: { x, y } } : null
}

export function moveTouches(
  tracker: TouchTracker,
  changedTouches: readonly TrackedTouch[],
  timeMs: number
): TouchAction | null {
  'worklet'
  let hasMoved = false
  for (const touch of tracker.touches) {
    const change = changedTouches.find(({ id }) => id === touch.id)
    if (!change || (change.x === touch.x && change.y === touch.y)) continue
    touch.x = change.x
    touch.y = change.y
    hasMoved = true
  }
  if (!hasMoved) return null

  const from = tracker.centroid
  const { centroid, span } = measureTouches(tracker.touches)
  const distance = Math.hypot(centroid.x - from.x, centroid.y - from.y)
  if (tracker.mode === 'undecided') {
    if (distance < TOUCH_SLOP) return null
    tracker.mode = 'pan'
  }
  tracker.centroid = centroid
  tracker.travelDistance += distance
  if (tracker.mode === 'tool') return { type: 'tool', phase: 'move', point: centroid }

  if (Math.abs(span - tracker.span) > PINCH_SLOP) tracker.mode = 'pinch'
  let scale = 1
  if (tracker.mode === 'pinch') {
    scale = Math.max(span, PINCH_SLOP) / Math.max(tracker.span, PINCH_SLOP)
    tracker.span = span
  }
  tracker.recentCentroids = tracker.recentCentroids
    .filter((sample) => timeMs - sample.timeMs <= VELOCITY_WINDOW_MS)
    .concat({ x: centroid.x, y: centroid.y, timeMs })
  return { type: 'transform', from, to: centroid, scale }
}

function measureVelocity(tracker: TouchTracker, timeMs: number): Point {
  'worklet'
  const samples = tracker.recentCentroids.filter(
    (sample) => timeMs - sample.timeMs <= VELOCITY_WINDOW_MS
  )
  if (samples.length < 3) return { x: 0, y: 0 }
  const first = samples[0]
  const last = samples[samples.length - 1]
  const durationMs = Math.max(1, timeMs - first.timeMs)
  const x = (last.x - first.x) / durationMs
  const y = (last.y - first.y) / durationMs
  return Math.hypot(x, y) < MIN_FLING_SPEED ? { x: 0, y: 0 } : { x, y }
}

export function removeTouch(
  tracker: TouchTracker,
  { id, x, y }: TrackedTouch,
  timeMs: number,
  isCancelled: boolean
): TouchAction | null {
  'worklet'
  if (!tracker.touches.some((touch) => touch.id === id)) return null
  tracker.touches = tracker.touches.filter((touch) => touch.id !== id)
  if (tracker.touches.length > 0) {
    // Two fingers never lift at the same instant, so a two-finger pan keeps its velocity samples.
    const { centroid, recentCentroids, mode } = tracker
    resetBaseline(tracker)
    tracker.mode = 'pan'
    if (mode === 'pan') {
      tracker.recentCentroids = recentCentroids.map((sample) => ({
        x: sample.x + tracker.centroid.x - centroid.x,
        y: sample.y + tracker.centroid.y - centroid.y,
        timeMs: sample.timeMs,
      }))
    }
    return null
  }
  if (tracker.mode === 'tool') {
    return { type: 'tool', phase: isCancelled ? 'cancel' : 'up', point: { x, y } }
  }
  if (isCancelled) return { type: 'release', velocity: { x: 0, y: 0 } }
  return tracker.mode === 'undecided' && timeMs - tracker.startTimeMs <= MAX_TAP_DURATION_MS
    ? { type: 'tap', point: { x, y } }
    : { type: 'release', velocity: measureVelocity(tracker, timeMs) }
}
