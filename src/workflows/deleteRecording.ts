import { planRecordingDeletion } from '@/features/deletion/api/deletionPlans'
import { executeDeletion } from '@/features/deletion/api/executeDeletion'
import { getExportDirectory } from '@/features/exports/api/shareExportFile'
import { findRecording } from '@/features/recordings/api/listRecordings'
import type { Runtime } from '@/runtime/Runtime'
import { releaseAudio } from './releaseAudio'

/** Deletes the audio, transcript and labels. Ink and pictures stay. */
export async function deleteRecording(runtime: Runtime, recordingId: number): Promise<void> {
  await releaseAudio(runtime, ({ id }) => id === recordingId)
  const recording = await findRecording(runtime, recordingId)
  // Stopping discards a recording that has no audio.
  if (!recording) return
  await executeDeletion(runtime, {
    ...planRecordingDeletion(runtime.database, recording),
    directories: [getExportDirectory(recording.noteId)],
  })
}
