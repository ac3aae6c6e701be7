import { createContext } from 'react'
import type { GestureResponderEvent } from 'react-native'

/** Returns whether a press may act. */
export type PressGuard = (event: GestureResponderEvent, pressDurationMs?: number) => boolean

export const allowEveryPress: PressGuard = () => true

/** The Editor rejects presses of a resting palm through this. */
export const PressGuardContext = createContext(allowEveryPress)
