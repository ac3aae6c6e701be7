import { ClipOp, type SkImage, type SkSurface } from '@shopify/react-native-skia'
import { loadPdfRegionImage } from '@/features/documents/api/loadPdfRegionImage'
import { getPageContents } from '@/features/drawing/stores/pageContents'
import { doBoundsIntersect, expandBounds } from '@/ink/geometry/bounds'
import { getBoxBounds } from '@/ink/geometry/orientedBox'
import type { PageContent } from '@/ink/model/createPageContent'
import { compareZOrder, type ImageItem, type Stroke } from '@/ink/model/pageItems'
import { drawImageItem } from '@/ink/rendering/drawImageItem'
import { drawPaperLines, fillPaper, getPageBounds } from '@/ink/rendering/drawPaper'
import { paintHighlighterTint } from '@/ink/rendering/highlighterTint'
import { INK_LAYERS } from '@/ink/rendering/inkPaint'
import { paintStrokes } from '@/ink/rendering/paintStrokes'
import {
  convertToRectangle,
  createSurface,
  decodeImage,
  drawScaledImage,
} from '@/ink/rendering/skiaResources'
import { ANTI_ALIASING_PIXELS } from '@/ink/tiles/createInkTile'
import { listTileCells, type TileCell } from '@/ink/tiles/tileGrid'
import type { Runtime } from '@/runtime/Runtime'
import type { Page } from '@/types/entities'
import type { Bounds } from '@/types/geometry'
import { isSamePaper } from './snapshotFiles'

/** In pixels. */
const MAX_SNAPSHOT_WIDTH = 560
const MAX_SNAPSHOT_HEIGHT = 800
const CELL_SIZE = 140

/** The pages rendered last keep their surface, so an edit repaints only the cells that it touches. */
const MAX_DRAFT_COUNT = 3

interface Draft {
  page: Page
  scale: number
  surface: SkSurface
  dirtyAreas: Bounds[]
  /** New pen strokes, which are painted over the surface without repainting any cell. */
  appendedStrokes: Stroke[]
  /** Meanwhile a cell can include a new stroke, which must not be painted a second time. */
  isPainting: boolean
}

interface PageImages {
  pdfImage: SkImage | null
  itemImages: Map<ImageItem, SkImage | null>
}

function createDraft(page: Page): Draft {
  const bounds = getPageBounds(page)
  const scale = Math.min(MAX_SNAPSHOT_WIDTH / bounds.maxX, MAX_SNAPSHOT_HEIGHT / bounds.maxY)
  const width = Math.max(1, Math.round(bounds.maxX * scale))
  const height = Math.max(1, Math.round(bounds.maxY * scale))
  const surface = createSurface(width, height)
  surface.getCanvas().scale(scale, scale)
  return { page, scale, surface, dirtyAreas: [bounds], appendedStrokes: [], isPainting: false }
}

function* paintDraft(
  { page, scale, surface, appendedStrokes }: Draft,
  cells: readonly TileCell[],
  content: PageContent,
  { pdfImage, itemImages }: PageImages
): Generator<void, void> {
  const canvas = surface.getCanvas()
  // They come first, so the cells cover any that has since been erased.
  yield* paintStrokes(canvas, appendedStrokes.splice(0), scale)
  for (const { bounds } of cells) {
    canvas.save()
    canvas.clipRect(convertToRectangle(bounds), ClipOp.Intersect, false)
    fillPaper(canvas, page, scale)
    drawPaperLines(canvas, page, scale)
    if (pdfImage) {
      drawScaledImage(canvas, pdfImage, { x: 0, y: 0, width: page.width, height: page.height })
    }
    itemImages.forEach((image, item) => drawImageItem(canvas, item, image))
    yield
    const strokes = content
      .findStrokes(expandBounds(bounds, ANTI_ALIASING_PIXELS / scale))
      .sort(compareZOrder)
    yield* paintHighlighterTint(canvas, strokes, scale)
    for (const tool of INK_LAYERS) {
      const layerStrokes = strokes.filter((stroke) => stroke.tool === tool)
      yield* paintStrokes(canvas, layerStrokes, scale)
    }
    canvas.restore()
  }
}

/** Returns a function that renders a whole page. Calls must not overlap; the caller disposes the image. */
export function createSnapshotRenderer(runtime: Runtime): (page: Page) => Promise<SkImage> {
  const { scheduler, services } = runtime
  const pageContents = getPageContents(runtime)
  /** Least recently rendered first. */
  let drafts: Draft[] = []
  /** A page that is loaded again can differ from its draft, although no change was reported. */
  const draftsByContent = new WeakMap<PageContent, Draft>()

  function getDraft(page: Page, content: PageContent): Draft {
    const previous = draftsByContent.get(content)
    const isReusable = previous && drafts.includes(previous) && isSamePaper(previous.page, page)
    const draft = isReusable ? previous : createDraft(page)
    draftsByContent.set(content, draft)
    drafts = [...drafts.filter((other) => other !== draft), draft]
    if (drafts.length > MAX_DRAFT_COUNT) drafts.shift()?.surface.dispose()
    return draft
  }

  async function decodeInBackground(image: SkImage, maxSide?: number): Promise<SkImage> {
    await scheduler.waitForSlice({ priority: 'background' })
    return decodeImage(image, maxSide)
  }

  /** A page whose PDF is missing still shows its ink. Any other failure may be temporary, and rejects. */
  async function loadPdfImage({ page, scale }: Draft): Promise<SkImage | null> {
    if (!page.pdf || (await services.fileStore.getByteSize(page.pdf.filePath)) === null) return null
    const region = { x: 0, y: 0, width: page.width, height: page.height }
    return decodeInBackground(await loadPdfRegionImage(runtime, page, region, scale))
  }

  function loadItemImage(item: ImageItem, scale: number): Promise<SkImage | null> {
    return services.imageStore
      .loadImage(item.filePath)
      .then((image) => decodeInBackground(image, Math.max(item.w, item.h) * scale))
      .catch(() => null)
  }

  pageContents.subscribeToChanges(({ pageId, dirtyBounds, isAppend, added }) => {
    const isAboveAll = isAppend && added.strokes.every((stroke) => stroke.tool === 'pen')
    for (const draft of drafts.filter(({ page }) => page.id === pageId)) {
      if (isAboveAll && !draft.isPainting) {
        draft.appendedStrokes = draft.appendedStrokes.concat(added.strokes)
      } else {
        draft.dirtyAreas.push(expandBounds(dirtyBounds, ANTI_ALIASING_PIXELS / draft.scale))
      }
    }
  })

  return async function renderSnapshot(page) {
    const releasePage = pageContents.retainPage(page.id)
    const images: PageImages = { pdfImage: null, itemImages: new Map() }
    try {
      const content = await pageContents.loadPage(page.id)
      const draft = getDraft(page, content)
      images.pdfImage = await loadPdfImage(draft)
      draft.isPainting = true
      const dirtyAreas = draft.dirtyAreas.splice(0)
      const pageBounds = getPageBounds(page)
      const cells = listTileCells(pageBounds, pageBounds, draft.scale, CELL_SIZE).filter((cell) =>
        dirtyAreas.some((area) => doBoundsIntersect(area, cell.bounds))
      )
      for (const item of content.images) {
        if (cells.some((cell) => doBoundsIntersect(cell.bounds, getBoxBounds(item)))) {
          images.itemImages.set(item, await loadItemImage(item, draft.scale))
        }
      }
      await scheduler.runTask(paintDraft(draft, cells, content, images), { priority: 'background' })
      draft.isPainting = false
      return draft.surface.makeImageSnapshot()
    } finally {
      releasePage()
      images.pdfImage?.dispose()
      images.itemImages.forEach((image) => image?.dispose())
    }
  }
}
