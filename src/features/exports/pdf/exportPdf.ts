import { getNote } from '@/features/notes/api/getNote'
import type { NoteSession } from '@/features/notes/session/createNoteSession'
import { getNoteDisplayTitle } from '@/features/notes/utils/getNoteDisplayTitle'
import { getPageList } from '@/features/pages/stores/pageList'
import type { OperationRunner } from '@/utils/longOperation'
import { shareExportFile } from '../api/shareExportFile'
import { buildExportFileName } from '../utils/buildExportFileName'
import { MAX_SOURCE_BYTE_SIZE, SourceTooLargeError } from './readFileInChunks'
import { writeNotePdf } from './writeNotePdf'

/** Writes the open note as a PDF and offers it in the share sheet. Shows its own failures. */
export async function exportPdf(
  session: NoteSession,
  runOperation: OperationRunner
): Promise<void> {
  const { runtime, noteId } = session
  const { notices, i18n } = runtime
  try {
    const title = getNoteDisplayTitle(await getNote(runtime, noteId), i18n.t)
    const { pages } = getPageList(session).store.getState()
    await shareExportFile(runtime, {
      noteId,
      fileName: buildExportFileName(title, 'pdf'),
      mimeType: 'application/pdf',
      writeFile: (outputPath) =>
        runOperation(i18n.t('editor.export.progress'), (options) =>
          writeNotePdf(runtime, { title, pages, outputPath, ...options })
        ),
    })
  } catch (error) {
    const message = i18n.t('editor.export.failed')
    if (!(error instanceof SourceTooLargeError)) return notices.reportError(error, message)
    const detail = i18n.t('editor.export.tooLarge', { megabyteCount: MAX_SOURCE_BYTE_SIZE / 1e6 })
    notices.showNotice({ tone: 'error', message, detail })
  }
}
