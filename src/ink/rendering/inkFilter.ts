import type { AudioPosition } from '@/types/entities'
import type { PageItem } from '../model/pageItems'

/** Selects which items of a page are drawn, and how. Immutable. */
export interface InkFilter {
  /** Set during Replay. */
  readonly replayPosition: AudioPosition | null
  /** Fades the items that have no recording. */
  readonly fadesUnlinkedInk: boolean
  /** Items that are being dragged, and so are drawn above the pages. */
  readonly hiddenItems: ReadonlySet<PageItem> | null
}

export const NO_FILTER: InkFilter = {
  replayPosition: null,
  fadesUnlinkedInk: false,
  hiddenItems: null,
}

/** During Replay, an item is visible once `durationMs` has elapsed from its offset. */
export function isItemVisible(filter: InkFilter, item: PageItem, durationMs = 0): boolean {
  const { replayPosition, hiddenItems } = filter
  if (hiddenItems?.has(item)) return false
  if (!replayPosition || item.recordingId === null || item.audioOffsetMs === null) return true
  // Recording ids increase with time.
  return item.recordingId === replayPosition.recordingId
    ? item.audioOffsetMs + durationMs <= replayPosition.audioOffsetMs
    : item.recordingId < replayPosition.recordingId
}
