import type { NoteSession } from '@/features/notes/session/createNoteSession'
import { getPageList } from '@/features/pages/stores/pageList'
import { getRecorder } from '@/features/recordings/stores/recorder'
import type { AudioPosition } from '@/types/entities'
import { findLastIndexAtOrBefore } from '@/utils/findLastIndexAtOrBefore'
import { memoizeByScope } from '@/utils/memoizeByScope'
import { listScrollEvents, type ScrollEvent } from '../api/listScrollEvents'
import { getPlayer } from './player'

/** The page does not move for this long after a pen-down, so that it stays under the user's hand. */
export const WRITING_TIMEOUT_MS = 5000

/** Turns the pages as they turned during the selected recording. Replay also scrolls to each idea. */
export const getAutoScroll = memoizeByScope((session: NoteSession) => {
  const { runtime } = session
  const { clock } = runtime.services
  const player = getPlayer(runtime)
  const pageList = getPageList(session)
  /** Null while loading. */
  let events: readonly ScrollEvent[] | null = null
  let eventsKey = ''
  /** The latest position whose event was shown or deliberately skipped. */
  let handledPosition: AudioPosition | null = null
  let suspensionCount = 0
  let lastPenDownTimeMs = -Infinity

  function findEvent(offsetMs: number): ScrollEvent | undefined {
    return events?.[findLastIndexAtOrBefore(events, offsetMs, (event) => event.audioOffsetMs)]
  }

  function showEvent(event: ScrollEvent): void {
    const { pages, currentPageId } = pageList.store.getState()
    const isShown = !event.bounds && event.pageId === currentPageId
    if (!isShown && pages.some(({ id }) => id === event.pageId)) pageList.showPage(event)
  }

  function followPosition(audioOffsetMs: number): void {
    const { noteId, recordingId } = player.store.getState()
    if (noteId !== session.noteId || recordingId === null) return
    const isSuspended =
      suspensionCount > 0 || clock.getMonotonicTimeMs() - lastPenDownTimeMs < WRITING_TIMEOUT_MS
    if (!events && !isSuspended) return
    const handledEvent =
      handledPosition?.recordingId === recordingId && findEvent(handledPosition.audioOffsetMs)
    handledPosition = { recordingId, audioOffsetMs }
    const event = findEvent(audioOffsetMs)
    if (event && event !== handledEvent && !isSuspended) showEvent(event)
  }

  function refreshEvents(): void {
    const { noteId, recordingId, isReplayEnabled } = player.store.getState()
    // A recording gains events only while its duration grows.
    const key = [recordingId, isReplayEnabled, player.getDurationMs()].join()
    if (key === eventsKey) return
    eventsKey = key
    events = null
    if (noteId !== session.noteId || recordingId === null) return
    listScrollEvents(runtime, recordingId, isReplayEnabled).then((loadedEvents) => {
      if (key !== eventsKey) return
      events = loadedEvents
      followPosition(player.getPositionMs())
    }, runtime.notices.reportError)
  }

  session.onClose(player.subscribeToPosition(followPosition))
  session.onClose(
    player.store.subscribe(({ isPlaying }, previous) => {
      if (isPlaying && !previous.isPlaying) handledPosition = null
      refreshEvents()
    })
  )
  session.onClose(
    getRecorder(runtime).subscribeToPenDown(() => {
      lastPenDownTimeMs = clock.getMonotonicTimeMs()
    })
  )

  return {
    /** Runs a seek whose target the user is already looking at, without moving the page. */
    async seekWithoutScrolling(runSeek: () => Promise<void>): Promise<void> {
      suspensionCount++
      await runSeek()
      followPosition(player.getPositionMs())
      suspensionCount--
    },
  }
})
