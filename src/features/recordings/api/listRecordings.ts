import { useQuery, type FetchQueryOptions, type UseQueryResult } from '@tanstack/react-query'
import type { Runtime } from '@/runtime/Runtime'
import { useRuntime } from '@/runtime/useRuntime'
import type { Recording } from '../types'
import { getPendingUpdates } from './updateRecording'

async function selectRecordings(
  runtime: Runtime,
  column: 'recordings.id' | 'note_id' | 'needs_finalization',
  value: number
): Promise<Recording[]> {
  const rows = await runtime.database.query
    .selectFrom('recordings')
    .innerJoin('assets', 'assets.id', 'recordings.asset_id')
    .select([
      'recordings.id',
      'note_id as noteId',
      'asset_id as assetId',
      'file_path as filePath',
      'started_at as startedAt',
      'duration_ms as durationMs',
      'state',
      'failure_reason as failureReason',
      'language',
      'transcript_state as transcriptState',
    ])
    .where(column, '=', value)
    .orderBy('recordings.id')
    .execute()
  return rows.map((row) => ({ ...row, ...getPendingUpdates(runtime).get(row.id) }))
}

/** Returns the note's recordings, oldest first, an open one included. */
export function listRecordings(runtime: Runtime, noteId: number): Promise<Recording[]> {
  return selectRecordings(runtime, 'note_id', noteId)
}

export function listUnfinalizedRecordings(runtime: Runtime): Promise<Recording[]> {
  return selectRecordings(runtime, 'needs_finalization', 1)
}

export async function findRecording(
  runtime: Runtime,
  recordingId: number
): Promise<Recording | null> {
  const [recording] = await selectRecordings(runtime, 'recordings.id', recordingId)
  return recording ?? null
}

function getRecordingsQuery(runtime: Runtime, noteId: number): FetchQueryOptions<Recording[]> {
  return {
    queryKey: ['recordings', 'list', noteId],
    queryFn: () => listRecordings(runtime, noteId),
  }
}

/** Lets the first render of `useRecordings` have its data. */
export function prefetchRecordings(runtime: Runtime, noteId: number): Promise<void> {
  return runtime.queryClient.prefetchQuery(getRecordingsQuery(runtime, noteId))
}

export function useRecordings(noteId: number): UseQueryResult<Recording[]> {
  return useQuery(getRecordingsQuery(useRuntime(), noteId))
}
