import { sql } from 'kysely'
import type { Database } from '@/database/openDatabase'
import type { SearchMatch } from '../types'

export interface TextMatch extends Omit<SearchMatch, 'note' | 'page' | 'recordingNumber'> {
  noteId: number
  pageId: number | null
}

interface LocationRow extends Omit<SearchMatch['note'], 'id'> {
  matchIndex: number
  pageId: number
  pageIndex: number
  recordingNumber: number | null
}

/** Adds each match's note and page. A spoken word belongs to the page that was open at its time. */
export async function locateMatches(
  { query }: Database,
  matches: readonly TextMatch[]
): Promise<SearchMatch[]> {
  const positions = matches.map(({ noteId, pageId, audioPosition }) => ({
    noteId,
    pageId,
    ...audioPosition,
  }))
  const { rows } = await sql<LocationRow>`
    SELECT position.key AS matchIndex, notes.title, notes.modified_at AS modifiedAt,
      notebooks.title AS notebookTitle, pages.id AS pageId, pages.page_index AS pageIndex,
      (
        SELECT sum(recordings.id <= position.value ->> 'recordingId')
        FROM recordings WHERE recordings.note_id = notes.id HAVING count(*) > 1
      ) AS recordingNumber
    FROM json_each(${JSON.stringify(positions)}) AS position
    JOIN notes ON notes.id = position.value ->> 'noteId'
    JOIN notebooks ON notebooks.id = notes.notebook_id
    JOIN pages ON pages.id = coalesce(
      position.value ->> 'pageId',
      (
        SELECT page_id FROM page_change_events AS event
        WHERE recording_id = position.value ->> 'recordingId'
          AND audio_offset_ms <= position.value ->> 'audioOffsetMs'
        ORDER BY audio_offset_ms DESC, event.id DESC LIMIT 1
      ),
      (SELECT id FROM pages WHERE note_id = notes.id AND page_index = 0)
    )
    ORDER BY matchIndex
  `.execute(query)
  return rows.map(({ matchIndex, pageId, pageIndex, recordingNumber, ...note }) => {
    const { entryKey, source, noteId, audioPosition, snippet } = matches[matchIndex]
    const page = source === 'title' ? null : { id: pageId, number: pageIndex + 1 }
    return {
      entryKey,
      source,
      note: { id: noteId, ...note },
      page,
      audioPosition,
      recordingNumber,
      snippet,
    }
  })
}
