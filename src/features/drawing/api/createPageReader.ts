import { createStatement } from '@/database/statements'
import type { ImageItem, PageItems } from '@/ink/model/pageItems'
import type { SqlDatabase } from '@/services/SqlDatabase'
import { MAX_BLOCK_STROKE_COUNT, RECORD_COLUMNS, unpackStrokeBlock } from './strokeBlocks'

const RECORD_FIELDS = RECORD_COLUMNS.map((column) =>
  column === 'uuid' ? 'lower(hex(uuid))' : column
)

// group_concat is defined for text only, hence hex.
const READ_BLOCK_SQL = `
  SELECT json_group_array(json_array(${RECORD_FIELDS.join()}, length(points))) AS records,
    unhex(group_concat(hex(points), '')) AS points, count(*) AS strokeCount, max(id) AS lastId
  FROM (SELECT * FROM strokes WHERE page_id = ? AND id > ? ORDER BY id LIMIT ${MAX_BLOCK_STROKE_COUNT})`

const READ_IMAGES_SQL = `
  SELECT image_items.id AS id, image_items.uuid AS uuid, asset_id AS assetId, file_path AS filePath,
    x, y, w, h, rotation, z_order AS zOrder, added_at AS addedAt, recording_id AS recordingId,
    iif(recording_id IS NULL, NULL, audio_offset_ms) AS audioOffsetMs
  FROM image_items JOIN assets ON assets.id = asset_id WHERE page_id = ?`

interface BlockRow {
  records: string
  /** Null if the block has no bytes. */
  points: Uint8Array | null
  strokeCount: number
  lastId: number
}

/**
 * Returns a function that passes the stored items of a page to `onItems`, one block at a time.
 * After a failure, calling it again continues where it stopped.
 */
export function createPageReader(
  connection: SqlDatabase,
  pageId: number,
  onItems: (items: PageItems) => void
): () => Promise<void> {
  let lastStrokeId = 0

  // Kysely would send the statement only after the current block has been unpacked.
  function readRows<Row>(sql: string, parameters: number[]): Promise<Row[]> {
    return connection.executeStatement(createStatement(sql, parameters)) as Promise<Row[]>
  }

  return async () => {
    let nextBlock = readRows<BlockRow>(READ_BLOCK_SQL, [pageId, lastStrokeId])
    const [images] = await Promise.all([readRows<ImageItem>(READ_IMAGES_SQL, [pageId]), nextBlock])
    for (;;) {
      const [{ records, points, strokeCount, lastId }] = await nextBlock
      const isLastBlock = strokeCount < MAX_BLOCK_STROKE_COUNT
      // SQLite packs the next block on its own thread while this one is unpacked.
      if (!isLastBlock) nextBlock = readRows<BlockRow>(READ_BLOCK_SQL, [pageId, lastId])
      const strokes = unpackStrokeBlock({ records, points: points ?? new Uint8Array() })
      onItems({ strokes, images: isLastBlock ? images : [] })
      if (isLastBlock) return
      lastStrokeId = lastId
    }
  }
}
