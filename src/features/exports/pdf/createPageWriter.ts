import type { PDFObject, PDFRef } from '@cantoo/pdf-lib'
import { getPageContents } from '@/features/drawing/stores/pageContents'
import { getWritableWidth } from '@/ink/layout/pageLayout'
import type { ImageItem, Stroke } from '@/ink/model/pageItems'
import type { Runtime } from '@/runtime/Runtime'
import type { Page } from '@/types/entities'
import {
  clipOperators,
  formatImage,
  formatInkScale,
  formatInkStyle,
  formatOperator,
  formatPaperFill,
  formatPaperLines,
  formatXObject,
  INK_GRAPHICS_STATES,
  INK_PASSES,
  writeStroke,
} from './contentOperators'
import { createContentEncoder } from './createContentEncoder'
import type { PdfFileWriter } from './createPdfFileWriter'
import { embedPicture } from './embedPicture'
import { getPageMatrix, transformBox, type PageView } from './pageGeometry'
import { readFileInChunks } from './readFileInChunks'
import type { CopiedPage } from './source/openSourceDocument'

type PageWriter = (page: Page, pageRef: PDFRef, background?: CopiedPage) => Promise<void>

/** Returns the compressed content stream of `leadingOperators`, then `strokes`. */
function* encodeContent(
  leadingOperators: string,
  strokes: readonly Stroke[]
): Generator<void, Uint8Array> {
  const encoder = createContentEncoder()
  encoder.writeText(leadingOperators + formatInkScale())
  for (const pass of INK_PASSES) {
    let previousColor: string | undefined
    for (const stroke of strokes.filter(({ tool }) => tool === pass.tool)) {
      if (stroke.color !== previousColor) encoder.writeText(formatInkStyle(stroke, pass))
      writeStroke(encoder, stroke)
      previousColor = stroke.color
      yield
    }
  }
  return encoder.finishStream()
}

/** Returns a function that writes one page: its background, then pictures, then ink. */
export function createPageWriter(
  runtime: Runtime,
  { context, flushObjects }: PdfFileWriter,
  pageTreeRef: PDFRef,
  signal: AbortSignal | undefined
): PageWriter {
  const imageRefsByAssetId = new Map<number, PDFRef>()

  async function getImageRef({ assetId, filePath }: ImageItem): Promise<PDFRef> {
    const embeddedRef = imageRefsByAssetId.get(assetId)
    if (embeddedRef) return embeddedRef
    const bytes = await readFileInChunks(runtime.services.fileStore, filePath, signal)
    const ref = await embedPicture(context, bytes)
    imageRefsByAssetId.set(assetId, ref)
    await flushObjects()
    return ref
  }

  return async (page, pageRef, background) => {
    const { strokes, images } = (await getPageContents(runtime).loadPage(page.id)).listItems()
    const view: PageView = background ?? { cropBox: [0, 0, page.width, page.height], rotation: 0 }
    const matrix = getPageMatrix(page, view)
    const mediaBox = transformBox([0, 0, getWritableWidth(page), page.height], matrix)

    const xObjects: Record<string, PDFObject | undefined> = { background: background?.form }
    let backgroundOperators = background ? '/background Do\n' : ''
    const annotationRefs: PDFRef[] = []
    for (const [index, { dictionary, opaqueAppearance }] of background?.annotations.entries() ??
      []) {
      // Viewers draw annotations above the page, where they would hide ink and pictures.
      if (opaqueAppearance && strokes.length + images.length > 0) {
        xObjects[`annotation${index}`] = opaqueAppearance.form
        backgroundOperators += formatXObject(`annotation${index}`, opaqueAppearance.matrix)
      } else {
        annotationRefs.push(context.register(dictionary))
      }
    }
    const hasHighlighter = strokes.some((stroke) => stroke.tool === 'highlighter')
    let operators = hasHighlighter ? formatPaperFill(mediaBox) : ''
    operators += clipOperators(backgroundOperators, view.cropBox)
    operators += formatOperator('cm', matrix) + formatPaperLines(page)
    for (const image of images) {
      const resourceName = `image${image.assetId}`
      xObjects[resourceName] = await getImageRef(image)
      operators += formatImage(image, resourceName)
    }
    const contents = await runtime.scheduler.runTask(encodeContent(operators, strokes), {
      priority: 'visible',
      signal,
    })

    context.assign(
      pageRef,
      context.obj({
        Type: 'Page',
        Parent: pageTreeRef,
        MediaBox: mediaBox,
        Rotate: view.rotation,
        Resources: { XObject: xObjects, ExtGState: INK_GRAPHICS_STATES },
        Contents: context.register(context.stream(contents, { Filter: 'FlateDecode' })),
        Annots: annotationRefs,
        ...background?.entries,
      })
    )
    await flushObjects()
  }
}
