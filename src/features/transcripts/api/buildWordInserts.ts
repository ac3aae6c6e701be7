import type { Database } from '@/database/openDatabase'
import { buildSegmentIndexStatements } from '@/database/search/indexStatements'
import { buildInsertStatements, type Statement } from '@/database/statements'
import { splitIntoGroups } from '@/utils/splitIntoGroups'
import { createUuidBytes } from '@/utils/uuid'
import type { SegmentedWord } from '../types'

/** Inserts `words`, which are whole segments in time order, and their search entries. */
export function buildWordInserts(
  database: Database,
  recordingId: number,
  words: readonly SegmentedWord[]
): Statement[] {
  const rows = words.map((word) => ({
    id: database.allocateId('transcript_words'),
    uuid: createUuidBytes(),
    recording_id: recordingId,
    text: word.text,
    start_ms: word.startMs,
    end_ms: word.endMs,
    segment_index: word.segmentIndex,
  }))
  const segments = splitIntoGroups(
    words,
    ([first], word) => word.segmentIndex !== first.segmentIndex
  ).map((group) => ({ segmentIndex: group[0].segmentIndex, words: group }))
  return [
    ...buildInsertStatements('transcript_words', rows),
    ...buildSegmentIndexStatements(recordingId, segments),
  ]
}
