import {
  getDocument,
  GlobalWorkerOptions,
  PDFWorker,
  VerbosityLevel,
  type PDFDocumentLoadingTask,
  type PDFDocumentProxy,
} from 'pdfjs-dist/legacy/build/pdf.mjs'
import workerUrl from 'pdfjs-dist/legacy/build/pdf.worker.min.mjs?url'
import type { FilePath } from '@/services/FileStore'
import type { PdfInspection, PdfRenderer, PdfRenderRequest } from '@/services/PdfRenderer'
import { createSerialQueue } from '@/utils/createSerialQueue'
import type { BrowserFileStore } from '../storage/createFileStore'

/** `vite.config.mts` serves these directories from the pdf.js package. */
const RESOURCE_URLS = {
  cMapUrl: '/pdfjs/cmaps/',
  iccUrl: '/pdfjs/iccs/',
  standardFontDataUrl: '/pdfjs/standard_fonts/',
  wasmUrl: '/pdfjs/wasm/',
}

async function inspectPages(pdf: PDFDocumentProxy, maxPageCount: number): Promise<PdfInspection> {
  if (pdf.numPages > maxPageCount) return { status: 'tooManyPages', pageCount: pdf.numPages }
  const pageSizes = await Promise.all(
    Array.from({ length: pdf.numPages }, async (_, pageIndex) => {
      const { width, height } = (await pdf.getPage(pageIndex + 1)).getViewport({ scale: 1 })
      return { width, height }
    })
  )
  return { status: 'readable', pageSizes }
}

async function renderRegionToBlob(
  pdf: PDFDocumentProxy,
  { pageIndex, region, scale }: PdfRenderRequest
): Promise<Blob> {
  const page = await pdf.getPage(pageIndex + 1)
  const canvas = document.createElement('canvas')
  canvas.width = Math.ceil(region.width * scale)
  canvas.height = Math.ceil(region.height * scale)
  const viewport = page.getViewport({
    scale,
    offsetX: -region.x * scale,
    offsetY: -region.y * scale,
  })
  await page.render({ canvas, viewport }).promise
  page.cleanup()
  // `HTMLCanvasElement.toBlob` encodes in idle time, which a pan or a playing recording can starve.
  return (await fetch(canvas.toDataURL('image/png'))).blob()
}

async function extractText(pdf: PDFDocumentProxy, pageIndex: number): Promise<string> {
  const { items } = await (await pdf.getPage(pageIndex + 1)).getTextContent()
  return items.map((item) => ('str' in item ? item.str + (item.hasEOL ? '\n' : '') : '')).join('')
}

export function createPdfRenderer(fileStore: BrowserFileStore): PdfRenderer {
  GlobalWorkerOptions.workerSrc = workerUrl
  const worker = PDFWorker.create({ verbosity: VerbosityLevel.ERRORS })
  const enqueueOperation = createSerialQueue()
  let openDocument: { path: FilePath; task: PDFDocumentLoadingTask } | null = null

  /** Keeps the latest document open, since consecutive requests nearly always name the same one. */
  function readDocument<Result>(
    path: FilePath,
    readResult: (pdf: PDFDocumentProxy) => Promise<Result>
  ): Promise<Result> {
    return enqueueOperation(async () => {
      if (openDocument?.path !== path) {
        const data = await fileStore.readBytes(path)
        await openDocument?.task.destroy()
        const options = { data, worker, useSystemFonts: false, verbosity: VerbosityLevel.ERRORS }
        openDocument = { path, task: getDocument({ ...options, ...RESOURCE_URLS }) }
      }
      return readResult(await openDocument.task.promise)
    })
  }

  return {
    inspectDocument: (path, maxPageCount) =>
      readDocument(path, (pdf) => inspectPages(pdf, maxPageCount)).catch((error: Error) => ({
        status: error.name === 'PasswordException' ? 'passwordProtected' : 'corrupt',
      })),
    async renderRegion(request) {
      const blob = await readDocument(request.path, (pdf) => renderRegionToBlob(pdf, request))
      await fileStore.writeBlob(request.outputPath, blob)
    },
    extractPageText: (path, pageIndex) => readDocument(path, (pdf) => extractText(pdf, pageIndex)),
  }
}
