import { sql } from 'kysely'
import { classifyStorageFailure } from '@/database/classifyStorageFailure'
import type { BatchOptions } from '@/database/createWriteQueue'
import type { Statement } from '@/database/statements'
import type { Runtime } from '@/runtime/Runtime'
import { RESERVE_FILE_PATH } from './reserveFile'

/** Copies the write-ahead log into the database and empties it, which discards old page images. */
export async function truncateWriteAheadLog({ database }: Runtime): Promise<void> {
  await sql`PRAGMA wal_checkpoint(TRUNCATE)`.execute(database.query)
}

/** Commits ahead of waiting writes. After a storage failure, frees what it can and tries once more. */
export async function commitDeletionBatch(
  runtime: Runtime,
  statements: readonly Statement[],
  options?: Pick<BatchOptions, 'topics' | 'deletedNoteIds'>
): Promise<void> {
  const commitBatch = (): Promise<void> =>
    runtime.database.commitBatch(statements, { ...options, mode: 'deletion' })
  try {
    await commitBatch()
  } catch (error) {
    if (!classifyStorageFailure(error)) throw error
    await runtime.services.fileStore.deletePath(RESERVE_FILE_PATH)
    await truncateWriteAheadLog(runtime)
    await commitBatch()
  }
}
