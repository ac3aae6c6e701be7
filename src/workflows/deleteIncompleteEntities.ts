import { deleteUnreferencedAssets } from '@/database/assets'
import { selectIncompleteNoteIds } from '@/features/backups/api/selectIncompleteNoteIds'
import type { Runtime } from '@/runtime/Runtime'
import { deleteNotes } from './deleteNote'

/**
 * Deletes what an unfinished restore added, and partly deleted notes, which share its journal.
 * Keeps notes edited since and notebooks that still have notes.
 */
export async function deleteIncompleteEntities(runtime: Runtime): Promise<void> {
  const { query } = runtime.database
  if (!(await query.selectFrom('recovery_journal').selectAll().limit(1).executeTakeFirst())) return

  const notes = await selectIncompleteNoteIds(runtime.database).execute()
  await deleteNotes(
    runtime,
    notes.map((note) => note.id),
    [
      query
        .deleteFrom('notebooks')
        .where('id', 'in', query.selectFrom('recovery_journal').select('notebook_id'))
        .where('id', 'not in', query.selectFrom('notes').select('notebook_id')),
      query.deleteFrom('recovery_journal'),
    ]
  )
  // A note's assets are inserted before the rows that reference them.
  await deleteUnreferencedAssets(runtime.database, runtime.services.fileStore)
}
