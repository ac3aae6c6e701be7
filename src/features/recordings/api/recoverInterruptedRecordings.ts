import type { Runtime } from '@/runtime/Runtime'
import { isRecordingClosed } from '../utils/isRecordingClosed'
import { finalizeRecording, OUTCOMES_BY_END_CAUSE } from './finalizeRecording'
import { listUnfinalizedRecordings } from './listRecordings'

/**
 * Finishes the recordings that the previous launch left open, and retries failed finalizations.
 * It must complete before a recording starts, and must not overlap `deleteOrphanedFiles`.
 */
export async function recoverInterruptedRecordings(runtime: Runtime): Promise<void> {
  const { notices, i18n } = runtime
  let recoveredCount = 0
  for (const recording of await listUnfinalizedRecordings(runtime)) {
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
