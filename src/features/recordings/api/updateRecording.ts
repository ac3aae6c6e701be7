import type { Statement } from '@/database/statements'
import type { Runtime } from '@/runtime/Runtime'
import { memoizeByScope } from '@/utils/memoizeByScope'
import type { RecordingFile, RecordingOutcome } from '../types'

interface RecordingUpdate extends RecordingOutcome {
  durationMs: number
}

/** Updates that have not committed, by recording id. Reads apply them, so partial audio plays on a full disk. */
export const getPendingUpdates = memoizeByScope(
  (_runtime: Runtime) => new Map<number, RecordingUpdate>()
)

/** Queues the update without waiting for it, since on a full disk it commits only once there is space. */
export function updateRecording(
  runtime: Runtime,
  { id, noteId }: RecordingFile,
  update: RecordingUpdate,
  otherStatements: readonly Statement[] = []
): void {
  const { database, queryClient, notices } = runtime
  const pendingUpdates = getPendingUpdates(runtime)
  const statement = database.query
    .updateTable('recordings')
    .set({
      state: update.state,
      failure_reason: update.failureReason,
      duration_ms: Math.round(update.durationMs),
    })
    .where('id', '=', id)
  pendingUpdates.set(id, update)
  void queryClient.invalidateQueries({ queryKey: ['recordings', 'list', noteId] })
  database
    .commitBatch([statement, ...otherStatements], { noteId, topics: ['recordings'] })
    .catch(notices.reportSaveError)
    .finally(() => {
      if (pendingUpdates.get(id) === update) pendingUpdates.delete(id)
    })
}
