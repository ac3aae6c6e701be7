import type { Runtime } from '@/runtime/Runtime'
import { createSerialQueue } from '@/utils/createSerialQueue'
import { memoizeByScope } from '@/utils/memoizeByScope'
import type { NoteSession } from './createNoteSession'

export const getSessionRegistry = memoizeByScope((_runtime: Runtime) => ({
  /** Orders opening and closing, so that no note opens while unreferenced assets are being deleted. */
  enqueueTransition: createSerialQueue(),
  openSessions: new Set<NoteSession>(),
  /** Closed sessions whose writes still wait for storage, by note id. They are newer than the database. */
  unsavedSessions: new Map<number, NoteSession>(),
}))

/** An edit that has awaited anything checks this: a later session can have changed the pages of a closed one. */
export function isSessionOpen(session: NoteSession): boolean {
  return getSessionRegistry(session.runtime).openSessions.has(session)
}
