import type { SelectQueryBuilder } from 'kysely'
import type { Database } from '@/database/openDatabase'
import type { Tables } from '@/database/tables/Tables'

/** Selects the notes that are partly restored or partly deleted, except those edited since. */
export function selectIncompleteNoteIds({
  query,
}: Database): SelectQueryBuilder<Tables, 'recovery_journal' | 'notes', { id: number }> {
  return query
    .selectFrom('recovery_journal')
    .innerJoin('notes', 'notes.id', 'recovery_journal.note_id')
    .whereRef('notes.modified_at', '=', 'recovery_journal.modified_at')
    .select('notes.id')
}
