import { useStore } from 'zustand'
import { useRuntime } from '@/runtime/useRuntime'
import { getRecorder, type RecorderState } from '../stores/recorder'

export function useRecorderState<Value>(selectValue: (state: RecorderState) => Value): Value {
  return useStore(getRecorder(useRuntime()).store, selectValue)
}

/** Causes a render only when the value derived from the elapsed time changes. */
export function useElapsedTime<Value>(deriveValue: (elapsedMs: number) => Value): Value {
  const { progressStore } = getRecorder(useRuntime())
  return useStore(progressStore, ({ elapsedMs }) => deriveValue(elapsedMs))
}
