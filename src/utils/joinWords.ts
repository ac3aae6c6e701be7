/** Han (with the surrogate pairs of planes 2 and 3), kana, and their full-width punctuation. Korean uses spaces. */
export const UNSPACED_CHARACTER_PATTERN =
  '(?:[\\u3001-\\u312F\\u31F0-\\u31FF\\u3400-\\u9FFF\\uF900-\\uFAFF\\uFF01-\\uFF9F]|[\\uD840-\\uD8BF][\\uDC00-\\uDFFF])'

const UNSPACED_START = new RegExp(`^${UNSPACED_CHARACTER_PATTERN}`)
const UNSPACED_END = new RegExp(`${UNSPACED_CHARACTER_PATTERN}$`)

/** No space next to Chinese or Japanese text or an empty word, or before a word that has its own. */
export function getWordSeparator(previousWord: string, nextWord: string): '' | ' ' {
  if (previousWord === '' || nextWord === '' || nextWord[0] === ' ') return ''
  return UNSPACED_START.test(nextWord) || UNSPACED_END.test(previousWord.slice(-2)) ? '' : ' '
}

/** Joins words as their script does. Skips empty words, which a correction leaves when it removes one. */
export function joinWords(words: readonly string[]): string {
  let text = ''
  let previousWord = ''
  for (const word of words) {
    text += getWordSeparator(previousWord, word) + word
    previousWord = word || previousWord
  }
  return text
}
