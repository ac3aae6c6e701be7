import type { Database } from '@/database/openDatabase'
import { buildTranscriptIndexDeletion } from '@/database/search/indexStatements'
import type { Statement } from '@/database/statements'
import type { TranscriptState } from '@/types/entities'
import type { ChunkResult } from '../transcriber/advanceCheckpoint'
import type { TranscriptFailureReason } from '../types'
import { buildWordInserts } from './buildWordInserts'

const PREVIOUS_STATES: Record<TranscriptState, TranscriptState[]> = {
  pending: ['failed', 'unavailable'],
  running: ['pending'],
  done: ['running'],
  failed: ['pending', 'running'],
  unavailable: ['running'],
}

/** Does nothing if `state` cannot follow the stored state, such as a cancellation just after the last chunk. */
export function buildStateTransition(
  { query }: Database,
  recordingId: number,
  state: TranscriptState,
  failureReason: TranscriptFailureReason | null = null
): Statement {
  return query
    .updateTable('recordings')
    .set({ transcript_state: state, transcript_failure_reason: failureReason })
    .where('id', '=', recordingId)
    .where('transcript_state', 'in', PREVIOUS_STATES[state])
}

/** Stores a chunk's words with its checkpoint. The last chunk completes the transcription. */
export function buildChunkStatements(
  database: Database,
  recordingId: number,
  { words, checkpoint }: ChunkResult
): Statement[] {
  return [
    ...buildWordInserts(database, recordingId, words),
    database.query
      .updateTable('recordings')
      .set({ transcript_checkpoint: checkpoint && JSON.stringify(checkpoint) })
      .where('id', '=', recordingId),
    ...(checkpoint ? [] : [buildStateTransition(database, recordingId, 'done')]),
  ]
}

/** Deletes the transcript, corrections included, and queues the recording in `language`. */
export function buildTranscriptReset(
  { query }: Database,
  recordingId: number,
  language: string
): Statement[] {
  return [
    buildTranscriptIndexDeletion(recordingId),
    query.deleteFrom('transcript_words').where('recording_id', '=', recordingId),
    query
      .updateTable('recordings')
      .set({
        language,
        transcript_state: 'pending',
        transcript_failure_reason: null,
        transcript_checkpoint: null,
      })
      .where('id', '=', recordingId),
  ]
}
