import type { Note } from '@/types/entities'
import { useNote } from '../api/getNote'
import { useNoteSession } from './useNoteSession'

/** The open note, with its current title. */
export function useSessionNote(): Note {
  const { noteId, initialNote } = useNoteSession()
  return useNote(noteId).data ?? initialNote
}
