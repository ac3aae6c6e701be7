import { sql } from 'kysely'
import { classifyStorageFailure } from '@/database/classifyStorageFailure'
import type { Settings } from '@/features/settings/utils/settingsSchema'
import type { Runtime } from '@/runtime/Runtime'
import type { Note } from '@/types/entities'
import { rankTitles } from './rankTitles'

export interface NoteSummary extends Pick<Note, 'id' | 'notebookId' | 'title' | 'modifiedAt'> {
  hasAudio: boolean
}

export interface NoteFilter {
  /** Null selects all notes. */
  notebookId: number | null
  sort: Settings['librarySort']
}

/** Reads one range of the list through an index, so its cost does not depend on the library's size. */
export async function listNotes(
  runtime: Runtime,
  { notebookId, sort }: NoteFilter,
  { offset, limit }: { offset: number; limit: number }
): Promise<NoteSummary[]> {
  let query = runtime.database.query
    .selectFrom('notes')
    .select([
      'id',
      'notebook_id as notebookId',
      'title',
      'modified_at as modifiedAt',
      sql<0 | 1>`EXISTS (SELECT 1 FROM recordings WHERE note_id = notes.id)`.as('hasAudio'),
    ])
  if (notebookId !== null) query = query.where('notebook_id', '=', notebookId)
  if (sort === 'title') {
    await rankTitles(runtime).catch((error) => {
      // The list must open on a full disk, so that a note can be deleted. Unranked notes come first.
      if (!classifyStorageFailure(error)) throw error
    })
    query = query.orderBy('title_rank').orderBy('id')
  } else {
    query = query.orderBy('modified_at', 'desc').orderBy('id', 'desc')
  }
  const rows = await query.limit(limit).offset(offset).execute()
  return rows.map((row) => ({ ...row, hasAudio: row.hasAudio === 1 }))
}
