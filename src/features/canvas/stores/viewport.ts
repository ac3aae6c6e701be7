import { makeMutable } from 'react-native-reanimated'
import { shallow } from 'zustand/vanilla/shallow'
import { createStore } from 'zustand/vanilla'
import type { NoteSession } from '@/features/notes/session/createNoteSession'
import { getPageList, type ScrollRequest } from '@/features/pages/stores/pageList'
import { getPageLayout, type PageFrame, type PageLayout } from '@/ink/layout/pageLayout'
import {
  alignFrameTop,
  findCurrentFrame,
  findFramesInRange,
  getFittedZoom,
  getViewportLimits,
  preserveFramePosition,
  revealBounds,
} from '@/ink/layout/pageNavigation'
import {
  alignPoints,
  clampTransform,
  convertToDocumentPoint,
  getContentArea,
  getVisibleBounds,
  MAX_ZOOM,
  translateTransform,
  type Insets,
  type ViewportLimits,
  type ViewportTransform,
} from '@/ink/layout/viewportGeometry'
import type { Bounds, Point, Size } from '@/types/geometry'
import { createEmitter } from '@/utils/createEmitter'
import { memoizeByScope } from '@/utils/memoizeByScope'

/** The fraction of the content area that `scrollByScreen` moves. */
const SCREEN_SCROLL_FRACTION = 0.8

const ZOOM_STEPS = [0.25, 0.5, 0.75, 1, 1.5, 2, 3, 4, 6, MAX_ZOOM]

/** The UI thread's copy of the viewport. */
export interface SharedViewport {
  transform: ViewportTransform
  limits: ViewportLimits
  /** Increases with each change from the JavaScript thread, which supersedes gestures in transit. */
  version: number
}

interface ViewportSummary {
  visiblePageIds: readonly number[]
  zoomPercent: number
}

/** Scroll position and zoom. Gestures change `sharedViewport` on the UI thread and then report here. */
export const getViewport = memoizeByScope((session: NoteSession) => {
  const pageList = getPageList(session)
  const store = createStore<ViewportSummary>(() => ({ visiblePageIds: [], zoomPercent: 100 }))
  const changes = createEmitter()
  let layout = getPageLayout(pageList.store.getState().pages)
  let viewSize: Size | null = null
  let limits = getViewportLimits(layout, { minX: 0, minY: 0, maxX: 1, maxY: 1 })
  let transform: ViewportTransform = { translateX: 0, translateY: 0, zoom: 1 }
  let version = 0
  let isFittedToWidth = true
  let requestBeforeLayout: ScrollRequest | null = null
  const sharedViewport = makeMutable<SharedViewport>({ transform, limits, version })

  function getCurrentFrame(): PageFrame {
    return layout.framesByPageId.get(pageList.store.getState().currentPageId) ?? layout.frames[0]
  }

  function getZoomForFrame(frame: PageFrame): number {
    return isFittedToWidth ? getFittedZoom(layout, frame, limits.contentArea) : transform.zoom
  }

  function storeTransform(nextTransform: ViewportTransform): void {
    transform = nextTransform
    const frames = viewSize ? findFramesInRange(layout, getVisibleBounds(transform, viewSize)) : []
    const visiblePageIds = frames.map((frame) => frame.page.id)
    const zoomPercent = Math.round(transform.zoom * 100)
    const summary = store.getState()
    if (!shallow(summary.visiblePageIds, visiblePageIds)) store.setState({ visiblePageIds })
    if (summary.zoomPercent !== zoomPercent) store.setState({ zoomPercent })
    changes.emitEvent()
  }

  function setTransform(nextTransform: ViewportTransform): void {
    storeTransform(clampTransform(nextTransform, limits))
    sharedViewport.set({ transform, limits, version: ++version })
  }

  /** Only the user's own scrolling and zooming select the current page and leave the fitted zoom. */
  function applyUserTransform(nextTransform: ViewportTransform, commit = setTransform): void {
    if (shallow(nextTransform, transform)) return
    if (nextTransform.zoom !== transform.zoom) isFittedToWidth = false
    commit(nextTransform)
    const frame = findCurrentFrame(layout, transform, limits.contentArea)
    if (frame) selectPage(frame.page.id)
  }

  function selectPage(currentPageId: number): void {
    if (currentPageId !== pageList.store.getState().currentPageId) {
      pageList.store.setState({ currentPageId })
    }
  }

  function scrollToPage(request: ScrollRequest): void {
    if (!viewSize) requestBeforeLayout = request
    const frame = layout.framesByPageId.get(request.pageId)
    if (!viewSize || !frame) return
    const isVisible = store.getState().visiblePageIds.includes(request.pageId)
    const start =
      request.bounds && isVisible ? transform : alignFrameTop(frame, getZoomForFrame(frame), limits)
    setTransform(request.bounds ? revealBounds(frame, request.bounds, start, limits) : start)
  }

  function updateGeometry(nextLayout: PageLayout, contentArea: Bounds): void {
    const previous = { layout, limits }
    layout = nextLayout
    limits = getViewportLimits(layout, contentArea)
    if (!viewSize) return
    const frame = getCurrentFrame()
    const zoom = getZoomForFrame(frame)
    const previousFrame = previous.layout.framesByPageId.get(frame.page.id)
    setTransform(
      previousFrame && store.getState().visiblePageIds.includes(frame.page.id)
        ? preserveFramePosition(
            transform,
            { frame: previousFrame, limits: previous.limits },
            { frame, limits },
            zoom
          )
        : alignFrameTop(frame, zoom, limits)
    )
  }

  function zoomTo(zoom: number, focalPoint?: Point): void {
    const { minX, minY, maxX, maxY } = limits.contentArea
    const viewPoint = focalPoint ?? { x: (minX + maxX) / 2, y: (minY + maxY) / 2 }
    const documentPoint = convertToDocumentPoint(transform, viewPoint)
    applyUserTransform(alignPoints(documentPoint, viewPoint, zoom, limits))
  }

  function scrollBy(deltaX: number, deltaY: number): void {
    applyUserTransform(translateTransform(transform, { x: -deltaX, y: -deltaY }, limits))
  }

  pageList.subscribeToScrollRequests(scrollToPage)
  pageList.store.subscribe(({ pages }, previous) => {
    if (pages !== previous.pages) updateGeometry(getPageLayout(pages), limits.contentArea)
  })

  return {
    store,
    sharedViewport,
    subscribeToChanges: changes.addListener,
    getTransform: () => transform,
    getLayout: () => layout,
    /** Null until the canvas has been laid out. */
    getViewSize: () => viewSize,
    selectPage,
    zoomTo,
    scrollBy,
    stopMomentum: () => setTransform(transform),
    /** Zooms to the next of `ZOOM_STEPS` above (1) or below (-1) the present zoom. */
    stepZoom(direction: 1 | -1): void {
      const steps = ZOOM_STEPS.filter((zoom) => (zoom - transform.zoom) * direction > 0.01)
      const zoom = direction > 0 ? steps.shift() : steps.pop()
      if (zoom) zoomTo(zoom)
    },
    scrollByScreen(direction: Point): void {
      const { minX, minY, maxX, maxY } = limits.contentArea
      scrollBy(
        direction.x * (maxX - minX) * SCREEN_SCROLL_FRACTION,
        direction.y * (maxY - minY) * SCREEN_SCROLL_FRACTION
      )
    },
    fitToWidth(): void {
      isFittedToWidth = true
      updateGeometry(layout, limits.contentArea)
      const { translateX } = alignFrameTop(getCurrentFrame(), transform.zoom, limits)
      setTransform({ ...transform, translateX })
    },
    /** Ignores an empty `size`, which a hidden screen reports. */
    setViewGeometry(size: Size, insets: Insets): void {
      if (size.width <= 0 || size.height <= 0) return
      viewSize = size
      updateGeometry(layout, getContentArea(size, insets))
      if (requestBeforeLayout) scrollToPage(requestBeforeLayout)
      requestBeforeLayout = null
    },
    /** Receives a change that a gesture has already made to `sharedViewport`. */
    receiveGestureTransform(nextTransform: ViewportTransform, baseVersion: number): void {
      if (baseVersion === version) applyUserTransform(nextTransform, storeTransform)
    },
    /** Returns a function that restores the present position. Restoring also stops momentum. */
    capturePosition(): () => void {
      const captured = { transform, limits, isFittedToWidth, frame: getCurrentFrame() }
      return () => {
        if (limits !== captured.limits) return
        isFittedToWidth = captured.isFittedToWidth
        setTransform(captured.transform)
        selectPage(captured.frame.page.id)
      }
    },
  }
})

export type Viewport = ReturnType<typeof getViewport>
