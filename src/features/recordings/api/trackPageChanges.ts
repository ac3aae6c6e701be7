import type { NoteSession } from '@/features/notes/session/createNoteSession'
import { getPageList } from '@/features/pages/stores/pageList'
import type { AudioPosition } from '@/types/entities'
import type { Unsubscribe } from '@/utils/createEmitter'
import { getRecorder } from '../stores/recorder'
import { addPageChangeEvent } from './pageChangeEvents'

/** A page that is current for less than this was only scrolled past. */
export const MIN_PAGE_VISIT_MS = 500

interface PageVisit extends AudioPosition {
  pageId: number
}

/** Stores which page is current while this note is being recorded. Visits during a pause do not count. */
export function trackPageChanges(session: NoteSession): Unsubscribe {
  const { runtime, noteId } = session
  const recorder = getRecorder(runtime)
  const pageStore = getPageList(session).store
  let currentVisit: PageVisit | null = null
  let storedVisit: PageVisit | null = null
  let visitTimer: ReturnType<typeof setTimeout> | undefined

  function isSamePage(visit: PageVisit, otherVisit: PageVisit | null): boolean {
    return visit.pageId === otherVisit?.pageId && visit.recordingId === otherVisit.recordingId
  }

  function storeVisit(): void {
    if (!currentVisit || isSamePage(currentVisit, storedVisit)) return
    storedVisit = currentVisit
    addPageChangeEvent(runtime, currentVisit.pageId, currentVisit)
  }

  function updateVisit(): void {
    const position = recorder.getAudioPosition(noteId, runtime.services.clock.getMonotonicTimeMs())
    if (!position || recorder.store.getState().status === 'paused') return
    const visit = { ...position, pageId: pageStore.getState().currentPageId }
    if (isSamePage(visit, currentVisit)) return
    currentVisit = visit
    clearTimeout(visitTimer)
    if (visit.recordingId !== storedVisit?.recordingId) storeVisit()
    else visitTimer = setTimeout(storeVisit, MIN_PAGE_VISIT_MS)
  }

  const subscriptions = [recorder.store.subscribe(updateVisit), pageStore.subscribe(updateVisit)]
  updateVisit()
  return () => {
    subscriptions.forEach((unsubscribe) => unsubscribe())
    clearTimeout(visitTimer)
    storeVisit()
  }
}
