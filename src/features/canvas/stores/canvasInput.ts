import { makeMutable } from 'react-native-reanimated'
import { getToolController } from '@/features/drawing/stores/toolController'
import type { NoteSession } from '@/features/notes/session/createNoteSession'
import { getSettings } from '@/features/settings/stores/settings'
import { isFingerDrawingEnabled } from '@/features/settings/utils/settingsSchema'
import { findFrameIndexAtY } from '@/ink/layout/pageLayout'
import { convertToDocumentPoint } from '@/ink/layout/viewportGeometry'
import type { StylusBatch, WheelInput } from '@/services/StylusInputView'
import type { Point } from '@/types/geometry'
import { clampNumber } from '@/utils/clampNumber'
import { memoizeByScope } from '@/utils/memoizeByScope'
import { createTouchHandlers } from '../input/createTouchHandlers'
import { getPalmGuard } from './palmGuard'
import { getViewport } from './viewport'

const FINGER_PRESSURE = 0.5

/** A touch that began at most this long before the stylus, and is still down, is the writing hand. */
const PALM_LEAD_TIME_MS = 1000

/** A trackpad pinch reports `-100 * ln(scale)`. The limit makes one wheel notch a moderate step. */
const WHEEL_ZOOM_DISTANCE = 100
const MAX_WHEEL_ZOOM_DELTA = 25

/** Routes stylus, finger and wheel input, in view coordinates, to the tools and the viewport. */
export const getCanvasInput = memoizeByScope((session: NoteSession) => {
  const { runtime } = session
  const { clock } = runtime.services
  const viewport = getViewport(session)
  const tools = getToolController(session)
  const palmGuard = getPalmGuard(runtime)
  const settings = getSettings(runtime)
  const sharedIsFingerDrawing = makeMutable(isFingerDrawingEnabled(settings.store.getState()))
  let activePointer: 'stylus' | 'finger' | null = null
  let touchGesture: { startTimeMs: number; restorePosition: () => void } | null = null

  function sendToTool(pointer: 'stylus' | 'finger', batch: StylusBatch): void {
    const { phase } = batch
    if (phase !== 'down' && activePointer !== pointer) return
    const transform = viewport.getTransform()
    const samples = batch.samples.map((sample) => {
      const { x, y } = convertToDocumentPoint(transform, sample)
      return { x, y, pressure: sample.pressure, timeMs: sample.timeMs }
    })
    if (phase !== 'move') {
      activePointer = phase === 'down' ? pointer : null
      runtime.scheduler.setStylusDown(phase === 'down')
      if (pointer === 'stylus') palmGuard.setStylusDown(phase === 'down')
    }
    if (phase === 'down') {
      const layout = viewport.getLayout()
      viewport.selectPage(layout.frames[findFrameIndexAtY(layout, samples[0].y)].page.id)
    }
    tools.handleBatch({ ...batch, samples }, transform.zoom)
  }

  function cancelActivePointer(): void {
    if (activePointer) sendToTool(activePointer, { phase: 'cancel', samples: [], isEraser: false })
  }

  function sendFingerSample(phase: StylusBatch['phase'], { x, y }: Point): void {
    const sample = { x, y, pressure: FINGER_PRESSURE, timeMs: clock.getMonotonicTimeMs() }
    sendToTool('finger', { phase, samples: phase === 'cancel' ? [] : [sample], isEraser: false })
  }

  /** A finger that does not draw can still seek and select. */
  function handleFingerTap(point: Point): void {
    const { activeTool } = tools.store.getState()
    if (activeTool !== 'seek' && activeTool !== 'lasso') return tools.clearSelection()
    sendFingerSample('down', point)
    sendFingerSample('up', point)
  }

  const touchHandlers = createTouchHandlers(
    {
      sharedViewport: viewport.sharedViewport,
      sharedIsRejecting: palmGuard.sharedIsRejecting,
      sharedIsFingerDrawing,
    },
    {
      onTransform: viewport.receiveGestureTransform,
      onGestureStart(point) {
        // The UI thread learns of the stylus a moment after this thread does.
        if (!palmGuard.isTouchAllowed()) return
        const startTimeMs = clock.getMonotonicTimeMs()
        touchGesture = { startTimeMs, restorePosition: viewport.capturePosition() }
        const transform = viewport.getTransform()
        if (tools.isSelectionAt(convertToDocumentPoint(transform, point), transform.zoom)) {
          touchHandlers.claimTouchForTool()
        }
      },
      onGestureEnd() {
        touchGesture = null
      },
      onAction(action) {
        if (!palmGuard.isTouchAllowed()) return
        if (action.type === 'tap') handleFingerTap(action.point)
        else sendFingerSample(action.phase, action.point)
      },
    }
  )

  /** Undoes what a hand did just before the stylus landed, and stops momentum. */
  function rejectPalm(): void {
    cancelActivePointer()
    touchHandlers.rejectTouches()
    const isPalm = clock.getMonotonicTimeMs() - (touchGesture?.startTimeMs ?? 0) < PALM_LEAD_TIME_MS
    if (touchGesture && isPalm) touchGesture.restorePosition()
    else viewport.stopMomentum()
    touchGesture = null
  }

  session.onClose(cancelActivePointer)
  session.onClose(
    settings.store.subscribe((state) => sharedIsFingerDrawing.set(isFingerDrawingEnabled(state)))
  )

  return {
    touchHandlers,
    handleStylusBatch(batch: StylusBatch): void {
      if (batch.phase === 'down') rejectPalm()
      sendToTool('stylus', batch)
      if (!settings.store.getState().hasSeenStylus) settings.updateSettings({ hasSeenStylus: true })
    },
    handleWheelInput({ x, y, deltaX, deltaY, isZoom }: WheelInput): void {
      if (!isZoom) return viewport.scrollBy(deltaX, deltaY)
      const delta = clampNumber(deltaY, -MAX_WHEEL_ZOOM_DELTA, MAX_WHEEL_ZOOM_DELTA)
      const zoom = viewport.getTransform().zoom * Math.exp(-delta / WHEEL_ZOOM_DISTANCE)
      viewport.zoomTo(zoom, { x, y })
    },
  }
})
