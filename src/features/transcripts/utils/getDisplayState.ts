import type { TranscriptStatus } from '../api/getTranscriptStatus'
import type { TranscriptFailureReason } from '../types'

/** Each has its own message. */
export type DisplayState =
  'recording' | 'waiting' | 'running' | 'silent' | 'unavailable' | TranscriptFailureReason

interface QueueConditions {
  /** The recorder is on this recording. */
  isCapturing: boolean
  /** The recorder or another transcription goes first. */
  isQueueBusy: boolean
}

/** Returns null for a complete transcript. */
export function getDisplayState(
  status: TranscriptStatus,
  { isCapturing, isQueueBusy }: QueueConditions
): DisplayState | null {
  if (isCapturing) return 'recording'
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
