import { splitIntoChunks } from '@/utils/splitIntoChunks'
import { createStatement, type Statement } from '../statements'
import {
  ENTRY_KEY_BIT_COUNT,
  getLabelEntryKey,
  getPageEntryKey,
  getSegmentEntryKey,
  SEGMENT_OVERLAP_TOKEN_COUNT,
} from './entryIds'
import { listTokenValues } from './tokenizeText'

/*
 * Each builder inserts or replaces entries. Its statements belong in the batch that writes the
 * source row, after that row, and do nothing if the row is missing. Deleting the row deletes them.
 */

const MAX_STATEMENT_SEGMENT_COUNT = 500

export interface IndexedSegment {
  segmentIndex: number
  words: readonly { text: string }[]
}

export function buildTitleIndexStatements(noteId: number, title: string): Statement[] {
  return [
    createStatement('DELETE FROM search_entries WHERE note_id = ?', [noteId]),
    createStatement(
      'INSERT INTO search_entries (id, note_id, tokens) SELECT id, id, ? FROM notes WHERE id = ?',
      [listTokenValues(title).join(' '), noteId]
    ),
  ]
}

export function buildLabelIndexStatements(labelId: number, text: string): Statement[] {
  return [
    createStatement('DELETE FROM search_entries WHERE label_id = ?', [labelId]),
    createStatement(
      `INSERT INTO search_entries (id, label_id, tokens)
       SELECT note_id << ${ENTRY_KEY_BIT_COUNT} | ?, idea_labels.id, ?
       FROM idea_labels JOIN pages ON pages.id = page_id WHERE idea_labels.id = ?`,
      [getLabelEntryKey(labelId), listTokenValues(text).join(' '), labelId]
    ),
  ]
}

export function buildPageIndexStatements(pageId: number, pdfText: string): Statement[] {
  return [
    createStatement('DELETE FROM search_entries WHERE page_id = ?', [pageId]),
    createStatement(
      `INSERT INTO search_entries (id, page_id, tokens)
       SELECT note_id << ${ENTRY_KEY_BIT_COUNT} | ?, id, ? FROM pages WHERE id = ?`,
      [getPageEntryKey(pageId), listTokenValues(pdfText).join(' '), pageId]
    ),
  ]
}

export function buildSegmentIndexStatements(
  recordingId: number,
  segments: readonly IndexedSegment[]
): Statement[] {
  const entryId = `note_id << ${ENTRY_KEY_BIT_COUNT} | (segment.value ->> 0)`
  const source = 'FROM recordings, json_each(?) AS segment WHERE recordings.id = ?'
  // FTS5 writes one index segment for each statement, so a statement takes many rows.
  return splitIntoChunks(segments, MAX_STATEMENT_SEGMENT_COUNT).flatMap((chunk) => {
    const rows = chunk.map(({ segmentIndex, words }) => {
      const tokens = listTokenValues(words.map((word) => word.text).join(' '))
      return [
        getSegmentEntryKey(recordingId, segmentIndex),
        segmentIndex,
        tokens.join(' '),
        tokens.slice(-SEGMENT_OVERLAP_TOKEN_COUNT).join(' '),
      ]
    })
    const parameters = [JSON.stringify(rows), recordingId]
    return [
      createStatement(
        `DELETE FROM search_entries WHERE id IN (SELECT ${entryId} ${source})`,
        parameters
      ),
      createStatement(
        `INSERT INTO search_entries (id, recording_id, segment_index, tokens, overlap_tokens)
         SELECT ${entryId}, recordings.id, segment.value ->> 1, segment.value ->> 2, segment.value ->> 3
         ${source}`,
        parameters
      ),
    ]
  })
}

/** For a batch that deletes a recording's words and keeps the recording. */
export function buildTranscriptIndexDeletion(recordingId: number): Statement {
  return createStatement('DELETE FROM search_entries WHERE recording_id = ?', [recordingId])
}
