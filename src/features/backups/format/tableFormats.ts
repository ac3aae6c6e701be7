import type { Tables } from '@/database/tables/Tables'

/** A table that other rows refer to. A backup stores such a reference as a zero-based index within the note. */
export type ReferencedTable = 'assets' | 'pages' | 'recordings'

/** `value` is a JSON string, number or null; `bytes` is Base64. */
export type ColumnEncoding = 'value' | 'bytes' | ReferencedTable

/** A note's tables, referenced ones first, with their columns in stored order. A change needs a new `BACKUP_VERSION`. */
export const TABLE_FORMATS = {
  pages: {
    uuid: 'value',
    background: 'value',
    pdf_asset_id: 'assets',
    pdf_page_number: 'value',
    width: 'value',
    height: 'value',
    margin_width: 'value',
    pdf_text: 'value',
  },
  recordings: {
    uuid: 'value',
    asset_id: 'assets',
    started_at: 'value',
    duration_ms: 'value',
    state: 'value',
    failure_reason: 'value',
    needs_finalization: 'value',
    language: 'value',
    transcript_state: 'value',
    transcript_failure_reason: 'value',
    transcript_checkpoint: 'value',
  },
  strokes: {
    uuid: 'bytes',
    page_id: 'pages',
    tool: 'value',
    color: 'value',
    width: 'value',
    start_time: 'value',
    duration_ms: 'value',
    recording_id: 'recordings',
    audio_offset_ms: 'value',
    idea_index: 'value',
    is_idea_start: 'value',
    z_order: 'value',
    min_x: 'value',
    min_y: 'value',
    max_x: 'value',
    max_y: 'value',
    points: 'bytes',
  },
  image_items: {
    uuid: 'value',
    page_id: 'pages',
    asset_id: 'assets',
    x: 'value',
    y: 'value',
    w: 'value',
    h: 'value',
    rotation: 'value',
    z_order: 'value',
    added_at: 'value',
    recording_id: 'recordings',
    audio_offset_ms: 'value',
  },
  idea_labels: {
    uuid: 'value',
    recording_id: 'recordings',
    page_id: 'pages',
    audio_offset_ms: 'value',
    text: 'value',
  },
  page_change_events: { recording_id: 'recordings', page_id: 'pages', audio_offset_ms: 'value' },
  transcript_words: {
    uuid: 'bytes',
    recording_id: 'recordings',
    text: 'value',
    recognized_text: 'value',
    start_ms: 'value',
    end_ms: 'value',
    segment_index: 'value',
  },
} as const satisfies {
  [Table in keyof Tables]?: { [Column in keyof Tables[Table]]?: ColumnEncoding }
}

export type ContentTable = keyof typeof TABLE_FORMATS

export const CONTENT_TABLES = Object.keys(TABLE_FORMATS) as ContentTable[]

/** Each chunk but a table's last has exactly this many rows, so equal notes have equal chunks. */
export const CHUNK_ROW_COUNT = 2000
