import { createStatement, type Statement } from '@/database/statements'

// A deleted page's rows wait for an undo in temporary tables, which exist only in the connection's
// memory. Copying them inside the deleting batch includes the rows of writes that were still queued,
// and keeps a dense page's strokes out of JavaScript.

/** `pages`, then every table that its deletion cascades to, in foreign key order. */
export const PAGE_TABLES = [
  'pages',
  'strokes',
  'image_items',
  'idea_labels',
  'page_change_events',
  'search_entries',
] as const

type PageTable = (typeof PAGE_TABLES)[number]

const HAS_DELETED_RECORDING =
  'recording_id IS NOT NULL AND recording_id NOT IN (SELECT id FROM recordings)'

/** Applies the foreign key actions of recordings that were deleted after the page. */
const RECORDING_ACTIONS = [
  `UPDATE deleted_strokes SET recording_id = NULL WHERE ${HAS_DELETED_RECORDING}`,
  `UPDATE deleted_image_items SET recording_id = NULL WHERE ${HAS_DELETED_RECORDING}`,
  `DELETE FROM deleted_idea_labels WHERE ${HAS_DELETED_RECORDING}`,
  `DELETE FROM deleted_page_change_events WHERE ${HAS_DELETED_RECORDING}`,
  `DELETE FROM deleted_search_entries
   WHERE label_id IS NOT NULL AND label_id NOT IN (SELECT id FROM deleted_idea_labels)`,
]

/** The FROM and WHERE clauses for the rows of `pageIds` in `table`, or in its temporary copy. */
function buildRowSource(
  prefix: '' | 'deleted_',
  table: PageTable,
  pageIds: readonly number[]
): string {
  const condition = `${table === 'pages' ? 'id' : 'page_id'} IN (${pageIds.join()})`
  const source = `FROM ${prefix}${table} WHERE ${condition}`
  return table === 'search_entries'
    ? `${source} OR label_id IN (SELECT id ${buildRowSource(prefix, 'idea_labels', pageIds)})`
    : source
}

export function buildPageDeletion(pageIds: readonly number[]): Statement[] {
  if (pageIds.length === 0) return []
  return [
    ...PAGE_TABLES.flatMap((table) => [
      `CREATE TEMP TABLE IF NOT EXISTS deleted_${table} AS SELECT * FROM ${table} WHERE false`,
      `INSERT INTO deleted_${table} SELECT * ${buildRowSource('', table, pageIds)}`,
    ]),
    `DELETE ${buildRowSource('', 'pages', pageIds)}`,
  ].map((sql) => createStatement(sql))
}

/** Reverses `buildPageDeletion`. The pages return with the indexes that they had. */
export function buildPageRestoration(pageIds: readonly number[]): Statement[] {
  if (pageIds.length === 0) return []
  const insertions = PAGE_TABLES.map(
    (table) => `INSERT INTO ${table} SELECT * ${buildRowSource('deleted_', table, pageIds)}`
  )
  return [
    ...[...RECORDING_ACTIONS, ...insertions].map((sql) => createStatement(sql)),
    ...buildDeletedPageRelease(pageIds),
  ]
}

/** Frees the rows that `buildPageDeletion` has retained. */
export function buildDeletedPageRelease(pageIds: readonly number[]): Statement[] {
  if (pageIds.length === 0) return []
  return PAGE_TABLES.map((table) =>
    createStatement(`DELETE ${buildRowSource('deleted_', table, pageIds)}`)
  ).reverse()
}
