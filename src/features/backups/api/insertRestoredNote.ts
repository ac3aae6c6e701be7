import type { Insertable } from 'kysely'
import { buildAssetInsert } from '@/database/assets'
import { createAssetPath } from '@/database/filePaths'
import { buildTitleIndexStatements } from '@/database/search/indexStatements'
import { buildInsertStatements, type Statement } from '@/database/statements'
import type { Tables } from '@/database/tables/Tables'
import type { Runtime } from '@/runtime/Runtime'
import type { FilePath } from '@/services/FileStore'
import { throwIfAborted } from '@/utils/cancellation'
import type { OperationOptions } from '@/utils/longOperation'
import { createDamageError } from '../BackupError'
import { decodeChunk, type ReferencedIds } from '../format/chunkCodec'
import type { BackupNote } from '../format/manifest'
import { commitRestoreBatch } from './commitRestoreBatch'
import { createSearchIndexer } from './createSearchIndexer'

interface NoteSource {
  /** Holds the extracted entries. */
  directory: FilePath
  note: BackupNote
  notebookId: number
}

/** Inserts the note's row, journal row and assets in one batch, and returns the asset ids. */
async function insertNoteWithAssets(
  { database, services: { fileStore } }: Runtime,
  noteId: number,
  { directory, note, notebookId }: NoteSource
): Promise<number[]> {
  const statements: Statement[] = [
    database.query
      .insertInto('notes')
      .values({ ...note.columns, id: noteId, notebook_id: notebookId }),
    database.query
      .insertInto('recovery_journal')
      .values({ note_id: noteId, modified_at: note.columns.modified_at }),
    ...buildTitleIndexStatements(noteId, note.columns.title),
  ]
  const assets = note.assets.map(({ entry, kind, extension, byte_size, created_at }) => {
    const filePath = createAssetPath(extension)
    return {
      entry,
      filePath,
      ...buildAssetInsert(database, { kind, filePath, byteSize: byte_size, createdAt: created_at }),
    }
  })
  try {
    for (const { entry, filePath } of assets)
      await fileStore.moveFile(`${directory}/${entry}`, filePath)
    await commitRestoreBatch(database, [...statements, ...assets.map((asset) => asset.statement)])
  } catch (error) {
    for (const { filePath } of assets) await fileStore.deletePath(filePath)
    throw error
  }
  return assets.map((asset) => asset.assetId)
}

/** Commits one chunk at a time, so memory use does not grow with the ink. The journal row lets a rollback find the note. */
export async function insertRestoredNote(
  runtime: Runtime,
  source: NoteSource,
  { signal, onProgress }: OperationOptions
): Promise<void> {
  const { database, services } = runtime
  const { chunks } = source.note
  const noteId = database.allocateId('notes')
  const ids: ReferencedIds = {
    assets: await insertNoteWithAssets(runtime, noteId, source),
    pages: [],
    recordings: [],
  }
  const searchIndexer = createSearchIndexer()

  for (const [index, { entry, table }] of chunks.entries()) {
    throwIfAborted(signal)
    onProgress?.(index / chunks.length)
    const rows = decodeChunk(
      table,
      await services.fileStore.readText(`${source.directory}/${entry}`),
      ids
    )
    for (const row of rows) {
      row.id = database.allocateId(table)
      if (table === 'pages') row.page_index = ids.pages.length
      // No recorder would ever close it.
      if (row.state === 'recording' || row.state === 'paused') row.state = 'finished'
      if (table === 'pages' || table === 'recordings') {
        row.note_id = noteId
        ids[table].push(row.id)
      }
    }
    await commitRestoreBatch(
      database,
      buildInsertStatements(table, rows as Insertable<Tables[typeof table]>[])
    )
    searchIndexer.addRows(table, rows)
  }
  if (ids.pages.length === 0)
    throw createDamageError(`The note with uuid ${source.note.columns.uuid} has no pages`)
  for (const statements of searchIndexer.buildBatches())
    await commitRestoreBatch(database, statements)
}
