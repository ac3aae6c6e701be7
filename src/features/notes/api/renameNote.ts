import { buildTitleIndexStatements } from '@/database/search/indexStatements'
import type { Runtime } from '@/runtime/Runtime'
import { normalizeSingleLine } from '@/utils/normalizeSingleLine'
import { commitNoteEdit } from './commitNoteEdit'

export const MAX_NOTE_TITLE_LENGTH = 120

export function renameNote(runtime: Runtime, noteId: number, typedTitle: string): Promise<void> {
  const title = normalizeSingleLine(typedTitle, MAX_NOTE_TITLE_LENGTH)
  return commitNoteEdit(
    runtime,
    noteId,
    [
      runtime.database.query
        .updateTable('notes')
        .set({ title, title_rank: null })
        .where('id', '=', noteId),
      ...buildTitleIndexStatements(noteId, title),
    ],
    { mode: 'once', topics: ['note', 'search'] }
  )
}
