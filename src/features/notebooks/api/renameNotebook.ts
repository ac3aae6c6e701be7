import type { Runtime } from '@/runtime/Runtime'
import { normalizeSingleLine } from '@/utils/normalizeSingleLine'
import { MAX_NOTEBOOK_TITLE_LENGTH } from './createNotebook'

export function renameNotebook(
  { database }: Runtime,
  notebookId: number,
  title: string
): Promise<void> {
  const update = database.query
    .updateTable('notebooks')
    .set({ title: normalizeSingleLine(title, MAX_NOTEBOOK_TITLE_LENGTH) })
    .where('id', '=', notebookId)
  return database.commitBatch([update], { mode: 'once', topics: ['notebooks', 'search'] })
}
