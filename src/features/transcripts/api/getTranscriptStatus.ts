import { useQuery, type UseQueryResult } from '@tanstack/react-query'
import type { Runtime } from '@/runtime/Runtime'
import { useRuntime } from '@/runtime/useRuntime'
import type { TranscriptState } from '@/types/entities'
import { parseCheckpoint } from '../transcriber/checkpoint'
import type { TranscriptFailureReason } from '../types'

export interface TranscriptStatus {
  state: TranscriptState
  /** Set if `state` is `failed`. */
  failureReason: TranscriptFailureReason | null
  language: string
  /** Completed fraction, 0 to 1. */
  progress: number
  segmentCount: number
}

/** Resolves to null if the recording was deleted. */
export async function getTranscriptStatus(
  { database: { query } }: Runtime,
  recordingId: number
): Promise<TranscriptStatus | null> {
  const row = await query
    .selectFrom('recordings')
    .select([
      'language',
      'transcript_state',
      'transcript_failure_reason',
      'transcript_checkpoint',
      query
        .selectFrom('transcript_words')
        .select(({ fn }) => fn.max('segment_index').as('segment_index'))
        .where('recording_id', '=', recordingId)
        .as('last_segment_index'),
    ])
    .where('id', '=', recordingId)
    .$narrowType<{ transcript_failure_reason: TranscriptFailureReason | null }>()
    .executeTakeFirst()
  if (!row) return null
  return {
    state: row.transcript_state,
    failureReason: row.transcript_failure_reason,
    language: row.language,
    progress:
      row.transcript_state === 'done' ? 1 : parseCheckpoint(row.transcript_checkpoint).progress,
    segmentCount: (row.last_segment_index ?? -1) + 1,
  }
}

export function useTranscriptStatus(recordingId: number): UseQueryResult<TranscriptStatus | null> {
  const runtime = useRuntime()
  return useQuery({
    queryKey: ['transcripts', recordingId, 'status'],
    queryFn: () => getTranscriptStatus(runtime, recordingId),
  })
}
