import type { RecognizedWord } from '@/services/SpeechRecognizer'
import type { TimedWord } from '../types'
import { isClosingPunctuation } from '../utils/punctuation'

/** Without `endMs`, a word lasts until the next one, at most this long, so that pauses stay detectable. */
const MAX_DERIVED_WORD_DURATION_MS = 700
const ESTIMATED_WORD_DURATION_MS = 350
/** No speech is this fast. iOS partial results advance 11 ms a word; Android reports 0 without word timing. */
const MIN_PLAUSIBLE_WORD_INTERVAL_MS = 20
/** A word, with the marks that French sets off by a space. */
const WORD_PATTERN = /(?:«\s+)?\S+(?:\s+[?!:;»][?!:;».,]*(?=\s|$))*/g

export function hasPlaceholderTimings(utterance: readonly RecognizedWord[]): boolean {
  const intervalCount = utterance.length - 1
  return (
    intervalCount > 0 &&
    utterance[intervalCount].startMs < intervalCount * MIN_PLAUSIBLE_WORD_INTERVAL_MS
  )
}

/** Shares the entry's duration among its words, in proportion to their lengths. */
function splitEntry(entry: RecognizedWord, nextStartMs: number): TimedWord[] {
  const texts: string[] = entry.text.match(WORD_PATTERN) ?? []
  const endMs =
    entry.endMs ??
    Math.min(nextStartMs, entry.startMs + texts.length * MAX_DERIVED_WORD_DURATION_MS)
  const characterDurationMs = Math.max(0, endMs - entry.startMs) / texts.join('').length
  let positionMs = entry.startMs
  return texts.map((text) => ({
    text,
    startMs: positionMs,
    endMs: (positionMs += text.length * characterDurationMs),
  }))
}

/** Returns one element for each word, with its punctuation and both times. */
export function normalizeUtterance(utterance: readonly RecognizedWord[]): TimedWord[] {
  const words: TimedWord[] = []
  utterance.forEach((entry, index) => {
    for (const word of splitEntry(entry, utterance.at(index + 1)?.startMs ?? Infinity)) {
      const previousWord = words.at(-1)
      if (previousWord && isClosingPunctuation(word.text)) previousWord.text += word.text
      else words.push(word)
    }
  })
  if (!hasPlaceholderTimings(utterance)) return words
  return words.map(({ text }, index) => ({
    text,
    startMs: index * ESTIMATED_WORD_DURATION_MS,
    endMs: (index + 1) * ESTIMATED_WORD_DURATION_MS,
  }))
}
