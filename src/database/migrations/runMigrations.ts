import type { SqlDatabase } from '@/services/SqlDatabase'
import { createStatement } from '../statements'
import type { Migration } from './migrations'

export async function readSchemaVersion(connection: SqlDatabase): Promise<number> {
  const [row] = await connection.executeStatement(createStatement('PRAGMA user_version'))
  return Number(row.user_version)
}

/** Commits each pending migration together with its version number, so an interrupted upgrade resumes. */
export async function runMigrations(
  connection: SqlDatabase,
  migrations: readonly Migration[]
): Promise<void> {
  for (let version = await readSchemaVersion(connection); version < migrations.length; version++) {
    await connection.executeBatch(
      [...migrations[version], `PRAGMA user_version = ${version + 1}`].map((sql) =>
        createStatement(sql)
      )
    )
  }
}
