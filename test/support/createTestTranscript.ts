import { buildWordInserts } from '@/features/transcripts/api/buildWordInserts'
import {
  assignSegmentIndexes,
  splitIntoSegments,
} from '@/features/transcripts/transcriber/splitIntoSegments'
import type { TimedWord } from '@/features/transcripts/types'
import type { Runtime } from '@/runtime/Runtime'

/** Splits `text` at spaces. Word `n` starts at `startMs + n * intervalMs`. */
export function createTimedWords(text: string, { startMs = 0, intervalMs = 400 } = {}) {
  return text.split(' ').map((word, index) => ({
    text: word,
    startMs: startMs + index * intervalMs,
    endMs: startMs + (index + 1) * intervalMs,
  }))
}

/**
 * Stores a finished, indexed transcript and returns its words. `content` is text for
 * `createTimedWords`, words that the app's own rules segment, or a list of segments.
 */
export async function createTestTranscript(
  { database }: Runtime,
  recordingId: number,
  content: string | TimedWord[] | TimedWord[][]
) {
  const items = typeof content === 'string' ? createTimedWords(content) : content
  const segments = items.every((item) => Array.isArray(item)) ? items : splitIntoSegments(items)
  const words = assignSegmentIndexes(segments, 0)
  await database.commitBatch(
    [
      ...buildWordInserts(database, recordingId, words),
      database.query
        .updateTable('recordings')
        .set({ transcript_state: 'done' })
        .where('id', '=', recordingId),
    ],
    { topics: ['transcripts', 'recordings', 'search'] }
  )
  return words
}
