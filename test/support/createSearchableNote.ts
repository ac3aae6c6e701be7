import { buildPageIndexStatements } from '@/database/search/indexStatements'
import { createNote } from '@/features/notes/api/createNote'
import { renameNote } from '@/features/notes/api/renameNote'
import { listPages } from '@/features/pages/api/listPages'
import { createTestLabel } from './createTestLabel'
import { createTestRecording } from './createTestRecording'
import { createTestTranscript } from './createTestTranscript'

export const LABEL_OFFSET_MS = 12_000

export interface SearchableContent {
  notebookId?: number
  title?: string
  label?: string
  slideText?: string
  transcript?: Parameters<typeof createTestTranscript>[2]
}

/** The note has a recording if it has a label or a transcript. */
export async function createSearchableNote(
  runtime,
  { notebookId, title, label, slideText, transcript }: SearchableContent
) {
  const { database } = runtime
  const noteId = await createNote(runtime, notebookId)
  const [{ id: pageId }] = await listPages(runtime, noteId)
  const recordingId =
    label || transcript
      ? await createTestRecording(runtime, noteId, { transcript_state: 'done' })
      : null
  if (title) await renameNote(runtime, noteId, title)
  if (transcript) await createTestTranscript(runtime, recordingId, transcript)
  if (slideText) {
    await database.commitBatch([
      database.query.updateTable('pages').set({ pdf_text: slideText }).where('id', '=', pageId),
      ...buildPageIndexStatements(pageId, slideText),
    ])
  }
  if (label) {
    await createTestLabel(runtime, {
      recordingId,
      pageId,
      audioOffsetMs: LABEL_OFFSET_MS,
      text: label,
    })
  }
  return { noteId, pageId, recordingId }
}
