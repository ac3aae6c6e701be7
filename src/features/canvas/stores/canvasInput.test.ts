import { afterEach, describe, expect, test, vi } from 'vitest'
import { addPage } from '@/features/pages/commands/editPageList'
import { getSettings } from '@/features/settings/stores/settings'
import { decodeStrokePolyline } from '@/ink/codec/strokeCodec'
import { VIEW_PADDING } from '@/ink/layout/viewportGeometry'
import { createInkHarness } from '../../../../test/support/createInkHarness'
import { createTestSession } from '../../../../test/support/createTestRuntime'
import { getCanvasInput } from './canvasInput'
import { getPalmGuard, PALM_REJECTION_TIMEOUT_MS } from './palmGuard'
import { getViewport } from './viewport'

afterEach(() => void vi.useRealTimers())

/** View coordinates equal document coordinates until the view moves. Each event takes 20 ms. */
async function openCanvas(settings = {}) {
  const { runtime, session } = await createTestSession()
  getSettings(runtime).updateSettings(settings)
  for (let count = 0; count < 3; count++) addPage(session, 'grid')
  const ink = createInkHarness(session)
  await ink.loadPages()
  const viewport = getViewport(session)
  const inset = -VIEW_PADDING
  const size = { width: viewport.getLayout().width, height: 800 }
  viewport.setViewGeometry(size, { top: inset, left: inset, right: inset, bottom: inset })
  viewport.scrollBy(0, -1e6)
  const { touchHandlers, handleStylusBatch } = getCanvasInput(session)
  vi.useFakeTimers()

  async function sendTouch(phase, id, x, y) {
    const event = { changedTouches: [{ id, x, y }] }
    if (phase === 'down') touchHandlers.handleTouchesDown(event)
    else if (phase === 'move') touchHandlers.handleTouchesMove(event)
    else touchHandlers.handleTouchesEnd(event, phase === 'cancel')
    await vi.advanceTimersByTimeAsync(20)
  }
  async function sendStylus(phase, x, y) {
    const samples = [{ x, y, pressure: 0.5, timeMs: performance.now() }]
    handleStylusBatch({ phase, samples, isEraser: false })
    await vi.advanceTimersByTimeAsync(20)
  }
  async function swipeUp() {
    await sendTouch('down', 1, 300, 700)
    for (const y of [660, 620, 580, 540, 500]) await sendTouch('move', 1, 300, y)
    await sendTouch('up', 1, 300, 500)
  }
  const getScrollY = () => 0 - viewport.getTransform().translateY
  return { runtime, session, ink, viewport, sendTouch, sendStylus, swipeUp, getScrollY }
}

describe.each([true, false])('with finger drawing %s', (fingerDrawingOverride) => {
  test.each(['palm', 'stylus'])(
    'a palm neither draws nor pans when the %s lands first',
    async (first) => {
      const { ink, sendTouch, sendStylus, getScrollY } = await openCanvas({ fingerDrawingOverride })
      if (first === 'stylus') await sendStylus('down', 100, 100)
      await sendTouch('down', 1, 500, 600)
      await sendTouch('move', 1, 500, 560)
      if (first === 'palm') await sendStylus('down', 100, 100)
      await sendTouch('move', 1, 500, 500)
      await sendStylus('move', 150, 100)
      await sendStylus('up', 200, 100)
      await vi.advanceTimersByTimeAsync(2 * PALM_REJECTION_TIMEOUT_MS)
      await sendTouch('move', 1, 500, 400)
      await sendTouch('up', 1, 500, 400)

      const polylines = ink.getStrokes().map((stroke) => decodeStrokePolyline(stroke.points))
      expect(polylines).toEqual([{ x: [100, 150, 200], y: [100, 100, 100] }])
      expect(getScrollY()).toBe(0)
    }
  )
})

test('a second finger after 30 ms pans, and leaves no stroke or undo entry', async () => {
  const { session, ink, viewport, sendTouch, getScrollY } = await openCanvas()
  const historyState = session.history.store.getState()
  await sendTouch('down', 1, 300, 500)
  await vi.advanceTimersByTimeAsync(10)
  await sendTouch('down', 2, 400, 500)
  for (const y of [480, 460, 440]) {
    await sendTouch('move', 1, 300, y)
    await sendTouch('move', 2, 400, y)
  }
  expect(getScrollY()).toBe(60)
  await sendTouch('up', 1, 300, 440)
  await sendTouch('up', 2, 400, 440)
  expect(viewport.getTransform().zoom).toBe(1)
  expect(ink.getStrokes()).toEqual([])
  expect(session.history.store.getState()).toBe(historyState)
})

test('a finger draws until a stylus is seen, and then scrolls', async () => {
  const { ink, sendStylus, swipeUp, getScrollY } = await openCanvas()
  await swipeUp()
  expect([ink.getStrokes().length, getScrollY()]).toEqual([1, 0])
  await sendStylus('down', 100, 100)
  await sendStylus('up', 100, 100)
  await vi.advanceTimersByTimeAsync(PALM_REJECTION_TIMEOUT_MS)
  await swipeUp()
  expect(ink.getStrokes()).toHaveLength(2)
  expect(getScrollY()).toBeGreaterThanOrEqual(200)
})

test('a pinch zooms around the fingers', async () => {
  const { viewport, sendTouch } = await openCanvas()
  await sendTouch('down', 1, 350, 400)
  await sendTouch('down', 2, 450, 400)
  await sendTouch('move', 1, 250, 400)
  await sendTouch('move', 2, 550, 400)
  expect(viewport.getTransform()).toEqual({ zoom: 3, translateX: -800, translateY: -800 })
})

test('a swipe goes on with momentum and comes to rest', async () => {
  const { swipeUp, getScrollY } = await openCanvas({ hasSeenStylus: true })
  await swipeUp()
  await vi.advanceTimersByTimeAsync(3000)
  const restingScrollY = getScrollY()
  expect(restingScrollY).toBeGreaterThan(800)
  await vi.advanceTimersByTimeAsync(1000)
  expect(getScrollY()).toBe(restingScrollY)
})

test('a drag past the first page meets resistance and returns', async () => {
  const { sendTouch, getScrollY } = await openCanvas({ hasSeenStylus: true })
  await sendTouch('down', 1, 300, 100)
  for (const y of [150, 200, 250, 300]) await sendTouch('move', 1, 300, y)
  expect(getScrollY()).toBeLessThan(-40)
  expect(getScrollY()).toBeGreaterThan(-110)
  await sendTouch('up', 1, 300, 300)
  await vi.advanceTimersByTimeAsync(1000)
  expect(getScrollY()).toBe(0)
})

test.each(['finger', 'stylus'])('a %s stops momentum', async (pointer) => {
  const { swipeUp, sendTouch, sendStylus, getScrollY } = await openCanvas({ hasSeenStylus: true })
  await swipeUp()
  await (pointer === 'finger' ? sendTouch('down', 1, 100, 100) : sendStylus('down', 100, 100))
  const scrollY = getScrollY()
  await vi.advanceTimersByTimeAsync(1000)
  expect(getScrollY()).toBe(scrollY)
})

test('a finger that does not draw still drags the selection', async () => {
  const { ink, swipeUp, getScrollY } = await openCanvas({ hasSeenStylus: true })
  ink.dragTool('pen', [240, 640, 360, 760])
  ink.selectRectangle(200, 600, 400, 790)
  await swipeUp()
  expect(decodeStrokePolyline(ink.getStrokes()[0].points).y).toEqual([440, 560])
  expect(getScrollY()).toBe(0)
})

test('a press on a control is rejected if the stylus wrote while it was held', async () => {
  const { runtime, sendStylus } = await openCanvas()
  const { isTouchAllowed } = getPalmGuard(runtime)
  await sendStylus('down', 100, 100)
  expect(isTouchAllowed()).toBe(false)
  await sendStylus('up', 100, 100)
  await vi.advanceTimersByTimeAsync(2000)
  expect([isTouchAllowed(100), isTouchAllowed(3000)]).toEqual([true, false])
})
