/** Local to one library, or changed by finalization, transcription and indexing in the background. */
const IGNORED_COLUMN =
  /^(id|note_id|revision|pdf_text|transcript_.*|state|failure_reason|needs_finalization|duration_ms)$/

/** Returns every other column of a note's content, with each reference replaced by a uuid or a file's content. */
export async function dumpNote({ selectRows, fileStore }, noteId: number) {
  const isOnPage = 'page_id IN (SELECT id FROM pages WHERE note_id = ?)'
  const conditions = {
    pages: 'note_id = ?',
    recordings: 'note_id = ?',
    strokes: isOnPage,
    image_items: isOnPage,
    idea_labels: isOnPage,
    transcript_words:
      'recognized_text NOT NULL AND recording_id IN (SELECT id FROM recordings WHERE note_id = ?)',
  }
  const uuids = new Map()
  const lines = []

  async function readAsset(assetId) {
    const [asset] = await selectRows('SELECT file_path FROM assets WHERE id = ?', assetId)
    return Buffer.from(await fileStore.readBytes(asset.file_path)).toString('base64')
  }

  for (const [table, condition] of Object.entries(conditions)) {
    for (const row of await selectRows(`SELECT * FROM ${table} WHERE ${condition}`, noteId)) {
      uuids.set(`${table.slice(0, -1)}_id ${row.id}`, row.uuid)
      const cells = []
      for (const [column, value] of Object.entries(row)) {
        if (value === null || IGNORED_COLUMN.test(column)) continue
        const reference = column.endsWith('asset_id')
          ? await readAsset(value)
          : uuids.get(`${column} ${value}`)
        cells.push(`${column}=${reference ?? value}`)
      }
      lines.push(`${table} ${cells.join(' ')}`)
    }
  }
  return lines.sort().join('\n')
}
