import type { TimedWord } from '../types'
import {
  enforceTimeOrder,
  getWordMidpointMs,
  isSameWord,
  WORD_MATCH_TOLERANCE_MS,
} from './wordTiming'

/** A shared word farther from the midpoint would give most of the overlap to the edge of one chunk. */
const MAX_SHARED_WORD_DISTANCE_MS = 1500

/** The pair nearest to `midpointMs`. Counting the time difference pairs a repeated word with its own occurrence. */
function findSharedWord(
  earlierWords: readonly TimedWord[],
  laterWords: readonly TimedWord[],
  midpointMs: number
): { earlierIndex: number; laterIndex: number } | null {
  let sharedWord = null
  let minCost = MAX_SHARED_WORD_DISTANCE_MS
  for (let earlierIndex = 0; earlierIndex < earlierWords.length; earlierIndex++) {
    const earlierWord = earlierWords[earlierIndex]
    for (let laterIndex = 0; laterIndex < laterWords.length; laterIndex++) {
      const laterWord = laterWords[laterIndex]
      if (!isSameWord(earlierWord, laterWord)) continue
      const cost =
        Math.abs(earlierWord.startMs - midpointMs) +
        Math.abs(earlierWord.startMs - laterWord.startMs)
      if (cost >= minCost) continue
      minCost = cost
      sharedWord = { earlierIndex, laterIndex }
    }
  }
  return sharedWord
}

/**
 * Each side also keeps its words beyond `midpointMs` where the other side has none. The word at a
 * chunk's edge needs a margin, since it can be a fragment of one that the other side has whole.
 */
function mergeAtMidpoint(
  earlierWords: readonly TimedWord[],
  laterWords: readonly TimedWord[],
  midpointMs: number
): TimedWord[] {
  const laterStartMs = laterWords.at(0)?.startMs ?? Infinity
  const head = earlierWords.filter((word, index) => {
    const marginMs = index === earlierWords.length - 1 ? WORD_MATCH_TOLERANCE_MS : 0
    return word.startMs < midpointMs || getWordMidpointMs(word) < laterStartMs - marginMs
  })
  const headEndMs = head.at(-1)?.endMs ?? -Infinity
  const tail = laterWords.filter((word, index) => {
    const marginMs = index === 0 && word.startMs < midpointMs ? WORD_MATCH_TOLERANCE_MS : 0
    return getWordMidpointMs(word) > headEndMs + marginMs
  })
  return [...head, ...tail]
}

/**
 * Joins the words of two consecutive chunks, whose overlap is centred on `midpointMs`. A recognizer
 * is least reliable at the edges of its input, so each chunk supplies its own side of the overlap.
 */
export function mergeOverlap(
  earlierWords: readonly TimedWord[],
  laterWords: readonly TimedWord[],
  midpointMs: number
): TimedWord[] {
  const sharedWord = findSharedWord(earlierWords, laterWords, midpointMs)
  return enforceTimeOrder(
    sharedWord
      ? [
          ...earlierWords.slice(0, sharedWord.earlierIndex + 1),
          ...laterWords.slice(sharedWord.laterIndex + 1),
        ]
      : mergeAtMidpoint(earlierWords, laterWords, midpointMs)
  )
}
