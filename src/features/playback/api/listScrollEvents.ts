import type { ScrollRequest } from '@/features/pages/stores/pageList'
import { listPageChangeEvents } from '@/features/recordings/api/pageChangeEvents'
import type { Runtime } from '@/runtime/Runtime'

export interface ScrollEvent extends ScrollRequest {
  audioOffsetMs: number
}

/** Returns where the user was during a recording, in time order: each page and, optionally, each idea's first stroke. */
export async function listScrollEvents(
  runtime: Runtime,
  recordingId: number,
  includesInk: boolean
): Promise<ScrollEvent[]> {
  const pageEvents = await listPageChangeEvents(runtime, recordingId)
  if (!includesInk) return pageEvents
  const strokes = await runtime.database.query
    .selectFrom('strokes')
    .select(['page_id', 'min_x', 'min_y', 'max_x', 'max_y', 'audio_offset_ms'])
    .where('recording_id', '=', recordingId)
    // SQLite matches a partial index against a literal only.
    .where((builder) => builder('is_idea_start', '=', builder.lit(1)))
    .$narrowType<{ audio_offset_ms: number }>()
    .execute()
  const inkEvents = strokes.map((stroke) => ({
    pageId: stroke.page_id,
    audioOffsetMs: stroke.audio_offset_ms,
    bounds: { minX: stroke.min_x, minY: stroke.min_y, maxX: stroke.max_x, maxY: stroke.max_y },
  }))
  return [...pageEvents, ...inkEvents].sort(
    (first, second) => first.audioOffsetMs - second.audioOffsetMs
  )
}
