import { createStore } from 'zustand/vanilla'
import type { NoteSession } from '@/features/notes/session/createNoteSession'
import type { Page } from '@/types/entities'
import type { Bounds } from '@/types/geometry'
import { createEmitter } from '@/utils/createEmitter'
import { memoizeByScope } from '@/utils/memoizeByScope'

export interface PageListState {
  /** In order. Never empty once `openNote` has resolved. */
  pages: readonly Page[]
  /** The page that the viewport shows. The canvas sets it while the user scrolls. */
  currentPageId: number
}

export interface ScrollRequest {
  pageId: number
  /** An area of the page to bring into view. Defaults to the top of the page. */
  bounds?: Bounds
}

export const getPageList = memoizeByScope((_session: NoteSession) => {
  const store = createStore<PageListState>(() => ({ pages: [], currentPageId: 0 }))
  const scrollRequests = createEmitter<ScrollRequest>()
  return {
    store,
    subscribeToScrollRequests: scrollRequests.addListener,
    showPage(request: ScrollRequest): void {
      store.setState({ currentPageId: request.pageId })
      scrollRequests.emitEvent(request)
    },
  }
})

export function findPageIndex(pages: readonly Page[], pageId: number): number {
  return pages.findIndex((page) => page.id === pageId)
}
