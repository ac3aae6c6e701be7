import { AlphaType, ColorType, Skia, type SkCanvas } from '@shopify/react-native-skia'
import { createSceneRenderer, type SceneFrame } from '@/features/canvas/scene/createSceneRenderer'
import { getCanvasInput } from '@/features/canvas/stores/canvasInput'
import { getViewport } from '@/features/canvas/stores/viewport'
import type { NoteSession } from '@/features/notes/session/createNoteSession'
import { createSurface } from '@/ink/rendering/skiaResources'
import type { StylusBatch } from '@/services/StylusInputView'
import type { Point, Size } from '@/types/geometry'

export const NO_INSETS = { top: 0, left: 0, right: 0, bottom: 0 }

/** Runs `drawContent` on a white surface and returns its RGBA pixels. */
export function renderPixels({ width, height }: Size, drawContent: (canvas: SkCanvas) => void) {
  const surface = createSurface(width, height)
  const canvas = surface.getCanvas()
  canvas.clear(Skia.Color('white'))
  drawContent(canvas)
  const info = { width, height, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Unpremul }
  const bytes = canvas.readPixels(0, 0, info) as Uint8Array
  surface.dispose()
  const getColor = (x: number, y: number) => {
    const offset = (Math.floor(y) * width + Math.floor(x)) * 4
    return [...bytes.subarray(offset, offset + 3)]
  }
  return { bytes, getColor, isDark: (x: number, y: number) => Math.max(...getColor(x, y)) < 100 }
}

/** Counts the colour channels that differ by more than `tolerance`, out of 255. */
export function countDifferences(first: Uint8Array, second: Uint8Array, tolerance: number) {
  let count = 0
  for (let index = 0; index < first.length; index++) {
    if (Math.abs(first[index] - second[index]) > tolerance) count++
  }
  return count
}

/** The canvas of an open note without its React components. Points are in view coordinates. */
export function createCanvasHarness(session: NoteSession, viewSize: Size, pixelRatio = 1) {
  const viewport = getViewport(session)
  const input = getCanvasInput(session)
  const state = { frame: null as SceneFrame | null, status: 'loading' }
  viewport.setViewGeometry(viewSize, NO_INSETS)
  const renderer = createSceneRenderer(session, {
    pixelRatio,
    onStatus: (status) => (state.status = status),
    onFrame(frame) {
      state.frame?.picture.dispose()
      state.frame = frame
    },
  })
  session.runtime.onDispose(renderer.dispose)

  return {
    viewport,
    input,
    renderer,
    state,
    /** Resolves once the batch has been rendered. */
    async sendStylus(phase: StylusBatch['phase'], points: (Point & { pressure?: number })[]) {
      const timeMs = session.runtime.services.clock.getMonotonicTimeMs()
      const samples = points.map(({ x, y, pressure = 0.5 }) => ({ x, y, pressure, timeMs }))
      input.handleStylusBatch({ phase, samples, isEraser: false })
    },
    async waitUntilIdle() {
      do await new Promise<void>((resolve) => setTimeout(resolve, 1))
      while (!renderer.isIdle())
    },
    convertToViewPoint(x: number, y: number, pageIndex = 0) {
      const { translateX, translateY, zoom } = viewport.getTransform()
      const frame = viewport.getLayout().frames[pageIndex]
      return { x: (frame.x + x) * zoom + translateX, y: (frame.y + y) * zoom + translateY }
    },
    /** Draws the latest frame at one pixel for each point. */
    captureView: () =>
      renderPixels(viewSize, (canvas) => {
        const { picture, origin } = state.frame!
        const { translateX, translateY, zoom } = viewport.getTransform()
        canvas.translate(
          Math.round(origin.x * zoom + translateX),
          Math.round(origin.y * zoom + translateY)
        )
        canvas.scale(zoom, zoom)
        canvas.drawPicture(picture)
      }),
  }
}

export type CanvasHarness = ReturnType<typeof createCanvasHarness>
