import { expect, test } from 'vitest'
import { addPage, deletePage } from '@/features/pages/commands/editPageList'
import { getPageList } from '@/features/pages/stores/pageList'
import { decodeStrokePolyline } from '@/ink/codec/strokeCodec'
import { convertToDocumentPoint, VIEW_PADDING } from '@/ink/layout/viewportGeometry'
import { NO_INSETS } from '../../../../test/support/createCanvasHarness'
import { createInkHarness } from '../../../../test/support/createInkHarness'
import { createTestSession } from '../../../../test/support/createTestRuntime'
import { getCanvasInput } from './canvasInput'
import { getViewport } from './viewport'

const LANDSCAPE = { width: 1180, height: 820 }
const PORTRAIT = { width: 820, height: 1180 }

async function openViewport(pageCount: number, pageIndex: number) {
  const { session } = await createTestSession()
  for (let count = 1; count < pageCount; count++) addPage(session, 'grid')
  const pageList = getPageList(session)
  const { pages } = pageList.store.getState()
  const viewport = getViewport(session)
  pageList.showPage({ pageId: pages[pageIndex].id })
  viewport.setViewGeometry(LANDSCAPE, NO_INSETS)
  const getCurrentPageId = () => pageList.store.getState().currentPageId
  return { session, viewport, pageList, pages, getCurrentPageId }
}

test('page 60 stays in view through rotation and a panel resize, and a tap maps within 1 pt', async () => {
  const { session, viewport, pages, getCurrentPageId } = await openViewport(70, 59)
  viewport.scrollBy(0, 200 * viewport.getTransform().zoom)
  viewport.setViewGeometry(PORTRAIT, NO_INSETS)
  viewport.setViewGeometry({ width: 0, height: 0 }, NO_INSETS)
  viewport.setViewGeometry(PORTRAIT, { ...NO_INSETS, left: 300 })
  expect(getCurrentPageId()).toBe(pages[59].id)

  const zoom = (PORTRAIT.width - 300 - 2 * VIEW_PADDING) / pages[59].width
  const samples = [
    { x: 300 + VIEW_PADDING + 100 * zoom, y: VIEW_PADDING + 50 * zoom, pressure: 0.5, timeMs: 0 },
  ]
  for (const phase of ['down', 'up'])
    getCanvasInput(session).handleStylusBatch({ phase, samples, isEraser: false })
  const { x, y } = decodeStrokePolyline(createInkHarness(session).getStrokes(59)[0].points)
  expect(x[0]).toBeCloseTo(100, 0)
  expect(y[0]).toBeCloseTo(250, 0)
})

test('deleting an earlier page does not move the page in view', async () => {
  const { session, viewport, pages } = await openViewport(5, 3)
  const getPageTop = () => {
    const { translateY, zoom } = viewport.getTransform()
    return viewport.getLayout().framesByPageId.get(pages[3].id).y * zoom + translateY
  }
  viewport.scrollBy(0, 150)
  const expectedTop = getPageTop()
  deletePage(session, 0)
  expect(getPageTop()).toBeCloseTo(expectedTop)
})

test('zooming keeps the focal point, stops at 800%, and survives a resize until the page is fitted', async () => {
  const { viewport, pages } = await openViewport(2, 0)
  const focalPoint = { x: 700, y: 300 }
  const expected = convertToDocumentPoint(viewport.getTransform(), focalPoint)
  viewport.zoomTo(50, focalPoint)
  const actual = convertToDocumentPoint(viewport.getTransform(), focalPoint)
  expect(actual).toEqual({ x: expect.closeTo(expected.x), y: expect.closeTo(expected.y) })
  viewport.setViewGeometry(PORTRAIT, NO_INSETS)
  expect(viewport.getTransform().zoom).toBe(8)
  viewport.fitToWidth()
  expect(viewport.getTransform().zoom * pages[0].width).toBeCloseTo(
    PORTRAIT.width - 2 * VIEW_PADDING
  )
})

test('scrolling to either end selects that page, however small the pages are', async () => {
  const { viewport, pages, getCurrentPageId } = await openViewport(10, 4)
  viewport.zoomTo(0.25)
  viewport.scrollBy(0, 1e6)
  expect(getCurrentPageId()).toBe(pages[9].id)
  viewport.scrollBy(0, -1e6)
  expect(getCurrentPageId()).toBe(pages[0].id)
  expect(viewport.store.getState().visiblePageIds).toEqual(pages.slice(0, 3).map(({ id }) => id))
})

test('showing an area scrolls only if it is out of view', async () => {
  const { viewport, pageList, pages } = await openViewport(3, 0)
  const showArea = (minY) =>
    pageList.showPage({
      pageId: pages[0].id,
      bounds: { minX: 50, minY, maxX: 90, maxY: minY + 40 },
    })
  const initialTransform = viewport.getTransform()
  showArea(400)
  expect(viewport.getTransform()).toEqual(initialTransform)
  showArea(1000)
  expect(convertToDocumentPoint(viewport.getTransform(), { x: 0, y: 410 }).y).toBeCloseTo(1020)
})
