import type { Runtime } from '@/runtime/Runtime'
import { moveItem } from '@/utils/moveItem'
import { NOTEBOOKS_QUERY_KEY, type Notebook } from './listNotebooks'

/** Shows the new order at once, so that a dragged row stays where it was dropped. */
export async function reorderNotebooks(
  { database, queryClient }: Runtime,
  notebooks: readonly Notebook[],
  fromIndex: number,
  toIndex: number
): Promise<void> {
  const reorderedNotebooks = moveItem(notebooks, fromIndex, toIndex)
  queryClient.setQueryData(NOTEBOOKS_QUERY_KEY, reorderedNotebooks)
  try {
    // A new notebook's sort_order is its id, which exceeds every index.
    await database.commitBatch(
      reorderedNotebooks.map(({ id }, index) =>
        database.query.updateTable('notebooks').set({ sort_order: index }).where('id', '=', id)
      ),
      { mode: 'once', topics: ['notebooks'] }
    )
  } catch (error) {
    queryClient.setQueryData(NOTEBOOKS_QUERY_KEY, notebooks)
    throw error
  }
}
