import type { Generated } from 'kysely'
import type { RecordingFailureReason, RecordingState, TranscriptState } from '@/types/entities'

export interface RecordingTables {
  recordings: {
    id: number
    uuid: string
    note_id: number
    asset_id: number
    started_at: number
    duration_ms: Generated<number>
    state: RecordingState
    failure_reason: RecordingFailureReason | null
    /** 1 while the asset is the capture file, whose duration and seeks are estimates. */
    needs_finalization: Generated<0 | 1>
    language: string
    transcript_state: Generated<TranscriptState>
    transcript_failure_reason: string | null
    /** JSON from which an unfinished transcription resumes. */
    transcript_checkpoint: string | null
  }
  idea_labels: {
    id: number
    uuid: string
    recording_id: number
    page_id: number
    audio_offset_ms: number
    /** The `idea_index` of the strokes that the label names, if any. */
    idea_index: number | null
    text: string
  }
  page_change_events: {
    id: number
    recording_id: number
    page_id: number
    audio_offset_ms: number
  }
}
