import { getWritableWidth } from '@/ink/layout/pageLayout'
import { MIN_TOUCH_TARGET, spacing } from '@/theme/tokens'
import type { Page } from '@/types/entities'
import type { Size } from '@/types/geometry'

/** Around a thumbnail, for the outline of the current page. */
export const THUMBNAIL_INSET = 4

export const CAPTION_HEIGHT = MIN_TOUCH_TARGET

const MAX_THUMBNAIL_ASPECT_RATIO = 1.5

export interface PageRowLayout {
  index: number
  offset: number
  length: number
}

export function getThumbnailSize(page: Page, panelWidth: number): Size {
  const maxWidth = panelWidth - 2 * (spacing.md + THUMBNAIL_INSET)
  const aspectRatio = page.height / getWritableWidth(page)
  const width = Math.ceil(maxWidth * Math.min(1, MAX_THUMBNAIL_ASPECT_RATIO / aspectRatio))
  return { width, height: Math.ceil(width * aspectRatio) }
}

export function getRowHeight(page: Page, panelWidth: number): number {
  const buttonHeight = getThumbnailSize(page, panelWidth).height + 2 * THUMBNAIL_INSET
  return Math.max(buttonHeight, MIN_TOUCH_TARGET) + CAPTION_HEIGHT
}

/** Exact offsets let the list open at any page without measuring the rows above it. */
export function getPageRowLayouts(
  pages: readonly Page[],
  panelWidth: number,
  startOffset: number
): PageRowLayout[] {
  let nextOffset = startOffset
  return pages.map((page, index) => {
    const layout = { index, offset: nextOffset, length: getRowHeight(page, panelWidth) }
    nextOffset += layout.length
    return layout
  })
}
