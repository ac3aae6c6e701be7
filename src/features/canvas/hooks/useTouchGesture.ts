import {
  GestureStateManager,
  useManualGesture,
  type ManualGesture,
} from 'react-native-gesture-handler'
import { useNoteSession } from '@/features/notes/session/useNoteSession'
import { getCanvasInput } from '../stores/canvasInput'

/** Reports raw finger touches. Pan and pinch recognizers cannot exclude the touches of a palm. */
export function useTouchGesture(): ManualGesture {
  const { handleTouchesDown, handleTouchesMove, handleTouchesEnd } =
    getCanvasInput(useNoteSession()).touchHandlers
  return useManualGesture({
    onTouchesDown: handleTouchesDown,
    onTouchesMove: handleTouchesMove,
    onTouchesUp: (event) => {
      'worklet'
      handleTouchesEnd(event, false)
      // A manual gesture does not reset when the last finger lifts.
      if (event.numberOfTouches === 0) GestureStateManager.fail(event.handlerTag)
    },
    onTouchesCancel: (event) => {
      'worklet'
      handleTouchesEnd(event, true)
    },
  })
}
