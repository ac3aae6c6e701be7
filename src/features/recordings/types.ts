import type { FilePath } from '@/services/FileStore'
import type { RecordingFailureReason, RecordingState, TranscriptState } from '@/types/entities'

/** The ids and the file of a recording. */
export interface RecordingFile {
  id: number
  noteId: number
  assetId: number
  filePath: FilePath
}

export interface RecordingOutcome {
  state: RecordingState
  failureReason: RecordingFailureReason | null
}

export interface Recording extends RecordingFile, RecordingOutcome {
  startedAt: number
  /** While the recording is open, a recent position. */
  durationMs: number
  language: string
  transcriptState: TranscriptState
}

export type EndCause =
  /** The user's own Stop. */
  | 'stopped'
  | 'durationLimit'
  /** A call or another app took the microphone. */
  | 'interrupted'
  /** The recorder stopped advancing without reporting why. */
  | 'stalled'
  /** The app's process ended during capture. */
  | 'terminated'
  /** Capture ended before free space ran out, so no write failed. */
  | 'storageLow'
  | 'storageFull'
  | 'writeFailed'
