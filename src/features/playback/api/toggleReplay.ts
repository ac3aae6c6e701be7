import type { NoteSession } from '@/features/notes/session/createNoteSession'
import { getListenPrompt } from '../stores/listenPrompt'
import { getPlayer } from '../stores/player'

/** Turning Replay on also starts playback, since the page would otherwise only go blank. */
export async function toggleReplay(session: NoteSession): Promise<void> {
  const player = getPlayer(session.runtime)
  const { isReplayEnabled, isPlaying } = player.store.getState()
  if (isReplayEnabled || isPlaying) return player.setReplayEnabled(!isReplayEnabled)
  await getListenPrompt(session).requestPlayback(() => {
    player.setReplayEnabled(true)
    return player.playSelection()
  })
}
