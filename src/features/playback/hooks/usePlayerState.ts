import { useSyncExternalStore } from 'react'
import { useStore } from 'zustand'
import { useRuntime } from '@/runtime/useRuntime'
import { getPlayer, type PlayerState } from '../stores/player'

export function usePlayerState<Value>(selectValue: (state: PlayerState) => Value): Value {
  return useStore(getPlayer(useRuntime()).store, selectValue)
}

/** Whole seconds, so that playback causes one render a second. Both are 0 unless `recordingId` is selected. */
export function usePlaybackSeconds(recordingId: number): {
  positionSeconds: number
  durationSeconds: number
} {
  const { subscribeToPosition, getPositionMs, getDurationMs } = getPlayer(useRuntime())
  const isSelected = usePlayerState((state) => state.recordingId === recordingId)
  const convertToSeconds = (timeMs: number): number => (isSelected ? Math.floor(timeMs / 1000) : 0)
  const positionSeconds = useSyncExternalStore(subscribeToPosition, () =>
    convertToSeconds(getPositionMs())
  )
  const durationSeconds = useSyncExternalStore(subscribeToPosition, () =>
    convertToSeconds(getDurationMs())
  )
  return { positionSeconds: Math.min(positionSeconds, durationSeconds), durationSeconds }
}
