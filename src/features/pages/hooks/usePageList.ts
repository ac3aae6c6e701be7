import { useStore } from 'zustand'
import { useNoteSession } from '@/features/notes/session/useNoteSession'
import { getPageList, type PageListState } from '../stores/pageList'

export function usePageList<Value>(selectValue: (state: PageListState) => Value): Value {
  return useStore(getPageList(useNoteSession()).store, selectValue)
}
