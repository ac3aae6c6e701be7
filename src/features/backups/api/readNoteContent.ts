import { sql, type RawBuilder, type Selectable } from 'kysely'
import type { Database } from '@/database/openDatabase'
import type { Tables } from '@/database/tables/Tables'
import type { SqlRow } from '@/services/SqlDatabase'
import { splitIntoChunks } from '@/utils/splitIntoChunks'
import { encodeChunk, type ReferencedIds } from '../format/chunkCodec'
import {
  CHUNK_ROW_COUNT,
  CONTENT_TABLES,
  TABLE_FORMATS,
  type ContentTable,
} from '../format/tableFormats'

export interface NoteContent {
  assets: Selectable<Tables['assets']>[]
  /** Each chunk is read on demand, so that only one is in memory. */
  chunks: { table: ContentTable; readChunk: () => Promise<string> }[]
}

function buildNoteCondition(table: ContentTable, noteId: number): RawBuilder<unknown> {
  const columns = TABLE_FORMATS[table]
  if ('page_id' in columns) return sql`page_id IN (SELECT id FROM pages WHERE note_id = ${noteId})`
  if ('recording_id' in columns)
    return sql`recording_id IN (SELECT id FROM recordings WHERE note_id = ${noteId})`
  return sql`note_id = ${noteId}`
}

async function listRowIds(
  { query }: Database,
  noteId: number
): Promise<Record<ContentTable, number[]>> {
  const idLists = CONTENT_TABLES.map(
    (table) => sql`${table}, (
      SELECT json_group_array(id ORDER BY ${sql.ref(table === 'pages' ? 'page_index' : 'id')})
      FROM ${sql.table(table)} WHERE ${buildNoteCondition(table, noteId)})`
  )
  const { rows } = await sql<{
    ids: string
  }>`SELECT json_object(${sql.join(idLists)}) AS ids`.execute(query)
  return JSON.parse(rows[0].ids)
}

/** Returns the note in a form that does not depend on row ids. Use it inside `readSnapshot`. */
export async function readNoteContent(database: Database, noteId: number): Promise<NoteContent> {
  const rowIds = await listRowIds(database, noteId)
  const { rows: assets } = await sql<NoteContent['assets'][number]>`
    SELECT * FROM assets WHERE id IN (
      SELECT pdf_asset_id FROM pages WHERE note_id = ${noteId}
      UNION SELECT asset_id FROM recordings WHERE note_id = ${noteId}
      UNION SELECT asset_id FROM image_items WHERE ${buildNoteCondition('image_items', noteId)})
    ORDER BY id`.execute(database.query)
  const referencedIds: ReferencedIds = { ...rowIds, assets: assets.map((asset) => asset.id) }

  async function readChunk(table: ContentTable, ids: readonly number[]): Promise<string> {
    const { rows } = await sql<SqlRow>`
      SELECT content.* FROM json_each(${JSON.stringify(ids)}) AS list
      CROSS JOIN ${sql.table(table)} AS content ON content.id = list.value
      ORDER BY list.key`.execute(database.query)
    return encodeChunk(table, rows, referencedIds)
  }

  return {
    assets,
    chunks: CONTENT_TABLES.flatMap((table) =>
      splitIntoChunks(rowIds[table], CHUNK_ROW_COUNT).map((ids) => ({
        table,
        readChunk: () => readChunk(table, ids),
      }))
    ),
  }
}
