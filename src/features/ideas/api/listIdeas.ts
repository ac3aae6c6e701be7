import { useQuery, type UseQueryResult } from '@tanstack/react-query'
import { sql } from 'kysely'
import { useNoteSession } from '@/features/notes/session/useNoteSession'
import type { Runtime } from '@/runtime/Runtime'
import type { Idea } from '../types'

/**
 * Returns the note's ideas by recording, then by time. It runs for each new idea while the user
 * writes, so SQLite joins, sorts and serializes on its own thread, and JavaScript only parses.
 */
export async function listIdeas({ database }: Runtime, noteId: number): Promise<Idea[]> {
  const { rows } = await sql<{ ideas: string }>`
    WITH note_recordings AS (SELECT id FROM recordings WHERE note_id = ${noteId}),
    starts AS MATERIALIZED (
      SELECT id, recording_id, idea_index, page_id, audio_offset_ms,
        (min_x + max_x) / 2 AS x, (min_y + max_y) / 2 AS y,
        -- Ideas written during one pause share an offset, hence GROUPS.
        first_value(audio_offset_ms) OVER (
          PARTITION BY recording_id ORDER BY audio_offset_ms GROUPS BETWEEN 1 FOLLOWING AND 1 FOLLOWING
        ) AS end_ms
      FROM strokes WHERE is_idea_start = 1 AND recording_id IN note_recordings
    ),
    labels AS MATERIALIZED (SELECT * FROM idea_labels WHERE recording_id IN note_recordings)
    SELECT json_group_array(json_object(
      'key', concat(starts.id, ':', iif(starts.id IS NULL, labels.id, NULL)),
      'recordingId', recording_id,
      'audioOffsetMs', ifnull(starts.audio_offset_ms, labels.audio_offset_ms),
      'endMs', end_ms,
      'pageId', ifnull(starts.page_id, labels.page_id),
      'ideaIndex', starts.idea_index,
      'labelId', labels.id,
      'label', labels.text,
      'x', ifnull(x, 0),
      'y', ifnull(y, 0)
    ) ORDER BY recording_id, ifnull(starts.audio_offset_ms, labels.audio_offset_ms), starts.id) AS ideas
    FROM starts FULL JOIN labels USING (recording_id, idea_index)`.execute(database.query)
  return JSON.parse(rows[0].ideas) as Idea[]
}

export function useIdeas(): UseQueryResult<Idea[]> {
  const { runtime, noteId } = useNoteSession()
  return useQuery({
    queryKey: ['ideas', noteId],
    queryFn: () => listIdeas(runtime, noteId),
    // Comparing thousands of ideas costs more than rendering the few that are visible.
    structuralSharing: false,
    gcTime: 0,
  })
}
