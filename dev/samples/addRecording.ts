import type { Runtime } from '@/runtime/Runtime'
import { insertRecording } from '../../test/fixtures/insertRecording'
import { createWavBlob, getPcmDurationMs } from '../audio/wavFormat'

/** Adds a finished English recording and returns its id. The app then transcribes it like any other. */
export async function addRecording(runtime: Runtime, noteId: number, pcm: Blob): Promise<number> {
  const bytes = new Uint8Array(await createWavBlob(pcm).arrayBuffer())
  return insertRecording(runtime, noteId, bytes, { duration_ms: getPcmDurationMs(pcm) })
}
