import { loadPdfRegionImage } from '@/features/documents/api/loadPdfRegionImage'
import { convertToRectangle } from '@/ink/rendering/skiaResources'
import { createAsyncImage, type AsyncImage } from '@/ink/tiles/createAsyncImage'
import type { ImageCache } from '@/ink/tiles/createImageCache'
import { createTileLayer, type TileLayer } from '@/ink/tiles/createTileLayer'
import type { TileCell } from '@/ink/tiles/tileGrid'
import type { Runtime } from '@/runtime/Runtime'
import type { Page } from '@/types/entities'

const REGION_SIZE = 1024

/** Each request interprets the whole PDF page, so a page up to this many pixels a side is one request. */
const MAX_WHOLE_PAGE_SIZE = 1792

/** The background of an imported page, rendered by region at the displayed scale. */
export function createPdfLayer(
  runtime: Runtime,
  cache: ImageCache,
  page: Page
): TileLayer<TileCell & AsyncImage> {
  return createTileLayer({
    cache,
    extent: { minX: 0, minY: 0, maxX: page.width, maxY: page.height },
    getTileSize: (scale) =>
      Math.max(page.width, page.height) * scale <= MAX_WHOLE_PAGE_SIZE
        ? MAX_WHOLE_PAGE_SIZE
        : REGION_SIZE,
    createTile: (cell) => ({
      ...cell,
      ...createAsyncImage(() =>
        loadPdfRegionImage(runtime, page, convertToRectangle(cell.bounds), cell.scale)
      ),
    }),
  })
}
