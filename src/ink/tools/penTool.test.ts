import { expect, test } from 'vitest'
import { getSettings } from '@/features/settings/stores/settings'
import { createInkTestSession } from '../../../test/support/createInkTestSession'
import { decodeStrokePoints } from '../codec/strokeCodec'

test('a stroke is saved with exactly the points of the live stroke', async () => {
  const { ink, readStoredPages } = await createInkTestSession()
  ink.sendBatch('down', [10.01, 20.33])
  ink.sendBatch('move', [14.77, 25.1, 400.4, 26])
  const { liveStroke } = ink.controller.overlay.getState()
  ink.sendBatch('up', [401, 27])

  const [{ strokes }] = await readStoredPages()
  expect(strokes.map((stroke) => decodeStrokePoints(stroke.points))).toEqual([liveStroke.points])
  expect(ink.controller.overlay.getState().liveStroke).toBeNull()
})

test('a single tap is a dot that is saved and erasable', async () => {
  const { ink, readStoredPages } = await createInkTestSession()
  ink.dragTool('pen', [50, 60])
  expect((await readStoredPages())[0].strokes).toMatchObject([
    { minX: 48, minY: 58, maxX: 52, maxY: 62 },
  ])
  ink.dragTool('eraser', [53, 60])
  expect((await readStoredPages())[0].strokes).toEqual([])
})

test('each tool draws with its own colour and width', async () => {
  const { ink, runtime } = await createInkTestSession()
  getSettings(runtime).updateSettings({ penStyle: { color: '#DC2626', width: 3 } })
  ink.dragTool('highlighter', [10, 10, 90, 10])
  ink.dragTool('pen', [10, 10, 90, 10])
  expect(ink.getStrokes()).toMatchObject([
    { tool: 'highlighter', color: '#FFE566', width: 16 },
    { tool: 'pen', color: '#DC2626', width: 3 },
  ])
})

test('a stroke is stored in the coordinates of the page where it starts', async () => {
  const { ink } = await createInkTestSession(2)
  ink.dragTool('pen', [10, 1200, 20, 1210])
  expect(decodeStrokePoints(ink.getStrokes(1)[0].points).y).toEqual([16, 26])
})

test('a cancelled stroke, or one beside the page, leaves no ink and no undo step', async () => {
  const { ink, session } = await createInkTestSession()
  ink.sendBatch('down', [10, 10])
  ink.sendBatch('cancel', [])
  ink.sendBatch('up', [20, 20])
  ink.dragTool('pen', [-90, 10, -20, 10])
  expect(ink.getStrokes()).toEqual([])
  expect(session.history.store.getState().canUndo).toBe(false)
})

test('a missing pen-up or a non-finite sample loses no ink', async () => {
  const { ink } = await createInkTestSession()
  ink.sendBatch('down', [10, 10])
  ink.dragTool('pen', [30, 30, NaN, 35, 35, Infinity, 40, 40])
  expect(ink.getStrokes().map((stroke) => decodeStrokePoints(stroke.points).x)).toEqual([
    [10],
    [30, 40],
  ])
})
