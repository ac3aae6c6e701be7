import { useQuery, type UseQueryResult } from '@tanstack/react-query'
import { sql } from 'kysely'
import type { Runtime } from '@/runtime/Runtime'
import { useRuntime } from '@/runtime/useRuntime'

export type NoteScope = { noteId: number } | { notebookId: number }

export interface ContentCounts {
  noteCount: number
  pageCount: number
  pictureCount: number
  recordingCount: number
  /** Recordings that are still being captured. */
  openRecordingCount: number
}

export async function countContent(
  { database }: Runtime,
  scope: NoteScope
): Promise<ContentCounts> {
  const condition =
    'noteId' in scope ? sql`id = ${scope.noteId}` : sql`notebook_id = ${scope.notebookId}`
  const { rows } = await sql<ContentCounts>`
    WITH note_ids AS (SELECT id FROM notes WHERE ${condition}),
      page_ids AS (SELECT id FROM pages WHERE note_id IN note_ids)
    SELECT (SELECT count(*) FROM note_ids) AS noteCount,
      (SELECT count(*) FROM page_ids) AS pageCount,
      (SELECT count(*) FROM image_items WHERE page_id IN page_ids) AS pictureCount,
      count(*) AS recordingCount,
      count(*) FILTER (WHERE state IN ('recording', 'paused')) AS openRecordingCount
    FROM recordings WHERE note_id IN note_ids
  `.execute(database.query)
  return rows[0]
}

export function useContentCounts(
  scope: NoteScope,
  isEnabled: boolean
): UseQueryResult<ContentCounts> {
  const runtime = useRuntime()
  return useQuery({
    queryKey: ['notes', 'contentCounts', scope],
    queryFn: () => countContent(runtime, scope),
    enabled: isEnabled,
    gcTime: 0,
  })
}
