import { ImageFormat, Skia } from '@shopify/react-native-skia'
import type { PdfRenderRequest } from '@/services/PdfRenderer'

/** The uniform colour of every rendered region. */
const FAKE_PDF_COLOR = '#E0F0E0'

/** Parses documents with pdf.js. Rendering fills the region with `FAKE_PDF_COLOR`. */
export function createFakePdfRenderer(fileStore) {
  async function readDocument(path: string, readResult) {
    const { getDocument } = await import('pdfjs-dist/legacy/build/pdf.mjs')
    const loadingTask = getDocument({ data: await fileStore.readBytes(path), verbosity: 0 })
    try {
      return await readResult(await loadingTask.promise)
    } finally {
      await loadingTask.destroy()
    }
  }

  const renderer = {
    canExtractText: true,
    renderRequests: [] as PdfRenderRequest[],
    inspectDocument: (path, maxPageCount) =>
      readDocument(path, async (document) => {
        const pageCount = document.numPages
        if (pageCount > maxPageCount) return { status: 'tooManyPages', pageCount }
        const pageSizes = []
        for (let pageNumber = 1; pageNumber <= pageCount; pageNumber++) {
          const { width, height } = (await document.getPage(pageNumber)).getViewport({ scale: 1 })
          pageSizes.push({ width, height })
        }
        return { status: 'readable', pageSizes }
      }).catch((error) => ({
        status: error.name === 'PasswordException' ? 'passwordProtected' : 'corrupt',
      })),
    async renderRegion(request: PdfRenderRequest) {
      const { path, region, scale, outputPath } = request
      renderer.renderRequests.push(request)
      if ((await fileStore.getByteSize(path)) === null) throw new Error(`path ${path} is missing`)
      const surface = Skia.Surface.Make(
        Math.ceil(region.width * scale),
        Math.ceil(region.height * scale)
      )!
      surface.getCanvas().clear(Skia.Color(FAKE_PDF_COLOR))
      const image = surface.makeImageSnapshot()
      const bytes = image.encodeToBytes(ImageFormat.PNG)
      image.dispose()
      surface.dispose()
      await fileStore.writeBytes(outputPath, bytes)
    },
    async extractPageText(path, pageIndex) {
      if (!renderer.canExtractText) return null
      return readDocument(path, async (document) => {
        const { items } = await (await document.getPage(pageIndex + 1)).getTextContent()
        return items.map((item) => item.str + (item.hasEOL ? '\n' : '')).join('')
      })
    },
  }
  return renderer
}
