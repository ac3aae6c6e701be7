import { buildLabelIndexStatements } from '@/database/search/indexStatements'
import { createUuid } from '@/utils/uuid'

/** Stores an indexed label without handwriting. Its note need not be open. */
export function createTestLabel({ database }, { recordingId, pageId, audioOffsetMs, text }) {
  const id = database.allocateId('idea_labels')
  const labelInsert = database.query.insertInto('idea_labels').values({
    id,
    uuid: createUuid(),
    recording_id: recordingId,
    page_id: pageId,
    audio_offset_ms: audioOffsetMs,
    text,
  })
  return database.commitBatch([labelInsert, ...buildLabelIndexStatements(id, text)], {
    topics: ['ideas', 'search'],
  })
}
