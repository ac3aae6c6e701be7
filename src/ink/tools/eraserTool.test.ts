import { expect, test } from 'vitest'
import { getSettings } from '@/features/settings/stores/settings'
import { createInkTestSession } from '../../../test/support/createInkTestSession'
import { decodeStrokePoints } from '../codec/strokeCodec'

async function createPartialEraserSession() {
  const context = await createInkTestSession()
  getSettings(context.runtime).updateSettings({ eraserMode: 'partial' })
  return context
}

test('two samples on either side of a thin line erase it', async () => {
  const { ink, readStoredPages } = await createInkTestSession()
  ink.dragTool('pen', [100, 10, 100, 110])
  ink.dragTool('eraser', [0, 60, 200, 60])
  expect((await readStoredPages())[0].strokes).toEqual([])
})

test('the eraser ignores a stroke whose bounds it enters without touching its ink', async () => {
  const { ink, session } = await createInkTestSession()
  ink.dragTool('pen', [10, 10, 10, 110, 110, 110])
  ink.dragTool('eraser', [60, 50, 80, 60])
  expect(ink.getStrokes()).toHaveLength(1)
  session.history.undoCommand()
  expect(ink.getStrokes()).toHaveLength(0)
})

test('the eraser keeps its size on screen at any zoom', async () => {
  const { ink } = await createInkTestSession()
  ink.dragTool('pen', [100, 10, 100, 110])
  ink.dragTool('eraser', [106, 60], { zoom: 4 })
  expect(ink.getStrokes()).toHaveLength(1)
  ink.dragTool('eraser', [106, 60])
  expect(ink.getStrokes()).toHaveLength(0)
})

test('the eraser end of the stylus erases, and leaves the active tool as it is', async () => {
  const { ink } = await createInkTestSession()
  ink.dragTool('pen', [100, 10, 100, 110])
  ink.dragTool('pen', [0, 60, 200, 60], { isEraser: true })
  expect(ink.getStrokes()).toEqual([])
  expect(ink.controller.store.getState().activeTool).toBe('pen')
})

test('a sweep over two pages is one undo step', async () => {
  const { ink, session, readStoredPages } = await createInkTestSession(2)
  ink.dragTool('pen', [10, 1100, 90, 1100])
  ink.dragTool('pen', [10, 1250, 90, 1250])
  const initialPages = await readStoredPages()
  ink.dragTool('eraser', [50, 1000, 50, 1170, 50, 1300])
  expect(await readStoredPages()).toMatchObject([{ strokes: [] }, { strokes: [] }])
  session.history.undoCommand()
  expect(await readStoredPages()).toEqual(initialPages)
})

test('the partial eraser cuts between samples, and the pieces keep their times and order', async () => {
  const { ink } = await createPartialEraserSession()
  ink.dragTool('pen', [0, 50, 100, 50, 200, 50])
  ink.dragTool('pen', [0, 300, 9, 300])
  const [original, laterStroke] = ink.getStrokes()
  ink.dragTool('eraser', [151, 0, 151, 100])

  const [left, right, top] = ink.getStrokes()
  expect(decodeStrokePoints(left.points)).toMatchObject({
    x: [0, 100, 141.9375],
    timeMs: [0, 10, 14],
  })
  expect(decodeStrokePoints(right.points)).toMatchObject({ x: [160.0625, 200], timeMs: [0, 4] })
  expect([left.startTime, right.startTime]).toEqual([original.startTime, original.startTime + 16])
  expect(top).toBe(laterStroke)
})

test('a resting partial eraser cuts once', async () => {
  const { ink } = await createPartialEraserSession()
  ink.dragTool('pen', [0, 13, 100, 87])
  ink.dragTool('eraser', [50.3, 50.1])
  const pieces = ink.getStrokes()
  ink.dragTool('eraser', [50.3, 50.1])
  expect(pieces).toHaveLength(2)
  expect(ink.getStrokes()).toEqual(pieces)
})

test('cancelling the eraser restores the ink', async () => {
  const { ink, readStoredPages } = await createPartialEraserSession()
  ink.dragTool('pen', [0, 50, 100, 50])
  const initialItems = ink.getItems()
  ink.controller.selectTool('eraser')
  ink.sendBatch('down', [30, 50])
  ink.sendBatch('move', [60, 50])
  expect(ink.getStrokes()).toHaveLength(2)
  ink.sendBatch('cancel', [])
  expect(ink.getItems()).toEqual(initialItems)
  expect(await readStoredPages()).toEqual([initialItems])
})
