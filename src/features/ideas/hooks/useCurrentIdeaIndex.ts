import { useSyncExternalStore } from 'react'
import { useNoteSession } from '@/features/notes/session/useNoteSession'
import { usePlayerState } from '@/features/playback/hooks/usePlayerState'
import { getPlayer } from '@/features/playback/stores/player'
import { useRecorderState } from '@/features/recordings/hooks/useRecorderState'
import type { Idea } from '../types'
import { findIdeaIndex } from '../utils/findIdeas'

/** The index of the idea being written or heard, or -1. Causes a render only when it changes. */
export function useCurrentIdeaIndex(ideas: readonly Idea[]): number {
  const { runtime, noteId } = useNoteSession()
  const player = getPlayer(runtime)
  const selectedId = usePlayerState((state) => state.recordingId)
  const liveId = useRecorderState(({ status, openRecording }) =>
    openRecording?.noteId === noteId && status !== 'paused' ? openRecording.id : null
  )
  return useSyncExternalStore(player.subscribeToPosition, () => {
    const recordingId = liveId ?? selectedId
    if (recordingId === null) return -1
    const index = findIdeaIndex(ideas, recordingId, liveId ? Infinity : player.getPositionMs())
    return ideas[index]?.recordingId === recordingId ? index : -1
  })
}
