import { createAssetPath } from '@/database/filePaths'
import type { Runtime } from '@/runtime/Runtime'
import type { EndCause, RecordingFile, RecordingOutcome } from '../types'
import { discardEmptyRecording } from './discardEmptyRecording'
import { updateRecording } from './updateRecording'

/** Finalization copies frames without encoding, so a much smaller output has lost audio. */
const MIN_OUTPUT_SIZE_RATIO = 0.5

/** Applies to an output shorter than the recorder reported, since a remuxer stops at a damaged frame without an error. */
const MIN_SHORT_OUTPUT_SIZE_RATIO = 0.95
const DURATION_TOLERANCE_MS = 1000

export const OUTCOMES_BY_END_CAUSE: Record<EndCause, RecordingOutcome> = {
  stopped: { state: 'finished', failureReason: null },
  durationLimit: { state: 'finished', failureReason: null },
  interrupted: { state: 'finished', failureReason: 'interrupted' },
  stalled: { state: 'finished', failureReason: 'interrupted' },
  terminated: { state: 'finished', failureReason: 'terminated' },
  storageLow: { state: 'finished', failureReason: 'storageFull' },
  storageFull: { state: 'failed', failureReason: 'storageFull' },
  writeFailed: { state: 'failed', failureReason: 'writeFailed' },
}

/** Points the rows at a finalized copy of the capture file. Resolves to false if it has no audio. */
async function commitFinalizedFile(
  { database, services: { audioEngine, fileStore } }: Runtime,
  recording: RecordingFile,
  outcome: RecordingOutcome,
  captureByteSize: number,
  estimatedDurationMs: number
): Promise<boolean> {
  const outputPath = createAssetPath(audioEngine.format.finalExtension)
  try {
    const { durationMs } = await audioEngine.finalizeRecording(recording.filePath, outputPath)
    if (durationMs === 0) return false
    const byteSize = (await fileStore.getByteSize(outputPath)) ?? 0
    const isShort = durationMs < estimatedDurationMs - DURATION_TOLERANCE_MS
    const minSizeRatio = isShort ? MIN_SHORT_OUTPUT_SIZE_RATIO : MIN_OUTPUT_SIZE_RATIO
    if (byteSize < captureByteSize * minSizeRatio) {
      throw new Error(`byteSize ${byteSize} is too small for captureByteSize ${captureByteSize}`)
    }
    await database.commitBatch(
      [
        database.query
          .updateTable('assets')
          .set({ file_path: outputPath, byte_size: byteSize })
          .where('id', '=', recording.assetId),
        database.query
          .updateTable('recordings')
          .set({
            state: outcome.state,
            failure_reason: outcome.failureReason,
            duration_ms: Math.round(durationMs),
            needs_finalization: 0,
          })
          .where('id', '=', recording.id),
      ],
      { mode: 'once', topics: ['recordings', 'notes'] }
    )
    return true
  } catch (error) {
    await fileStore.deletePath(outputPath)
    throw error
  }
}

/**
 * Closes a recording whose capture has ended, and resolves to whether it has audio. If the file
 * cannot be finalized, the capture file stays as the playable asset, with `estimatedDurationMs`,
 * and the next launch tries again.
 */
export async function finalizeRecording(
  runtime: Runtime,
  recording: RecordingFile,
  outcome: RecordingOutcome,
  estimatedDurationMs: number
): Promise<boolean> {
  const { database, services } = runtime
  const captureByteSize = (await services.fileStore.getByteSize(recording.filePath)) ?? 0
  let hasAudio: boolean
  try {
    hasAudio =
      captureByteSize > 0 &&
      (await commitFinalizedFile(runtime, recording, outcome, captureByteSize, estimatedDurationMs))
  } catch {
    updateRecording(runtime, recording, { ...outcome, durationMs: estimatedDurationMs }, [
      database.query
        .updateTable('assets')
        .set({ byte_size: captureByteSize })
        .where('id', '=', recording.assetId),
    ])
    return true
  }
  if (hasAudio) await services.fileStore.deletePath(recording.filePath)
  else await discardEmptyRecording(runtime, recording)
  return hasAudio
}
