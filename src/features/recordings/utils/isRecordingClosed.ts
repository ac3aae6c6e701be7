import type { RecordingOutcome } from '../types'

/** Whether capture and finalization are over. */
export function isRecordingClosed({ state }: RecordingOutcome): boolean {
  return state === 'finished' || state === 'failed'
}
