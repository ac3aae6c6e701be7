import { deleteUnreferencedAssets } from '@/database/assets'
import type { Runtime } from '@/runtime/Runtime'
import { deleteNotes } from './deleteNote'

/** Deletes what an unfinished restore added, except notes edited since and notebooks that still have notes. */
export async function rollBackRestore(runtime: Runtime): Promise<void> {
  const { query } = runtime.database
  const journalRows = await query
    .selectFrom('restore_journal as journal')
    .leftJoin('notes', (join) =>
      join
        .onRef('notes.id', '=', 'journal.note_id')
        .onRef('notes.modified_at', '=', 'journal.modified_at')
    )
    .select('notes.id')
    .execute()
  if (journalRows.length === 0) return
  await deleteNotes(
    runtime,
    journalRows.flatMap((row) => row.id ?? []),
    [
      query
        .deleteFrom('notebooks')
        .where('id', 'in', query.selectFrom('restore_journal').select('notebook_id'))
        .where('id', 'not in', query.selectFrom('notes').select('notebook_id')),
      query.deleteFrom('restore_journal'),
    ]
  )
  // A note's assets are inserted before the rows that reference them.
  await deleteUnreferencedAssets(runtime.database, runtime.services.fileStore)
}
