import type { Runtime } from '@/runtime/Runtime'
import type { Note } from '@/types/entities'
import { clampNumber } from '@/utils/clampNumber'

export const PAGE_LIST_WIDTH_RANGE = { min: 160, max: 400 }
export const TRANSCRIPT_WIDTH_RANGE = { min: 240, max: 520 }

export type NoteLayout = Omit<Note, 'id' | 'notebookId' | 'title' | 'createdAt' | 'modifiedAt'>

function encodeFlag(flag: boolean | null | undefined): 0 | 1 | null | undefined {
  if (typeof flag !== 'boolean') return flag
  return flag ? 1 : 0
}

function clampWidth(
  width: number | undefined,
  { min, max }: { min: number; max: number }
): number | undefined {
  return width === undefined ? undefined : clampNumber(width, min, max)
}

/** Leaves the modification time as it is. A storage failure is retried; any other is shown. */
export function updateNoteLayout(
  { database, notices }: Runtime,
  noteId: number,
  changes: Partial<NoteLayout>
): Promise<void> {
  // Kysely skips the columns whose value is undefined.
  const update = database.query
    .updateTable('notes')
    .set({
      recording_bar_hidden: encodeFlag(changes.recordingBarHidden),
      page_list_collapsed: encodeFlag(changes.isPageListCollapsed),
      transcript_collapsed: encodeFlag(changes.isTranscriptCollapsed),
      page_list_width: clampWidth(changes.pageListWidth, PAGE_LIST_WIDTH_RANGE),
      transcript_width: clampWidth(changes.transcriptWidth, TRANSCRIPT_WIDTH_RANGE),
      last_page_index: changes.lastPageIndex,
    })
    .where('id', '=', noteId)
  return database.commitBatch([update], { noteId, topics: ['note'] }).catch(notices.reportSaveError)
}
