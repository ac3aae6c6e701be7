import type { TimedWord } from '@/features/transcripts/types'
import { isSentenceEnd } from '@/features/transcripts/utils/punctuation'
import { joinWordTexts } from '@/features/transcripts/utils/segmentText'
import { splitIntoGroups } from '@/utils/splitIntoGroups'
import { formatCueTimestamp } from './timestamps'
import type { TranscriptFormat } from './TranscriptFormat'

/** Two subtitle lines of 42 characters. */
const MAX_CUE_LENGTH = 84
const MAX_CUE_DURATION_MS = 7000

function escapeCueText(text: string): string {
  return text.replaceAll('&', '&amp;').replaceAll('<', '&lt;').replaceAll('>', '&gt;')
}

/** A comment has no escapes, and `-->` would turn it into a cue. */
function formatComment(text: string): string {
  return `NOTE ${text.replaceAll('-->', '→')}`
}

function isCueComplete(cue: readonly TimedWord[], nextWord: TimedWord): boolean {
  const length = cue.reduce((sum, word) => sum + word.text.length + 1, nextWord.text.length)
  return (
    length > MAX_CUE_LENGTH ||
    nextWord.endMs - cue[0].startMs > MAX_CUE_DURATION_MS ||
    isSentenceEnd(cue[cue.length - 1].text)
  )
}

function formatCue(cue: readonly TimedWord[], nextCueStartMs = Infinity): string {
  const { startMs } = cue[0]
  // A cue must end after it starts.
  const endMs = Math.max(startMs + 1, Math.min(cue[cue.length - 1].endMs, nextCueStartMs))
  const text = escapeCueText(joinWordTexts(cue))
  return `${formatCueTimestamp(startMs)} --> ${formatCueTimestamp(endMs)}\n${text}`
}

export const webVttFormat: TranscriptFormat = {
  extension: 'vtt',
  mimeType: 'text/vtt',
  formatTitle: (text) => `WEBVTT\n\n${formatComment(text)}`,
  formatHeading: formatComment,
  formatRemark: formatComment,
  formatParagraph: (words) =>
    splitIntoGroups(words, isCueComplete)
      .map((cue, index, cues) => formatCue(cue, cues.at(index + 1)?.[0].startMs))
      .join('\n\n'),
}
