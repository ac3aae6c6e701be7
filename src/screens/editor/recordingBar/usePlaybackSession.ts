import { useCallback, useEffect } from 'react'
import { useNoteSession } from '@/features/notes/session/useNoteSession'
import { getListenPrompt } from '@/features/playback/stores/listenPrompt'
import { getPlayer } from '@/features/playback/stores/player'
import type { AudioPosition } from '@/types/entities'
import { bindAudioToNote } from '@/workflows/bindAudioToNote'

/** Connects the recorder and the player to the open note. Returns the function that plays from a tapped word. */
export function usePlaybackSession(
  initialPosition: AudioPosition | undefined
): (position: AudioPosition) => void {
  const session = useNoteSession()
  useEffect(() => bindAudioToNote(session, initialPosition), [session, initialPosition])
  return useCallback(
    (position) =>
      getListenPrompt(session).requestPlayback(() => getPlayer(session.runtime).playFrom(position)),
    [session]
  )
}
