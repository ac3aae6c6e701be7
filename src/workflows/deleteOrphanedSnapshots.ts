import { selectJsonValues } from '@/database/selectJsonValues'
import { deletePageSnapshots } from '@/features/canvas/snapshots/snapshotFiles'
import type { Runtime } from '@/runtime/Runtime'

/** Deletes the snapshots of deleted pages, which remain if the app is killed before their note closes. */
export async function deleteOrphanedSnapshots(runtime: Runtime): Promise<void> {
  const { query, commitBatch } = runtime.database
  const deletions = await query
    .selectFrom('page_deletions')
    .leftJoin('pages', 'pages.id', 'page_id')
    .select(['page_id as id', 'page_deletions.note_id as noteId', 'pages.id as restoredPageId'])
    .execute()
  if (deletions.length === 0) return
  for (const page of deletions) {
    if (page.restoredPageId === null) await deletePageSnapshots(runtime, page)
  }
  const pageIds = selectJsonValues(deletions.map((page) => page.id))
  await commitBatch([query.deleteFrom('page_deletions').where('page_id', 'in', pageIds)], {
    mode: 'once',
  })
}
