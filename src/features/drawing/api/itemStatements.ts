import { JSON_VALUES_SQL } from '@/database/selectJsonValues'
import { createStatement } from '@/database/statements'
import type { PageEdit } from '@/ink/model/PageEdit'
import type { ImageItem, PageItem, PageItems } from '@/ink/model/pageItems'
import type { SqlStatement } from '@/services/SqlDatabase'
import { splitIntoChunks } from '@/utils/splitIntoChunks'
import { MAX_BLOCK_STROKE_COUNT, packStrokeBlock, RECORD_COLUMNS } from './strokeBlocks'

/** Undo and waiting writes can outlive a recording; its id is then written as NULL. */
function buildRecordingLookup(idExpression: string): string {
  return `(SELECT id FROM recordings WHERE recordings.id = ${idExpression})`
}

const RECORD_VALUES = RECORD_COLUMNS.map((column, index) => {
  const field = `value ->> ${index}`
  if (column === 'uuid') return `unhex(${field})`
  return column === 'recording_id' ? buildRecordingLookup(field) : field
})

const WRITE_STROKES_SQL = `
  REPLACE INTO strokes (page_id, points, ${RECORD_COLUMNS.join()})
  SELECT ?,
    ifnull(substr(?, (value ->> ${RECORD_COLUMNS.length + 1}) + 1, value ->> ${RECORD_COLUMNS.length}), x''),
    ${RECORD_VALUES.join()}
  FROM json_each(?)`

const WRITE_IMAGE_SQL = `
  REPLACE INTO image_items
    (id, uuid, page_id, asset_id, x, y, w, h, rotation, z_order, added_at, audio_offset_ms, recording_id)
  VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ${buildRecordingLookup('?')})`

function buildImageWrite(pageId: number, image: ImageItem): SqlStatement {
  return createStatement(WRITE_IMAGE_SQL, [
    image.id,
    image.uuid,
    pageId,
    image.assetId,
    image.x,
    image.y,
    image.w,
    image.h,
    image.rotation,
    image.zOrder,
    image.addedAt,
    image.audioOffsetMs,
    image.recordingId,
  ])
}

/** Inserts the rows of `items`, replacing those with the same ids. */
function buildItemWrites(pageId: number, items: PageItems): SqlStatement[] {
  const strokeWrites = splitIntoChunks(items.strokes, MAX_BLOCK_STROKE_COUNT)
    .map(packStrokeBlock)
    .map(({ points, records }) => createStatement(WRITE_STROKES_SQL, [pageId, points, records]))
  return [...strokeWrites, ...items.images.map((image) => buildImageWrite(pageId, image))]
}

function buildDeletions(
  table: 'strokes' | 'image_items',
  edits: readonly PageEdit[],
  selectItems: (items: PageItems) => readonly PageItem[]
): SqlStatement[] {
  const deletedIds = new Set<number>()
  for (const edit of edits) selectItems(edit.removed).forEach(({ id }) => deletedIds.add(id))
  for (const edit of edits) selectItems(edit.added).forEach(({ id }) => deletedIds.delete(id))
  if (deletedIds.size === 0) return []
  return [
    createStatement(`DELETE FROM ${table} WHERE id IN ${JSON_VALUES_SQL}`, [
      JSON.stringify([...deletedIds]),
    ]),
  ]
}

/** Writes only the rows that `edits` name, and increments the revision of their pages. */
export function buildEditStatements(edits: readonly PageEdit[]): SqlStatement[] {
  return [
    ...buildDeletions('strokes', edits, (items) => items.strokes),
    ...buildDeletions('image_items', edits, (items) => items.images),
    ...edits.flatMap(({ pageId, added }) => [
      ...buildItemWrites(pageId, added),
      createStatement('UPDATE pages SET revision = revision + 1 WHERE id = ?', [pageId]),
    ]),
  ]
}
