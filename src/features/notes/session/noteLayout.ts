import { useStore } from 'zustand'
import { createStore } from 'zustand/vanilla'
import { memoizeByScope } from '@/utils/memoizeByScope'
import { updateNoteLayout, type NoteLayout } from '../api/updateNoteLayout'
import type { NoteSession } from './createNoteSession'
import { useNoteSession } from './useNoteSession'

/** The open note's layout. A change shows at once, also while its write waits for storage. */
export const getNoteLayout = memoizeByScope(({ runtime, noteId, initialNote }: NoteSession) => {
  const store = createStore<NoteLayout>(() => initialNote)
  return {
    store,
    updateLayout(changes: Partial<NoteLayout>): void {
      store.setState(changes)
      void updateNoteLayout(runtime, noteId, changes)
    },
  }
})

export function useNoteLayout<Value>(selectValue: (layout: NoteLayout) => Value): Value {
  return useStore(getNoteLayout(useNoteSession()).store, selectValue)
}
