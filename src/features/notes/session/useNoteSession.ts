import { createContext, use } from 'react'
import type { NoteSession } from './createNoteSession'

export const NoteSessionContext = createContext<NoteSession | null>(null)

export function useNoteSession(): NoteSession {
  const session = use(NoteSessionContext)
  if (!session) throw new Error('useNoteSession requires a NoteSessionContext provider')
  return session
}
