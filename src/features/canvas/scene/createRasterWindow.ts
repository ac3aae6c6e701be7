import { getVisibleBounds } from '@/ink/layout/viewportGeometry'
import type { Bounds, Size } from '@/types/geometry'
import type { Viewport } from '../stores/viewport'
import type { PlanOptions } from './createPageStack'
import { snapToPixel } from './sceneGeometry'

/** Tiles are rasterized at the new zoom once it has not changed for this long. */
const ZOOM_SETTLE_DELAY_MS = 120

/** They are also rasterized during a zoom gesture, each time it has scaled them by this factor. */
const MAX_STRETCH_FACTOR = 2.5

/** The scene is planned again once an edge of the view has moved this many view points. */
const REPLAN_DISTANCE = 96

/** Decides where, and at which scale, the pages are rasterized as the viewport moves. */
export interface RasterWindow {
  /** Returns the same object until the viewport has changed enough to need a new plan. */
  getPlanOptions(viewSize: Size, isForced: boolean): PlanOptions
  /** The displayed zoom differs from that of the tiles. */
  isZooming(): boolean
  dispose(): void
}

function getEdgeDistance(first: Bounds, second: Bounds): number {
  return Math.max(
    Math.abs(first.minX - second.minX),
    Math.abs(first.minY - second.minY),
    Math.abs(first.maxX - second.maxX),
    Math.abs(first.maxY - second.maxY)
  )
}

export function createRasterWindow(
  viewport: Viewport,
  pixelRatio: number,
  onZoomSettle: () => void
): RasterWindow {
  let options: PlanOptions | null = null
  let lastZoom = 0
  let isZoomSettled = true
  let settleTimer: ReturnType<typeof setTimeout> | undefined

  function trackZoom(zoom: number): void {
    if (zoom === lastZoom) return
    lastZoom = zoom
    isZoomSettled = false
    clearTimeout(settleTimer)
    settleTimer = setTimeout(() => {
      isZoomSettled = true
      onZoomSettle()
    }, ZOOM_SETTLE_DELAY_MS)
  }

  function canStretch({ rasterZoom }: PlanOptions, zoom: number): boolean {
    if (isZoomSettled || zoom === rasterZoom) return false
    return Math.max(zoom / rasterZoom, rasterZoom / zoom) < MAX_STRETCH_FACTOR
  }

  return {
    dispose: () => clearTimeout(settleTimer),
    isZooming: () => options?.rasterZoom !== viewport.getTransform().zoom,
    getPlanOptions(viewSize, isForced) {
      const layout = viewport.getLayout()
      const transform = viewport.getTransform()
      const { zoom } = transform
      const visibleBounds = getVisibleBounds(transform, viewSize)
      trackZoom(zoom)
      const { rasterZoom, rasterBounds } =
        options?.layout === layout && canStretch(options, zoom)
          ? options
          : { rasterZoom: zoom, rasterBounds: visibleBounds }
      if (
        isForced ||
        options?.layout !== layout ||
        options.rasterZoom !== rasterZoom ||
        getEdgeDistance(options.visibleBounds, visibleBounds) * zoom > REPLAN_DISTANCE
      ) {
        const scale = rasterZoom * pixelRatio
        const space = { scale, origin: snapToPixel({ x: 0, y: visibleBounds.minY }, scale) }
        options = { layout, visibleBounds, zoom, rasterBounds, rasterZoom, space }
      }
      return options
    },
  }
}
