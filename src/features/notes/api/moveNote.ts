import type { Runtime } from '@/runtime/Runtime'

/** Leaves the modification time as it is. */
export function moveNote({ database }: Runtime, noteId: number, notebookId: number): Promise<void> {
  return database.commitBatch(
    [database.query.updateTable('notes').set({ notebook_id: notebookId }).where('id', '=', noteId)],
    { mode: 'once', topics: ['notebooks', 'notes', 'note', 'search'] }
  )
}
