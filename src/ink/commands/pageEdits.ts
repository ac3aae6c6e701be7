import type { PageEdit } from '../model/PageEdit'
import type { PageItem, PageItems } from '../model/pageItems'

export function invertEdit({ pageId, removed, added }: PageEdit): PageEdit {
  return { pageId, removed: added, added: removed }
}

function mergeItems<Item extends PageItem>(
  edits: readonly PageEdit[],
  selectItems: (items: PageItems) => readonly Item[]
): { removed: Item[]; added: Item[] } {
  const removed: Item[] = []
  const addedById = new Map<number, Item>()
  for (const edit of edits) {
    for (const item of selectItems(edit.removed)) {
      if (!addedById.delete(item.id)) removed.push(item)
    }
    for (const item of selectItems(edit.added)) addedById.set(item.id, item)
  }
  return { removed, added: [...addedById.values()] }
}

/** Returns one edit for each page, with the same effect as `edits` in sequence. */
export function mergeEdits(edits: readonly PageEdit[]): PageEdit[] {
  return [...new Set(edits.map((edit) => edit.pageId))].map((pageId) => {
    const pageEdits = edits.filter((edit) => edit.pageId === pageId)
    if (pageEdits.length === 1) return pageEdits[0]
    const strokes = mergeItems(pageEdits, (items) => items.strokes)
    const images = mergeItems(pageEdits, (items) => items.images)
    return {
      pageId,
      removed: { strokes: strokes.removed, images: images.removed },
      added: { strokes: strokes.added, images: images.added },
    }
  })
}
