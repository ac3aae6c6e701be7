import { spacing } from '@/theme/tokens'

const MIN_CARD_WIDTH = 156
const MIN_WIDE_GAP_WIDTH = 600
const THUMBNAIL_HEIGHT_RATIO = 1.15

interface GridLayout {
  columnCount: number
  /** Between cards, and around the grid. */
  gap: number
  cardWidth: number
  thumbnailHeight: number
}

/** Cards widen with the text size, but more slowly, since their titles wrap. */
export function getGridLayout(width: number, fontScale: number): GridLayout {
  const gap = width < MIN_WIDE_GAP_WIDTH ? spacing.lg : spacing.xl
  const minCardWidth = (MIN_CARD_WIDTH * (1 + fontScale)) / 2
  const columnCount = Math.max(1, Math.floor((width - gap) / (minCardWidth + gap)))
  const cardWidth = Math.floor((width - gap) / columnCount - gap)
  return {
    columnCount,
    gap,
    cardWidth,
    thumbnailHeight: Math.round(cardWidth * THUMBNAIL_HEIGHT_RATIO),
  }
}
