import type { Runtime } from '@/runtime/Runtime'
import type { Note } from '@/types/entities'

/** Rejects if the note does not exist. */
export async function getNote({ database }: Runtime, noteId: number): Promise<Note> {
  const row = await database.query
    .selectFrom('notes')
    .selectAll()
    .where('id', '=', noteId)
    .executeTakeFirstOrThrow(() => new Error(`noteId ${noteId} does not exist`))
  return {
    id: row.id,
    notebookId: row.notebook_id,
    title: row.title,
    createdAt: row.created_at,
    modifiedAt: row.modified_at,
    recordingBarHidden: row.recording_bar_hidden === null ? null : row.recording_bar_hidden === 1,
    pageListWidth: row.page_list_width,
    transcriptWidth: row.transcript_width,
    lastPageIndex: row.last_page_index,
  }
}
