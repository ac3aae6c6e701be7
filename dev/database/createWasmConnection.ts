import type { BindingSpec, Database } from '@sqlite.org/sqlite-wasm'
import type { SqlDatabase, SqlRow, SqlStatement } from '@/services/SqlDatabase'

/** Runs statements on an open sqlite-wasm database. */
export function createWasmConnection(database: Database): Omit<SqlDatabase, 'openConnection'> {
  function runStatement({ sql, parameters }: SqlStatement): SqlRow[] {
    return database.exec({
      sql,
      bind: parameters as BindingSpec,
      rowMode: 'object',
      returnValue: 'resultRows',
    }) as SqlRow[]
  }

  return {
    executeStatement: async (statement) => runStatement(statement),
    async executeBatch(statements) {
      database.exec('BEGIN')
      try {
        statements.forEach(runStatement)
        database.exec('COMMIT')
      } catch (error) {
        try {
          database.exec('ROLLBACK')
        } catch {
          // SQLite has already rolled back after SQLITE_FULL or SQLITE_IOERR.
        }
        throw error
      }
    },
  }
}
