import { buildAssetInsert } from '@/database/assets'
import { createAssetPath } from '@/database/filePaths'
import type { NoteSession } from '@/features/notes/session/createNoteSession'
import { isSessionOpen } from '@/features/notes/session/sessionRegistry'
import { isPageEmpty } from '@/features/pages/api/isPageEmpty'
import { commitPageSplice } from '@/features/pages/commands/splicePages'
import { findPageIndex, getPageList } from '@/features/pages/stores/pageList'
import type { FilePath } from '@/services/FileStore'
import type { Page } from '@/types/entities'
import { CancellationError, throwIfAborted } from '@/utils/cancellation'
import type { OperationOptions } from '@/utils/longOperation'
import { getWritingMarginWidth, hasWritingMargin } from '../utils/writingMargin'
import { readPdfPageSizes } from './readPdfPageSizes'

async function hasOnlyEmptyPage(session: NoteSession): Promise<boolean> {
  const { runtime } = session
  const { pages } = getPageList(session).store.getState()
  if (pages.length > 1 || pages[0].pdf) return false
  // A write that still waits can hold the page's first stroke.
  return (await runtime.database.flushWrites()) && isPageEmpty(runtime, pages[0].id)
}

/**
 * Moves the PDF at `sourcePath` into the note and adds its pages as one undoable edit: in place of a
 * sole empty page, otherwise after the current page. A failure leaves no row and no asset file.
 */
export async function importPdf(
  session: NoteSession,
  sourcePath: FilePath,
  { signal, onProgress }: OperationOptions = {}
): Promise<void> {
  const { database, services } = session.runtime
  const { fileStore, clock } = services
  const pageSizes = await readPdfPageSizes(services, sourcePath)
  onProgress?.(0.5)

  const filePath = createAssetPath('pdf')
  const { assetId, statement } = buildAssetInsert(database, {
    kind: 'pdf',
    filePath,
    byteSize: (await fileStore.getByteSize(sourcePath)) ?? 0,
    createdAt: clock.getWallTimeMs(),
  })
  try {
    await fileStore.moveFile(sourcePath, filePath)
    const replacesPages = await hasOnlyEmptyPage(session)
    throwIfAborted(signal)
    // The user can leave the note while the picker copies the file.
    if (!isSessionOpen(session)) throw new CancellationError()

    const { pages, currentPageId } = getPageList(session).store.getState()
    const hasMargin = hasWritingMargin(pages)
    const insertedPages = pageSizes.map((size, pageIndex): Page => ({
      id: database.allocateId('pages'),
      noteId: session.noteId,
      background: 'pdf',
      ...size,
      marginWidth: hasMargin ? getWritingMarginWidth(size) : 0,
      pdf: { assetId, filePath, pageNumber: pageIndex + 1 },
    }))
    const splice = replacesPages
      ? { index: 0, removedPages: pages, insertedPages }
      : { index: findPageIndex(pages, currentPageId) + 1, removedPages: [], insertedPages }
    await commitPageSplice(session, splice, [statement])
  } catch (error) {
    await fileStore.deletePath(filePath)
    throw error
  }
  onProgress?.(1)
}
