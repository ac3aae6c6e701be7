import type { TimedWord, TranscriptSegment } from '@/features/transcripts/types'
import { isSentenceEnd } from '@/features/transcripts/utils/punctuation'

const PARAGRAPH_PAUSE_MS = 2000
/** From this length, a paragraph ends with its sentence. */
const MIN_FULL_PARAGRAPH_WORD_COUNT = 50
const MAX_PARAGRAPH_WORD_COUNT = 110

export interface HeadingLabel {
  text: string
  audioOffsetMs: number
}

interface BlockListeners {
  onHeading: (text: string) => void
  onParagraph: (words: readonly TimedWord[]) => void
}

interface ParagraphBuilder {
  addSegment(segment: TranscriptSegment): void
  /** Emits the open paragraph, then the labels before `positionMs`. */
  flushBlocks(positionMs: number): void
}

/**
 * Groups consecutive segments into paragraphs. Each of `labels`, which are in time order, becomes a
 * heading above the segment during which it was written, so it never splits a sentence.
 */
export function createParagraphBuilder(
  labels: readonly HeadingLabel[],
  { onHeading, onParagraph }: BlockListeners
): ParagraphBuilder {
  let words: TimedWord[] = []
  let labelIndex = 0

  function hasLabelBefore(positionMs: number): boolean {
    return labelIndex < labels.length && labels[labelIndex].audioOffsetMs < positionMs
  }

  function isParagraphComplete(nextSegment: TranscriptSegment): boolean {
    const lastWord = words.at(-1)
    if (!lastWord) return false
    return (
      nextSegment.startMs - lastWord.endMs >= PARAGRAPH_PAUSE_MS ||
      (words.length >= MIN_FULL_PARAGRAPH_WORD_COUNT && isSentenceEnd(lastWord.text)) ||
      words.length >= MAX_PARAGRAPH_WORD_COUNT
    )
  }

  function flushBlocks(positionMs: number): void {
    if (words.length > 0) onParagraph(words)
    words = []
    while (hasLabelBefore(positionMs)) onHeading(labels[labelIndex++].text)
  }

  return {
    flushBlocks,
    addSegment(segment) {
      if (hasLabelBefore(segment.endMs) || isParagraphComplete(segment)) flushBlocks(segment.endMs)
      words.push(...segment.words.filter((word) => word.text !== ''))
    },
  }
}
