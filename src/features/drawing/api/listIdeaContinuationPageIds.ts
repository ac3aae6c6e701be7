import { sql } from 'kysely'
import type { Runtime } from '@/runtime/Runtime'

/** Returns the other pages with stored strokes of an idea that starts on `pageId`. */
export async function listIdeaContinuationPageIds(
  { database }: Runtime,
  pageId: number
): Promise<number[]> {
  // The unary plus makes SQLite scan each recording once, instead of once for each idea.
  const { rows } = await sql<{ page_id: number }>`
    WITH ideas AS MATERIALIZED (
      SELECT recording_id, idea_index FROM strokes WHERE page_id = ${pageId} AND is_idea_start = 1
    )
    SELECT DISTINCT +page_id AS page_id FROM strokes
    WHERE recording_id IN (SELECT recording_id FROM ideas)
      AND (+recording_id, idea_index) IN ideas AND page_id != ${pageId}`.execute(database.query)
  return rows.map((row) => row.page_id)
}
