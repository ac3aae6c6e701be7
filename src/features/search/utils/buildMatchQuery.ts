import { SEGMENT_OVERLAP_TOKEN_COUNT } from '@/database/search/entryIds'
import type { Phrase, SearchQuery } from './parseQuery'

/** No token contains a quotation mark, so none needs escaping. */
function quotePhrase(phrase: Phrase): string {
  return `"${phrase.join(' ')}"`
}

/** Returns an FTS5 expression that selects every entry that matches `query`, and a few that do not. */
export function buildMatchQuery(query: SearchQuery): string {
  const completePhrases = new Set(query.slice(0, -1).map(quotePhrase))
  const allPhrases = [...completePhrases, `${quotePhrase(query[query.length - 1])}*`].join(' AND ')
  const tokens = query.flat()
  // Of a long phrase that ends in a segment, that segment's row holds at least these tokens.
  const lastTokens = tokens.slice(-(SEGMENT_OVERLAP_TOKEN_COUNT + 1))
  return lastTokens.length < tokens.length
    ? `(${allPhrases}) OR ${quotePhrase(lastTokens)}*`
    : allPhrases
}
