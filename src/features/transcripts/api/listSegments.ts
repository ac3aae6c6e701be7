import { sql } from 'kysely'
import type { Runtime } from '@/runtime/Runtime'
import type { TranscriptSegment, TranscriptWord } from '../types'

/** One value for each segment: converting result rows costs more than parsing JSON. */
const SERIALIZED_WORDS = sql<string>`json_group_array(json_object(
  'id', id, 'text', text, 'recognizedText', recognized_text,
  'startMs', start_ms, 'endMs', end_ms, 'segmentIndex', segment_index
) ORDER BY id)`

/** Returns the existing segments among the `segmentCount` that start at `firstSegmentIndex`. */
export async function listSegments(
  { database }: Runtime,
  recordingId: number,
  firstSegmentIndex: number,
  segmentCount: number
): Promise<TranscriptSegment[]> {
  const rows = await database.query
    .selectFrom('transcript_words')
    .select(SERIALIZED_WORDS.as('words'))
    .where('recording_id', '=', recordingId)
    .where('segment_index', '>=', firstSegmentIndex)
    .where('segment_index', '<', firstSegmentIndex + segmentCount)
    .groupBy('segment_index')
    .orderBy('segment_index')
    .execute()
  return rows.map((row) => {
    const words: TranscriptWord[] = JSON.parse(row.words)
    const [{ segmentIndex, startMs }] = words
    return { recordingId, segmentIndex, startMs, endMs: words[words.length - 1].endMs, words }
  })
}
