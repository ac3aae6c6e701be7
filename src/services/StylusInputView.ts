import type { ComponentType, ReactNode } from 'react'
import type { StyleProp, ViewStyle } from 'react-native'

export interface StylusSample {
  /** In points from the view's top left corner. */
  x: number
  y: number
  /** 0 to 1. */
  pressure: number
  /** Event time on the scale of `Clock.getMonotonicTimeMs`. */
  timeMs: number
}

export interface StylusBatch {
  phase: 'down' | 'move' | 'up' | 'cancel'
  /** In time order, coalesced samples included. Empty only for `cancel`. */
  samples: readonly StylusSample[]
  /** The eraser end of the stylus is in contact. */
  isEraser: boolean
}

/** Scrolling from a mouse wheel or trackpad, in points, with the pointer at `x`, `y`. */
export interface WheelInput {
  x: number
  y: number
  deltaX: number
  /** Positive toward the end of the document. */
  deltaY: number
  /** The Control key is down. */
  isZoom: boolean
}

export interface StylusInputViewProps {
  onStylusBatch: (batch: StylusBatch) => void
  onWheelInput: (input: WheelInput) => void
  /** Receive finger touches only, so controls that a stylus can tap belong outside this view. */
  children?: ReactNode
  style?: StyleProp<ViewStyle>
  testID?: string
}

export type StylusInputView = ComponentType<StylusInputViewProps>
