import { expect, test } from 'vitest'
import { createStatement } from '@/database/statements'
import { createPopulatedNote } from '../../../../test/fixtures/createPopulatedNote'
import { createTestRuntime } from '../../../../test/support/createTestRuntime'
import { readNoteContent } from '../api/readNoteContent'
import { decodeChunk } from './chunkCodec'
import { NOTE_COLUMNS } from './manifest'
import { CONTENT_TABLES, TABLE_FORMATS } from './tableFormats'

/** A restore assigns these. */
const LOCAL_COLUMNS = ['id', 'note_id', 'notebook_id', 'page_index', 'revision', 'title_rank']

const OUT_OF_RANGE_VALUES = {
  pages: { width: 1e300, height: 1e-300, margin_width: 1e12, pdf_page_number: 0 },
  recordings: {
    started_at: 9e15,
    duration_ms: -1,
    failure_reason: 'constructor',
    language: '../en',
    transcript_failure_reason: 'unknown',
    transcript_checkpoint: '{"nextStartMs":0}',
  },
  strokes: { color: 'red', width: 1e6, audio_offset_ms: -1, z_order: 2 ** 53, max_x: 1e15 },
  image_items: { x: 1e300, w: -1, audio_offset_ms: 1e12 },
  transcript_words: { start_ms: -1, end_ms: 1e12, segment_index: 2 ** 18, text: 5 },
}

test('a backup has every column of the schema', async () => {
  const { services } = await createTestRuntime()
  for (const table of ['notes', ...CONTENT_TABLES]) {
    const rows = await services.sqlDatabase.executeStatement(
      createStatement('SELECT name FROM pragma_table_info(?)', [table])
    )
    const expectedColumns = rows
      .map((row) => row.name)
      .filter((name) => !LOCAL_COLUMNS.includes(name))
    const columns = table === 'notes' ? NOTE_COLUMNS : Object.keys(TABLE_FORMATS[table])
    expect(new Set(columns), table).toEqual(new Set(expectedColumns))
  }
})

test('a chunk with a well-formed value that the app cannot have written is refused', async () => {
  const { runtime } = await createTestRuntime()
  const { chunks } = await readNoteContent(runtime.database, await createPopulatedNote(runtime))
  const ids = { assets: [1, 2, 3], pages: [1, 2, 3], recordings: [1] }
  for (const [table, values] of Object.entries(OUT_OF_RANGE_VALUES)) {
    const chunk = await chunks.find((candidate) => candidate.table === table).readChunk()
    for (const [column, value] of Object.entries(values)) {
      const [row] = JSON.parse(chunk)
      row[Object.keys(TABLE_FORMATS[table]).indexOf(column)] = value
      expect(() => decodeChunk(table, JSON.stringify([row]), ids)).toThrow(`column ${column} `)
    }
  }
})
