import { doBoundsIntersect, mergeBounds } from '@/ink/geometry/bounds'
import type { Transform } from '@/ink/geometry/transform'
import type { PageItem } from '@/ink/model/pageItems'
import { DEGREES_PER_RADIAN, drawImageItem } from '@/ink/rendering/drawImageItem'
import { NO_FILTER } from '@/ink/rendering/inkFilter'
import { createInkTile, drawInkPatches, type InkTile } from '@/ink/tiles/createInkTile'
import { snapBoundsToPixels } from '@/ink/tiles/tileGrid'
import type { Selection } from '@/ink/tools/selection'
import type { ItemImages } from './createItemImages'
import type { OverlayItem } from './createOverlayInk'

/** In pixels. */
const MAX_IMAGE_SIDE = 2048

/** A selection's own image, so that dragging costs the same for any number of strokes. */
export interface SelectionItem extends OverlayItem {
  readonly selection: Selection
  /** They must be rasterized before the selection can follow a drag. */
  readonly tiles: readonly InkTile[]
  /** Returns the items to hide from their page, or null while the page draws them. */
  setTransform(transform: Transform | null): ReadonlySet<PageItem> | null
}

function createSelectionTile({ strokes }: Selection, displayedScale: number): InkTile {
  const bounds = mergeBounds(strokes)
  const longerSide = Math.max(bounds.maxX - bounds.minX, bounds.maxY - bounds.minY)
  const scale = Math.min(displayedScale, MAX_IMAGE_SIDE / longerSide)
  return createInkTile(
    { bounds: snapBoundsToPixels(bounds, scale), scale },
    {
      findStrokes: (area) => strokes.filter((stroke) => doBoundsIntersect(stroke, area)),
      getFilter: () => NO_FILTER,
    }
  )
}

export function createSelectionItem(
  selection: Selection,
  scale: number,
  itemImages: ItemImages
): SelectionItem {
  const tiles = selection.strokes.length > 0 ? [createSelectionTile(selection, scale)] : []
  const patches = tiles.map((tile) => ({ tile, bounds: tile.bounds }))
  const items = new Set<PageItem>([...selection.strokes, ...selection.images])
  let drawnTransform: Transform | null = null

  return {
    selection,
    tiles,
    pageId: selection.pageId,
    dispose: () => tiles.forEach((tile) => tile.dispose()),
    setTransform(transform) {
      drawnTransform = tiles.every((tile) => tile.isReady()) ? transform : null
      return drawnTransform && items
    },
    paintLayer(canvas, layer) {
      if (!drawnTransform) return
      canvas.translate(drawnTransform.translateX, drawnTransform.translateY)
      canvas.rotate(drawnTransform.rotation * DEGREES_PER_RADIAN, 0, 0)
      canvas.scale(drawnTransform.scale, drawnTransform.scale)
      if (layer === 'highlighter') {
        for (const item of selection.images) drawImageItem(canvas, item, itemImages.findImage(item))
      }
      drawInkPatches(canvas, patches, layer)
    },
  }
}
