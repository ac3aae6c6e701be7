import { fromByteArray, toByteArray } from 'base64-js'
import type { SqlRow, SqlValue } from '@/services/SqlDatabase'
import { getErrorMessage } from '@/utils/getErrorMessage'
import { createDamageError } from '../BackupError'
import {
  TABLE_FORMATS,
  type ColumnEncoding,
  type ContentTable,
  type ReferencedTable,
} from './tableFormats'

/** The row ids of one note, in the order that references count them. */
export type ReferencedIds = Record<ReferencedTable, number[]>

function listColumns(table: ContentTable): [string, ColumnEncoding][] {
  return Object.entries(TABLE_FORMATS[table])
}

function createEncoder(
  column: string,
  encoding: ColumnEncoding,
  ids: ReferencedIds
): (row: SqlRow) => unknown {
  if (typeof encoding === 'function') return (row) => row[column]
  if (encoding === 'bytes') return (row) => fromByteArray(row[column] as Uint8Array)
  const indexesById = new Map<SqlValue, number>(ids[encoding].map((id, index) => [id, index]))
  return (row) => indexesById.get(row[column]) ?? null
}

/** Returns a JSON array that has one array of column values for each row. */
export function encodeChunk(
  table: ContentTable,
  rows: readonly SqlRow[],
  ids: ReferencedIds
): string {
  const encoders = listColumns(table).map(([column, encoding]) =>
    createEncoder(column, encoding, ids)
  )
  return JSON.stringify(rows.map((row) => encoders.map((encodeValue) => encodeValue(row))))
}

function decodeValue(
  value: unknown,
  column: string,
  encoding: ColumnEncoding,
  ids: ReferencedIds
): SqlValue {
  if (value === null) return null
  if (typeof encoding === 'function') {
    if (encoding(value)) return value as SqlValue
  } else if (encoding === 'bytes') {
    if (typeof value === 'string') return toByteArray(value)
  } else if (typeof value === 'number' && value in ids[encoding]) {
    return ids[encoding][value]
  }
  throw new Error(`column ${column} has an invalid value of type ${typeof value}`)
}

function mapRows<Row>(
  table: ContentTable,
  chunk: string,
  convertValues: (values: unknown[]) => Row
): Row[] {
  const columnCount = listColumns(table).length
  try {
    return (JSON.parse(chunk) as unknown[]).map((values) => {
      if (!Array.isArray(values) || values.length !== columnCount) {
        throw new Error(`A row is not an array of ${columnCount} values`)
      }
      return convertValues(values)
    })
  } catch (error) {
    throw createDamageError(`Invalid chunk of table ${table}: ${getErrorMessage(error)}`)
  }
}

/** Returns `chunk` without the values of `omittedColumns`. */
export function omitColumns(
  table: ContentTable,
  chunk: string,
  omittedColumns: readonly string[]
): string {
  const isKept = listColumns(table).map(([column]) => !omittedColumns.includes(column))
  return JSON.stringify(
    mapRows(table, chunk, (values) => values.filter((_, index) => isKept[index]))
  )
}

/** Checks the structure, the ranges and the references. SQLite checks its own constraints on insertion. */
export function decodeChunk(table: ContentTable, chunk: string, ids: ReferencedIds): SqlRow[] {
  const columns = listColumns(table)
  return mapRows(table, chunk, (values) => {
    const row: SqlRow = {}
    columns.forEach(
      (column, index) => (row[column[0]] = decodeValue(values[index], column[0], column[1], ids))
    )
    return row
  })
}
