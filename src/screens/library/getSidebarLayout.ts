import { COMPACT_WIDTH_BREAKPOINT, MIN_TOUCH_TARGET } from '@/theme/tokens'

/** Widths at the default text size. */
const SIDEBAR_WIDTH = 264
const NOTEBOOK_TITLE_WIDTH = 120

/** The sidebar widens with the text size, and becomes a drawer where too little would remain for the notes. */
export function getSidebarLayout(
  windowWidth: number,
  fontScale: number
): { sidebarWidth: number; isDrawer: boolean } {
  const addedWidth = Math.round(NOTEBOOK_TITLE_WIDTH * (fontScale - 1))
  return {
    // A tap beside the drawer closes it.
    sidebarWidth: Math.min(SIDEBAR_WIDTH + addedWidth, windowWidth - MIN_TOUCH_TARGET),
    isDrawer: windowWidth < COMPACT_WIDTH_BREAKPOINT + addedWidth,
  }
}
