import { useStore } from 'zustand'
import { useNoteSession } from '@/features/notes/session/useNoteSession'
import { getViewport } from '../stores/viewport'

/** Ids of the pages that intersect the view, in order. Causes a render only when the list changes. */
export function useVisiblePageIds(): readonly number[] {
  return useStore(getViewport(useNoteSession()).store, (state) => state.visiblePageIds)
}
