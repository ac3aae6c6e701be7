import type { SkImage } from '@shopify/react-native-skia'
import { getNoteTemporaryDirectory } from '@/database/filePaths'
import type { Runtime } from '@/runtime/Runtime'
import type { Page } from '@/types/entities'
import type { Rectangle } from '@/types/geometry'
import { createUuid } from '@/utils/uuid'

/** Renders `region` of an imported page at `scale` pixels for each point. The caller disposes the image. */
export async function loadPdfRegionImage(
  { services }: Runtime,
  page: Page,
  region: Rectangle,
  scale: number
): Promise<SkImage> {
  if (!page.pdf) throw new Error(`pageId ${page.id} has background ${page.background}, not pdf`)
  const outputPath = `${getNoteTemporaryDirectory(page.noteId)}/${createUuid()}.jpg`
  try {
    await services.pdfRenderer.renderRegion({
      path: page.pdf.filePath,
      pageIndex: page.pdf.pageNumber - 1,
      region,
      scale,
      outputPath,
    })
    return await services.imageStore.loadImage(outputPath)
  } finally {
    await services.fileStore.deletePath(outputPath)
  }
}
