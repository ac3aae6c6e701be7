import { buildAssetInsert } from '@/database/assets'
import { createAssetPath } from '@/database/filePaths'
import { commitNoteEdit } from '@/features/notes/api/commitNoteEdit'
import { getSettings } from '@/features/settings/stores/settings'
import type { Runtime } from '@/runtime/Runtime'
import { createUuid } from '@/utils/uuid'
import type { RecordingFile } from '../types'

/** Commits the rows before capture starts, so that launch recovery finds every capture file. */
export async function createRecording(runtime: Runtime, noteId: number): Promise<RecordingFile> {
  const { database, services } = runtime
  const id = database.allocateId('recordings')
  const filePath = createAssetPath(services.audioEngine.format.captureExtension)
  const createdAt = services.clock.getWallTimeMs()
  const asset = buildAssetInsert(database, { kind: 'audio', filePath, byteSize: 0, createdAt })
  const recordingInsert = database.query.insertInto('recordings').values({
    id,
    uuid: createUuid(),
    note_id: noteId,
    asset_id: asset.assetId,
    started_at: createdAt,
    state: 'recording',
    needs_finalization: 1,
    language: getSettings(runtime).store.getState().transcriptionLanguage,
  })
  await commitNoteEdit(runtime, noteId, [asset.statement, recordingInsert], {
    mode: 'once',
    topics: ['recordings'],
  })
  return { id, noteId, assetId: asset.assetId, filePath }
}
