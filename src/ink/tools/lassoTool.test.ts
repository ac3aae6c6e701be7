import { describe, expect, test } from 'vitest'
import { getPageList } from '@/features/pages/stores/pageList'
import { waitForState } from '@/utils/waitForState'
import { deleteLoadedPage } from '@/workflows/deleteLoadedPage'
import { createInkTestSession } from '../../../test/support/createInkTestSession'
import { decodeStrokePoints } from '../codec/strokeCodec'
import { getSelectionFrame } from './selection'

async function createSelectedStroke(pageCount = 1) {
  const context = await createInkTestSession(pageCount)
  context.ink.dragTool('pen', [100, 100, 150.25, 120, 200, 200])
  context.ink.selectRectangle(50, 50, 250, 250)
  return { ...context, original: context.ink.getStrokes()[0] }
}

test('a loop selects the strokes that lie mostly inside it', async () => {
  const { ink } = await createInkTestSession()
  ink.dragTool('pen', [60, 60, 90, 90])
  ink.dragTool('pen', [100, 100, 220, 100])
  ink.dragTool('pen', [180, 150, 300, 150])
  ink.dragTool('pen', [10, 10, 10, 300, 300, 300])
  ink.selectRectangle(50, 50, 200, 200)
  expect(ink.getSelection().strokes).toEqual(ink.getStrokes().slice(0, 2))
})

test('a tap selects the writing under a highlighter, and a tap on blank paper deselects', async () => {
  const { ink } = await createInkTestSession()
  ink.dragTool('pen', [100, 104, 200, 104])
  ink.dragTool('highlighter', [100, 100, 200, 100])
  ink.dragTool('lasso', [150, 105])
  expect(ink.getSelection().strokes).toMatchObject([{ tool: 'pen' }])
  ink.dragTool('lasso', [500, 500])
  expect(ink.getSelection()).toBeNull()
})

test('undoing a move at 200% zoom restores the exact coordinates', async () => {
  const { ink, session, original, readStoredPages } = await createSelectedStroke()
  ink.dragTool('lasso', [150, 150, 183.4, 129.7], { zoom: 2 })
  expect(decodeStrokePoints(ink.getStrokes()[0].points)).toMatchObject({
    x: [133, 183.25, 233],
    y: [80, 100, 180],
  })
  expect(ink.getSelection().strokes).toEqual(ink.getStrokes())
  session.history.undoCommand()
  expect((await readStoredPages())[0].strokes).toEqual([original])
  expect(ink.getSelection()).toBeNull()
})

test('a corner handle scales ink and its width around the opposite corner', async () => {
  const { ink, original } = await createSelectedStroke()
  const { x, y } = getSelectionFrame(ink.getSelection(), null, 1).corners[2]
  ink.dragTool('lasso', [x, y, x + 104, y + 104])
  const [scaled] = ink.getStrokes()
  const points = decodeStrokePoints(scaled.points)
  expect([points.x[0], points.x.at(-1), points.y.at(-1)]).toEqual([102, 302, 302])
  expect(scaled).toMatchObject({ id: original.id, width: 4, durationMs: original.durationMs })
})

describe('resizing 400 strokes', () => {
  async function startLargeResize() {
    const context = await createInkTestSession()
    const { ink } = context
    for (let y = 100; y < 125; y++) ink.dragTool('pen', [100, y, 200, y])
    for (let count = 0; count < 4; count++) {
      ink.actions.selectAllItems()
      ink.actions.duplicateSelection()
    }
    ink.actions.selectAllItems()
    const { w, h } = ink.getSelection().box
    const { x, y } = getSelectionFrame(ink.getSelection(), null, 1).corners[2]
    ink.dragTool('lasso', [x, y, x + w, y + h])
    const readStoredWidths = async () =>
      (await context.readStoredPages())[0].strokes.map((stroke) => stroke.width)
    return { ...context, readStoredWidths }
  }

  test('continues after the release, and keeps its preview until it is saved', async () => {
    const { ink, readStoredWidths } = await startLargeResize()
    const { overlay } = ink.controller
    expect(overlay.getState().selectionTransform).toMatchObject({ scale: 2 })
    expect(ink.getStrokes()[0].width).toBe(2)
    await waitForState(overlay, (state) => !state.selectionTransform)
    expect(await readStoredWidths()).toEqual(Array(400).fill(4))
    expect(ink.getSelection().strokes).toEqual(ink.getStrokes())
  })

  test.each([
    ['a tap', 4, ({ ink }) => ink.dragTool('lasso', [700, 900])],
    ['a change of tool', 4, ({ ink }) => ink.controller.selectTool('pen')],
    ['closing the note', 4, ({ session }) => session.closeSession()],
    ['an undo', 2, ({ session }) => session.history.undoCommand()],
    [
      'another resize',
      3,
      ({ ink }) => {
        ink.actions.scaleSelection(0.75)
        ink.controller.clearSelection()
      },
    ],
    [
      'a page deletion',
      4,
      async ({ ink, session }) => {
        await deleteLoadedPage(session, ink.getPageIds()[0])
        session.history.undoCommand()
      },
    ],
  ])('completes before %s', async (_name, expectedWidth, runAction) => {
    const context = await startLargeResize()
    await runAction(context)
    await context.runtime.scheduler.waitForSlice({ priority: 'visible' })
    expect(await context.readStoredWidths()).toEqual(Array(400).fill(expectedWidth))
  })
})

test('a selection can be neither inverted nor dragged off its page', async () => {
  const { ink } = await createSelectedStroke()
  ink.dragTool('lasso', [150, 150, -900, 150])
  expect(ink.getSelection().box).toMatchObject({ x: -52, w: 104 })
  const { x, y } = getSelectionFrame(ink.getSelection(), null, 1).corners[2]
  ink.dragTool('lasso', [x, y, x - 500, y - 500])
  const points = decodeStrokePoints(ink.getStrokes()[0].points)
  expect(points.x.at(-1) - points.x[0]).toBeCloseTo(11.5, 0)
  expect(points.x.at(-1)).toBeGreaterThan(0)
})

test('recolouring changes only the strokes of the chosen tool', async () => {
  const { ink, readStoredPages } = await createSelectedStroke()
  ink.dragTool('highlighter', [100, 100, 200, 100])
  ink.actions.selectAllItems()
  ink.actions.recolorSelection('pen', '#DC2626')
  expect((await readStoredPages())[0].strokes).toMatchObject([
    { color: '#DC2626' },
    { color: '#FFE566' },
  ])
})

test('duplicating selects the copy, and deleting then leaves the original', async () => {
  const { ink, original, readStoredPages } = await createSelectedStroke()
  ink.actions.duplicateSelection()
  const [, copy] = ink.getStrokes()
  expect(copy).toMatchObject({ minX: original.minX + 20, minY: original.minY + 20 })
  expect(copy.uuid).not.toBe(original.uuid)
  ink.actions.deleteSelection()
  expect((await readStoredPages())[0].strokes).toEqual([original])
})

test('undo and redo bring the edited area into view', async () => {
  const { ink, session } = await createSelectedStroke(2)
  ink.actions.moveSelectionToPage(1)
  const requests = []
  getPageList(session).subscribeToScrollRequests((request) => requests.push(request))
  session.history.undoCommand()
  session.history.redoCommand()
  const bounds = { minX: 98, minY: 98, maxX: 202, maxY: 202 }
  expect(requests).toEqual(ink.getPageIds().map((pageId) => ({ pageId, bounds })))
})

test('deleting a page clears its selection', async () => {
  const { ink, session } = await createSelectedStroke(2)
  await deleteLoadedPage(session, ink.getPageIds()[0])
  expect(ink.getSelection()).toBeNull()
})
