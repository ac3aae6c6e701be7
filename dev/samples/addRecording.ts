import { buildAssetInsert } from '@/database/assets'
import { createAssetPath } from '@/database/filePaths'
import type { Runtime } from '@/runtime/Runtime'
import { createUuid } from '@/utils/uuid'
import { AUDIO_FORMAT, createWavBlob, getPcmDurationMs } from '../audio/wavFormat'

/** Adds a finished English recording and returns its id. The app then transcribes it like any other. */
export async function addRecording(
  { database, services }: Runtime,
  noteId: number,
  pcm: Blob
): Promise<number> {
  const bytes = new Uint8Array(await createWavBlob(pcm).arrayBuffer())
  const filePath = createAssetPath(AUDIO_FORMAT.finalExtension)
  const createdAt = services.clock.getWallTimeMs()
  const asset = buildAssetInsert(database, {
    kind: 'audio',
    filePath,
    byteSize: bytes.length,
    createdAt,
  })
  const recordingId = database.allocateId('recordings')
  const recordingInsert = database.query.insertInto('recordings').values({
    id: recordingId,
    uuid: createUuid(),
    note_id: noteId,
    asset_id: asset.assetId,
    started_at: createdAt,
    duration_ms: getPcmDurationMs(pcm),
    state: 'finished',
    language: 'en-US',
  })
  await services.fileStore.writeBytes(filePath, bytes)
  await database.commitBatch([asset.statement, recordingInsert], {
    topics: ['recordings', 'notes'],
  })
  return recordingId
}
