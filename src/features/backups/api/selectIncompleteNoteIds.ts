import type { SelectQueryBuilder } from 'kysely'
import type { Database } from '@/database/openDatabase'
import type { Tables } from '@/database/tables/Tables'

/** Selects the notes that are partly restored or partly deleted, except those edited since. */
export function selectIncompleteNoteIds({
  query,
}: Database): SelectQueryBuilder<Tables, 'restore_journal' | 'notes', { id: number }> {
  return query
    .selectFrom('restore_journal')
    .innerJoin('notes', 'notes.id', 'restore_journal.note_id')
    .whereRef('notes.modified_at', '=', 'restore_journal.modified_at')
    .select('notes.id')
}
