import { joinWordTexts } from '@/features/transcripts/utils/segmentText'
import { clampNumber } from '@/utils/clampNumber'
import { formatParagraphTimestamp } from './timestamps'
import type { TranscriptFormat } from './TranscriptFormat'

const MIN_UNDERLINE_LENGTH = 3
const MAX_UNDERLINE_LENGTH = 32

function underlineText(text: string, character: string): string {
  const length = clampNumber(text.length, MIN_UNDERLINE_LENGTH, MAX_UNDERLINE_LENGTH)
  return `${text}\n${character.repeat(length)}`
}

export const plainTextFormat: TranscriptFormat = {
  extension: 'txt',
  mimeType: 'text/plain',
  formatTitle: (text) => underlineText(text, '='),
  formatHeading: (text) => underlineText(text, '-'),
  formatRemark: (text) => text,
  formatParagraph(words, hasTimestamps) {
    const text = joinWordTexts(words)
    return hasTimestamps ? `${formatParagraphTimestamp(words[0].startMs)} ${text}` : text
  },
}
