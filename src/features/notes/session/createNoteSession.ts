import type { BatchOptions } from '@/database/createWriteQueue'
import type { Statement } from '@/database/statements'
import { createHistory, type History } from '@/history/createHistory'
import type { Runtime } from '@/runtime/Runtime'
import type { Note } from '@/types/entities'
import { createEmitter } from '@/utils/createEmitter'
import { commitNoteEdit } from '../api/commitNoteEdit'

/** What every feature shares while one note is open. Features attach their stores with `memoizeByScope`. */
export interface NoteSession {
  runtime: Runtime
  noteId: number
  /** The note as it was when the session opened. */
  initialNote: Note
  history: History
  /** Queues an edit that is already on screen. A storage failure is retried; any other is shown. */
  saveEdit(statements: readonly Statement[], topics?: BatchOptions['topics']): void
  onClose(listener: () => void): void
  closeSession(): void
}

export function createNoteSession(runtime: Runtime, note: Note): NoteSession {
  const closure = createEmitter()
  return {
    runtime,
    noteId: note.id,
    initialNote: note,
    history: createHistory(),
    saveEdit(statements, topics) {
      commitNoteEdit(runtime, note.id, statements, { topics }).catch(
        runtime.notices.reportSaveError
      )
    },
    onClose: closure.addListener,
    closeSession: closure.emitEvent,
  }
}
