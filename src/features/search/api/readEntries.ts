import { sql } from 'kysely'
import type { Database } from '@/database/openDatabase'
import { ENTRY_KEY_BIT_COUNT } from '@/database/search/entryIds'
import { getWordSeparator } from '@/utils/joinWords'
import type { SearchMatch } from '../types'

/** The text behind a search entry. */
export interface EntryContent {
  entryKey: number
  source: SearchMatch['source']
  noteId: number
  pageId: number | null
  recordingId: number | null
  text: string
  /** The offset at which the previous transcript segment ends. */
  contentStart: number
  /** The audio offset of the text from each `start`. */
  timings: { start: number; audioOffsetMs: number }[]
}

interface EntryRow extends Omit<EntryContent, 'contentStart' | 'timings'> {
  labelOffsetMs: number | null
  /** JSON array of `WordRow`. */
  words: string
}

type WordRow = [text: string, startMs: number, isInPreviousSegment: 0 | 1]

function convertRow({ labelOffsetMs, words, ...row }: EntryRow): EntryContent {
  const timings = labelOffsetMs === null ? [] : [{ start: 0, audioOffsetMs: labelOffsetMs }]
  const entry = { ...row, contentStart: 0, timings }
  for (const [word, audioOffsetMs, isInPreviousSegment] of JSON.parse(words) as WordRow[]) {
    entry.text += getWordSeparator(entry.text, word)
    timings.push({ start: entry.text.length, audioOffsetMs })
    entry.text += word
    if (isInPreviousSegment) entry.contentStart = entry.text.length
  }
  return entry
}

/** Returns the entries that still exist, in ascending order. */
export async function readEntries(
  { query }: Database,
  groupId: number,
  entryKeys: readonly number[],
  includesPreviousSegment: boolean
): Promise<EntryContent[]> {
  const { rows } = await sql<EntryRow>`
    SELECT entry_key.value AS entryKey,
      CASE
        WHEN entry.note_id NOTNULL THEN 'title'
        WHEN entry.label_id NOTNULL THEN 'label'
        WHEN entry.page_id NOTNULL THEN 'slide'
        ELSE 'transcript'
      END AS source,
      coalesce(entry.note_id, ${groupId}) AS noteId,
      coalesce(entry.page_id, label.page_id) AS pageId,
      coalesce(entry.recording_id, label.recording_id) AS recordingId,
      coalesce(notes.title, label.text, pages.pdf_text, '') AS text,
      label.audio_offset_ms AS labelOffsetMs,
      (
        SELECT json_group_array(
          json_array(word.text, word.start_ms, word.segment_index < entry.segment_index) ORDER BY word.id
        )
        FROM transcript_words AS word
        WHERE word.recording_id = entry.recording_id AND word.segment_index
          BETWEEN entry.segment_index - ${includesPreviousSegment ? 1 : 0} AND entry.segment_index
      ) AS words
    FROM json_each(${JSON.stringify(entryKeys)}) AS entry_key
    JOIN search_entries AS entry
      ON entry.id = ${groupId} << ${sql.lit(ENTRY_KEY_BIT_COUNT)} | entry_key.value
    LEFT JOIN notes ON notes.id = entry.note_id
    LEFT JOIN idea_labels AS label ON label.id = entry.label_id
    LEFT JOIN pages ON pages.id = entry.page_id
    ORDER BY entryKey
  `.execute(query)
  return rows.map(convertRow)
}
