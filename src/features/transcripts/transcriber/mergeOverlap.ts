import type { TimedWord } from '../types'
import { enforceTimeOrder, getWordMidpointMs, isSameWord } from './wordTiming'

/** The pair nearest to `midpointMs`. Counting the time difference pairs a repeated word with its own occurrence. */
function findSharedWord(
  earlierWords: readonly TimedWord[],
  laterWords: readonly TimedWord[],
  midpointMs: number
): { earlierIndex: number; laterIndex: number } | null {
  let sharedWord = null
  let minCost = Infinity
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

/** Each side also keeps the words past `midpointMs` that lie where the other side has none. */
function mergeAtMidpoint(
  earlierWords: readonly TimedWord[],
  laterWords: readonly TimedWord[],
  midpointMs: number
): TimedWord[] {
  const laterStartMs = laterWords.at(0)?.startMs ?? Infinity
  const head = earlierWords.filter(
    (word) => word.startMs < midpointMs || getWordMidpointMs(word) < laterStartMs
  )
  const headEndMs = head.at(-1)?.endMs ?? -Infinity
  return [...head, ...laterWords.filter((word) => getWordMidpointMs(word) > headEndMs)]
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
