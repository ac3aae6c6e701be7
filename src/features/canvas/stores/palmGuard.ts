import { makeMutable } from 'react-native-reanimated'
import type { Runtime } from '@/runtime/Runtime'
import { memoizeByScope } from '@/utils/memoizeByScope'

/** Covers the interval between two strokes of a word, during which the hand stays on the screen. */
export const PALM_REJECTION_TIMEOUT_MS = 300

/** Rejects touches while the stylus is down and for `PALM_REJECTION_TIMEOUT_MS` afterwards. */
export const getPalmGuard = memoizeByScope((runtime: Runtime) => {
  const { clock } = runtime.services
  const sharedIsRejecting = makeMutable(false)
  let isRejecting = false
  let lastRejectionTimeMs = -Infinity
  let releaseTimer: ReturnType<typeof setTimeout> | undefined

  function setRejecting(value: boolean): void {
    isRejecting = value
    lastRejectionTimeMs = clock.getMonotonicTimeMs()
    sharedIsRejecting.set(value)
  }

  runtime.onDispose(() => clearTimeout(releaseTimer))

  return {
    /** For the UI thread. */
    sharedIsRejecting,
    /** `touchDurationMs` is how long the touch has been down. */
    isTouchAllowed: (touchDurationMs = 0): boolean =>
      !isRejecting && clock.getMonotonicTimeMs() - touchDurationMs >= lastRejectionTimeMs,
    setStylusDown(isDown: boolean): void {
      clearTimeout(releaseTimer)
      if (isDown) setRejecting(true)
      else releaseTimer = setTimeout(() => setRejecting(false), PALM_REJECTION_TIMEOUT_MS)
    },
  }
})
