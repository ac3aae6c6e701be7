import type { Bounds, Point, Size } from '@/types/geometry'
import { clampNumber } from '@/utils/clampNumber'

export const MAX_ZOOM = 8

/** Minimum space between the pages and the insets, in view points. */
export const VIEW_PADDING = 16

/** Maps document coordinates to view coordinates: `view = document * zoom + translate`. */
export interface ViewportTransform {
  translateX: number
  translateY: number
  zoom: number
}

/** The parts of the view that the toolbar and panels cover. Pages scroll beneath them. */
export interface Insets {
  top: number
  left: number
  right: number
  bottom: number
}

export interface ViewportLimits {
  /** The view without its insets and padding, in view coordinates. */
  contentArea: Bounds
  documentSize: Size
  minZoom: number
}

// The worklets plugin does not hoist function declarations, so callees precede their callers.

/** Centres a document that is narrower than the content area, and aligns a shorter one to its top. */
export function clampTransform(
  { translateX, translateY, zoom }: ViewportTransform,
  { contentArea, documentSize }: ViewportLimits
): ViewportTransform {
  'worklet'
  const minTranslateX = contentArea.maxX - documentSize.width * zoom
  const minTranslateY = contentArea.maxY - documentSize.height * zoom
  return {
    translateX:
      minTranslateX > contentArea.minX
        ? (minTranslateX + contentArea.minX) / 2
        : clampNumber(translateX, minTranslateX, contentArea.minX),
    translateY: Math.min(contentArea.minY, Math.max(minTranslateY, translateY)),
    zoom,
  }
}

export function convertToDocumentPoint(transform: ViewportTransform, viewPoint: Point): Point {
  'worklet'
  return {
    x: (viewPoint.x - transform.translateX) / transform.zoom,
    y: (viewPoint.y - transform.translateY) / transform.zoom,
  }
}

/** Returns the transform nearest to one that shows `documentPoint` at `viewPoint`. */
export function alignPoints(
  documentPoint: Point,
  viewPoint: Point,
  requestedZoom: number,
  limits: ViewportLimits
): ViewportTransform {
  'worklet'
  const zoom = clampNumber(requestedZoom, limits.minZoom, MAX_ZOOM)
  return clampTransform(
    {
      translateX: viewPoint.x - documentPoint.x * zoom,
      translateY: viewPoint.y - documentPoint.y * zoom,
      zoom,
    },
    limits
  )
}

export function translateTransform(
  transform: ViewportTransform,
  offset: Point,
  limits: ViewportLimits
): ViewportTransform {
  'worklet'
  return clampTransform(
    {
      translateX: transform.translateX + offset.x,
      translateY: transform.translateY + offset.y,
      zoom: transform.zoom,
    },
    limits
  )
}

export function getContentArea(viewSize: Size, insets: Insets): Bounds {
  const minX = insets.left + VIEW_PADDING
  const minY = insets.top + VIEW_PADDING
  return {
    minX,
    minY,
    maxX: Math.max(minX + 1, viewSize.width - insets.right - VIEW_PADDING),
    maxY: Math.max(minY + 1, viewSize.height - insets.bottom - VIEW_PADDING),
  }
}

/** The part of the document that the whole view covers, extended by `margin` view points. */
export function getVisibleBounds(transform: ViewportTransform, viewSize: Size, margin = 0): Bounds {
  const { translateX, translateY, zoom } = transform
  return {
    minX: (-margin - translateX) / zoom,
    minY: (-margin - translateY) / zoom,
    maxX: (viewSize.width + margin - translateX) / zoom,
    maxY: (viewSize.height + margin - translateY) / zoom,
  }
}
