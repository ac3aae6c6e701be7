import { createStatement } from '@/database/statements'

const TABLE_ORDERS = {
  notebooks: 'sort_order',
  notes: 'uuid',
  pages: 'uuid',
  recordings: 'id',
  strokes: 'id',
  image_items: 'id',
  idea_labels: 'id',
  page_change_events: 'id',
  transcript_words: 'id',
}
const LOCAL_COLUMNS = ['id', 'sort_order', 'title_rank', 'revision']

/** Returns every row and column, with each reference replaced by its row's uuid or its asset's content. */
export async function dumpLibrary({ sqlDatabase, fileStore }) {
  const selectRows = (sql) => sqlDatabase.executeStatement(createStatement(sql))
  const identities = new Map()
  for (const { id, kind, file_path, byte_size, created_at } of await selectRows(
    'SELECT * FROM assets'
  )) {
    const content = Buffer.from(await fileStore.readBytes(file_path)).toString('base64')
    identities.set(`assets ${id}`, [
      kind,
      file_path.split('.').at(-1),
      byte_size,
      created_at,
      content,
    ])
  }
  const dump = { assetCount: identities.size }
  for (const [table, order] of Object.entries(TABLE_ORDERS)) {
    dump[table] = await selectRows(`SELECT * FROM ${table} ORDER BY ${order}`)
    for (const row of dump[table]) {
      identities.set(`${table} ${row.id}`, row.uuid)
      for (const column of LOCAL_COLUMNS) delete row[column]
      for (const column of Object.keys(row).filter((name) => name.endsWith('_id'))) {
        row[column] = identities.get(`${column.split('_').at(-2)}s ${row[column]}`)
      }
    }
  }
  return dump
}
