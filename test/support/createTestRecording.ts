import { FAKE_AUDIO_FRAME_MS } from '../fakes/createFakeAudioEngine'
import { insertRecording } from '../fixtures/insertRecording'

/** Adds a finished recording that the fake engine can play, and returns its id. `columns` override those of its row. */
export function createTestRecording(runtime, noteId, { durationMs = 60_000, ...columns } = {}) {
  const frames = new Uint8Array(Math.ceil(durationMs / FAKE_AUDIO_FRAME_MS))
  return insertRecording(runtime, noteId, frames, { duration_ms: durationMs, ...columns })
}
