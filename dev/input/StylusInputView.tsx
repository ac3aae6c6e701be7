import { useEffect, useEffectEvent, useRef, type ReactElement } from 'react'
import { View } from 'react-native'
import type { StylusInputViewProps } from '@/services/StylusInputView'
import { attachPointerListeners } from './attachPointerListeners'

/** A pen or a mouse acts as the stylus. Touches pass through to the children. */
export function StylusInputView({
  onStylusBatch,
  onWheelInput,
  ...viewProps
}: StylusInputViewProps): ReactElement {
  const viewRef = useRef<View>(null)
  const emitStylusBatch = useEffectEvent(onStylusBatch)
  const emitWheelInput = useEffectEvent(onWheelInput)

  useEffect(() => {
    // react-native-web's host instance is the DOM element.
    if (!(viewRef.current instanceof HTMLElement)) return
    return attachPointerListeners(viewRef.current, {
      onStylusBatch: (batch) => emitStylusBatch(batch),
      onWheelInput: (input) => emitWheelInput(input),
    })
  }, [])

  return <View ref={viewRef} {...viewProps} />
}
