import type { ReactElement } from 'react'
import type { StylusInputViewProps } from '@/services/StylusInputView'
import NativeStylusInputView from '../specs/StylusInputViewNativeComponent'
import { convertStylusEvent } from './convertStylusEvent'

export function DeviceStylusInputView({
  onStylusBatch,
  onWheelInput,
  ...viewProps
}: StylusInputViewProps): ReactElement {
  return (
    <NativeStylusInputView
      {...viewProps}
      onStylusBatch={({ nativeEvent }) => onStylusBatch(convertStylusEvent(nativeEvent))}
      onWheelInput={({ nativeEvent }) => onWheelInput(nativeEvent)}
    />
  )
}
