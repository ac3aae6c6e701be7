import { createStatement } from '@/database/statements'
import type { Runtime } from '@/runtime/Runtime'
import type { AudioPosition } from '@/types/entities'

export interface PageChangeEvent {
  pageId: number
  audioOffsetMs: number
}

/** Queues the event. It is dropped if its page or recording is deleted first. */
export function addPageChangeEvent(
  { database, notices }: Runtime,
  pageId: number,
  { recordingId, audioOffsetMs }: AudioPosition
): void {
  const insert = createStatement(
    `INSERT INTO page_change_events (id, audio_offset_ms, recording_id, page_id)
     SELECT ?, ?, recordings.id, pages.id FROM recordings, pages WHERE recordings.id = ? AND pages.id = ?`,
    [database.allocateId('page_change_events'), audioOffsetMs, recordingId, pageId]
  )
  database.commitBatch([insert]).catch(notices.reportSaveError)
}

/** Returns the recording's events in time order. */
export function listPageChangeEvents(
  { database }: Runtime,
  recordingId: number
): Promise<PageChangeEvent[]> {
  return database.query
    .selectFrom('page_change_events')
    .select(['page_id as pageId', 'audio_offset_ms as audioOffsetMs'])
    .where('recording_id', '=', recordingId)
    .orderBy('audio_offset_ms')
    .orderBy('id')
    .execute()
}
