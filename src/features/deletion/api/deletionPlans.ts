import { sql, type RawBuilder } from 'kysely'
import { getNoteTemporaryDirectory, getSnapshotDirectory } from '@/database/filePaths'
import type { Database } from '@/database/openDatabase'
import { selectJsonValues } from '@/database/selectJsonValues'
import type { FilePath } from '@/services/FileStore'
import type { BulkChange, DeletionPlan } from '../types'

const STEP_STROKE_COUNT = 250
const STEP_SEGMENT_COUNT = 15

export function listNoteDirectories(noteId: number): FilePath[] {
  return [getSnapshotDirectory(noteId), getNoteTemporaryDirectory(noteId)]
}

/** Foreign keys cascade to the rows that the plan does not name. */
export async function planNoteDeletion(
  { query }: Database,
  deletedNoteIds: readonly number[]
): Promise<DeletionPlan> {
  const noteIds = selectJsonValues(deletedNoteIds)
  const pageIds = sql`(SELECT id FROM pages WHERE note_id IN ${noteIds})`
  const recordingIds = sql`(SELECT id FROM recordings WHERE note_id IN ${noteIds})`
  const { rows: assets } = await sql<{ id: number }>`
    SELECT asset_id AS id FROM recordings WHERE note_id IN ${noteIds}
    UNION SELECT asset_id FROM image_items WHERE page_id IN ${pageIds}
    UNION SELECT pdf_asset_id FROM pages WHERE note_id IN ${noteIds} AND background = 'pdf'
  `.execute(query)
  const journalDeletion = query.deleteFrom('recovery_journal').where('note_id', 'in', noteIds)
  return {
    deletedNoteIds,
    bulkChanges: [
      {
        rowIds: sql`SELECT id FROM strokes WHERE page_id IN ${pageIds}`,
        stepRowCount: STEP_STROKE_COUNT,
        buildChanges: (rowIds) => [sql`DELETE FROM strokes WHERE id IN (${rowIds})`],
      },
      planTranscriptDeletion(recordingIds),
    ],
    // A partly deleted note is as incomplete as a partly restored one, so the next launch deletes it.
    stepStatements: [
      journalDeletion,
      sql`INSERT INTO recovery_journal (note_id, modified_at)
        SELECT id, modified_at FROM notes WHERE id IN ${noteIds}`.compile(query),
    ],
    statements: [
      journalDeletion,
      query.deleteFrom('notes').where('id', 'in', noteIds),
      sql`INSERT INTO pending_purges (deleted_note_id) SELECT value FROM ${noteIds}`.compile(query),
    ],
    assetIds: assets.map((asset) => asset.id),
    directories: deletedNoteIds.flatMap(listNoteDirectories),
  }
}

/** Ink and pictures stay, without their link to the audio. */
export function planRecordingDeletion(
  { query }: Database,
  { id, assetId }: { id: number; assetId: number }
): DeletionPlan {
  return {
    deletedNoteIds: [],
    bulkChanges: [
      {
        rowIds: sql`SELECT id FROM strokes WHERE recording_id = ${id}`,
        stepRowCount: STEP_STROKE_COUNT,
        buildChanges: (rowIds) => [
          sql`UPDATE strokes
          SET recording_id = NULL, audio_offset_ms = NULL, idea_index = NULL, is_idea_start = 0
          WHERE id IN (${rowIds})`,
        ],
      },
      planTranscriptDeletion(sql`(${id})`),
    ],
    stepStatements: [],
    statements: [
      query
        .updateTable('image_items')
        .set({ recording_id: null, audio_offset_ms: null })
        .where('recording_id', '=', id),
      query.deleteFrom('recordings').where('id', '=', id),
      query.insertInto('pending_purges').defaultValues(),
    ],
    assetIds: [assetId],
    directories: [],
  }
}

/** Deletes whole segments with their entries, last first, since an index row repeats words of the previous segment. */
function planTranscriptDeletion(recordingIds: RawBuilder<unknown>): BulkChange {
  return {
    rowIds: sql`SELECT id FROM search_entries WHERE recording_id IN ${recordingIds} ORDER BY id DESC`,
    stepRowCount: STEP_SEGMENT_COUNT,
    buildChanges: (rowIds) => [
      sql`DELETE FROM transcript_words WHERE (recording_id, segment_index) IN
        (SELECT recording_id, segment_index FROM search_entries WHERE id IN (${rowIds}))`,
      sql`DELETE FROM search_entries WHERE id IN (${rowIds})`,
    ],
  }
}
