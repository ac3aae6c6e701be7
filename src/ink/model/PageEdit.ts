import type { Bounds } from '@/types/geometry'
import type { PageItems } from './pageItems'

/** A change to one page. An item that is modified is in both lists, with the same `id`. */
export interface PageEdit {
  readonly pageId: number
  readonly removed: PageItems
  readonly added: PageItems
}

export interface PageChange extends PageEdit {
  /** Covers every removed and added item, in page coordinates. */
  readonly dirtyBounds: Bounds
  /** The edit only adds strokes, in paint order, with a `zOrder` above all others. */
  readonly isAppend: boolean
}
