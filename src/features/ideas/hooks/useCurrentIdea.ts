import { useMemo, useSyncExternalStore } from 'react'
import { usePlayerState } from '@/features/playback/hooks/usePlayerState'
import { getPlayer } from '@/features/playback/stores/player'
import { useRuntime } from '@/runtime/useRuntime'
import { findLastIndexAtOrBefore } from '@/utils/findLastIndexAtOrBefore'
import type { Idea } from '../types'
import { sliceRecordingIdeas } from '../utils/sliceRecordingIdeas'

/** The latest of `ideas` that the player has reached. Causes a render only when that changes. */
export function useCurrentIdea(ideas: readonly Idea[]): Idea | undefined {
  const player = getPlayer(useRuntime())
  const recordingId = usePlayerState((state) => state.recordingId)
  const candidates = useMemo(
    () => (recordingId === null ? [] : sliceRecordingIdeas(ideas, recordingId)),
    [ideas, recordingId]
  )
  return useSyncExternalStore(player.subscribeToPosition, () => {
    const positionMs = player.getPositionMs()
    return candidates[findLastIndexAtOrBefore(candidates, positionMs, (idea) => idea.audioOffsetMs)]
  })
}
