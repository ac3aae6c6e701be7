import { buildSegmentIndexStatements } from '@/database/search/indexStatements'
import { commitNoteEdit } from '@/features/notes/api/commitNoteEdit'
import type { NoteSession } from '@/features/notes/session/createNoteSession'
import type { TranscriptSegment } from '../types'
import { alignCorrection } from '../utils/alignCorrection'

export const MAX_SEGMENT_TEXT_LENGTH = 1000

async function saveWordTexts(
  { runtime, noteId }: NoteSession,
  { recordingId, segmentIndex, words }: TranscriptSegment,
  texts: readonly string[]
): Promise<void> {
  const updates = words.flatMap((word, index) => {
    const text = texts[index]
    if (text === word.text) return []
    const recognizedText = word.recognizedText ?? word.text
    return runtime.database.query
      .updateTable('transcript_words')
      .set({ text, recognized_text: text === recognizedText ? null : recognizedText })
      .where('id', '=', word.id)
  })
  if (updates.length === 0) return
  const indexStatements = buildSegmentIndexStatements(recordingId, [
    { segmentIndex, words: texts.map((text) => ({ text })) },
  ])
  await commitNoteEdit(runtime, noteId, [...updates, ...indexStatements], {
    mode: 'once',
    topics: ['transcripts', 'search'],
  })
}

/** Replaces the segment's text. Every word keeps its times and its recognized text. */
export function correctSegment(
  session: NoteSession,
  segment: TranscriptSegment,
  correctedText: string
): Promise<void> {
  const currentTexts = segment.words.map((word) => word.text)
  return saveWordTexts(session, segment, alignCorrection(currentTexts, correctedText))
}

export function restoreSegment(session: NoteSession, segment: TranscriptSegment): Promise<void> {
  const recognizedTexts = segment.words.map((word) => word.recognizedText ?? word.text)
  return saveWordTexts(session, segment, recognizedTexts)
}
