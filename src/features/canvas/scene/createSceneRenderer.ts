import type { SkPicture } from '@shopify/react-native-skia'
import { getToolController } from '@/features/drawing/stores/toolController'
import type { NoteSession } from '@/features/notes/session/createNoteSession'
import { getPlayer } from '@/features/playback/stores/player'
import { INK_LAYERS } from '@/ink/rendering/inkPaint'
import { recordPicture } from '@/ink/rendering/skiaResources'
import { createImageCache } from '@/ink/tiles/createImageCache'
import type { Point } from '@/types/geometry'
import { getViewport } from '../stores/viewport'
import { createItemImages } from './createItemImages'
import {
  createPageStack,
  type PlanOptions,
  type SceneLayers,
  type ScenePlan,
} from './createPageStack'
import { createRasterQueue } from './createRasterQueue'
import { createRasterWindow, getViewDistance } from './createRasterWindow'
import { createSceneOverlay } from './createSceneOverlay'
import { drawToolOverlay } from './drawToolOverlay'
import { getSceneStatus, isSnapshotLoading, type SceneStatus } from './sceneStatus'

const MAX_CACHE_BYTE_COUNT = 160 * 2 ** 20

/**
 * After the view has moved this many view points, tiles are requested and the pages are recorded
 * again. They must stay below the page stack's `PREFETCH_MARGIN` and `SCENE_MARGIN`.
 */
const REPLAN_DISTANCE = 96
const RERECORD_DISTANCE = 384

/** Erasing and Replay update their tiles within the frame, for this long at most. */
const EDIT_FLUSH_DURATION_MS = 6

/** While more images are pending, a finished one waits this long at most to share a frame with them. */
const PROGRESS_BATCH_DURATION_MS = 80

export interface SceneFrame {
  /** The receiver disposes it. */
  picture: SkPicture
  /** The document point at the picture's origin. */
  origin: Point
}

export interface SceneOptions {
  /** Physical pixels for each view point. */
  pixelRatio: number
  onFrame: (frame: SceneFrame) => void
  onStatus: (status: SceneStatus) => void
}

export interface SceneRenderer {
  /** No frame and no tile, visible or prefetched, is pending. */
  isIdle(): boolean
  getCacheByteCount(): number
  dispose(): void
}

/**
 * Records the pages around the viewport and the overlay as one picture, so tiles and overlay always
 * change together. Panning and zooming only transform that picture, on the UI thread.
 */
export function createSceneRenderer(
  session: NoteSession,
  { pixelRatio, onFrame, onStatus }: SceneOptions
): SceneRenderer {
  const { runtime } = session
  const viewport = getViewport(session)
  const tools = getToolController(session)
  const player = getPlayer(runtime)
  const cache = createImageCache(MAX_CACHE_BYTE_COUNT)
  const itemImages = createItemImages(runtime.services.imageStore, cache)
  const pageStack = createPageStack({ runtime, cache, itemImages }, invalidateScene)
  const overlay = createSceneOverlay(session, itemImages, invalidateScene)
  const rasterQueue = createRasterQueue(runtime, handleRasterProgress)
  const rasterWindow = createRasterWindow(viewport, pixelRatio, requestRender)
  let plan: ScenePlan | null = null
  let layers: SceneLayers | null = null
  let drawnToolOverlay = tools.overlay.getState()
  let isSceneStale = true
  let isRenderQueued = false
  let animationFrameId: number | null = null
  let progressTimer: ReturnType<typeof setTimeout> | undefined
  let status: SceneStatus | null = null
  let isDisposed = false

  /** For input: renders once the current event has been handled, without waiting for a display frame. */
  function requestRender(): void {
    if (!isRenderQueued) void Promise.resolve().then(renderFrame)
    isRenderQueued = true
  }

  /** Several tiles can finish within one display frame, and one render shows them all. */
  function invalidateScene(): void {
    isSceneStale = true
    // The first frame of a note follows its snapshot at once.
    if (!layers) return requestRender()
    animationFrameId ??= requestAnimationFrame(() => {
      animationFrameId = null
      if (isSceneStale) renderFrame()
    })
  }

  function handleRasterProgress(): void {
    if (!plan || getSceneStatus(plan) !== status || rasterQueue.isIdle()) return invalidateScene()
    isSceneStale = true
    progressTimer ??= setTimeout(() => {
      progressTimer = undefined
      requestRender()
    }, PROGRESS_BATCH_DURATION_MS)
  }

  function updatePlan(options: PlanOptions): ScenePlan {
    if (plan && !isSceneStale && getViewDistance(plan.options, options) < REPLAN_DISTANCE)
      return plan
    const nextPlan = pageStack.planScene(options)
    const resources = nextPlan.resources.map(({ resource }) => resource)
    rasterQueue.setResources([...overlay.listTiles(), ...resources])
    cache.evictEntries(resources)
    return nextPlan
  }

  function updateLayers(options: PlanOptions): SceneLayers {
    if (layers && !isSceneStale && getViewDistance(layers.options, options) < RERECORD_DISTANCE) {
      return layers
    }
    layers?.dispose()
    return pageStack.recordLayers(options)
  }

  function emitFrame({ options: { layout, space }, pictures }: SceneLayers): void {
    drawnToolOverlay = tools.overlay.getState()
    const picture = recordPicture((canvas) => {
      for (const layer of INK_LAYERS) {
        canvas.drawPicture(pictures[layer])
        overlay.drawLayer(canvas, layer, layout, space)
      }
      drawToolOverlay(canvas, drawnToolOverlay, layout, space, viewport.getTransform().zoom)
    })
    onFrame({ picture, origin: space.origin })
  }

  function renderFrame(): void {
    isRenderQueued = false
    const viewSize = viewport.getViewSize()
    if (isDisposed || !viewSize) return
    const options = rasterWindow.getPlanOptions(viewSize)
    const toolOverlay = tools.overlay.getState()
    const filter = overlay.updateFilter(options.space.scale)
    pageStack.setFilter(filter)
    if (isSceneStale && (filter.replayPosition || toolOverlay.eraser)) {
      rasterQueue.flushEdits(EDIT_FLUSH_DURATION_MS)
    }
    const previousLayers = layers
    plan = updatePlan(options)
    // A note opens with its ink, not with an empty page first.
    if (!layers && isSnapshotLoading(plan)) return
    layers = updateLayers(options)
    isSceneStale = false

    const hasOverlayInk = overlay.updateInk(plan)
    if (layers !== previousLayers || hasOverlayInk || toolOverlay !== drawnToolOverlay) {
      emitFrame(layers)
    }
    status = getSceneStatus(plan)
    onStatus(status === 'sharp' && rasterWindow.isZooming() ? 'approximate' : status)
  }

  const subscriptions = [
    viewport.subscribeToChanges(requestRender),
    tools.store.subscribe(requestRender),
    tools.overlay.subscribe(({ liveStroke }, previous) => {
      // A finished stroke is already on screen, so one later frame can also show its tiles.
      if (previous.liveStroke && !liveStroke) invalidateScene()
      else requestRender()
    }),
    player.store.subscribe(requestRender),
    player.subscribeToPosition(() => {
      if (player.store.getState().isReplayEnabled) requestRender()
    }),
  ]
  requestRender()

  return {
    getCacheByteCount: cache.getByteCount,
    isIdle: () =>
      !isSceneStale &&
      !isRenderQueued &&
      !rasterWindow.isZooming() &&
      rasterQueue.isIdle() &&
      plan !== null &&
      getSceneStatus(plan) === 'sharp',
    dispose() {
      isDisposed = true
      clearTimeout(progressTimer)
      for (const unsubscribe of subscriptions) unsubscribe()
      rasterQueue.setResources([])
      layers?.dispose()
      for (const part of [rasterWindow, overlay, pageStack, itemImages]) part.dispose()
    },
  }
}
