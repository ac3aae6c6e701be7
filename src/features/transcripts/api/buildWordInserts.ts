import type { Database } from '@/database/openDatabase'
import { buildInsertStatements, type Statement } from '@/database/statements'
import { createUuidBytes } from '@/utils/uuid'
import type { SegmentedWord } from '../types'

/** `words` consists of whole segments, in time order. */
export function buildWordInserts(
  database: Database,
  recordingId: number,
  words: readonly SegmentedWord[]
): Statement[] {
  return buildInsertStatements(
    'transcript_words',
    words.map((word) => ({
      id: database.allocateId('transcript_words'),
      uuid: createUuidBytes(),
      recording_id: recordingId,
      text: word.text,
      start_ms: word.startMs,
      end_ms: word.endMs,
      segment_index: word.segmentIndex,
    }))
  )
}
