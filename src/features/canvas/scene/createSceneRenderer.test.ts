import { Skia } from '@shopify/react-native-skia'
import { expect, test, vi } from 'vitest'
import { importPdf } from '@/features/documents/api/importPdf'
import { addPicture } from '@/features/drawing/api/addPicture'
import { getPageContents } from '@/features/drawing/stores/pageContents'
import { getPageList } from '@/features/pages/stores/pageList'
import { getPlayer } from '@/features/playback/stores/player'
import { getSettings } from '@/features/settings/stores/settings'
import { createSurface } from '@/ink/rendering/skiaResources'
import { openNote } from '@/workflows/openNote'
import { createSlideDeck } from '../../../../test/fixtures/createPdf'
import { createStroke } from '../../../../test/fixtures/createStroke'
import { countDifferences, createCanvasHarness } from '../../../../test/support/createCanvasHarness'
import { createInkHarness } from '../../../../test/support/createInkHarness'
import { createTestRecording } from '../../../../test/support/createTestRecording'
import { createTestRuntime, createTestSession } from '../../../../test/support/createTestRuntime'

const VIEW_SIZE = { width: 240, height: 240 }
const WHITE = [255, 255, 255]
const RED = [255, 0, 0]
const PDF_COLOR = [0xe0, 0xf0, 0xe0]
const POLLING = { timeout: 20_000, interval: 5 }

/** Shows the top left corner of the first page at 100%. Colours are read in page coordinates. */
function showCanvas(session) {
  const canvas = createCanvasHarness(session, VIEW_SIZE)
  canvas.viewport.zoomTo(1)
  canvas.viewport.scrollBy(-1e6, -1e6)
  function readColors(...positions) {
    const pixels = canvas.captureView()
    return positions
      .map(([x, y]) => canvas.convertToViewPoint(x, y))
      .map(({ x, y }) => pixels.getColor(x, y))
  }
  const detectInk = (...positions) =>
    readColors(...positions).map((color) => Math.max(...color) < 100)
  return { ...canvas, readColors, detectInk }
}

async function openCanvas() {
  const { runtime, services, session } = await createTestSession()
  getSettings(runtime).updateSettings({ penStyle: { color: '#000000', width: 6 } })
  const canvas = showCanvas(session)
  await canvas.waitUntilIdle()
  const pageId = getPageList(session).store.getState().currentPageId

  async function insertRedPicture() {
    const surface = createSurface(60, 60)
    surface.getCanvas().clear(Skia.Color('red'))
    await services.imageStore.saveImage('assets/red.png', surface.makeImageSnapshot(), 'png')
    const picture = { filePath: 'assets/red.png', byteSize: 1, width: 60, height: 60 }
    return addPicture(session, pageId, { minX: 100, minY: 100, maxX: 200, maxY: 200 }, picture)
  }
  async function importDeck(pageCount) {
    await services.fileStore.writeBytes('temporary/deck.pdf', await createSlideDeck(pageCount))
    await importPdf(session, 'temporary/deck.pdf')
  }
  const applyEdit = (removed, added) =>
    getPageContents(runtime).applyEdit({
      pageId,
      removed: { strokes: [], images: [], ...removed },
      added: { strokes: [], images: [], ...added },
    })
  const ink = createInkHarness(session)
  return { runtime, services, session, canvas, ink, insertRedPicture, importDeck, applyEdit }
}

/** From x 10 to x 210 in one second. */
function createLine(id, y, fields = {}) {
  return createStroke(
    id,
    Array.from({ length: 101 }, (_, index) => [10 + index * 2, y]),
    fields
  )
}

test.each(['pen', 'highlighter'])(
  'a %s line looks the same before, at and after pen-up',
  async (tool) => {
    const { canvas, ink } = await openCanvas()
    ink.dragTool('pen', [70, 20, 70, 200])
    await canvas.waitUntilIdle()
    const initial = canvas.captureView().bytes
    ink.controller.selectTool(tool)
    const points = Array.from({ length: 30 }, (_, index) => ({
      x: 30 + index * 6,
      y: 120 + 40 * Math.sin(index / 4),
      pressure: index / 30,
    }))
    await canvas.sendStylus('down', points.slice(0, 1))
    await canvas.sendStylus('move', points.slice(1))
    const live = canvas.captureView().bytes
    expect(countDifferences(live, initial, 64)).toBeGreaterThan(1000)
    await canvas.sendStylus('up', points.slice(-1))
    // Renders a frame before any tile has the stroke.
    await canvas.viewport.stopMomentum()
    expect(countDifferences(canvas.captureView().bytes, live, 0)).toBe(0)
    await canvas.waitUntilIdle()
    expect(countDifferences(canvas.captureView().bytes, live, 64)).toBe(0)
  }
)

test('a highlighter has its own colour on paper, and the grid shows through it', async () => {
  const { canvas, applyEdit } = await openCanvas()
  applyEdit(
    {},
    { strokes: [createLine(1, 50, { tool: 'highlighter', color: '#FFE566', width: 12 })] }
  )
  await canvas.waitUntilIdle()
  const [highlight, highlightedLine, line] = canvas.readColors([50, 50], [40, 50], [40, 70])
  expect(highlight).toEqual([0xff, 0xe5, 0x66])
  expect([highlightedLine[0], line[0]]).toEqual([239, 239])
})

test('a dragged selection leaves its position, and stays visible when it is dropped', async () => {
  const { canvas, ink } = await openCanvas()
  ink.dragTool('pen', [30, 50, 190, 50])
  ink.selectRectangle(10, 20, 210, 80)
  ink.sendBatch('down', [110, 50])
  ink.sendBatch('move', [110, 150])
  await canvas.waitUntilIdle()
  expect(canvas.detectInk([110, 50], [110, 150])).toEqual([false, true])
  await ink.sendBatch('up', [110, 150])
  expect(canvas.detectInk([110, 50], [110, 150])).toEqual([false, true])
  await canvas.waitUntilIdle()
  expect(canvas.detectInk([110, 50], [110, 150])).toEqual([false, true])
})

test('zooming shows the previous tiles at once, and then sharp ones', async () => {
  const { canvas, ink } = await openCanvas()
  ink.dragTool('pen', [30, 110, 190, 110])
  await canvas.waitUntilIdle()
  await canvas.viewport.zoomTo(8, canvas.convertToViewPoint(110, 110))
  expect(canvas.state.status).not.toBe('sharp')
  expect(canvas.detectInk([110, 110])).toEqual([true])
  await canvas.waitUntilIdle()
  expect(canvas.readColors([110, 112.8], [110, 113.2])).toEqual([[0, 0, 0], WHITE])
})

test('Replay draws strokes point by point and pictures on time, in both directions', async () => {
  const { runtime, session, canvas, insertRedPicture, applyEdit } = await openCanvas()
  const recordingIds = []
  for (let count = 0; count < 3; count++)
    recordingIds.push(await createTestRecording(runtime, session.noteId))
  const [earlierId, recordingId, laterId] = recordingIds
  const picture = await insertRedPicture()
  const strokes = [
    createLine(1, 10, { recordingId: earlierId, audioOffsetMs: 9000 }),
    createLine(2, 30, { recordingId, audioOffsetMs: 1000 }),
    createLine(3, 50, { recordingId: laterId, audioOffsetMs: 0 }),
    createLine(4, 70),
  ]
  applyEdit(
    { images: [picture] },
    { strokes, images: [{ ...picture, recordingId, audioOffsetMs: 3000 }] }
  )
  const player = getPlayer(runtime)
  await player.seekTo({ recordingId, audioOffsetMs: 0 })
  player.setReplayEnabled(true)

  for (const offsetMs of [0, 1500, 2500, 3000, 1800, 1200, 500]) {
    await player.seekToOffset(offsetMs)
    await canvas.waitUntilIdle()
    expect(canvas.detectInk([30, 30], [150, 30], [205, 30])).toEqual(
      [1100, 1700, 2000].map((timeMs) => offsetMs >= timeMs)
    )
    expect(canvas.readColors([150, 150])).toEqual([offsetMs >= 3000 ? RED : WHITE])
    expect(canvas.detectInk([30, 10], [30, 50], [30, 70])).toEqual([true, false, true])
  }
  player.setReplayEnabled(false)
  await canvas.waitUntilIdle()
  expect(canvas.detectInk([205, 30], [30, 50])).toEqual([true, true])
})

test('the Seek tool fades only the ink that has no audio', async () => {
  const { canvas, ink, applyEdit } = await openCanvas()
  applyEdit(
    {},
    { strokes: [createLine(1, 30, { recordingId: 1, audioOffsetMs: 0 }), createLine(2, 70)] }
  )
  for (const [tool, expectedRed] of [
    ['pen', 0],
    ['seek', 191],
    ['pen', 0],
  ]) {
    ink.controller.selectTool(tool)
    await canvas.waitUntilIdle()
    expect(canvas.readColors([30, 30], [30, 70]).map(([red]) => red)).toEqual([0, expectedRed])
  }
})

test('an imported page has no grid, and is rendered again by region when zoomed', async () => {
  const { services, canvas, importDeck } = await openCanvas()
  expect(canvas.readColors([40, 50], [39, 50])).not.toEqual([WHITE, WHITE])
  await importDeck(1)
  await canvas.waitUntilIdle()
  expect(canvas.readColors([40, 50], [39, 50])).toEqual([PDF_COLOR, PDF_COLOR])

  await canvas.viewport.zoomTo(8, canvas.convertToViewPoint(110, 110))
  expect(canvas.readColors([110, 110])).toEqual([PDF_COLOR])
  await canvas.waitUntilIdle()
  const regions = services.pdfRenderer.renderRequests
    .filter(({ scale }) => scale === 8)
    .map(({ region }) => region)
  expect(regions[0]).toEqual({ x: 0, y: 0, width: 128, height: 128 })
  expect(regions.length).toBeLessThanOrEqual(4)
  expect(canvas.state.status).toBe('sharp')
})

test('a missing PDF and a missing picture are reported, and the ink is still drawn', async () => {
  const { runtime, services, session, canvas, ink, importDeck } = await openCanvas()
  await importDeck(1)
  const [page] = getPageList(session).store.getState().pages
  await services.fileStore.deletePath(page.pdf.filePath)
  const picture = { filePath: 'assets/missing.png', byteSize: 1, width: 60, height: 60 }
  addPicture(session, page.id, { minX: 0, minY: 0, maxX: 100, maxY: 100 }, picture)
  ink.controller.clearSelection()
  ink.dragTool('pen', [50, 50])
  canvas.viewport.zoomTo(2, canvas.convertToViewPoint(50, 50))
  await canvas.waitUntilIdle()
  expect(canvas.detectInk([50, 50])).toEqual([true])
  expect(runtime.notices.store.getState().notices).toMatchObject([
    { message: runtime.i18n.t('canvas.renderFailed') },
  ])
})

test('a page shows its snapshot while its strokes are still being read', async () => {
  const { runtime, services, session, ink } = await openCanvas()
  ink.dragTool('pen', [30, 50, 190, 50])
  await vi.waitUntil(
    async () =>
      (await services.fileStore.listFiles('snapshots')).some(({ path }) =>
        path.includes('/1-grid')
      ),
    POLLING
  )
  runtime.dispose()

  const relaunch = await createTestRuntime(services)
  const { executeStatement } = services.sqlDatabase
  services.sqlDatabase.executeStatement = (statement) =>
    statement.sql.includes('FROM strokes')
      ? new Promise(() => undefined)
      : executeStatement(statement)
  const canvas = showCanvas(await openNote(relaunch.runtime, { noteId: session.noteId }))
  await vi.waitUntil(() => canvas.state.status === 'approximate', POLLING)
  expect(canvas.detectInk([110, 50], [110, 70])).toEqual([true, false])
})
