const WHITESPACE_OR_CONTROL = /[\s\p{Cc}\u200B]+/gu
const UNPAIRED_SURROGATE = /^[\uD800-\uDFFF]$/
const VISIBLE_CHARACTER = /[^\p{Cf} ]/u

/** Returns one trimmed line of at most `maxLength` code points, or '' if nothing in it is visible. */
export function normalizeSingleLine(text: string, maxLength = Infinity): string {
  // A field's length limit can cut a surrogate pair, and half of one has no UTF-8 encoding.
  const line = Array.from(text)
    .filter((character) => !UNPAIRED_SURROGATE.test(character))
    .join('')
    .normalize('NFC')
    .replace(WHITESPACE_OR_CONTROL, ' ')
  const truncatedLine = Array.from(line.trim()).slice(0, maxLength).join('').trim()
  return VISIBLE_CHARACTER.test(truncatedLine) ? truncatedLine : ''
}
