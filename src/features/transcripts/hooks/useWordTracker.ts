import { useEffect, useMemo } from 'react'
import { getPlayer } from '@/features/playback/stores/player'
import { useRuntime } from '@/runtime/useRuntime'
import { createWordTracker, type WordTracker } from '../stores/createWordTracker'

/** A tracker that receives the player's position while the player is on `recordingId`. */
export function useWordTracker(recordingId: number): WordTracker {
  const runtime = useRuntime()
  const tracker = useMemo(() => createWordTracker(runtime, recordingId), [runtime, recordingId])

  useEffect(() => {
    const player = getPlayer(runtime)
    function updatePosition(): void {
      const isSelected = player.store.getState().recordingId === recordingId
      tracker.setPosition(isSelected ? player.getPositionMs() : null)
    }
    updatePosition()
    const subscriptions = [
      player.subscribeToPosition(updatePosition),
      player.store.subscribe((state, previous) => {
        updatePosition()
        if (state.isPlaying && !previous.isPlaying) tracker.setFollowing(true)
      }),
      runtime.database.subscribeToCommits((topics) => {
        if (topics.includes('transcripts')) tracker.invalidateWords()
      }),
    ]
    return () => subscriptions.forEach((unsubscribe) => unsubscribe())
  }, [runtime, recordingId, tracker])

  return tracker
}
