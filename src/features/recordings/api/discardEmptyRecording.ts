import type { Runtime } from '@/runtime/Runtime'
import type { RecordingFile } from '../types'

/** Removes a recording that captured no audio. Ink that was drawn meanwhile stays. */
export async function discardEmptyRecording(
  { database, services }: Runtime,
  recording: RecordingFile
): Promise<void> {
  await database.commitBatch(
    [
      database.query.deleteFrom('recordings').where('id', '=', recording.id),
      database.query.deleteFrom('assets').where('id', '=', recording.assetId),
    ],
    { mode: 'deletion', topics: ['recordings', 'notes', 'ideas'] }
  )
  await services.fileStore.deletePath(recording.filePath)
}
