import type { Runtime } from '@/runtime/Runtime'
import { normalizeSingleLine } from '@/utils/normalizeSingleLine'
import { createUuid } from '@/utils/uuid'

export const MAX_NOTEBOOK_TITLE_LENGTH = 80

/** Appends a notebook to the list, and returns its id. */
export async function createNotebook(
  { database, services }: Runtime,
  title: string
): Promise<number> {
  const id = database.allocateId('notebooks')
  await database.commitBatch(
    [
      database.query.insertInto('notebooks').values({
        id,
        uuid: createUuid(),
        title: normalizeSingleLine(title, MAX_NOTEBOOK_TITLE_LENGTH),
        created_at: services.clock.getWallTimeMs(),
        sort_order: id,
      }),
    ],
    { mode: 'once', topics: ['notebooks'] }
  )
  return id
}
