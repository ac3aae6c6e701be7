import type { NoteSession } from '@/features/notes/session/createNoteSession'
import { getPageList } from '@/features/pages/stores/pageList'
import { getAutoScroll } from '@/features/playback/stores/autoScroll'
import { getListenPrompt } from '@/features/playback/stores/listenPrompt'
import { getPlayer } from '@/features/playback/stores/player'
import { getRecorder } from '@/features/recordings/stores/recorder'
import { expandBounds, getPointBounds } from '@/ink/geometry/bounds'
import type { Idea } from '../types'

/** Points around an idea's first stroke that are brought into view. */
const REVEAL_RADIUS = 24

function revealIdea(session: NoteSession, { pageId, ideaIndex, x, y }: Idea): void {
  const pageList = getPageList(session)
  const bounds = expandBounds(getPointBounds([{ x, y }]), REVEAL_RADIUS)
  if (ideaIndex !== null) pageList.showPage({ pageId, bounds })
  else if (pageId !== pageList.store.getState().currentPageId) pageList.showPage({ pageId })
}

/** Shows the idea and plays from it. This note's own recording pauses without a question, since its controls show that. */
export function playIdea(session: NoteSession, idea: Idea): Promise<void> {
  function startPlayback(): Promise<void> {
    revealIdea(session, idea)
    return getAutoScroll(session).seekWithoutScrolling(() =>
      getPlayer(session.runtime).playFrom(idea)
    )
  }

  const { openRecording } = getRecorder(session.runtime).store.getState()
  return openRecording?.noteId === session.noteId
    ? startPlayback()
    : getListenPrompt(session).requestPlayback(startPlayback)
}
