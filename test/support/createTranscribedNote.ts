import { createNote } from '@/features/notes/api/createNote'
import { renameNote } from '@/features/notes/api/renameNote'
import { listPages } from '@/features/pages/api/listPages'
import type { TimedWord, TranscriptFailureReason } from '@/features/transcripts/types'
import type { Runtime } from '@/runtime/Runtime'
import type { TranscriptState } from '@/types/entities'
import { createTestLabel } from './createTestLabel'
import { createTestRecording } from './createTestRecording'
import { createTestTranscript } from './createTestTranscript'

export interface TranscribedNote {
  title: string
  recordings: {
    words: TimedWord[]
    language?: string
    labels?: { text: string; audioOffsetMs: number }[]
    transcriptState?: TranscriptState
    failureReason?: TranscriptFailureReason
  }[]
}

/** Creates a note whose recordings end a second after their last words, and returns its id. */
export async function createTranscribedNote(
  runtime: Runtime,
  { title, recordings }: TranscribedNote
) {
  const { database } = runtime
  const noteId = await createNote(runtime)
  await renameNote(runtime, noteId, title)
  const [page] = await listPages(runtime, noteId)
  for (const {
    words,
    language = 'en-US',
    labels = [],
    transcriptState = 'done',
    failureReason,
  } of recordings) {
    const recordingId = await createTestRecording(runtime, noteId, {
      durationMs: (words.at(-1)?.endMs ?? 0) + 1000,
      language,
      // A running queue would transcribe a pending recording.
      transcript_state: 'done',
    })
    await createTestTranscript(runtime, recordingId, words)
    for (const label of labels) {
      await createTestLabel(runtime, { ...label, recordingId, pageId: page.id })
    }
    const stateUpdate = database.query
      .updateTable('recordings')
      .set({ transcript_state: transcriptState, transcript_failure_reason: failureReason })
      .where('id', '=', recordingId)
    await database.commitBatch([stateUpdate], { topics: ['recordings', 'transcripts'] })
  }
  return noteId
}
