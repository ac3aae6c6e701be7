import type { Runtime } from '@/runtime/Runtime'
import { getRecorder } from '../stores/recorder'
import type { Recording } from '../types'
import { isRecordingClosed } from '../utils/isRecordingClosed'
import { finalizeRecording, OUTCOMES_BY_END_CAUSE } from './finalizeRecording'
import { listUnfinalizedRecordings } from './listRecordings'

async function finalizeRecordings(
  runtime: Runtime,
  recordings: readonly Recording[]
): Promise<void> {
  const { notices, i18n } = runtime
  let recoveredCount = 0
  for (const recording of recordings) {
    const wasOpen = !isRecordingClosed(recording)
    const outcome = wasOpen
      ? OUTCOMES_BY_END_CAUSE.terminated
      : { state: recording.state, failureReason: recording.failureReason }
    try {
      const hasAudio = await finalizeRecording(runtime, recording, outcome, recording.durationMs)
      if (hasAudio && wasOpen) recoveredCount++
    } catch (error) {
      notices.reportError(error, i18n.t('recording.errors.finalize'))
    }
  }
  if (recoveredCount === 0) return
  notices.showNotice({
    tone: 'warning',
    message: i18n.t('recording.recovered', { count: recoveredCount }),
    detail: i18n.t('recording.recoveredDetail'),
  })
}

/**
 * Starts finishing the recordings that the previous launch left open or could not finalize. Hours
 * of audio take seconds, so the work goes on in the recorder's queue; see `waitForFinalization`.
 * It must resolve before a recording starts, and must follow `deleteOrphanedFiles`.
 */
export async function recoverInterruptedRecordings(runtime: Runtime): Promise<void> {
  const recordings = await listUnfinalizedRecordings(runtime)
  void getRecorder(runtime).enqueueFinalization(() => finalizeRecordings(runtime, recordings))
}
