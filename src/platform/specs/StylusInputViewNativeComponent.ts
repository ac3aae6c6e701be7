import {
  codegenNativeComponent,
  type CodegenTypes,
  type HostComponent,
  type ViewProps,
} from 'react-native'

export type NativeStylusEvent = Readonly<{
  phase: 'down' | 'move' | 'up' | 'cancel'
  /** Four values for each sample: x and y in points, pressure, and system uptime in milliseconds. */
  sampleValues: CodegenTypes.Double[]
  isEraser: boolean
}>

type NativeWheelEvent = Readonly<{
  x: CodegenTypes.Double
  y: CodegenTypes.Double
  deltaX: CodegenTypes.Double
  deltaY: CodegenTypes.Double
  isZoom: boolean
}>

export interface NativeProps extends ViewProps {
  onStylusBatch?: CodegenTypes.DirectEventHandler<NativeStylusEvent>
  onWheelInput?: CodegenTypes.DirectEventHandler<NativeWheelEvent>
}

export default codegenNativeComponent<NativeProps>('StylusInputView') as HostComponent<NativeProps>
