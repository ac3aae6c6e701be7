import type { Bounds } from '@/types/geometry'
import { clampNumber } from '@/utils/clampNumber'
import { findFrameIndexAtY, type PageFrame, type PageLayout } from './pageLayout'
import {
  alignPoints,
  convertToDocumentPoint,
  MAX_ZOOM,
  translateTransform,
  type ViewportLimits,
  type ViewportTransform,
} from './viewportGeometry'

const DEFAULT_MIN_ZOOM = 0.25

/** A page more than this many times wider than the current one does not affect the fitted zoom. */
const MAX_FITTED_WIDTH_RATIO = 1.5

export function getViewportLimits(layout: PageLayout, contentArea: Bounds): ViewportLimits {
  return {
    contentArea,
    documentSize: { width: layout.width, height: layout.height },
    minZoom: Math.min(DEFAULT_MIN_ZOOM, (contentArea.maxX - contentArea.minX) / layout.width),
  }
}

export function getFittedZoom(layout: PageLayout, frame: PageFrame, contentArea: Bounds): number {
  const width = layout.width <= frame.width * MAX_FITTED_WIDTH_RATIO ? layout.width : frame.width
  return Math.min(MAX_ZOOM, (contentArea.maxX - contentArea.minX) / width)
}

/** Returns the frames that intersect the vertical range of `bounds`. */
export function findFramesInRange(layout: PageLayout, { minY, maxY }: Bounds): PageFrame[] {
  return layout.frames
    .slice(findFrameIndexAtY(layout, minY), findFrameIndexAtY(layout, maxY) + 1)
    .filter((frame) => frame.y < maxY && frame.y + frame.height > minY)
}

/**
 * Returns the frame at the middle of the content area. Near either end of the document the
 * reference line moves toward that end, so that a short first or last page can become current.
 * Returns null if the whole document is in view.
 */
export function findCurrentFrame(
  layout: PageLayout,
  { translateY, zoom }: ViewportTransform,
  contentArea: Bounds
): PageFrame | null {
  const top = (contentArea.minY - translateY) / zoom
  const height = (contentArea.maxY - contentArea.minY) / zoom
  const scrollRange = layout.height - height
  if (scrollRange <= 0) return null
  const rampLength = Math.min(height, scrollRange) / 2
  const fraction =
    (clampNumber(top / rampLength, 0, 1) +
      1 -
      clampNumber((scrollRange - top) / rampLength, 0, 1)) /
    2
  return layout.frames[findFrameIndexAtY(layout, top + height * fraction)]
}

export function alignFrameTop(
  frame: PageFrame,
  zoom: number,
  limits: ViewportLimits
): ViewportTransform {
  const { minX, minY, maxX } = limits.contentArea
  const x = Math.max(minX, (minX + maxX - frame.width * zoom) / 2)
  return alignPoints(frame, { x, y: minY }, zoom, limits)
}

/** Zero if the middle of either range is inside the other. Otherwise centres the range, or aligns its start if it is larger. */
function getRevealOffset(start: number, end: number, areaStart: number, areaEnd: number): number {
  const centeringOffset = (areaStart + areaEnd - start - end) / 2
  if (Math.abs(centeringOffset) <= Math.max(end - start, areaEnd - areaStart) / 2) return 0
  return Math.max(areaStart - start, centeringOffset)
}

/** Scrolls along each axis on which `bounds`, in page coordinates, is mostly out of view. */
export function revealBounds(
  frame: PageFrame,
  bounds: Bounds,
  transform: ViewportTransform,
  limits: ViewportLimits
): ViewportTransform {
  const { zoom } = transform
  const { minX, minY, maxX, maxY } = limits.contentArea
  const left = frame.x * zoom + transform.translateX
  const top = frame.y * zoom + transform.translateY
  const offset = {
    x: getRevealOffset(left + bounds.minX * zoom, left + bounds.maxX * zoom, minX, maxX),
    y: getRevealOffset(top + bounds.minY * zoom, top + bounds.maxY * zoom, minY, maxY),
  }
  return translateTransform(transform, offset, limits)
}

export interface FramePlacement {
  frame: PageFrame
  limits: ViewportLimits
}

/** Keeps the same part of a page in view after the layout, the content area or the zoom changes. */
export function preserveFramePosition(
  transform: ViewportTransform,
  previous: FramePlacement,
  next: FramePlacement,
  zoom: number
): ViewportTransform {
  const previousArea = previous.limits.contentArea
  const nextArea = next.limits.contentArea
  // The anchor is the topmost visible point of the page.
  const anchorY = Math.max(
    previousArea.minY,
    previous.frame.y * transform.zoom + transform.translateY
  )
  const anchor = convertToDocumentPoint(transform, {
    x: (previousArea.minX + previousArea.maxX) / 2,
    y: anchorY,
  })
  const widthFraction = (anchor.x - previous.frame.x) / previous.frame.width
  const heightFraction = (anchorY - previousArea.minY) / (previousArea.maxY - previousArea.minY)
  return alignPoints(
    {
      x: next.frame.x + widthFraction * next.frame.width,
      y: next.frame.y + anchor.y - previous.frame.y,
    },
    {
      x: (nextArea.minX + nextArea.maxX) / 2,
      y: nextArea.minY + heightFraction * (nextArea.maxY - nextArea.minY),
    },
    zoom,
    next.limits
  )
}
