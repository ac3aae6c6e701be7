import { getDefaultNotebookId } from '@/features/notebooks/api/getDefaultNotebookId'
import type { Runtime } from '@/runtime/Runtime'
import type { Size } from '@/types/geometry'
import { createUuid } from '@/utils/uuid'

export const DEFAULT_PAGE_SIZE: Size = { width: 820, height: 1160 }

/** Creates an untitled note with one grid page, and returns its id. */
export async function createNote(runtime: Runtime, notebookId?: number): Promise<number> {
  const { database, services } = runtime
  const noteId = database.allocateId('notes')
  const createdAt = services.clock.getWallTimeMs()
  await database.commitBatch(
    [
      database.query.insertInto('notes').values({
        id: noteId,
        uuid: createUuid(),
        notebook_id: notebookId ?? (await getDefaultNotebookId(runtime)),
        title: '',
        created_at: createdAt,
        modified_at: createdAt,
      }),
      database.query.insertInto('pages').values({
        id: database.allocateId('pages'),
        uuid: createUuid(),
        note_id: noteId,
        page_index: 0,
        background: 'grid',
        ...DEFAULT_PAGE_SIZE,
      }),
    ],
    { mode: 'once', topics: ['notes', 'notebooks'] }
  )
  return noteId
}
