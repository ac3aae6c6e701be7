import { makeMutable, type SharedValue } from 'react-native-reanimated'
import { scheduleOnRN, scheduleOnUI } from 'react-native-worklets'
import { advanceMotion, dragTransform } from '@/ink/layout/scrollPhysics'
import type { ViewportTransform } from '@/ink/layout/viewportGeometry'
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

/** Touch events and animation frames have separate clocks, so the first step has a nominal duration. */
const FIRST_STEP_MS = 8

interface TouchEvent {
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

  const startMotion = (initialVelocity: Point): void => {
    'worklet'
    const startVersion = sharedViewport.get().version
    const gestureStartTimeMs = sharedTracker.get().startTimeMs
    function requestStep(velocity: Point, previousTimeMs: number | null): void {
      requestAnimationFrame((timeMs) => {
        const { transform, limits, version } = sharedViewport.get()
        // A new touch, or a change from the JavaScript thread, stops the motion.
        if (version !== startVersion) return
        if (sharedTracker.get().startTimeMs !== gestureStartTimeMs) return
        const elapsedMs = previousTimeMs === null ? FIRST_STEP_MS : timeMs - previousTimeMs
        const motion = advanceMotion(transform, velocity, elapsedMs, limits)
        setTransform(motion.transform)
        if (motion.velocity) requestStep(motion.velocity, timeMs)
      })
    }
    requestStep(initialVelocity, null)
  }

  const applyAction = (action: TouchAction | null): void => {
    'worklet'
    if (!action) return
    if (action.type === 'release') return startMotion(action.velocity)
    const { transform, limits } = sharedViewport.get()
    if (action.type === 'transform') return setTransform(dragTransform(transform, action, limits))
    scheduleOnRN(onAction, action)
    // The touch can have interrupted the return from an overscroll.
    if (sharedTracker.get().touches.length === 0) startMotion({ x: 0, y: 0 })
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
