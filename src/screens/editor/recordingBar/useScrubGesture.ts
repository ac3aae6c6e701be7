import { use, useRef, useState, type RefObject } from 'react'
import type { GestureResponderEvent, View, ViewProps } from 'react-native'
import { PressGuardContext } from '@/components/PressGuardContext'
import { MIN_TOUCH_TARGET } from '@/theme/tokens'
import { clampNumber } from '@/utils/clampNumber'

/** A touch that starts on a marker becomes a drag after this many points. */
const DRAG_THRESHOLD = 8

interface ScrubGestureOptions {
  trackRef: RefObject<View | null>
  isEnabled: boolean
  /** Receives the touch's position along the track, 0 to 1. */
  onScrub: (fraction: number) => void
}

/** Uses the responder system, which can take a drag over from a marker and passes touches to the palm guard. */
export function useScrubGesture({ trackRef, isEnabled, onScrub }: ScrubGestureOptions): {
  isScrubbing: boolean
  responderProps: ViewProps
} {
  const isPressAllowed = use(PressGuardContext)
  const startPageX = useRef<number | null>(null)
  const lastPageX = useRef<number | null>(null)
  const [isScrubbing, setIsScrubbing] = useState(false)

  function scrubToTouch({ nativeEvent: { pageX } }: GestureResponderEvent): void {
    if (pageX === lastPageX.current) return
    lastPageX.current = pageX
    trackRef.current?.measure((_x, _y, width, _height, trackPageX) =>
      onScrub(clampNumber((pageX - trackPageX) / width, 0, 1))
    )
  }

  return {
    isScrubbing,
    responderProps: {
      onStartShouldSetResponderCapture(event) {
        const { pageX, pageY } = event.nativeEvent
        startPageX.current = isEnabled && isPressAllowed(event) ? pageX : null
        // Touches in a cluster's menu also arrive here, since it is a descendant in the React tree.
        trackRef.current?.measure((_x, _y, _width, height, _trackPageX, trackPageY) => {
          const distanceFromBottom = trackPageY + height - pageY
          if (distanceFromBottom < 0 || distanceFromBottom > MIN_TOUCH_TARGET)
            startPageX.current = null
        })
        return false
      },
      onStartShouldSetResponder: () => startPageX.current !== null,
      onMoveShouldSetResponderCapture: ({ nativeEvent: { pageX } }) =>
        startPageX.current !== null && Math.abs(pageX - startPageX.current) > DRAG_THRESHOLD,
      onResponderTerminationRequest: () => false,
      onResponderGrant(event) {
        setIsScrubbing(true)
        lastPageX.current = null
        scrubToTouch(event)
      },
      onResponderMove: scrubToTouch,
      onResponderRelease(event) {
        setIsScrubbing(false)
        scrubToTouch(event)
      },
      onResponderTerminate: () => setIsScrubbing(false),
    },
  }
}
