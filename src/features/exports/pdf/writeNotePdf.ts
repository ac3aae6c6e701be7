import { PDFHexString, type PDFObject, type PDFRef } from '@cantoo/pdf-lib'
import type { Runtime } from '@/runtime/Runtime'
import type { FilePath } from '@/services/FileStore'
import type { Page } from '@/types/entities'
import type { OperationOptions } from '@/utils/longOperation'
import { createPageWriter } from './createPageWriter'
import { createPdfFileWriter } from './createPdfFileWriter'
import { readFileInChunks } from './readFileInChunks'
import { openSourceDocument } from './source/openSourceDocument'

interface NotePdfRequest extends OperationOptions {
  title: string
  pages: readonly Page[]
  /** Must not exist. */
  outputPath: FilePath
}

interface ImportedPage {
  page: Page
  pageNumber: number
  pageRef: PDFRef
}

/** Holds one imported document and one page's ink in memory at a time. */
export async function writeNotePdf(
  runtime: Runtime,
  { title, pages, outputPath, signal, onProgress }: NotePdfRequest
): Promise<void> {
  const { fileStore } = runtime.services
  const fileWriter = createPdfFileWriter(fileStore, outputPath)
  const { context } = fileWriter
  const pageRefs = pages.map(() => context.nextRef())
  const pageTreeRef = context.register(
    context.obj({ Type: 'Pages', Kids: pageRefs, Count: pages.length })
  )
  const writePage = createPageWriter(runtime, fileWriter, pageTreeRef, signal)
  let writtenPageCount = 0

  const pagesBySourcePath = new Map<FilePath, ImportedPage[]>()
  for (const [index, page] of pages.entries()) {
    if (!page.pdf) continue
    const importedPages = pagesBySourcePath.get(page.pdf.filePath) ?? []
    importedPages.push({ page, pageNumber: page.pdf.pageNumber, pageRef: pageRefs[index] })
    pagesBySourcePath.set(page.pdf.filePath, importedPages)
  }

  const layers: PDFObject[] = []
  const hiddenLayers: PDFObject[] = []
  for (const [sourcePath, importedPages] of pagesBySourcePath) {
    const source = await openSourceDocument(
      await readFileInChunks(fileStore, sourcePath, signal),
      context,
      new Map(importedPages.map(({ pageNumber, pageRef }) => [pageNumber, pageRef]))
    )
    layers.push(...source.layers)
    hiddenLayers.push(...source.hiddenLayers)
    for (const { page, pageNumber, pageRef } of importedPages) {
      await writePage(page, pageRef, source.copyPage(pageNumber))
      onProgress?.(++writtenPageCount / pages.length)
    }
  }

  for (const [index, page] of pages.entries()) {
    if (page.pdf) continue
    await writePage(page, pageRefs[index])
    onProgress?.(++writtenPageCount / pages.length)
  }

  const OCProperties = layers.length > 0 ? { OCGs: layers, D: { OFF: hiddenLayers } } : undefined
  await fileWriter.finishFile({
    Root: context.register(context.obj({ Type: 'Catalog', Pages: pageTreeRef, OCProperties })),
    Info: context.register(context.obj({ Title: PDFHexString.fromText(title) })),
  })
}
