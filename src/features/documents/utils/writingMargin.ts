import type { Page } from '@/types/entities'
import type { Size } from '@/types/geometry'

const MARGIN_WIDTH_RATIO = 0.4

export function getWritingMarginWidth({ width }: Size): number {
  return Math.ceil(width * MARGIN_WIDTH_RATIO)
}

/** Whether the note has imported pages and each of them has a margin. */
export function hasWritingMargin(pages: readonly Page[]): boolean {
  const importedPages = pages.filter((page) => page.pdf)
  return importedPages.length > 0 && importedPages.every((page) => page.marginWidth > 0)
}
