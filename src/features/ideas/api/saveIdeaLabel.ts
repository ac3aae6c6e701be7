import { buildLabelIndexStatements } from '@/database/search/indexStatements'
import { commitNoteEdit } from '@/features/notes/api/commitNoteEdit'
import type { NoteSession } from '@/features/notes/session/createNoteSession'
import { normalizeSingleLine } from '@/utils/normalizeSingleLine'
import { createUuid } from '@/utils/uuid'
import type { LabelTarget } from '../types'

export const MAX_LABEL_LENGTH = 120

/** Adds or replaces the label of `target`. Blank `text` removes it. Rejects if nothing was saved. */
export async function saveIdeaLabel(
  { runtime, noteId }: NoteSession,
  target: LabelTarget,
  text: string
): Promise<void> {
  const { query, allocateId } = runtime.database
  const label = normalizeSingleLine(text, MAX_LABEL_LENGTH)
  const labelId = target.labelId ?? allocateId('idea_labels')
  const upsert = query
    .insertInto('idea_labels')
    .values({
      id: labelId,
      uuid: createUuid(),
      recording_id: target.recordingId,
      page_id: target.pageId,
      audio_offset_ms: Math.round(target.audioOffsetMs),
      idea_index: target.ideaIndex,
      text: label,
    })
    .onConflict((conflict) => conflict.column('id').doUpdateSet({ text: label }))
  const statements =
    label === ''
      ? [query.deleteFrom('idea_labels').where('id', '=', labelId)]
      : [upsert, ...buildLabelIndexStatements(labelId, label)]
  await commitNoteEdit(runtime, noteId, statements, { mode: 'once', topics: ['ideas', 'search'] })
}
