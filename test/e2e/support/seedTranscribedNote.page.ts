import { listRecordings } from '@/features/recordings/api/listRecordings'
import { createWavBlob } from '../../../dev/audio/wavFormat'
import { createTranscribedNote, type TranscribedNote } from '../../support/createTranscribedNote'

/** The lowest rate that Chromium plays, which keeps four hours under 90 MB. */
const SAMPLE_RATE_HZ = 3000
const BYTE_RATE = SAMPLE_RATE_HZ * Int16Array.BYTES_PER_ELEMENT
const WAV_RATE_FIELDS_OFFSET = 24

async function createSilentWav(durationMs: number) {
  const pcm = new Blob([new Uint8Array((durationMs * BYTE_RATE) / 1000)])
  const buffer = await createWavBlob(pcm).arrayBuffer()
  new Uint32Array(buffer, WAV_RATE_FIELDS_OFFSET, 2).set([SAMPLE_RATE_HZ, BYTE_RATE])
  return new Uint8Array(buffer)
}

/** Creates the note with audio that the preview can play, and returns its id. */
export default async function seedTranscribedNote(runtime, note: TranscribedNote) {
  const noteId = await createTranscribedNote(runtime, note)
  for (const { filePath, durationMs } of await listRecordings(runtime, noteId)) {
    await runtime.services.fileStore.writeBytes(filePath, await createSilentWav(durationMs))
  }
  return noteId
}
