import { findRecording } from '@/features/recordings/api/listRecordings'
import type { Recording } from '@/features/recordings/types'
import type { Runtime } from '@/runtime/Runtime'

/** Returns the newest recording that needs transcription, since that is the one the user is waiting for. */
export async function findQueuedRecording(runtime: Runtime): Promise<Recording | null> {
  const row = await runtime.database.query
    .selectFrom('recordings')
    .select('id')
    .where('state', 'in', ['finished', 'failed'])
    .where('transcript_state', 'in', ['pending', 'running'])
    .orderBy('id', 'desc')
    .limit(1)
    .executeTakeFirst()
  return row ? findRecording(runtime, row.id) : null
}
