import type { NitroSQLiteConnection, QueryResultRow, SQLiteValue } from 'react-native-nitro-sqlite'
import type { SqlDatabase, SqlRow, SqlStatement } from '@/services/SqlDatabase'
import { DATA_DIRECTORY_NAME, type Sandbox } from './createSandbox'

type Connection = Pick<NitroSQLiteConnection, 'executeAsync' | 'executeBatchAsync'>

export interface SqliteLibrary {
  open(options: { name: string; location: string }): Connection
}

function convertParameter(value: unknown, index: number): SQLiteValue {
  // The library binds a whole ArrayBuffer, and a view can cover only part of its buffer.
  if (value instanceof Uint8Array) return new Uint8Array(value).buffer
  if (value === null || typeof value === 'string' || typeof value === 'number') return value
  throw new TypeError(`parameters[${index}] has type ${typeof value}, which is not a SqlValue`)
}

function convertParameters({ parameters }: SqlStatement): SQLiteValue[] | undefined {
  // A batch also accepts a list of parameter lists, so an empty array could mean no execution.
  return parameters.length > 0 ? parameters.map(convertParameter) : undefined
}

function convertRow(nativeRow: QueryResultRow): SqlRow {
  const row: Record<string, unknown> = nativeRow
  for (const column in row) {
    const value = row[column]
    if (value instanceof ArrayBuffer) row[column] = new Uint8Array(value)
  }
  return row as SqlRow
}

export function createSqlDatabase(sqlite: SqliteLibrary, sandbox: Sandbox): SqlDatabase {
  let connection: Connection | null = null

  function getConnection(): Connection {
    if (!connection) throw new Error('openConnection has not resolved')
    return connection
  }

  return {
    async openConnection() {
      await sandbox.createDataDirectory()
      // The library throws if a database is opened twice.
      connection ??= sqlite.open({ name: 'inkcue.sqlite', location: DATA_DIRECTORY_NAME })
    },
    async executeStatement(statement) {
      const { rows } = await getConnection().executeAsync(
        statement.sql,
        convertParameters(statement)
      )
      return rows._array.map(convertRow)
    },
    // Not `transaction`: it commits on the JavaScript thread, and its failing ROLLBACK replaces SQLITE_FULL.
    async executeBatch(statements) {
      await getConnection().executeBatchAsync(
        statements.map((statement) => ({
          query: statement.sql,
          params: convertParameters(statement),
        }))
      )
    },
  }
}
