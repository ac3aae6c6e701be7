import type { TimedWord } from '../types'
import { getComparisonKey } from '../utils/punctuation'

export const WORD_MATCH_TOLERANCE_MS = 300

/** Whether two recognition results describe the same spoken word. */
export function isSameWord(first: TimedWord, second: TimedWord): boolean {
  return (
    Math.abs(first.startMs - second.startMs) <= WORD_MATCH_TOLERANCE_MS &&
    getComparisonKey(first.text) === getComparisonKey(second.text)
  )
}

export function getWordMidpointMs(word: TimedWord): number {
  return (word.startMs + word.endMs) / 2
}

/** Keeps the order of `words`, and raises any time that would make `startMs` decrease. */
export function enforceTimeOrder(words: readonly TimedWord[]): TimedWord[] {
  let startMs = 0
  return words.map((word) => {
    startMs = Math.max(startMs, word.startMs)
    return { text: word.text, startMs, endMs: Math.max(startMs, word.endMs) }
  })
}
