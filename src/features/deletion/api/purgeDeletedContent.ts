import { sql, type RawBuilder } from 'kysely'
import { createStatement, type Statement } from '@/database/statements'
import type { Runtime } from '@/runtime/Runtime'
import { buildPageScrub } from './buildPageScrub'
import { commitDeletionBatch, truncateWriteAheadLog } from './commitDeletionBatch'
import { listNoteDirectories } from './deletionPlans'

/** Database pages that one step handles. A stroke that is saved meanwhile waits for at most one step. */
const STEP_PAGE_COUNT = 128

async function readNumber({ database }: Runtime, expression: RawBuilder<unknown>): Promise<number> {
  const { rows } = await sql<{ value: number }>`SELECT (${expression}) AS value`.execute(
    database.query
  )
  return rows[0].value
}

async function commitStep(runtime: Runtime, signal: AbortSignal, step: Statement): Promise<void> {
  await runtime.scheduler.waitForSlice({ priority: 'background', signal })
  await commitDeletionBatch(runtime, [step])
}

/** FTS5 keeps the words of a deleted row until it merges the segment that holds them. */
async function mergeSearchIndex(runtime: Runtime, signal: AbortSignal): Promise<void> {
  /** Resolves to whether there was work, which FTS5 reports only as two or more changed rows. */
  async function mergePages(pageCount: number): Promise<boolean> {
    const initialChangeCount = await readNumber(runtime, sql`total_changes()`)
    await commitStep(
      runtime,
      signal,
      createStatement(
        `INSERT INTO search_index (search_index, rank) VALUES ('merge', ${pageCount})`
      )
    )
    return (await readNumber(runtime, sql`total_changes()`)) - initialChangeCount >= 2
  }

  // A negative count starts a merge of all segments, and a positive one continues it. A row that
  // is deleted during a merge can already be in its output, so the outer loop repeats.
  while (await mergePages(-STEP_PAGE_COUNT)) {
    while (await mergePages(STEP_PAGE_COUNT));
  }
}

async function releaseFreePages(runtime: Runtime, signal: AbortSignal): Promise<void> {
  while ((await readNumber(runtime, sql`SELECT * FROM pragma_freelist_count`)) > 0) {
    await commitStep(
      runtime,
      signal,
      createStatement(`PRAGMA incremental_vacuum(${STEP_PAGE_COUNT})`)
    )
  }
}

async function scrubPages(runtime: Runtime, signal: AbortSignal): Promise<void> {
  const pageCount = await readNumber(runtime, sql`SELECT * FROM pragma_page_count`)
  for (let pageNumber = 1; pageNumber <= pageCount; pageNumber += STEP_PAGE_COUNT) {
    await commitStep(runtime, signal, buildPageScrub(pageNumber, STEP_PAGE_COUNT))
  }
}

/** Removes the last traces of committed deletions. Every step can be repeated, so an interrupted purge resumes. */
export async function purgeDeletedContent(runtime: Runtime, signal: AbortSignal): Promise<void> {
  const { query } = runtime.database
  const purges = await query.selectFrom('pending_purges').selectAll().orderBy('id').execute()
  const lastPurge = purges.at(-1)
  if (!lastPurge) return

  await mergeSearchIndex(runtime, signal)
  await releaseFreePages(runtime, signal)
  await scrubPages(runtime, signal)
  await truncateWriteAheadLog(runtime)
  // The app can have been killed before it deleted these, or a render can have finished since.
  for (const { deleted_note_id: noteId } of purges) {
    for (const directory of noteId === null ? [] : listNoteDirectories(noteId)) {
      await runtime.services.fileStore.deletePath(directory)
    }
  }
  await commitDeletionBatch(runtime, [
    query.deleteFrom('pending_purges').where('id', '<=', lastPurge.id),
  ])
}
