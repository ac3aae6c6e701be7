import { getToolController } from '@/features/drawing/stores/toolController'
import type { NoteSession } from '@/features/notes/session/createNoteSession'
import { bindPlayerToNote } from '@/features/playback/api/bindPlayerToNote'
import { getAutoScroll } from '@/features/playback/stores/autoScroll'
import { getListenPrompt } from '@/features/playback/stores/listenPrompt'
import { getPlayer } from '@/features/playback/stores/player'
import { trackPageChanges } from '@/features/recordings/api/trackPageChanges'
import type { AudioPosition } from '@/types/entities'
import type { Unsubscribe } from '@/utils/createEmitter'

function playFromInk(session: NoteSession, position: AudioPosition): Promise<void> {
  return getListenPrompt(session).requestPlayback(() =>
    getAutoScroll(session).seekWithoutScrolling(() => getPlayer(session.runtime).playFrom(position))
  )
}

/** Connects the app's recorder and player to the pages and the Seek tool of an open note. */
export function bindAudioToNote(
  session: NoteSession,
  initialPosition?: AudioPosition
): Unsubscribe {
  const subscriptions = [
    trackPageChanges(session),
    bindPlayerToNote(session, initialPosition),
    getToolController(session).subscribeToSeeks((position) => playFromInk(session, position)),
  ]
  return () => subscriptions.forEach((unsubscribe) => unsubscribe())
}
