import { splitIntoGroups } from '@/utils/splitIntoGroups'
import type { SegmentedWord, TimedWord } from '../types'
import { isClauseEnd, isSentenceEnd } from '../utils/punctuation'

const SEGMENT_PAUSE_MS = 1500
const CLAUSE_PAUSE_MS = 300
const MIN_SENTENCE_WORD_COUNT = 6
const MIN_CLAUSE_WORD_COUNT = 20
export const MAX_SEGMENT_WORD_COUNT = 32

/** The longer `segment` is, the weaker the boundary that ends it. */
function isSegmentComplete(segment: readonly TimedWord[], nextWord: TimedWord): boolean {
  const lastWord = segment[segment.length - 1]
  const pauseMs = nextWord.startMs - lastWord.endMs
  return (
    pauseMs >= SEGMENT_PAUSE_MS ||
    (segment.length >= MIN_SENTENCE_WORD_COUNT && isSentenceEnd(lastWord.text)) ||
    (segment.length >= MIN_CLAUSE_WORD_COUNT &&
      (pauseMs >= CLAUSE_PAUSE_MS || isClauseEnd(lastWord.text))) ||
    segment.length >= MAX_SEGMENT_WORD_COUNT
  )
}

/** Appending to `words` can change only the last segment. */
export function splitIntoSegments(words: readonly TimedWord[]): TimedWord[][] {
  return splitIntoGroups(words, isSegmentComplete)
}

export function assignSegmentIndexes(
  segments: readonly TimedWord[][],
  firstSegmentIndex: number
): SegmentedWord[] {
  return segments.flatMap((segment, index) =>
    segment.map((word) => ({ ...word, segmentIndex: firstSegmentIndex + index }))
  )
}
