import type { Statement } from '@/database/statements'
import type { Runtime } from '@/runtime/Runtime'
import { skipChunk } from '../transcriber/advanceCheckpoint'
import { parseCheckpoint } from '../transcriber/checkpoint'
import { buildChunkStatements, buildStateTransition } from './transcriptStatements'

/** Resumes after the chunk that the recognizer failed on. Resolves to no statements in any other state. */
export async function buildChunkSkip(
  { database, i18n }: Runtime,
  recordingId: number
): Promise<Statement[]> {
  const row = await database.query
    .selectFrom('recordings')
    .select(['transcript_checkpoint', 'duration_ms'])
    .where('id', '=', recordingId)
    .where('transcript_failure_reason', '=', 'recognizerError')
    .executeTakeFirst()
  if (!row) return []
  const checkpoint = parseCheckpoint(row.transcript_checkpoint)
  const result = skipChunk(checkpoint, row.duration_ms, i18n.t('transcript.skippedText'))
  return [
    buildStateTransition(database, recordingId, 'pending'),
    buildStateTransition(database, recordingId, 'running'),
    ...buildChunkStatements(database, recordingId, result),
  ]
}
