import type { TimedWord } from '@/features/transcripts/types'

/** Formats the blocks of a document, which blank lines separate. Each text argument is one non-empty line. */
export interface TranscriptFormat {
  extension: string
  mimeType: string
  formatTitle(text: string): string
  /** `level` 2 is directly below the title. */
  formatHeading(text: string, level: 2 | 3): string
  /** A line that is not speech, such as a date. */
  formatRemark(text: string): string
  /** `words` is not empty, and each has text. */
  formatParagraph(words: readonly TimedWord[], hasTimestamps: boolean): string
}
