import type { Stroke } from '@/ink/model/pageItems'
import type { InkTool } from '@/types/entities'

/**
 * Many strokes as two values. Passing a value between SQLite and JavaScript costs far more than
 * reading it, so SQLite packs and unpacks the rows on its own thread.
 */
export interface StrokeBlock {
  /** A JSON array of `StrokeRecord`. */
  records: string
  /** The `points` of every stroke, concatenated in the order of `records`. */
  points: Uint8Array
}

/** Bounds the time for which one block occupies the connection and the JavaScript thread. */
export const MAX_BLOCK_STROKE_COUNT = 1000

/** The columns of `strokes` in a `StrokeRecord`, in order. */
export const RECORD_COLUMNS = [
  'id',
  'uuid',
  'tool',
  'color',
  'width',
  'start_time',
  'duration_ms',
  'recording_id',
  'audio_offset_ms',
  'idea_index',
  'is_idea_start',
  'z_order',
  'min_x',
  'min_y',
  'max_x',
  'max_y',
] as const

type StrokeRecord = [
  id: number,
  uuid: string,
  tool: InkTool,
  color: string,
  width: number,
  startTime: number,
  durationMs: number,
  recordingId: number | null,
  audioOffsetMs: number | null,
  ideaIndex: number | null,
  isIdeaStart: 0 | 1,
  zOrder: number,
  minX: number,
  minY: number,
  maxX: number,
  maxY: number,
  byteCount: number,
  /** Only in a block to be written. */
  byteOffset?: number,
]

export function packStrokeBlock(strokes: readonly Stroke[]): StrokeBlock {
  const points = new Uint8Array(strokes.reduce((sum, stroke) => sum + stroke.points.length, 0))
  let nextByteOffset = 0
  const records = strokes.map((stroke): StrokeRecord => {
    const byteOffset = nextByteOffset
    points.set(stroke.points, byteOffset)
    nextByteOffset += stroke.points.length
    return [
      stroke.id,
      stroke.uuid,
      stroke.tool,
      stroke.color,
      stroke.width,
      stroke.startTime,
      stroke.durationMs,
      stroke.recordingId,
      stroke.audioOffsetMs,
      stroke.ideaIndex,
      stroke.isIdeaStart ? 1 : 0,
      stroke.zOrder,
      stroke.minX,
      stroke.minY,
      stroke.maxX,
      stroke.maxY,
      stroke.points.length,
      byteOffset,
    ]
  })
  return { records: JSON.stringify(records), points }
}

/** The strokes share the buffer of `block.points`. */
export function unpackStrokeBlock(block: StrokeBlock): Stroke[] {
  const { buffer } = block.points
  let { byteOffset } = block.points
  // Indexed, since array destructuring runs the iterator protocol in an interpreter.
  return (JSON.parse(block.records) as StrokeRecord[]).map((record) => {
    const points = new Uint8Array(buffer, byteOffset, record[16])
    byteOffset += record[16]
    // Deleting a recording is only certain to clear `recording_id`.
    const hasAudio = record[7] !== null
    return {
      id: record[0],
      uuid: record[1],
      // A literal is shared by all strokes; a parsed string is not.
      tool: record[2] === 'pen' ? 'pen' : 'highlighter',
      color: record[3],
      width: record[4],
      startTime: record[5],
      durationMs: record[6],
      recordingId: record[7],
      audioOffsetMs: hasAudio ? record[8] : null,
      ideaIndex: hasAudio ? record[9] : null,
      isIdeaStart: hasAudio && record[10] === 1,
      zOrder: record[11],
      minX: record[12],
      minY: record[13],
      maxX: record[14],
      maxY: record[15],
      points,
    }
  })
}
