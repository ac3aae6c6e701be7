import { inkTables } from './version1/inkTables'
import { libraryTables } from './version1/libraryTables'
import { pageTables } from './version1/pageTables'
import { recordingTables } from './version1/recordingTables'
import { recoveryTables } from './version1/recoveryTables'
import { searchTables } from './version1/searchTables'
import { snapshotTables } from './version1/snapshotTables'
import { transcriptTables } from './version1/transcriptTables'

/** SQL statements, one in each string, that run in one transaction. */
export type Migration = readonly string[]

/** `MIGRATIONS[n]` upgrades schema version `n` to `n + 1`. A released migration never changes. */
export const MIGRATIONS: readonly Migration[] = [
  [
    ...libraryTables,
    ...pageTables,
    ...recordingTables,
    ...inkTables,
    ...transcriptTables,
    ...searchTables,
    ...recoveryTables,
    ...snapshotTables,
  ],
]
