import { selectJsonValues } from '@/database/selectJsonValues'
import type { Statement } from '@/database/statements'
import { planNoteDeletion } from '@/features/deletion/api/deletionPlans'
import { executeDeletion } from '@/features/deletion/api/executeDeletion'
import { getPageContents } from '@/features/drawing/stores/pageContents'
import type { Runtime } from '@/runtime/Runtime'
import { releaseAudio } from './releaseAudio'

/** `otherStatements` commit together with the deletion of the notes' rows. */
export async function deleteNotes(
  runtime: Runtime,
  noteIds: readonly number[],
  otherStatements: readonly Statement[] = []
): Promise<void> {
  const { database } = runtime
  await releaseAudio(runtime, ({ noteId }) => noteIds.includes(noteId))
  const pages = await database.query
    .selectFrom('pages')
    .select('id')
    .where('note_id', 'in', selectJsonValues(noteIds))
    .execute()
  const plan = await planNoteDeletion(database, noteIds)
  await executeDeletion(runtime, { ...plan, statements: [...plan.statements, ...otherStatements] })
  for (const page of pages) getPageContents(runtime).forgetPage(page.id)
}

export function deleteNote(runtime: Runtime, noteId: number): Promise<void> {
  return deleteNotes(runtime, [noteId])
}
