import type { Rectangle, Size } from '@/types/geometry'
import type { FilePath } from './FileStore'

export type PdfInspection =
  /** Displayed sizes in points: the crop box, with the page's rotation applied. */
  | { status: 'readable'; pageSizes: Size[] }
  | { status: 'tooManyPages'; pageCount: number }
  | { status: 'passwordProtected' }
  | { status: 'corrupt' }

export interface PdfRenderRequest {
  path: FilePath
  /** Zero-based. */
  pageIndex: number
  /** In points, from the top left corner of the displayed page. */
  region: Rectangle
  /** Pixels for each point. */
  scale: number
  /** Receives an opaque image of `ceil(region.width * scale)` by `ceil(region.height * scale)` pixels. */
  outputPath: FilePath
}

export interface PdfRenderer {
  /** Reads no page size if the document has more than `maxPageCount` pages. */
  inspectDocument(path: FilePath, maxPageCount: number): Promise<PdfInspection>
  /** Includes the document's annotations where the system can draw them. */
  renderRegion(request: PdfRenderRequest): Promise<void>
  /** Resolves to null where the system cannot extract text (Android 14 and earlier). */
  extractPageText(path: FilePath, pageIndex: number): Promise<string | null>
}
