import type { Kysely } from 'kysely'
import { ASSET_DIRECTORY } from '@/services/FileStore'
import type { Services } from '@/services/Services'
import { ClassifiedError } from '@/utils/ClassifiedError'
import { createQueryBuilder } from './createQueryBuilder'
import { createWriteQueue, type WriteQueue } from './createWriteQueue'
import { MIGRATIONS } from './migrations/migrations'
import { readSchemaVersion, runMigrations } from './migrations/runMigrations'
import { createStatement } from './statements'
import type { Tables } from './tables/Tables'

const CONNECTION_PRAGMAS = [
  // With one connection, WAL then needs no shared-memory file, which a full disk could refuse.
  'locking_mode = EXCLUSIVE',
  'synchronous = FULL',
  'fullfsync = ON',
  'foreign_keys = ON',
  'secure_delete = ON',
  'temp_store = MEMORY',
]

export interface Database extends WriteQueue {
  /** Executes reads, and builds the statements that `commitBatch` takes. */
  query: Kysely<Tables>
  /** Returns an id that no row of `table` has ever had. */
  allocateId(table: keyof Tables): number
}

/** The database must not be used, and no stored file may be removed. */
export class UnusableDatabaseError extends ClassifiedError<'newerSchema' | 'missingDatabase'> {
  override readonly name = 'UnusableDatabaseError'
}

export async function openDatabase({
  sqlDatabase,
  fileStore,
}: Pick<Services, 'sqlDatabase' | 'fileStore'>): Promise<Database> {
  async function setPragma(pragma: string): Promise<void> {
    await sqlDatabase.executeStatement(createStatement(`PRAGMA ${pragma}`))
  }

  await sqlDatabase.openConnection()
  for (const pragma of CONNECTION_PRAGMAS) await setPragma(pragma)

  const schemaVersion = await readSchemaVersion(sqlDatabase)
  if (schemaVersion > MIGRATIONS.length) {
    throw new UnusableDatabaseError(
      'newerSchema',
      `schemaVersion ${schemaVersion} exceeds the supported version ${MIGRATIONS.length}`
    )
  }
  if (schemaVersion === 0) {
    const fileCount = (await fileStore.listFiles(ASSET_DIRECTORY)).length
    if (fileCount > 0) {
      throw new UnusableDatabaseError(
        'missingDatabase',
        `schemaVersion is 0 but ASSET_DIRECTORY has fileCount ${fileCount}`
      )
    }
    // Takes effect only while the file is empty.
    await setPragma('auto_vacuum = INCREMENTAL')
  }
  await setPragma('journal_mode = WAL')
  await runMigrations(sqlDatabase, MIGRATIONS)

  // AUTOINCREMENT records the largest id ever inserted, explicit ids included.
  const sequences = await sqlDatabase.executeStatement(
    createStatement('SELECT name, seq FROM sqlite_sequence')
  )
  const lastIds = new Map(sequences.map((row) => [row.name, Number(row.seq)]))

  return {
    ...createWriteQueue(sqlDatabase),
    query: createQueryBuilder(sqlDatabase),
    allocateId(table) {
      const id = (lastIds.get(table) ?? 0) + 1
      lastIds.set(table, id)
      return id
    },
  }
}
