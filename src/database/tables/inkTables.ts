import type { InkTool } from '@/types/entities'

export interface InkTables {
  strokes: {
    id: number
    uuid: Uint8Array
    page_id: number
    tool: InkTool
    /** `#RRGGBB`. */
    color: string
    width: number
    /** Wall time of pen-down. */
    start_time: number
    /** From pen-down to pen-up. */
    duration_ms: number
    recording_id: number | null
    audio_offset_ms: number | null
    /** Shared by the strokes of one idea within a recording. */
    idea_index: number | null
    is_idea_start: 0 | 1
    z_order: number
    /** Bounds of the painted area, rounded outward to whole points. */
    min_x: number
    min_y: number
    max_x: number
    max_y: number
    points: Uint8Array
  }
  image_items: {
    id: number
    uuid: string
    page_id: number
    asset_id: number
    /** The rectangle before rotation. */
    x: number
    y: number
    w: number
    h: number
    /** Radians, clockwise around the centre. */
    rotation: number
    z_order: number
    added_at: number
    recording_id: number | null
    audio_offset_ms: number | null
  }
}
