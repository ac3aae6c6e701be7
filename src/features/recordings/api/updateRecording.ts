import type { Updateable } from 'kysely'
import type { Statement } from '@/database/statements'
import type { Tables } from '@/database/tables/Tables'
import type { Runtime } from '@/runtime/Runtime'
import type { RecordingFile } from '../types'

/** Queues the update without waiting for it: on a full disk it commits only once there is space. */
export function updateRecording(
  { database, notices, i18n }: Runtime,
  recording: RecordingFile,
  changes: Updateable<Tables['recordings']>,
  otherStatements: readonly Statement[] = []
): void {
  const update = database.query
    .updateTable('recordings')
    .set(changes)
    .where('id', '=', recording.id)
  database
    .commitBatch([update, ...otherStatements], { noteId: recording.noteId, topics: ['recordings'] })
    .catch((error) => notices.reportError(error, i18n.t('common.saveFailed')))
}
