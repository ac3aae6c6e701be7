import RBush from 'rbush'
import type { Bounds } from '@/types/geometry'
import { createEmitter, type Unsubscribe } from '@/utils/createEmitter'
import { mergeBounds } from '../geometry/bounds'
import { createIdeaIndex, type IdeaIndex } from './createIdeaIndex'
import type { PageChange, PageEdit } from './PageEdit'
import {
  compareZOrder,
  countItems,
  getItemBounds,
  type ImageItem,
  type PageItem,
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

function hasSameId(first: PageItem, second: PageItem): boolean {
  return first.id === second.id
}

export function createPageContent(pageId: number): MutablePageContent {
  const changes = createEmitter<PageChange>()
  const strokeTree = new RBush<Stroke>()
  const ideaIndex = createIdeaIndex()
  const editedStrokeIds = new Set<number>()
  const editedImageIds = new Set<number>()

  function addItems({ strokes, images }: PageItems): void {
    strokeTree.load(strokes)
    strokes.forEach(ideaIndex.addStroke)
    content.strokeCount += strokes.length
    if (images.length > 0) content.images = [...content.images, ...images].sort(compareZOrder)
    for (const { zOrder } of [...strokes, ...images]) {
      if (zOrder > content.maxZOrder) content.maxZOrder = zOrder
    }
  }

  function removeItems({ strokes, images }: PageItems): void {
    for (const stroke of strokes) {
      ideaIndex.removeStroke(stroke)
      strokeTree.remove(stroke, (first, second) => {
        if (hasSameId(first, second)) content.strokeCount--
        return hasSameId(first, second)
      })
    }
    if (images.length === 0) return
    const imageIds = new Set(images.map((image) => image.id))
    content.images = content.images.filter((image) => !imageIds.has(image.id))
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
    strokeCount: 0,
    images: [] as readonly ImageItem[],
    maxZOrder: 0,
    hasIdea: ideaIndex.hasIdea,
    listIdeaStrokes: ideaIndex.listIdeaStrokes,
    subscribeToChanges: changes.addListener,
    findStrokes: (bounds: Bounds): Stroke[] => strokeTree.search(bounds),
    listItems: (): PageItems => ({
      strokes: strokeTree.all().sort(compareZOrder),
      images: content.images,
    }),
    addLoadedItems({ strokes, images }: PageItems): void {
      addItems({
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
      removeItems(removed)
      addItems(added)
      content.revision++
      changes.emitEvent(change)
      return change
    },
  }
  return content
}
