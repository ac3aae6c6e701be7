import type { InkTool } from '@/types/entities'
import type { Bounds } from '@/types/geometry'
import { mergeBounds } from '../geometry/bounds'
import { getBoxBounds, type OrientedBox } from '../geometry/orientedBox'

/** Items are immutable: an edit replaces an item by a new object with the same `id`. */
export interface PageItem {
  readonly id: number
  readonly uuid: string
  /** Items are painted by increasing `zOrder`, then `id`. Pictures lie below all ink. */
  readonly zOrder: number
  readonly recordingId: number | null
  /** Null exactly if `recordingId` is null. */
  readonly audioOffsetMs: number | null
}

export const INK_COLOR_PATTERN = /^#[0-9a-f]{6}$/i
export const MAX_STROKE_WIDTH = 200

export interface StrokeStyle {
  readonly tool: InkTool
  /** `#RRGGBB`. */
  readonly color: string
  /** The line width at pressure 0.5. */
  readonly width: number
}

/** Its bounds cover the painted area, rounded outward to whole points. */
export interface Stroke extends PageItem, StrokeStyle, Readonly<Bounds> {
  /** Wall time of the first sample. */
  readonly startTime: number
  readonly durationMs: number
  /** Identifies the stroke's group within its recording. */
  readonly ideaIndex: number | null
  readonly isIdeaStart: boolean
  /** Encoded by `encodeStrokePoints`. */
  readonly points: Uint8Array
}

export interface ImageItem extends PageItem, OrientedBox {
  readonly assetId: number
  readonly filePath: string
  readonly addedAt: number
}

export interface PageItems {
  readonly strokes: readonly Stroke[]
  readonly images: readonly ImageItem[]
}

export const NO_ITEMS: PageItems = { strokes: [], images: [] }

export function compareZOrder(first: PageItem, second: PageItem): number {
  return first.zOrder - second.zOrder || first.id - second.id
}

/** Matches by `id`, since a page that was reloaded has new objects. */
export function excludeItems<Item extends PageItem>(
  items: readonly Item[],
  excludedItems: readonly Item[]
): Item[] {
  const excludedIds = new Set(excludedItems.map((item) => item.id))
  return items.filter((item) => !excludedIds.has(item.id))
}

export function filterItems(items: PageItems, predicate: (item: PageItem) => boolean): PageItems {
  return { strokes: items.strokes.filter(predicate), images: items.images.filter(predicate) }
}

export function countItems({ strokes, images }: PageItems): number {
  return strokes.length + images.length
}

export function getItemBounds({ strokes, images }: PageItems): Bounds {
  return mergeBounds([mergeBounds(strokes), ...images.map(getBoxBounds)])
}
