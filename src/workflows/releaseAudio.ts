import { getPlayer } from '@/features/playback/stores/player'
import { getRecorder } from '@/features/recordings/stores/recorder'
import type { Runtime } from '@/runtime/Runtime'
import { waitForState } from '@/utils/waitForState'

type RecordingPredicate = (recording: { id: number | null; noteId: number }) => boolean

/** Resolves once nothing captures, finalizes or plays a recording that `isAffected` selects. */
export async function releaseAudio(
  runtime: Runtime,
  isAffected: RecordingPredicate
): Promise<void> {
  const recorder = getRecorder(runtime)
  await waitForState(recorder.store, ({ status }) => status !== 'starting')
  const { openRecording } = recorder.store.getState()
  if (openRecording && isAffected(openRecording)) await recorder.stopRecording()
  await recorder.waitForFinalization()

  const player = getPlayer(runtime)
  const { noteId, recordingId } = player.store.getState()
  if (noteId !== null && isAffected({ id: recordingId, noteId })) await player.closePlayer()
}
