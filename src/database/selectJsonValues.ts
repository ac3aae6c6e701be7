import { sql, type RawBuilder } from 'kysely'

/** An operand for `IN` that binds one parameter, so `values` can exceed SQLite's parameter limit. */
export function selectJsonValues(values: readonly number[]): RawBuilder<number> {
  return sql`(SELECT value FROM json_each(${JSON.stringify(values)}))`
}

/** `selectJsonValues` for SQL text. Its one parameter is a JSON array. */
export const JSON_VALUES_SQL = '(SELECT value FROM json_each(?))'
