import { Canvas, Group, Picture } from '@shopify/react-native-skia'
import { memo, useLayoutEffect, useState, type ReactElement } from 'react'
import { StyleSheet, useWindowDimensions } from 'react-native'
import { useDerivedValue } from 'react-native-reanimated'
import { scheduleOnRN, scheduleOnUI } from 'react-native-worklets'
import { useNoteSession } from '@/features/notes/session/useNoteSession'
import { createFrameChannel } from '../scene/createFrameChannel'
import { createSceneRenderer, type SceneOptions } from '../scene/createSceneRenderer'
import { getViewport } from '../stores/viewport'

/** Displays the scene. Frames and viewport changes reach Skia on the UI thread, with no React render. */
export const SceneCanvas = memo(function SceneCanvas({
  onStatus,
}: Pick<SceneOptions, 'onStatus'>): ReactElement {
  const session = useNoteSession()
  const { sharedViewport } = getViewport(session)
  const pixelRatio = useWindowDimensions().scale
  const [{ sharedFrame, sendFrame, sendEmptyFrame, releaseFramesBefore }] =
    useState(createFrameChannel)

  const picture = useDerivedValue(() => {
    const frame = sharedFrame.get()
    scheduleOnRN(releaseFramesBefore, frame.frameIndex)
    return frame.picture
  })
  const matrix = useDerivedValue(() => {
    const { origin } = sharedFrame.get()
    const { translateX, translateY, zoom } = sharedViewport.get().transform
    // On whole pixels, tiles are copied without resampling.
    const x = Math.round((origin.x * zoom + translateX) * pixelRatio) / pixelRatio
    const y = Math.round((origin.y * zoom + translateY) * pixelRatio) / pixelRatio
    return [zoom, 0, x, 0, zoom, y, 0, 0, 1]
  })

  useLayoutEffect(() => {
    const renderer = createSceneRenderer(session, { pixelRatio, onFrame: sendFrame, onStatus })
    return () => {
      renderer.dispose()
      const frameIndex = sendEmptyFrame()
      // The derived values stop at unmount, so the last pictures need their own round trip.
      scheduleOnUI(() => scheduleOnRN(releaseFramesBefore, frameIndex))
    }
  }, [session, pixelRatio, onStatus, sendFrame, sendEmptyFrame, releaseFramesBefore])

  return (
    <Canvas colorSpace="srgb" style={styles.canvas}>
      <Group matrix={matrix}>
        <Picture picture={picture} />
      </Group>
    </Canvas>
  )
})

const styles = StyleSheet.create({ canvas: { flex: 1, pointerEvents: 'none' } })
