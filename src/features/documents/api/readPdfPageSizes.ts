import type { FilePath } from '@/services/FileStore'
import type { Services } from '@/services/Services'
import type { Size } from '@/types/geometry'
import { ClassifiedError } from '@/utils/ClassifiedError'

export const MAX_IMPORT_PAGE_COUNT = 500

/** Viewers accept a `%PDF-` header anywhere in this many leading bytes. */
const HEADER_BYTE_COUNT = 1024

/** In points. The stroke codec can represent every position on such a page. */
const PAGE_SIDE_RANGE = { min: 1, max: 1_000_000 }

export class InvalidDocumentError extends ClassifiedError<
  'empty' | 'notPdf' | 'corrupt' | 'passwordProtected' | 'tooManyPages'
> {
  override readonly name = 'InvalidDocumentError'
}

function isSideInRange(length: number): boolean {
  return length >= PAGE_SIDE_RANGE.min && length <= PAGE_SIDE_RANGE.max
}

/** Returns the displayed size of each page. Rejects with `InvalidDocumentError` if the file cannot be imported. */
export async function readPdfPageSizes(
  { fileStore, pdfRenderer }: Services,
  path: FilePath
): Promise<Size[]> {
  const header = await fileStore.readBytes(path, { offset: 0, length: HEADER_BYTE_COUNT })
  if (header.length === 0) throw new InvalidDocumentError('empty', `path ${path} has byteSize 0`)
  if (!String.fromCharCode(...header).includes('%PDF-')) {
    throw new InvalidDocumentError('notPdf', `path ${path} has no PDF header`)
  }

  const inspection = await pdfRenderer.inspectDocument(path, MAX_IMPORT_PAGE_COUNT)
  if (inspection.status !== 'readable') {
    throw new InvalidDocumentError(
      inspection.status,
      inspection.status === 'tooManyPages'
        ? `pageCount ${inspection.pageCount} exceeds MAX_IMPORT_PAGE_COUNT ${MAX_IMPORT_PAGE_COUNT}`
        : `path ${path} has status ${inspection.status}`
    )
  }

  const { pageSizes } = inspection
  if (pageSizes.length === 0)
    throw new InvalidDocumentError('empty', `path ${path} has pageCount 0`)
  const invalidIndex = pageSizes.findIndex(
    ({ width, height }) => !(isSideInRange(width) && isSideInRange(height))
  )
  if (invalidIndex >= 0) {
    throw new InvalidDocumentError(
      'corrupt',
      `pageIndex ${invalidIndex} has a side outside PAGE_SIDE_RANGE`
    )
  }
  return pageSizes
}
