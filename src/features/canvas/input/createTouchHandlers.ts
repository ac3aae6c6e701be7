import { makeMutable, type SharedValue } from 'react-native-reanimated'
import { scheduleOnRN, scheduleOnUI } from 'react-native-worklets'
import {
  alignPoints,
  convertToDocumentPoint,
  translateTransform,
  type ViewportTransform,
} from '@/ink/layout/viewportGeometry'
import type { Point } from '@/types/geometry'
import type { SharedViewport } from '../stores/viewport'
import {
  addTouch,
  createTouchTracker,
  moveTouches,
  removeTouch,
  type TouchAction,
  type TrackedTouch,
} from './touchTracker'

/** Velocity decays by 0.998 each millisecond, like a scroll view at its normal deceleration rate. */
const MOMENTUM_TIME_CONSTANT_MS = 500

/** In view points for each millisecond. */
const MIN_FLING_SPEED = 0.15
const MIN_MOMENTUM_SPEED = 0.02

export interface TouchEvent {
  changedTouches: readonly TrackedTouch[]
}

/** Run on the JavaScript thread. */
export interface TouchListeners {
  onGestureStart: (point: Point) => void
  onGestureEnd: () => void
  onTransform: (transform: ViewportTransform, baseVersion: number) => void
  onAction: (action: Extract<TouchAction, { type: 'tool' | 'tap' }>) => void
}

export interface TouchState {
  sharedViewport: SharedValue<SharedViewport>
  sharedIsRejecting: SharedValue<boolean>
  sharedIsFingerDrawing: SharedValue<boolean>
}

export interface TouchHandlers {
  /** Worklets. */
  handleTouchesDown: (event: TouchEvent) => void
  handleTouchesMove: (event: TouchEvent) => void
  handleTouchesEnd: (event: TouchEvent, isCancelled: boolean) => void
  /** Ignores the touches that are down until they lift. For the JavaScript thread. */
  rejectTouches: () => void
  /** Gives the touch to the active tool, unless it already pans. For the JavaScript thread. */
  claimTouchForTool: () => void
}

/** Pans and zooms on the UI thread, and forwards touches that operate a tool. */
export function createTouchHandlers(
  { sharedViewport, sharedIsRejecting, sharedIsFingerDrawing }: TouchState,
  { onGestureStart, onGestureEnd, onTransform, onAction }: TouchListeners
): TouchHandlers {
  const sharedTracker = makeMutable(createTouchTracker())

  const setTransform = (transform: ViewportTransform): void => {
    'worklet'
    const { limits, version } = sharedViewport.get()
    scheduleOnRN(onTransform, transform, version)
    sharedViewport.set({ transform, limits, version })
  }

  const startMomentum = (velocity: Point): void => {
    'worklet'
    const speed = Math.hypot(velocity.x, velocity.y)
    if (speed < MIN_FLING_SPEED) return
    const startVersion = sharedViewport.get().version
    const gestureStartTimeMs = sharedTracker.get().startTimeMs
    const startTimeMs = performance.now()
    let previousDecay = 1
    function advanceMomentum(): void {
      const { transform, limits, version } = sharedViewport.get()
      // A new touch, or a change from the JavaScript thread, stops it.
      if (version !== startVersion || sharedTracker.get().startTimeMs !== gestureStartTimeMs) return
      const decay = Math.exp((startTimeMs - performance.now()) / MOMENTUM_TIME_CONSTANT_MS)
      const durationMs = (previousDecay - decay) * MOMENTUM_TIME_CONSTANT_MS
      previousDecay = decay
      const offset = { x: velocity.x * durationMs, y: velocity.y * durationMs }
      const next = translateTransform(transform, offset, limits)
      const hasMoved =
        next.translateX !== transform.translateX || next.translateY !== transform.translateY
      if (hasMoved) setTransform(next)
      if ((hasMoved || durationMs === 0) && speed * decay > MIN_MOMENTUM_SPEED) {
        requestAnimationFrame(advanceMomentum)
      }
    }
    requestAnimationFrame(advanceMomentum)
  }

  const applyAction = (action: TouchAction | null): void => {
    'worklet'
    if (!action) return
    if (action.type === 'fling') return startMomentum(action.velocity)
    if (action.type !== 'transform') return scheduleOnRN(onAction, action)
    const { transform, limits } = sharedViewport.get()
    const documentPoint = convertToDocumentPoint(transform, action.from)
    setTransform(alignPoints(documentPoint, action.to, transform.zoom * action.scale, limits))
  }

  return {
    handleTouchesDown: ({ changedTouches }) => {
      'worklet'
      if (sharedIsRejecting.get()) return
      const tracker = sharedTracker.get()
      for (const touch of changedTouches) {
        if (tracker.touches.length === 0) scheduleOnRN(onGestureStart, { x: touch.x, y: touch.y })
        applyAction(addTouch(tracker, touch, performance.now(), sharedIsFingerDrawing.get()))
      }
    },
    handleTouchesMove: ({ changedTouches }) => {
      'worklet'
      applyAction(moveTouches(sharedTracker.get(), changedTouches, performance.now()))
    },
    handleTouchesEnd: ({ changedTouches }, isCancelled) => {
      'worklet'
      const tracker = sharedTracker.get()
      for (const touch of changedTouches) {
        applyAction(removeTouch(tracker, touch, performance.now(), isCancelled))
      }
      if (tracker.touches.length === 0) scheduleOnRN(onGestureEnd)
    },
    rejectTouches: () => sharedTracker.set(createTouchTracker()),
    claimTouchForTool: () =>
      scheduleOnUI(() => {
        const tracker = sharedTracker.get()
        if (tracker.mode !== 'undecided' || tracker.touches.length !== 1) return
        tracker.mode = 'tool'
        applyAction({ type: 'tool', phase: 'down', point: tracker.centroid })
      }),
  }
}
