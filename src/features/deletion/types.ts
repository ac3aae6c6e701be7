import type { RawBuilder } from 'kysely'
import type { Statement } from '@/database/statements'
import type { FilePath } from '@/services/FileStore'

/** A change to so many rows that one transaction may not fit on a full disk. */
export interface BulkChange {
  /** A `SELECT` of the ids of the rows that have not been changed yet. */
  rowIds: RawBuilder<unknown>
  /** The changes for this many of those rows fit in the space of the reserve file. */
  stepRowCount: number
  /** Takes `rowIds` or a prefix of it. A step can be the last, so each leaves the tables consistent. */
  buildChanges: (rowIds: RawBuilder<unknown>) => RawBuilder<unknown>[]
}

export interface DeletionPlan {
  deletedNoteIds: readonly number[]
  /** Applied before `statements`. */
  bulkChanges: readonly BulkChange[]
  /** Committed with each step, if `bulkChanges` are applied in steps. */
  stepStatements: readonly Statement[]
  statements: readonly Statement[]
  /** Assets of the deleted rows. One that another row references stays. */
  assetIds: readonly number[]
  directories: readonly FilePath[]
}
