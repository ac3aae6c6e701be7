import { getPointBounds, mergeBounds } from '../geometry/bounds'
import { isTap } from './hitTesting'
import type { Gesture } from './Tool'

/** Forwards to `gesture`, but a tap cancels it and calls `onTap`. */
export function interceptTap(gesture: Gesture | null, zoom: number, onTap?: () => void): Gesture {
  let pathBounds = mergeBounds([])
  return {
    addSamples(samples) {
      pathBounds = mergeBounds([pathBounds, getPointBounds(samples)])
      gesture?.addSamples(samples)
    },
    finishGesture() {
      if (!isTap(pathBounds, zoom)) return gesture?.finishGesture()
      gesture?.cancelGesture()
      onTap?.()
    },
    cancelGesture: () => gesture?.cancelGesture(),
  }
}
