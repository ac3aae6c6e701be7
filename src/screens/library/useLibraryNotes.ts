import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query'
import { useMemo } from 'react'
import { listNotes, type NoteFilter } from '@/features/notes/api/listNotes'
import { listFirstPages } from '@/features/pages/api/listPages'
import { useSetting } from '@/features/settings/hooks/useSetting'
import type { Runtime } from '@/runtime/Runtime'
import { useRuntime } from '@/runtime/useRuntime'
import type { LibraryNote } from './types'

const BATCH_NOTE_COUNT = 60

export interface LibraryNotes {
  filter: NoteFilter
  /** Undefined until the first batch has loaded. */
  notes: LibraryNote[] | undefined
  hasFailed: boolean
  reloadNotes: () => void
  loadNextBatch: () => void
}

async function loadBatch(
  runtime: Runtime,
  filter: NoteFilter,
  offset: number
): Promise<LibraryNote[]> {
  const notes = await listNotes(runtime, filter, { offset, limit: BATCH_NOTE_COUNT })
  const pages = await listFirstPages(
    runtime,
    notes.map((note) => note.id)
  )
  const pagesByNoteId = new Map(pages.map((page) => [page.noteId, page]))
  return notes.flatMap((note) => {
    const firstPage = pagesByNoteId.get(note.id)
    return firstPage ? { ...note, firstPage } : []
  })
}

export function useLibraryNotes(notebookId: number | null, isVisible: boolean): LibraryNotes {
  const runtime = useRuntime()
  const filter = { notebookId, sort: useSetting((settings) => settings.librarySort) }
  const { data, isError, hasNextPage, fetchNextPage, refetch } = useInfiniteQuery({
    queryKey: ['notes', 'list', filter],
    queryFn: ({ pageParam }) => loadBatch(runtime, filter, pageParam),
    initialPageParam: 0,
    getNextPageParam: (batch, batches) =>
      batch.length < BATCH_NOTE_COUNT ? null : batches.length * BATCH_NOTE_COUNT,
    placeholderData: keepPreviousData,
    // Every stroke invalidates the list, so it must not refetch under the Editor.
    enabled: isVisible,
    // A cached list of another notebook could show a deleted note until its refetch.
    gcTime: 0,
  })
  return {
    filter,
    notes: useMemo(() => data?.pages.flat(), [data]),
    hasFailed: isError,
    reloadNotes: () => void refetch(),
    loadNextBatch() {
      if (hasNextPage) void fetchNextPage({ cancelRefetch: false })
    },
  }
}
