import type { QueryTopic } from '@/database/QueryTopic'
import type { Statement } from '@/database/statements'
import { getLock } from '@/features/lock/stores/lock'
import type { Recording } from '@/features/recordings/types'
import type { Runtime } from '@/runtime/Runtime'
import { CancellationError, throwIfAborted } from '@/utils/cancellation'
import type { ChunkResult } from '../transcriber/advanceCheckpoint'
import { parseCheckpoint } from '../transcriber/checkpoint'
import { createTranscriber } from '../transcriber/createTranscriber'
import { TranscriptionError } from '../transcriber/TranscriptionError'
import { buildChunkStatements, buildStateTransition } from './transcriptStatements'

export const TRANSCRIPT_STATE_TOPICS: readonly QueryTopic[] = [
  'transcripts',
  'search',
  'recordings',
]

/** Transcribes from the stored checkpoint and stores the outcome. After `signal` aborts, the state stays `running`. */
export async function transcribeRecording(
  runtime: Runtime,
  { id, noteId, filePath, language }: Recording,
  signal: AbortSignal
): Promise<void> {
  const { database, services } = runtime
  const transcriber = createTranscriber(services.speechRecognizer, getLock(runtime).runSystemPrompt)
  signal.addEventListener('abort', transcriber.cancel)

  function commitStateChange(...statements: Statement[]): Promise<void> {
    return database.commitBatch(statements, { noteId, topics: TRANSCRIPT_STATE_TOPICS })
  }

  /** If the recording has been deleted, its foreign key rejects the whole batch. */
  async function saveChunk(result: ChunkResult): Promise<void> {
    await runtime.scheduler.waitForSlice({ priority: 'background', signal })
    const statements = buildChunkStatements(database, id, result)
    await (result.checkpoint
      ? database.commitBatch(statements, { noteId, topics: ['transcripts', 'search'] })
      : commitStateChange(...statements))
  }

  try {
    await commitStateChange(buildStateTransition(database, id, 'running'))
    const row = await database.query
      .selectFrom('recordings')
      .select('transcript_checkpoint')
      .where('id', '=', id)
      .executeTakeFirstOrThrow()
    throwIfAborted(signal)
    await transcriber.transcribe(filePath, language, {
      checkpoint: parseCheckpoint(row.transcript_checkpoint),
      onChunk: saveChunk,
    })
  } catch (error) {
    if (error instanceof CancellationError) return
    const reason = error instanceof TranscriptionError ? error.reason : 'recognizerError'
    await commitStateChange(
      reason === 'unavailable'
        ? buildStateTransition(database, id, 'unavailable')
        : buildStateTransition(database, id, 'failed', reason)
    )
  }
}
