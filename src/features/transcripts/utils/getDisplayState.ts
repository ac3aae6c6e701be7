import type { Recording } from '@/features/recordings/types'
import type { TranscriptStatus } from '../api/getTranscriptStatus'
import type { TranscriptFailureReason } from '../types'

/** Each has its own message. */
export type DisplayState =
  'recording' | 'waiting' | 'running' | 'silent' | 'unavailable' | TranscriptFailureReason

/** Returns null for a complete transcript. `isQueueBusy`: the recorder or another recording goes first. */
export function getDisplayState(
  recording: Pick<Recording, 'state'>,
  status: TranscriptStatus,
  isQueueBusy: boolean
): DisplayState | null {
  if (recording.state === 'recording' || recording.state === 'paused') return 'recording'
  switch (status.state) {
    case 'pending':
    case 'running':
      return isQueueBusy ? 'waiting' : 'running'
    case 'done':
      return status.segmentCount === 0 ? 'silent' : null
    case 'failed':
      return status.failureReason ?? 'recognizerError'
    case 'unavailable':
      return 'unavailable'
  }
}
