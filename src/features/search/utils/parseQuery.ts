import { listTokenValues } from '@/database/search/tokenizeText'

export const MAX_QUERY_LENGTH = 200

/** Consecutive tokens, such as `follow`, `up`. */
export type Phrase = readonly string[]

/** Every phrase must occur. The last token of the last phrase is a prefix. */
export type SearchQuery = readonly Phrase[]

const QUOTED_TEXT_OR_WORD = /["“”„«»][^"“”„«»]*["“”«»]|\S+/g

/** Each word is a phrase, and so is text in quotation marks. There is no other syntax. */
export function parseQuery(text: string): SearchQuery {
  return (text.match(QUOTED_TEXT_OR_WORD) ?? [])
    .map(listTokenValues)
    .filter((phrase) => phrase.length > 0)
}
