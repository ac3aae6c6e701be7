import type { BindingSpec, Database } from '@sqlite.org/sqlite-wasm'
import type { SqlDatabase, SqlRow, SqlStatement, SqlValue } from '@/services/SqlDatabase'

/** Runs statements on an open sqlite-wasm database. */
export function createWasmConnection(database: Database): Omit<SqlDatabase, 'openConnection'> {
  function runStatement({ sql, parameters }: SqlStatement): SqlRow[] {
    // `exec` steps a statement without result columns only once, which cuts `incremental_vacuum` short.
    const statement = database.prepare(sql)
    try {
      if (parameters.length > 0) statement.bind(parameters as BindingSpec)
      const rows: SqlRow[] = []
      let columnNames: string[] | undefined
      while (statement.step()) {
        columnNames ??= statement.columnCount > 0 ? statement.getColumnNames() : []
        const row: SqlRow = {}
        columnNames.forEach((name, index) => (row[name] = statement.get(index) as SqlValue))
        if (columnNames.length > 0) rows.push(row)
      }
      return rows
    } finally {
      statement.finalize()
    }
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
