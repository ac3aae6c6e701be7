import { useQuery, type UseQueryResult } from '@tanstack/react-query'
import { sql } from 'kysely'
import { useNoteSession } from '@/features/notes/session/useNoteSession'
import type { Runtime } from '@/runtime/Runtime'
import type { Idea } from '../types'
import { reuseUnchangedIdeas } from '../utils/compareIdeas'

/**
 * Returns the note's ideas by recording, then by time. It runs for each new idea while the user
 * writes, so SQLite joins, sorts and serializes on its own thread, and JavaScript only parses.
 */
export async function listIdeas({ database }: Runtime, noteId: number): Promise<Idea[]> {
  const { rows } = await sql<{ ideas: string }>`
    WITH note_recordings AS (SELECT id FROM recordings WHERE note_id = ${noteId}),
    written_ideas AS MATERIALIZED (
      SELECT 'stroke-' || strokes.id AS key, recording_id, strokes.audio_offset_ms, strokes.page_id,
        idea_index, idea_labels.id AS label_id, text, (min_x + max_x) / 2 AS x, (min_y + max_y) / 2 AS y
      FROM strokes LEFT JOIN idea_labels USING (recording_id, idea_index)
      WHERE is_idea_start = 1 AND recording_id IN note_recordings
    ),
    typed_ideas AS (
      SELECT 'label-' || id, recording_id, audio_offset_ms, page_id, NULL, id, text, 0, 0
      FROM idea_labels
      WHERE recording_id IN note_recordings
        AND id NOT IN (SELECT label_id FROM written_ideas WHERE label_id IS NOT NULL)
    )
    SELECT json_group_array(json_object(
      'key', key, 'recordingId', recording_id, 'audioOffsetMs', audio_offset_ms, 'pageId', page_id,
      'ideaIndex', idea_index, 'labelId', label_id, 'label', text, 'x', x, 'y', y
    ) ORDER BY recording_id, audio_offset_ms, idea_index) AS ideas
    FROM (SELECT * FROM written_ideas UNION ALL SELECT * FROM typed_ideas)`.execute(database.query)
  return JSON.parse(rows[0].ideas) as Idea[]
}

export function useIdeas(): UseQueryResult<Idea[]> {
  const { runtime, noteId } = useNoteSession()
  return useQuery({
    queryKey: ['ideas', noteId],
    queryFn: () => listIdeas(runtime, noteId),
    // The default, a deep comparison, is too slow for thousands of ideas without a JIT.
    structuralSharing: (previous, next) =>
      reuseUnchangedIdeas((previous ?? []) as Idea[], next as Idea[]),
    gcTime: 0,
  })
}
