/** Returns `text` as one trimmed line: each run of whitespace and control characters becomes one space. */
export function collapseWhitespace(text: string): string {
  return text.replace(/[\s\p{Cc}]+/gu, ' ').trim()
}
