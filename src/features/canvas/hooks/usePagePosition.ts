import { useStore } from 'zustand'
import { useNoteSession } from '@/features/notes/session/useNoteSession'
import { getPageList } from '@/features/pages/stores/pageList'

/** `pageNumber` is one-based. */
export function usePagePosition(): { pageNumber: number; pageCount: number } {
  const { pages, currentPageId } = useStore(getPageList(useNoteSession()).store)
  const pageIndex = pages.findIndex((page) => page.id === currentPageId)
  return { pageNumber: Math.max(0, pageIndex) + 1, pageCount: pages.length }
}
