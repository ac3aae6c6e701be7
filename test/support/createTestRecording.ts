import { buildAssetInsert } from '@/database/assets'
import { createAssetPath } from '@/database/filePaths'
import { createUuid } from '@/utils/uuid'
import { FAKE_AUDIO_FRAME_MS } from '../fakes/createFakeAudioEngine'

/** Adds a finished recording that the fake engine can play, and returns its id. `columns` override those of its row. */
export async function createTestRecording(
  runtime,
  noteId,
  { durationMs = 60_000, ...columns } = {}
) {
  const { database, services } = runtime
  const filePath = createAssetPath('m4a')
  const frames = new Uint8Array(Math.ceil(durationMs / FAKE_AUDIO_FRAME_MS))
  await services.fileStore.writeBytes(filePath, frames)
  const createdAt = services.clock.getWallTimeMs()
  const asset = buildAssetInsert(database, {
    kind: 'audio',
    filePath,
    byteSize: frames.length,
    createdAt,
  })
  const recordingId = database.allocateId('recordings')
  await database.commitBatch(
    [
      asset.statement,
      database.query.insertInto('recordings').values({
        id: recordingId,
        uuid: createUuid(),
        note_id: noteId,
        asset_id: asset.assetId,
        started_at: createdAt,
        duration_ms: durationMs,
        state: 'finished',
        language: 'en-US',
        ...columns,
      }),
    ],
    { topics: ['recordings', 'notes'] }
  )
  return recordingId
}
