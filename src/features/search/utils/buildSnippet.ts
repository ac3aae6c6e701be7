import type { SnippetPart } from '../types'
import type { TextRange } from './findMatchRanges'

const MAX_SNIPPET_LENGTH = 180
const MIN_LEADING_LENGTH = 50
/** A cut moves at most this far to reach a space. */
const MAX_WORD_LENGTH = 20

const DEPENDENT_CODE_UNIT = /[\uDC00-\uDFFF]|[\u0300-\u036F]/

/** Returns the first offset from `offset` that splits no word or, in unspaced text, no character. */
function findCutOffset(text: string, offset: number): number {
  const wordRemainder = text.slice(offset, offset + MAX_WORD_LENGTH).search(/\s|$/)
  if (wordRemainder < MAX_WORD_LENGTH) return Math.min(offset + wordRemainder, text.length)
  let cutOffset = offset
  while (DEPENDENT_CODE_UNIT.test(text.charAt(cutOffset))) cutOffset++
  return cutOffset
}

/** Returns one line of `text`, after `minStart` and around the first of `ranges`, which are in text order and can overlap. */
export function buildSnippet(
  text: string,
  ranges: readonly TextRange[],
  minStart = 0
): SnippetPart[] {
  const latestStart = Math.min(
    ranges[0].start - MIN_LEADING_LENGTH,
    text.length - MAX_SNIPPET_LENGTH
  )
  const start = latestStart > minStart ? findCutOffset(text, latestStart) : minStart
  const end = findCutOffset(text, Math.max(start + MAX_SNIPPET_LENGTH, ranges[0].end))
  const parts: SnippetPart[] = []
  let offset = start

  function appendPart(partEnd: number, isHighlighted: boolean): void {
    if (partEnd <= offset) return
    let partText = text.slice(offset, partEnd).replace(/\s+/g, ' ')
    if (offset === start) partText = (start > minStart ? '…' : '') + partText.trimStart()
    if (partEnd === end) partText = partText.trimEnd()
    if (partText !== '') parts.push({ text: partText, isHighlighted })
    offset = partEnd
  }

  for (const range of ranges) {
    appendPart(Math.min(range.start, end), false)
    appendPart(Math.min(range.end, end), true)
  }
  appendPart(end, false)
  if (text.slice(end).trim() !== '') parts.push({ text: '…', isHighlighted: false })
  return parts
}
