import type { NoteSession } from '@/features/notes/session/createNoteSession'
import { getPlayer } from '@/features/playback/stores/player'
import type { PageItem } from '@/ink/model/pageItems'
import { isItemVisible, NO_FILTER } from '@/ink/rendering/inkFilter'

/** Returns a predicate for the items that Replay shows at this moment. */
export function createVisibilityPredicate(session: NoteSession): (item: PageItem) => boolean {
  const replayPosition = getPlayer(session.runtime).getReplayPosition(session.noteId)
  if (!replayPosition) return () => true
  const filter = { ...NO_FILTER, replayPosition }
  return (item) => isItemVisible(filter, item)
}
