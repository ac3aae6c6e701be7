import type { Runtime } from '@/runtime/Runtime'
import { StorageFullError } from '@/services/StorageFullError'
import { getMicrophoneAccess } from '../stores/microphoneAccess'
import type { RecordingFile } from '../types'
import { MAX_RECORDING_COUNT, MIN_FREE_BYTE_COUNT } from '../utils/recordingLimits'
import { showRecorderNotice } from '../utils/recordingNotices'
import { createRecording } from './createRecording'
import { listRecordings } from './listRecordings'

/** Leaves room for some minutes of audio above the threshold that ends capture. */
const MIN_START_BYTE_COUNT = MIN_FREE_BYTE_COUNT + 4 * 1024 * 1024

/** Checks the limits and commits a recording for `startCapture`. If it cannot, tells the user why and resolves to null. */
export async function prepareRecording(
  runtime: Runtime,
  noteId: number
): Promise<RecordingFile | null> {
  const { services, notices, i18n } = runtime
  try {
    if (!(await getMicrophoneAccess(runtime).requestAccess())) return null
    if ((await listRecordings(runtime, noteId)).length >= MAX_RECORDING_COUNT) {
      showRecorderNotice(runtime, {
        tone: 'warning',
        message: i18n.t('recording.countLimit', { limit: MAX_RECORDING_COUNT }),
        detail: i18n.t('recording.countLimitDetail'),
      })
      return null
    }
    const freeByteCount = await services.fileStore.getFreeByteCount()
    if (freeByteCount < MIN_START_BYTE_COUNT) {
      throw new StorageFullError(
        `freeByteCount ${freeByteCount} is below MIN_START_BYTE_COUNT ${MIN_START_BYTE_COUNT}`
      )
    }
    return await createRecording(runtime, noteId)
  } catch (error) {
    notices.reportError(error, i18n.t('recording.errors.start'))
    return null
  }
}
