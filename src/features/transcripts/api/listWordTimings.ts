import type { Runtime } from '@/runtime/Runtime'
import type { TranscriptWord } from '../types'

export type WordTiming = Pick<TranscriptWord, 'id' | 'startMs' | 'endMs' | 'segmentIndex'>

/** Returns up to `wordCount` words, from the last one that starts at or before `positionMs`. */
export function listWordTimings(
  { database: { query } }: Runtime,
  recordingId: number,
  positionMs: number,
  wordCount: number
): Promise<WordTiming[]> {
  const words = query.selectFrom('transcript_words').where('recording_id', '=', recordingId)
  const firstStartMs = words
    .select(({ fn, lit }) => fn.coalesce(fn.max('start_ms'), lit(0)).as('start_ms'))
    .where('start_ms', '<=', positionMs)
  return words
    .select(['id', 'start_ms as startMs', 'end_ms as endMs', 'segment_index as segmentIndex'])
    .where('start_ms', '>=', firstStartMs)
    .orderBy('start_ms')
    .orderBy('id')
    .limit(wordCount)
    .execute()
}
