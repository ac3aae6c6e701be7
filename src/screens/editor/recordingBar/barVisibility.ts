import { createStore } from 'zustand/vanilla'
import type { Runtime } from '@/runtime/Runtime'
import { memoizeByScope } from '@/utils/memoizeByScope'

/** The note whose recording bar is on screen. The live pill stands in for every other. */
export const getBarVisibility = memoizeByScope((_runtime: Runtime) =>
  createStore<{ noteId: number | null }>(() => ({ noteId: null }))
)
