import { useCallback } from 'react'
import type { GestureResponderEvent } from 'react-native'
import type { PressGuard } from '@/components/PressGuardContext'
import { useRuntime } from '@/runtime/useRuntime'
import { getPalmGuard } from '../stores/palmGuard'

/** A touch event that does not name its pointer type can be a palm. A key press has no touches. */
function canBePalm({ nativeEvent }: GestureResponderEvent): boolean {
  return 'pointerType' in nativeEvent
    ? nativeEvent.pointerType === 'touch'
    : 'touches' in nativeEvent
}

/** The value for `PressGuardContext` that ignores a hand resting on a control while writing. */
export function usePressGuard(): PressGuard {
  const { isTouchAllowed } = getPalmGuard(useRuntime())
  return useCallback(
    (event: GestureResponderEvent, pressDurationMs?: number) =>
      isTouchAllowed(pressDurationMs) || !canBePalm(event),
    [isTouchAllowed]
  )
}
