import type { Bounds } from '@/types/geometry'
import { createEmitter, type Unsubscribe } from '@/utils/createEmitter'
import { mergeBounds } from '../geometry/bounds'
import { createIdeaIndex, type IdeaIndex } from './createIdeaIndex'
import { createStrokeIndex } from './createStrokeIndex'
import type { PageChange, PageEdit } from './PageEdit'
import {
  compareZOrder,
  countItems,
  excludeItems,
  getItemBounds,
  NO_ITEMS,
  type ImageItem,
  type PageItems,
  type Stroke,
} from './pageItems'

/** The ink and pictures of one page. Strokes stay encoded; readers decode the ones they need. */
export interface PageContent extends Pick<IdeaIndex, 'hasIdea' | 'listIdeaStrokes'> {
  readonly pageId: number
  /** Until it is true, the content has the edits but only some of the stored items. */
  readonly isLoaded: boolean
  /** Counts the edits to this object. It is not the stored `pages.revision`. */
  readonly revision: number
  readonly strokeCount: number
  /** In paint order. */
  readonly images: readonly ImageItem[]
  readonly maxZOrder: number
  /** Returns the strokes whose bounds intersect `bounds`, in no particular order. */
  findStrokes(bounds: Bounds): Stroke[]
  /** Returns every item, in paint order. */
  listItems(): PageItems
  /** Reports each edit synchronously, after it is applied. Loading reports nothing. */
  subscribeToChanges(listener: (change: PageChange) => void): Unsubscribe
}

export interface MutablePageContent extends PageContent {
  /** Adds stored items, except those that an edit has already added, replaced or removed. */
  addLoadedItems(items: PageItems): void
  finishLoading(): void
  applyEdit(edit: PageEdit): PageChange
}

/** Ids only increase, so `newItemId` also places an item above those that have not loaded yet. */
export function getNextZOrder(content: PageContent, newItemId: number): number {
  return Math.max(content.maxZOrder + 1, newItemId)
}

export function createPageContent(pageId: number): MutablePageContent {
  const changes = createEmitter<PageChange>()
  const strokeIndex = createStrokeIndex()
  const ideaIndex = createIdeaIndex()
  const editedStrokeIds = new Set<number>()
  const editedImageIds = new Set<number>()

  function replaceItems(removed: PageItems, added: PageItems): void {
    strokeIndex.replaceStrokes(removed.strokes, added.strokes)
    removed.strokes.forEach(ideaIndex.removeStroke)
    added.strokes.forEach(ideaIndex.addStroke)
    if (removed.images.length + added.images.length > 0) {
      content.images = [...excludeItems(content.images, removed.images), ...added.images].sort(
        compareZOrder
      )
    }
    for (const { zOrder } of [...added.strokes, ...added.images]) {
      if (zOrder > content.maxZOrder) content.maxZOrder = zOrder
    }
  }

  function isAppend({ removed, added }: PageEdit): boolean {
    return (
      countItems(removed) + added.images.length === 0 &&
      added.strokes.every(
        ({ zOrder }, index) => zOrder > (added.strokes[index - 1]?.zOrder ?? content.maxZOrder)
      )
    )
  }

  const content = {
    pageId,
    isLoaded: false,
    revision: 0,
    get strokeCount(): number {
      return strokeIndex.getStrokeCount()
    },
    images: [] as readonly ImageItem[],
    maxZOrder: 0,
    hasIdea: ideaIndex.hasIdea,
    listIdeaStrokes: ideaIndex.listIdeaStrokes,
    subscribeToChanges: changes.addListener,
    findStrokes: strokeIndex.findStrokes,
    listItems: (): PageItems => ({
      strokes: strokeIndex.listStrokes().sort(compareZOrder),
      images: content.images,
    }),
    addLoadedItems({ strokes, images }: PageItems): void {
      replaceItems(NO_ITEMS, {
        strokes: strokes.filter((stroke) => !editedStrokeIds.has(stroke.id)),
        images: images.filter((image) => !editedImageIds.has(image.id)),
      })
    },
    finishLoading(): void {
      content.isLoaded = true
      editedStrokeIds.clear()
      editedImageIds.clear()
    },
    applyEdit(edit: PageEdit): PageChange {
      const { removed, added } = edit
      const dirtyBounds = mergeBounds([getItemBounds(removed), getItemBounds(added)])
      const change = { ...edit, dirtyBounds, isAppend: isAppend(edit) }
      if (!content.isLoaded) {
        for (const { id } of [...removed.strokes, ...added.strokes]) editedStrokeIds.add(id)
        for (const { id } of [...removed.images, ...added.images]) editedImageIds.add(id)
      }
      replaceItems(removed, added)
      content.revision++
      changes.emitEvent(change)
      return change
    },
  }
  return content
}
