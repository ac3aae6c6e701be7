import type { Tables } from '@/database/tables/Tables'
import { MAX_IMPORT_PAGE_COUNT } from '@/features/documents/api/readPdfPageSizes'
import type { TranscriptFailureReason } from '@/features/transcripts/types'
import { INK_COLOR_PATTERN, MAX_STROKE_WIDTH } from '@/ink/model/pageItems'
import type { RecordingFailureReason } from '@/types/entities'
import {
  createEnumRule,
  createPatternRule,
  createRangeRule,
  isAudioOffset,
  isCheckpoint,
  isCoordinate,
  isFlag,
  isLength,
  isOrdinal,
  isPageDimension,
  isSegmentIndex,
  isText,
  isTime,
  type ValueRule,
} from './valueRules'

/** A table that other rows refer to. A backup stores such a reference as a zero-based index within the note. */
export type ReferencedTable = 'assets' | 'pages' | 'recordings'

/** A column with a rule is stored as a JSON string, number or null; `bytes` is Base64. */
export type ColumnEncoding = ValueRule | 'bytes' | ReferencedTable

/** A note's tables, referenced ones first, with their columns in stored order. A change needs a new `BACKUP_VERSION`. */
export const TABLE_FORMATS = {
  pages: {
    uuid: isText,
    background: isText,
    pdf_asset_id: 'assets',
    pdf_page_number: createRangeRule(1, MAX_IMPORT_PAGE_COUNT),
    width: isPageDimension,
    height: isPageDimension,
    margin_width: isLength,
    pdf_text: isText,
  },
  recordings: {
    uuid: isText,
    asset_id: 'assets',
    started_at: isTime,
    duration_ms: isAudioOffset,
    state: isText,
    failure_reason: createEnumRule<RecordingFailureReason>({
      interrupted: true,
      terminated: true,
      storageFull: true,
      writeFailed: true,
    }),
    needs_finalization: isFlag,
    language: createPatternRule(/^[a-z]{2,3}(-[a-z0-9]{1,8}){0,4}$/i),
    transcript_state: isText,
    transcript_failure_reason: createEnumRule<TranscriptFailureReason>({
      unauthorized: true,
      recognizerError: true,
      cancelledByUser: true,
    }),
    transcript_checkpoint: isCheckpoint,
  },
  strokes: {
    uuid: 'bytes',
    page_id: 'pages',
    tool: isText,
    color: createPatternRule(INK_COLOR_PATTERN),
    width: createRangeRule(0, MAX_STROKE_WIDTH),
    start_time: isTime,
    duration_ms: isOrdinal,
    recording_id: 'recordings',
    audio_offset_ms: isAudioOffset,
    idea_index: isOrdinal,
    is_idea_start: isFlag,
    z_order: isOrdinal,
    min_x: isCoordinate,
    min_y: isCoordinate,
    max_x: isCoordinate,
    max_y: isCoordinate,
    points: 'bytes',
  },
  image_items: {
    uuid: isText,
    page_id: 'pages',
    asset_id: 'assets',
    x: isCoordinate,
    y: isCoordinate,
    w: isLength,
    h: isLength,
    rotation: isCoordinate,
    z_order: isOrdinal,
    added_at: isTime,
    recording_id: 'recordings',
    audio_offset_ms: isAudioOffset,
  },
  idea_labels: {
    uuid: isText,
    recording_id: 'recordings',
    page_id: 'pages',
    audio_offset_ms: isAudioOffset,
    idea_index: isOrdinal,
    text: isText,
  },
  page_change_events: {
    recording_id: 'recordings',
    page_id: 'pages',
    audio_offset_ms: isAudioOffset,
  },
  transcript_words: {
    uuid: 'bytes',
    recording_id: 'recordings',
    text: isText,
    recognized_text: isText,
    start_ms: isAudioOffset,
    end_ms: isAudioOffset,
    segment_index: isSegmentIndex,
  },
} as const satisfies {
  [Table in keyof Tables]?: { [Column in keyof Tables[Table]]?: ColumnEncoding }
}

export type ContentTable = keyof typeof TABLE_FORMATS

export const CONTENT_TABLES = Object.keys(TABLE_FORMATS) as ContentTable[]

/** Each chunk but a table's last has exactly this many rows, so equal notes have equal chunks. */
export const CHUNK_ROW_COUNT = 2000
