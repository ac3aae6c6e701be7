import { tokenizeText, type Token } from '@/database/search/tokenizeText'
import type { Phrase, SearchQuery } from './parseQuery'

/** UTF-16 offsets. */
export interface TextRange {
  start: number
  end: number
}

function findPhrase(tokens: readonly Token[], phrase: Phrase, endsInPrefix: boolean): TextRange[] {
  const lastOffset = phrase.length - 1
  const ranges: TextRange[] = []
  for (let index = 0; index + lastOffset < tokens.length; index++) {
    let offset = 0
    while (offset < lastOffset && tokens[index + offset].value === phrase[offset]) offset++
    if (offset < lastOffset) continue
    const { value, end } = tokens[index + lastOffset]
    if (endsInPrefix ? value.startsWith(phrase[lastOffset]) : value === phrase[lastOffset]) {
      ranges.push({ start: tokens[index].start, end })
    }
  }
  return ranges
}

/**
 * Returns the occurrences of the whole query as one phrase, or else those of its phrases, in text
 * order. Text before `contentStart` is the previous segment, in which only the former can start.
 */
export function findMatchRanges(text: string, query: SearchQuery, contentStart = 0): TextRange[] {
  const tokens = tokenizeText(text)
  const exactRanges = findPhrase(tokens, query.flat(), true).filter(({ end }) => end > contentStart)
  if (exactRanges.length > 0) return exactRanges

  const contentTokens = tokens.filter(({ start }) => start >= contentStart)
  const rangesByPhrase = query.map((phrase, index) =>
    findPhrase(contentTokens, phrase, index === query.length - 1)
  )
  if (rangesByPhrase.some((ranges) => ranges.length === 0)) return []
  return rangesByPhrase.flat().sort((first, second) => first.start - second.start)
}
