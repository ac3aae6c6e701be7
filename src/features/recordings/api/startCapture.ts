import type { Runtime } from '@/runtime/Runtime'
import type { RecordingFile } from '../types'
import { discardEmptyRecording } from './discardEmptyRecording'

/** Starts capturing a prepared recording. If it cannot, tells the user, discards it and resolves to null. */
export async function startCapture(
  runtime: Runtime,
  recording: RecordingFile
): Promise<RecordingFile | null> {
  const { services, notices, i18n } = runtime
  try {
    await services.audioEngine.startRecording(recording.filePath)
    return recording
  } catch (error) {
    notices.reportError(error, i18n.t('recording.errors.start'))
    await discardEmptyRecording(runtime, recording).catch(notices.reportError)
    return null
  }
}
