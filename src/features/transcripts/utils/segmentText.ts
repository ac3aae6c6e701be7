import { getWordSeparator, joinWords } from '@/utils/joinWords'
import type { TimedWord } from '../types'

export function joinWordTexts(words: readonly TimedWord[]): string {
  return joinWords(words.map((word) => word.text))
}

/** Returns the words that have text, each with the separator that precedes it. */
export function listVisibleWords<Word extends TimedWord>(
  words: readonly Word[]
): { word: Word; separator: string }[] {
  return words
    .filter((word) => word.text !== '')
    .map((word, index, visibleWords) => ({
      word,
      separator: getWordSeparator(visibleWords[index - 1]?.text ?? '', word.text),
    }))
}

/** The character range of `words[wordIndex]` in `joinWordTexts(words)`. */
export function getWordRange(
  words: readonly TimedWord[],
  wordIndex: number
): { start: number; end: number } {
  const end = joinWordTexts(words.slice(0, wordIndex + 1)).length
  return { start: end - words[wordIndex].text.length, end }
}

export function isRightToLeftLanguage(language: string): boolean {
  return /^(?:ar|he)\b/.test(language)
}
