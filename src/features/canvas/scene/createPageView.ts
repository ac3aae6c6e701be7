import { ClipOp, type SkCanvas } from '@shopify/react-native-skia'
import { getPageContents } from '@/features/drawing/stores/pageContents'
import { doBoundsIntersect } from '@/ink/geometry/bounds'
import { getBoxBounds } from '@/ink/geometry/orientedBox'
import type { ImageItem, Stroke } from '@/ink/model/pageItems'
import { createFilteredInk } from '@/ink/rendering/createFilteredInk'
import { drawImageItem } from '@/ink/rendering/drawImageItem'
import { drawPaperLines, fillPaper, getPageBounds, getPaperBounds } from '@/ink/rendering/drawPaper'
import { isItemVisible, type InkFilter } from '@/ink/rendering/inkFilter'
import { convertToRectangle, drawWithPaint } from '@/ink/rendering/skiaResources'
import type { AsyncImage } from '@/ink/tiles/createAsyncImage'
import type { ImageCache } from '@/ink/tiles/createImageCache'
import {
  applyInkChange,
  createInkTile,
  drawInkPatches,
  type InkTile,
} from '@/ink/tiles/createInkTile'
import { createTileLayer } from '@/ink/tiles/createTileLayer'
import { drawTilePatch, type Coverage } from '@/ink/tiles/tileGrid'
import type { Runtime } from '@/runtime/Runtime'
import type { InkTool, Page } from '@/types/entities'
import type { Bounds } from '@/types/geometry'
import type { ItemImages } from './createItemImages'
import { createPdfLayer } from './createPdfLayer'
import { createSnapshotLayer } from './createSnapshotLayer'

/** In pixels. */
const INK_TILE_SIZE = 512

export interface SceneResources {
  runtime: Runtime
  cache: ImageCache
  itemImages: ItemImages
}

/** Something that an area needs before it is sharp. `bounds` is in page coordinates. */
export interface RasterRequest {
  resource: InkTile | AsyncImage
  bounds: Bounds
}

/** Draws one layer. The highlighter layer includes everything that lies below highlighters. */
type LayerPainter = (canvas: SkCanvas, layer: InkTool) => void

/** The images of one page near the viewport. Regions are in page coordinates. */
export interface PageView {
  readonly page: Page
  /** False until the page's items have been read, or reading them has failed. */
  isLoaded(): boolean
  /** The snapshot can stand in for missing tiles. */
  hasFallback(): boolean
  setFilter(filter: InkFilter): void
  findReplayingStrokes(): Stroke[]
  requestSnapshot(): RasterRequest[]
  requestRegion(region: Bounds, scale: number): RasterRequest[]
  createPainter(region: Bounds, scale: number): LayerPainter
  dispose(): void
}

/** `onChange` runs when the page needs other resources or looks different. */
export function createPageView(
  { runtime, cache, itemImages }: SceneResources,
  page: Page,
  initialFilter: InkFilter,
  onChange: () => void
): PageView {
  const bounds = getPageBounds(page)
  const snapshotLayer = createSnapshotLayer(runtime, cache, page, onChange)
  const pdfLayer = page.pdf && createPdfLayer(runtime, cache, page)
  const pageContents = getPageContents(runtime)
  const releasePage = pageContents.retainPage(page.id)
  const content = pageContents.getPage(page.id)
  const ink = createFilteredInk(content, initialFilter, (change) => {
    applyInkChange(inkLayer.listTiles(), change)
    onChange()
  })
  const inkLayer = createTileLayer({
    cache,
    extent: bounds,
    getTileSize: () => INK_TILE_SIZE,
    createTile: (cell) => createInkTile(cell, ink),
  })
  let isLoaded = content.isLoaded

  function finishLoading(): void {
    isLoaded = true
    onChange()
  }

  // loadPage reports a failure; the items that were read are still drawn.
  if (!isLoaded) pageContents.loadPage(page.id).then(finishLoading, finishLoading)

  /** A snapshot would show ink that Replay has not reached. */
  function hasFallback(): boolean {
    return !ink.getFilter().replayPosition && snapshotLayer.isReady()
  }

  function findImageItems(region: Bounds): ImageItem[] {
    return content.images.filter((item) => doBoundsIntersect(getBoxBounds(item), region))
  }

  function drawHighlighterLayer(
    canvas: SkCanvas,
    region: Bounds,
    scale: number,
    inkCoverage: Coverage<InkTile>
  ): void {
    const filter = ink.getFilter()
    const imageItems = findImageItems(region).filter((item) => isItemVisible(filter, item))
    const isPlainPaper = !pdfLayer && imageItems.length === 0
    const pdfCoverage = pdfLayer?.getCoverage(region, scale)
    canvas.clipRect(convertToRectangle(getPaperBounds(page, scale)), ClipOp.Intersect, false)
    // Until the strokes are loaded, the snapshot covers the whole page.
    if (isLoaded || !hasFallback()) {
      fillPaper(canvas, page, scale)
      if (isPlainPaper) drawInkPatches(canvas, inkCoverage.patches, 'highlighter', true)
      drawPaperLines(canvas, page, scale)
    }
    drawWithPaint((paint) => {
      paint.setAntiAlias(false)
      for (const { tile, bounds: patchBounds } of pdfCoverage?.patches ?? []) {
        const image = tile.getImage()
        if (image) drawTilePatch(canvas, image, tile, patchBounds, paint)
      }
      if (hasFallback()) snapshotLayer.drawAreas(canvas, pdfCoverage?.gaps ?? [], paint)
      for (const item of imageItems) {
        const isFaded = filter.fadesUnlinkedInk && item.recordingId === null
        drawImageItem(canvas, item, itemImages.findImage(item), isFaded)
      }
      if (hasFallback()) snapshotLayer.drawAreas(canvas, inkCoverage.gaps, paint)
    })
    if (!isPlainPaper) drawInkPatches(canvas, inkCoverage.patches, 'highlighter')
  }

  return {
    page,
    hasFallback,
    isLoaded: () => isLoaded,
    setFilter: ink.setFilter,
    findReplayingStrokes: ink.findReplayingStrokes,
    requestSnapshot: () => snapshotLayer.requestImages().map((resource) => ({ resource, bounds })),
    requestRegion(region, scale) {
      const inkTiles = isLoaded ? inkLayer.requestTiles(region, scale) : []
      for (const tile of inkLayer.listTiles()) if (!inkTiles.includes(tile)) tile.releaseSurfaces()
      return [
        ...[...inkTiles, ...(pdfLayer?.requestTiles(region, scale) ?? [])].map((tile) => ({
          resource: tile,
          bounds: tile.bounds,
        })),
        ...findImageItems(region).map((item) => ({
          resource: itemImages.requestImage(item, scale),
          bounds: getBoxBounds(item),
        })),
      ]
    },
    createPainter(region, scale) {
      const coverage = inkLayer.getCoverage(region, scale)
      return (canvas, layer) => {
        if (layer === 'highlighter') drawHighlighterLayer(canvas, region, scale, coverage)
        else drawInkPatches(canvas, coverage.patches, layer)
      }
    },
    dispose() {
      releasePage()
      ink.dispose()
      inkLayer.dispose()
      pdfLayer?.dispose()
      snapshotLayer.dispose()
    },
  }
}
