import { createStore } from 'zustand/vanilla'
import type { Runtime } from '@/runtime/Runtime'
import { memoizeByScope } from '@/utils/memoizeByScope'

/** The note whose recording bar is on screen. `LiveRecordingPill` shows a recording of any other note. */
export const getBarVisibility = memoizeByScope((_runtime: Runtime) =>
  createStore<{ noteId: number | null }>(() => ({ noteId: null }))
)
