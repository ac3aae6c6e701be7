import type { Runtime } from '@/runtime/Runtime'
import { deleteNotes } from './deleteNote'

/** Deletes the notebook with all its notes. */
export async function deleteNotebook(runtime: Runtime, notebookId: number): Promise<void> {
  const { query } = runtime.database
  const notes = await query
    .selectFrom('notes')
    .select('id')
    .where('notebook_id', '=', notebookId)
    .execute()
  await deleteNotes(
    runtime,
    notes.map((note) => note.id),
    [query.deleteFrom('notebooks').where('id', '=', notebookId)]
  )
}
