import { useQuery, type UseQueryResult } from '@tanstack/react-query'
import type { Runtime } from '@/runtime/Runtime'
import { useRuntime } from '@/runtime/useRuntime'
import type { Note } from '@/types/entities'

function decodeFlag(flag: 0 | 1 | null): boolean | null {
  return flag === null ? null : flag === 1
}

/** Rejects if the note does not exist. */
export async function getNote({ database }: Runtime, noteId: number): Promise<Note> {
  const row = await database.query
    .selectFrom('notes')
    .selectAll()
    .where('id', '=', noteId)
    .executeTakeFirstOrThrow(() => new Error(`noteId ${noteId} does not exist`))
  return {
    id: row.id,
    notebookId: row.notebook_id,
    title: row.title,
    createdAt: row.created_at,
    modifiedAt: row.modified_at,
    recordingBarHidden: decodeFlag(row.recording_bar_hidden),
    isPageListCollapsed: decodeFlag(row.page_list_collapsed),
    isTranscriptCollapsed: decodeFlag(row.transcript_collapsed),
    pageListWidth: row.page_list_width,
    transcriptWidth: row.transcript_width,
    lastPageIndex: row.last_page_index,
  }
}

export function useNote(noteId: number): UseQueryResult<Note> {
  const runtime = useRuntime()
  return useQuery({ queryKey: ['note', noteId], queryFn: () => getNote(runtime, noteId) })
}
