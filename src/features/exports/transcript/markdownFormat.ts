import { joinWordTexts } from '@/features/transcripts/utils/segmentText'
import { formatParagraphTimestamp } from './timestamps'
import type { TranscriptFormat } from './TranscriptFormat'

/** Inline syntax and entities of CommonMark, and the table, strikethrough and math extensions. */
const INLINE_SYNTAX = /[\\`*_[\]<|~$]|&(?=#?\w+;)/g
/** Heading markers and tags, and bare addresses, in which a renderer would display the backslashes. */
const CONTEXTUAL_SYNTAX = /(?:^| )#|:(?=\/\/)|\bwww\./gi
/** List, quotation and rule markers. */
const BLOCK_MARKER = /^(?:[-+>]|\d+[.)](?= |$))/

function escapeLastCharacter(match: string): string {
  return `${match.slice(0, -1)}\\${match.slice(-1)}`
}

/** Makes one line render as itself. Characters that are harmless where they stand stay readable. */
function escapeMarkdown(text: string): string {
  return text
    .replace(INLINE_SYNTAX, escapeLastCharacter)
    .replace(CONTEXTUAL_SYNTAX, escapeLastCharacter)
    .replace(BLOCK_MARKER, escapeLastCharacter)
}

export const markdownFormat: TranscriptFormat = {
  extension: 'md',
  mimeType: 'text/markdown',
  formatTitle: (text) => `# ${escapeMarkdown(text)}`,
  formatHeading: (text, level) => `${'#'.repeat(level)} ${escapeMarkdown(text)}`,
  formatRemark: (text) => `*${escapeMarkdown(text)}*`,
  formatParagraph(words, hasTimestamps) {
    const text = escapeMarkdown(joinWordTexts(words))
    return hasTimestamps ? `**${formatParagraphTimestamp(words[0].startMs)}** ${text}` : text
  },
}
