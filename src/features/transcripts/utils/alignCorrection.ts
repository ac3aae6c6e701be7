import { getWordSeparator, UNSPACED_CHARACTER_PATTERN } from '@/utils/joinWords'
import { normalizeSingleLine } from '@/utils/normalizeSingleLine'
import { getComparisonKey } from './punctuation'

/** One Chinese or Japanese character, or a run of other characters, with the space before it. */
const TOKEN_PATTERN = new RegExp(
  ` ?(?:${UNSPACED_CHARACTER_PATTERN}|(?:(?!${UNSPACED_CHARACTER_PATTERN})\\S)+)`,
  'g'
)

function splitIntoTokens(text: string): string[] {
  return normalizeSingleLine(text).match(TOKEN_PATTERN) ?? []
}

/** Returns the index pairs of a longest common subsequence, in order. */
function findCommonSubsequence(first: string[], second: string[]): [number, number][] {
  const lengths = Array.from({ length: first.length + 1 }, () => new Uint16Array(second.length + 1))
  for (let row = first.length - 1; row >= 0; row--) {
    for (let column = second.length - 1; column >= 0; column--) {
      lengths[row][column] =
        first[row] === second[column]
          ? lengths[row + 1][column + 1] + 1
          : Math.max(lengths[row + 1][column], lengths[row][column + 1])
    }
  }
  const pairs: [number, number][] = []
  for (let row = 0, column = 0; row < first.length && column < second.length;) {
    if (first[row] === second[column]) pairs.push([row++, column++])
    else if (lengths[row + 1][column] >= lengths[row][column + 1]) row++
    else column++
  }
  return pairs
}

/** A leading space stays only where `joinWords` would add none, such as beside Chinese text. */
function removeImpliedSpaces(texts: readonly string[]): string[] {
  let previousText = ''
  return texts.map((text) => {
    const word = text.trimStart()
    const isSpaceImplied = getWordSeparator(previousText, word) === ' '
    previousText = word || previousText
    return isSpaceImplied ? word : text
  })
}

/**
 * Distributes `correctedText` over the words of a segment and returns one text for each, so that all
 * times stay. Unchanged text stays on its word, a replacement takes the words that it replaces, an
 * insertion joins the preceding word, and a removed word becomes empty.
 */
export function alignCorrection(wordTexts: readonly string[], correctedText: string): string[] {
  const oldTokens = wordTexts.flatMap((text, wordIndex) =>
    splitIntoTokens(text).map((token) => ({ key: getComparisonKey(token.trim()), wordIndex }))
  )
  const newTokens = splitIntoTokens(correctedText)
  const matches = findCommonSubsequence(
    oldTokens.map((token) => token.key),
    newTokens.map((token) => getComparisonKey(token.trim()))
  )

  const alignedTexts = wordTexts.map(() => '')
  function assignToken(newIndex: number, oldIndex: number): void {
    alignedTexts[oldTokens[oldIndex]?.wordIndex ?? 0] += newTokens[newIndex] ?? ''
  }

  let oldStart = 0
  let newStart = 0
  for (const [oldEnd, newEnd] of [...matches, [oldTokens.length, newTokens.length]]) {
    const oldCount = oldEnd - oldStart
    const newCount = newEnd - newStart
    for (let offset = 0; offset < newCount; offset++) {
      const oldOffset = oldCount === 0 ? -1 : Math.floor((offset * oldCount) / newCount)
      assignToken(newStart + offset, oldStart + oldOffset)
    }
    assignToken(newEnd, oldEnd)
    oldStart = oldEnd + 1
    newStart = newEnd + 1
  }
  // A word that only normalization has changed is not a correction.
  return removeImpliedSpaces(alignedTexts).map((text, index) =>
    text === normalizeSingleLine(wordTexts[index]) ? wordTexts[index].trimStart() : text
  )
}
