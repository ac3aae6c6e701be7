import type { SkPicture } from '@shopify/react-native-skia'
import { makeMutable, type SharedValue } from 'react-native-reanimated'
import { recordPicture } from '@/ink/rendering/skiaResources'
import type { SceneFrame } from './createSceneRenderer'

interface NumberedFrame extends SceneFrame {
  frameIndex: number
}

/** Passes frames to the UI thread, where using a picture that has been disposed would throw. */
export interface FrameChannel {
  sharedFrame: SharedValue<NumberedFrame>
  sendFrame: (frame: SceneFrame) => void
  /** Sends a frame that holds no images, and returns its index. */
  sendEmptyFrame: () => number
  /** Disposes the earlier pictures. Call it once the UI thread has received `frameIndex`. */
  releaseFramesBefore: (frameIndex: number) => void
}

function createEmptyFrame(): SceneFrame {
  return { picture: recordPicture(() => undefined), origin: { x: 0, y: 0 } }
}

export function createFrameChannel(): FrameChannel {
  const sharedFrame = makeMutable<NumberedFrame>({ ...createEmptyFrame(), frameIndex: 0 })
  const picturesByIndex = new Map<number, SkPicture>()
  let lastFrameIndex = 0

  function sendFrame(frame: SceneFrame): void {
    picturesByIndex.set(++lastFrameIndex, frame.picture)
    sharedFrame.set({ ...frame, frameIndex: lastFrameIndex })
  }

  return {
    sharedFrame,
    sendFrame,
    sendEmptyFrame() {
      sendFrame(createEmptyFrame())
      return lastFrameIndex
    },
    releaseFramesBefore(frameIndex) {
      picturesByIndex.forEach((picture, index) => {
        if (index >= frameIndex) return
        picture.dispose()
        picturesByIndex.delete(index)
      })
    },
  }
}
