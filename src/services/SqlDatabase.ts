export type SqlValue = string | number | null | Uint8Array

export type SqlRow = Record<string, SqlValue>

/** One SQL statement with positional parameters. A compiled Kysely query has this shape. */
export interface SqlStatement {
  readonly sql: string
  /** Each element is a `SqlValue`. */
  readonly parameters: readonly unknown[]
}

/** One SQLite connection. Calls run in call order and reject with SQLite's own error message. */
export interface SqlDatabase {
  /** Opens the database file, creating an empty one if it is missing. Idempotent. */
  openConnection(): Promise<void>
  /** Runs one statement outside a transaction. BLOB columns are returned as `Uint8Array`. */
  executeStatement(statement: SqlStatement): Promise<SqlRow[]>
  /** Runs a non-empty list of statements in one transaction. */
  executeBatch(statements: readonly SqlStatement[]): Promise<void>
}
