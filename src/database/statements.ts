import type { Compilable, Insertable } from 'kysely'
import type { SqlStatement, SqlValue } from '@/services/SqlDatabase'
import { splitIntoChunks } from '@/utils/splitIntoChunks'
import type { Tables } from './tables/Tables'

/** Keeps the widest table below SQLite's limit of 32,766 parameters in a statement. */
const MAX_INSERT_ROW_COUNT = 500

/** A Kysely query builder or a compiled statement. */
export type Statement = Compilable | SqlStatement

export function createStatement(sql: string, parameters: readonly SqlValue[] = []): SqlStatement {
  return { sql, parameters }
}

export function compileStatement(statement: Statement): SqlStatement {
  const { sql, parameters } = 'compile' in statement ? statement.compile() : statement
  return { sql, parameters }
}

/** Inserts any number of rows, including none. All rows have the columns of the first. */
export function buildInsertStatements<Table extends keyof Tables>(
  table: Table,
  rows: readonly Insertable<Tables[Table]>[]
): SqlStatement[] {
  if (rows.length === 0) return []
  const columns = Object.keys(rows[0]) as (keyof (typeof rows)[number] & string)[]
  const placeholders = `(${columns.map(() => '?').join(',')})`
  return splitIntoChunks(rows, MAX_INSERT_ROW_COUNT).map((chunk) => ({
    sql: `INSERT INTO ${table} (${columns.join(',')}) VALUES ${chunk.map(() => placeholders).join(',')}`,
    parameters: chunk.flatMap((row) => columns.map((column) => row[column] ?? null)),
  }))
}
