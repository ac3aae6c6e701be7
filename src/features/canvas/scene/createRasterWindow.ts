import { getVisibleBounds } from '@/ink/layout/viewportGeometry'
import type { Bounds, Size } from '@/types/geometry'
import type { Viewport } from '../stores/viewport'
import type { PlanOptions } from './createPageStack'
import { snapToPixel } from './sceneGeometry'

/** Tiles are rasterized at the new zoom once it has not changed for this long. */
const ZOOM_SETTLE_DELAY_MS = 120

/** They are also rasterized during a zoom gesture, each time it has scaled them by this factor. */
const MAX_STRETCH_FACTOR = 2.5

/** Tiles are rasterized this many view points farther in the direction of scrolling. */
const SCROLL_LOOKAHEAD = 256

/** Decides where, and at which scale, the pages are rasterized as the viewport moves. */
export interface RasterWindow {
  getPlanOptions(viewSize: Size): PlanOptions
  /** The displayed zoom differs from that of the tiles. */
  isZooming(): boolean
  dispose(): void
}

/** How far the view's edges have moved, in view points. Infinite if the layout or the scale differs. */
export function getViewDistance(previous: PlanOptions, next: PlanOptions): number {
  if (previous.layout !== next.layout || previous.rasterZoom !== next.rasterZoom) return Infinity
  const from = previous.visibleBounds
  const to = next.visibleBounds
  const distance = Math.max(
    Math.abs(from.minX - to.minX),
    Math.abs(from.minY - to.minY),
    Math.abs(from.maxX - to.maxX),
    Math.abs(from.maxY - to.maxY)
  )
  return distance * next.zoom
}

export function createRasterWindow(
  viewport: Viewport,
  pixelRatio: number,
  onZoomSettle: () => void
): RasterWindow {
  let options: PlanOptions | null = null
  let lastZoom = 0
  let scrollDirection = 0
  let isZoomSettled = true
  let settleTimer: ReturnType<typeof setTimeout> | undefined

  function trackZoom(zoom: number): void {
    if (zoom === lastZoom) return
    lastZoom = zoom
    isZoomSettled = false
    clearTimeout(settleTimer)
    settleTimer = setTimeout(async () => {
      // When frames are slower than the delay, the gesture's next change is still to come.
      for (let count = 0; count < 2; count++) await new Promise(requestAnimationFrame)
      if (zoom !== lastZoom) return
      isZoomSettled = true
      onZoomSettle()
    }, ZOOM_SETTLE_DELAY_MS)
  }

  function extendAhead(bounds: Bounds, zoom: number): Bounds {
    scrollDirection =
      options?.zoom === zoom
        ? Math.sign(bounds.minY - options.visibleBounds.minY) || scrollDirection
        : 0
    const lookahead = (scrollDirection * SCROLL_LOOKAHEAD) / zoom
    return {
      ...bounds,
      minY: bounds.minY + Math.min(0, lookahead),
      maxY: bounds.maxY + Math.max(0, lookahead),
    }
  }

  function canStretch({ rasterZoom }: PlanOptions, zoom: number): boolean {
    if (isZoomSettled || zoom === rasterZoom) return false
    return Math.max(zoom / rasterZoom, rasterZoom / zoom) < MAX_STRETCH_FACTOR
  }

  return {
    dispose: () => clearTimeout(settleTimer),
    isZooming: () => options?.rasterZoom !== viewport.getTransform().zoom,
    getPlanOptions(viewSize) {
      const layout = viewport.getLayout()
      const transform = viewport.getTransform()
      const { zoom } = transform
      const visibleBounds = getVisibleBounds(transform, viewSize)
      const leadingBounds = extendAhead(visibleBounds, zoom)
      trackZoom(zoom)
      const { rasterZoom, rasterBounds } =
        options?.layout === layout && canStretch(options, zoom)
          ? options
          : { rasterZoom: zoom, rasterBounds: leadingBounds }
      const scale = rasterZoom * pixelRatio
      const space = { scale, origin: snapToPixel({ x: 0, y: visibleBounds.minY }, scale) }
      options = { layout, visibleBounds, zoom, rasterBounds, rasterZoom, space }
      return options
    },
  }
}
