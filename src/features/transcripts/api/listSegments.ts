import type { Runtime } from '@/runtime/Runtime'
import { splitIntoGroups } from '@/utils/splitIntoGroups'
import type { TranscriptSegment } from '../types'

/** Returns the existing segments among the `segmentCount` that start at `firstSegmentIndex`. */
export async function listSegments(
  { database }: Runtime,
  recordingId: number,
  firstSegmentIndex: number,
  segmentCount: number
): Promise<TranscriptSegment[]> {
  const rows = await database.query
    .selectFrom('transcript_words')
    .select([
      'id',
      'text',
      'recognized_text as recognizedText',
      'start_ms as startMs',
      'end_ms as endMs',
      'segment_index as segmentIndex',
    ])
    .where('recording_id', '=', recordingId)
    .where('segment_index', '>=', firstSegmentIndex)
    .where('segment_index', '<', firstSegmentIndex + segmentCount)
    .orderBy('segment_index')
    .orderBy('id')
    .execute()
  return splitIntoGroups(rows, ([first], word) => word.segmentIndex !== first.segmentIndex).map(
    (words) => ({
      recordingId,
      segmentIndex: words[0].segmentIndex,
      startMs: words[0].startMs,
      endMs: words[words.length - 1].endMs,
      words,
    })
  )
}
