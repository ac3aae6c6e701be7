import { createStatement, type Statement } from '@/database/statements'
import type { Tables } from '@/database/tables/Tables'

// A deleted page's rows wait for an undo in temporary tables, which exist only in the connection's
// memory. Copying them inside the deleting batch includes the rows of writes that were still queued,
// and keeps a dense page's strokes out of JavaScript.

/** `pages`, then every table that its deletion cascades to, in foreign key order. */
const PAGE_ID_COLUMNS = Object.entries({
  pages: 'id',
  strokes: 'page_id',
  image_items: 'page_id',
  idea_labels: 'page_id',
  page_change_events: 'page_id',
} satisfies { [Table in keyof Tables]?: keyof Tables[Table] })

const HAS_DELETED_RECORDING =
  'recording_id IS NOT NULL AND recording_id NOT IN (SELECT id FROM recordings)'

/** Applies the foreign key actions of recordings that were deleted after the page. */
const RECORDING_ACTIONS = [
  `UPDATE deleted_strokes SET recording_id = NULL WHERE ${HAS_DELETED_RECORDING}`,
  `UPDATE deleted_image_items SET recording_id = NULL WHERE ${HAS_DELETED_RECORDING}`,
  `DELETE FROM deleted_idea_labels WHERE ${HAS_DELETED_RECORDING}`,
  `DELETE FROM deleted_page_change_events WHERE ${HAS_DELETED_RECORDING}`,
]

const TABLE_CREATIONS = PAGE_ID_COLUMNS.map(([table]) =>
  createStatement(
    `CREATE TEMP TABLE IF NOT EXISTS deleted_${table} AS SELECT * FROM ${table} WHERE 0`
  )
)

function buildForEachTable(
  pageIds: readonly number[],
  buildSql: (table: string) => string
): Statement[] {
  return PAGE_ID_COLUMNS.map(([table, column]) =>
    createStatement(`${buildSql(table)} WHERE ${column} IN (${pageIds.join()})`)
  )
}

export function buildPageDeletion(pageIds: readonly number[]): Statement[] {
  if (pageIds.length === 0) return []
  return [
    ...TABLE_CREATIONS,
    ...buildForEachTable(pageIds, (table) => `INSERT INTO deleted_${table} SELECT * FROM ${table}`),
    createStatement(`DELETE FROM pages WHERE id IN (${pageIds.join()})`),
  ]
}

/** Reverses `buildPageDeletion`. The pages return with the indexes that they had. */
export function buildPageRestoration(pageIds: readonly number[]): Statement[] {
  if (pageIds.length === 0) return []
  return [
    ...RECORDING_ACTIONS.map((sql) => createStatement(sql)),
    ...buildForEachTable(pageIds, (table) => `INSERT INTO ${table} SELECT * FROM deleted_${table}`),
    ...buildDeletedPageRelease(pageIds),
  ]
}

/** Frees the rows that `buildPageDeletion` has retained. */
export function buildDeletedPageRelease(pageIds: readonly number[]): Statement[] {
  if (pageIds.length === 0) return []
  return buildForEachTable(pageIds, (table) => `DELETE FROM deleted_${table}`)
}
