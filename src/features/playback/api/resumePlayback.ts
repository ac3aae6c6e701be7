import type { NoteSession } from '@/features/notes/session/createNoteSession'
import { getListenPrompt } from '../stores/listenPrompt'
import { getPlayer } from '../stores/player'

export function resumePlayback(session: NoteSession): Promise<void> {
  return getListenPrompt(session).requestPlayback(getPlayer(session.runtime).playSelection)
}
