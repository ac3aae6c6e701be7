import type { Page } from '@/types/entities'
import type { Rectangle, Size } from '@/types/geometry'
import { findLastIndexAtOrBefore } from '@/utils/findLastIndexAtOrBefore'
import { memoizeByScope } from '@/utils/memoizeByScope'

const PAGE_GAP = 24

/** A page's writable area in document coordinates. */
export interface PageFrame extends Rectangle {
  page: Page
}

export interface PageLayout extends Size {
  frames: readonly PageFrame[]
  framesByPageId: ReadonlyMap<number, PageFrame>
}

export function getWritableWidth(page: Page): number {
  return page.width + page.marginWidth
}

/** Stacks `pages` vertically, centred. Document coordinates are points from the top left corner of the stack. */
export const getPageLayout = memoizeByScope((pages: readonly Page[]): PageLayout => {
  const width = pages.reduce((maxWidth, page) => Math.max(maxWidth, getWritableWidth(page)), 0)
  let nextY = 0
  const frames = pages.map((page) => {
    const frameWidth = getWritableWidth(page)
    // Whole-point origins keep strokes on the codec's grid when they move between pages.
    const frame = {
      page,
      x: Math.floor((width - frameWidth) / 2),
      y: nextY,
      width: frameWidth,
      height: page.height,
    }
    nextY += Math.ceil(page.height) + PAGE_GAP
    return frame
  })
  return {
    width,
    height: nextY - PAGE_GAP,
    frames,
    framesByPageId: new Map(frames.map((frame) => [frame.page.id, frame])),
  }
})

/** Returns the index of the frame nearest to the document coordinate `y`. */
export function findFrameIndexAtY(layout: PageLayout, y: number): number {
  return Math.max(
    0,
    findLastIndexAtOrBefore(layout.frames, y, (frame) => frame.y - PAGE_GAP / 2)
  )
}
