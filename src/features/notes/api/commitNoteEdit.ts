import type { BatchOptions } from '@/database/createWriteQueue'
import { createStatement, type Statement } from '@/database/statements'
import type { Runtime } from '@/runtime/Runtime'

/** Commits `statements` together with the note's new modification time. */
export function commitNoteEdit(
  { database, services }: Runtime,
  noteId: number,
  statements: readonly Statement[],
  { topics = [], mode }: Pick<BatchOptions, 'topics' | 'mode'> = {}
): Promise<void> {
  const modification = createStatement('UPDATE notes SET modified_at = ? WHERE id = ?', [
    services.clock.getWallTimeMs(),
    noteId,
  ])
  return database.commitBatch([...statements, modification], {
    mode,
    noteId,
    topics: [...topics, 'notes'],
  })
}
