const SENTENCE_END = /[.!?…。！？؟।]["'”’»)」』]*$/
const CLAUSE_END = /[,;:，、；：،؛]$/
/** Titles and initials, whose period ends no sentence. */
const ABBREVIATION = /^(?:Mrs?|Ms|Dr|Prof|St|Sra?|vs|[A-Z]|(?:[A-Za-z]\.)+[A-Za-z])\.$/
const CLOSING_PUNCTUATION = /^[.,!?;:…%)\]”»。，、！？；：）」』،؛؟।]+$/

export function isSentenceEnd(text: string): boolean {
  return SENTENCE_END.test(text) && !ABBREVIATION.test(text)
}

export function isClauseEnd(text: string): boolean {
  return CLAUSE_END.test(text)
}

/** Whether `text` consists of marks that belong to the preceding word. */
export function isClosingPunctuation(text: string): boolean {
  return CLOSING_PUNCTUATION.test(text)
}

/** Equal for two spellings of a word that differ only in case and punctuation. */
export function getComparisonKey(text: string): string {
  return text.toLowerCase().replace(/[\p{P}\s]/gu, '') || text
}
