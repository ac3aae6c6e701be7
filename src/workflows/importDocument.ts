import { importPdf } from '@/features/documents/api/importPdf'
import {
  InvalidDocumentError,
  MAX_IMPORT_PAGE_COUNT,
} from '@/features/documents/api/readPdfPageSizes'
import { getNote } from '@/features/notes/api/getNote'
import { renameNote } from '@/features/notes/api/renameNote'
import type { NoteSession } from '@/features/notes/session/createNoteSession'
import { isSessionOpen } from '@/features/notes/session/sessionRegistry'
import { CancellationError } from '@/utils/cancellation'
import type { OperationRunner } from '@/utils/longOperation'
import { pickFile } from './pickFile'
import { runExclusivePicker } from './runExclusivePicker'

type FailureCause = InvalidDocumentError['reason'] | 'permissionDenied' | 'noteClosed'

async function setDefaultTitle({ runtime, noteId }: NoteSession, fileName: string): Promise<void> {
  const { title } = await getNote(runtime, noteId)
  if (title === '') await renameNote(runtime, noteId, fileName.replace(/\.pdf$/i, ''))
}

async function pickAndImportDocument(
  session: NoteSession,
  runOperation: OperationRunner
): Promise<void> {
  const { runtime } = session
  const { services, notices, i18n } = runtime
  const message = i18n.t('editor.import.failed')

  function showFailure(cause: FailureCause): void {
    const detail = i18n.t(`editor.import.causes.${cause}`, { maxPageCount: MAX_IMPORT_PAGE_COUNT })
    notices.showNotice({ tone: 'error', message, detail })
  }

  try {
    const file = await pickFile(runtime, 'pdf')
    if (file.status === 'permissionDenied') showFailure(file.status)
    if (file.status !== 'picked') return
    try {
      await runOperation(i18n.t('editor.import.progress'), (options) =>
        importPdf(session, file.path, options)
      )
      // The pages are saved, so a failure here is not reported as a failed import.
      await setDefaultTitle(session, file.fileName).catch(notices.reportError)
    } finally {
      await services.fileStore.deletePath(file.path)
    }
  } catch (error) {
    if (error instanceof InvalidDocumentError) return showFailure(error.reason)
    if (error instanceof CancellationError && !isSessionOpen(session)) showFailure('noteClosed')
    else notices.reportError(error, message)
  }
}

/** Lets the user pick a PDF and adds its pages to the note. Shows its own failures. */
export function importDocument(session: NoteSession, runOperation: OperationRunner): Promise<void> {
  return runExclusivePicker(session, () => pickAndImportDocument(session, runOperation))
}
