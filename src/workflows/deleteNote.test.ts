import { describe, expect, test } from 'vitest'
import { buildAssetInsert } from '@/database/assets'
import { getSnapshotDirectory } from '@/database/filePaths'
import { createStatement } from '@/database/statements'
import { RESERVE_BYTE_COUNT, RESERVE_FILE_PATH } from '@/features/deletion/api/reserveFile'
import { getPurger } from '@/features/deletion/stores/purger'
import { getExportDirectory } from '@/features/exports/api/shareExportFile'
import { createNotebook } from '@/features/notebooks/api/createNotebook'
import { commitNoteEdit } from '@/features/notes/api/commitNoteEdit'
import { countContent } from '@/features/notes/api/countContent'
import { renameNote } from '@/features/notes/api/renameNote'
import { describeDeletion } from '@/features/notes/utils/describeDeletion'
import { searchLibrary } from '@/features/search/api/searchLibrary'
import { parseQuery } from '@/features/search/utils/parseQuery'
import { StorageFullError } from '@/services/StorageFullError'
import { createSearchableNote } from '../../test/support/createSearchableNote'
import { createTestRuntime } from '../../test/support/createTestRuntime'
import { INDEX_LEAF_QUERY, listIndexTerms } from '../../test/support/listIndexTerms'
import { deleteNote } from './deleteNote'
import { deleteNotebook } from './deleteNotebook'
import { deleteRecording } from './deleteRecording'
import { runStartupRecovery } from './runStartupRecovery'

function createText(marker, wordCount) {
  return Array.from({ length: wordCount }, (_, index) => `w${index}${marker}`).join(' ')
}

async function createDeletionFixture() {
  const { runtime, services } = await createTestRuntime()
  const { database } = runtime
  const { fileStore, sqlDatabase } = services
  const executeSql = (sql, ...parameters) => sqlDatabase.executeStatement({ sql, parameters })

  async function createFullNote(
    marker,
    { wordCount = 20, strokeCount = 3, notebookId = undefined } = {}
  ) {
    const note = await createSearchableNote(runtime, {
      notebookId,
      title: `title${marker}`,
      label: `label${marker}`,
      slideText: `slide${marker}`,
      transcript: createText(marker, wordCount),
    })
    const { noteId, pageId, recordingId } = note
    const filePath = `assets/${noteId}.png`
    const asset = buildAssetInsert(database, { kind: 'image', filePath, byteSize: 1, createdAt: 0 })
    for (const path of [
      filePath,
      `${getSnapshotDirectory(noteId)}/1.png`,
      `${getExportDirectory(noteId)}/a/b.txt`,
    ]) {
      await fileStore.writeText(path, `file${marker}`)
    }
    await database.commitBatch([
      asset.statement,
      createStatement(
        `INSERT INTO image_items (uuid, page_id, asset_id, x, y, w, h, rotation, z_order, added_at, recording_id, audio_offset_ms)
         VALUES ('', ?, ?, 0, 0, 1, 1, 0, 0, 0, ?, 100)`,
        [pageId, asset.assetId, recordingId]
      ),
      createStatement(
        `INSERT INTO strokes (uuid, page_id, tool, color, width, start_time, duration_ms, recording_id, audio_offset_ms,
           is_idea_start, z_order, min_x, min_y, max_x, max_y, points)
         SELECT x'00', ?, 'pen', '#000000', 1, 0, 0, ?, 100, 1, key, 0, 0, 1, 1, CAST(? AS BLOB) FROM json_each(?)`,
        [pageId, recordingId, `ink${marker}`, JSON.stringify(Array(strokeCount).fill(0))]
      ),
    ])
    return { ...note, assetId: asset.assetId, filePath }
  }

  /** Returns the stores that hold `text`. */
  async function findTraces(text) {
    const contents = {
      database: Buffer.from(sqlDatabase.exportFile()),
      index: listIndexTerms(await executeSql(INDEX_LEAF_QUERY)).join(' '),
      files: Buffer.concat(
        await Promise.all(fileStore.listAllPaths().map((path) => fileStore.readBytes(path)))
      ),
    }
    return Object.keys(contents).filter((store) => contents[store].includes(text))
  }

  async function countRows() {
    const rowCounts = {}
    for (const { name } of await executeSql(
      "SELECT name FROM pragma_table_list WHERE type IN ('table', 'virtual')"
    )) {
      rowCounts[name] = (await executeSql(`SELECT count(*) AS count FROM ${name}`))[0].count
    }
    return rowCounts
  }

  const runPurge = getPurger(runtime).runPurge
  return { runtime, services, executeSql, createFullNote, findTraces, countRows, runPurge }
}

test('a deleted note leaves nothing in the files, the database or the decoded index', async () => {
  const { runtime, services, executeSql, createFullNote, findTraces, countRows, runPurge } =
    await createDeletionFixture()
  // Each deleted word then follows a kept one in the index, which stores only its last letter.
  const keptNote = await createFullNote('secrea', { wordCount: 15_000 })
  await runPurge()
  const expectedRowCounts = await countRows()
  const expectedPaths = services.fileStore.listAllPaths()
  const expectedByteSize = services.sqlDatabase.exportFile().length
  const { noteId } = await createFullNote('secret', { wordCount: 1200 })
  await renameNote(runtime, noteId, 'renamedsecret')
  expect(await findTraces('secret')).toEqual(['database', 'index', 'files'])

  await deleteNote(runtime, noteId)
  await runPurge()

  expect(await findTraces('secret')).toEqual([])
  expect(await countRows()).toEqual(expectedRowCounts)
  expect(services.fileStore.listAllPaths()).toEqual(expectedPaths)
  expect(services.sqlDatabase.exportFile().length).toBeLessThan(expectedByteSize * 1.02)
  const { groups } = await searchLibrary(runtime.database, parseQuery('w700secre'))
  expect(groups.map((group) => group.id)).toEqual([keptNote.noteId])
  expect(await executeSql('PRAGMA integrity_check')).toEqual([{ integrity_check: 'ok' }])
})

test('notes that are deleted in any order, during each other’s purge, leave nothing', async () => {
  const { runtime, createFullNote, findTraces, runPurge } = await createDeletionFixture()
  const notes = []
  for (let index = 0; index < 24; index++) {
    notes.push(
      await createFullNote(`secret${index}end`, {
        wordCount: 30 + ((index * 97) % 400),
        strokeCount: 1 + ((index * 53) % 200),
      })
    )
  }
  for (let step = 0; step < 24; step += 2) {
    const indexes = [(step * 7) % 24, (step * 7 + 7) % 24]
    for (const index of indexes) {
      await deleteNote(runtime, notes[index].noteId)
      await runtime.scheduler.waitForSlice({ priority: 'background' })
    }
    await runPurge()
    for (const index of indexes) expect(await findTraces(`secret${index}end`)).toEqual([])
  }
})

test('a purge that was interrupted completes after a relaunch', async () => {
  const { runtime, services, createFullNote, findTraces } = await createDeletionFixture()
  await createFullNote('kept', { wordCount: 1000 })
  const { noteId } = await createFullNote('secret')
  await deleteNote(runtime, noteId)
  runtime.dispose()
  await getPurger(runtime).runPurge()
  await services.fileStore.writeText(`${getSnapshotDirectory(noteId)}/late.png`, 'secret')
  expect(await findTraces('secret')).toEqual(['database', 'index', 'files'])

  await getPurger((await createTestRuntime(services)).runtime).runPurge()
  expect(await findTraces('secret')).toEqual([])
})

test('deleting a notebook deletes its notes, as the confirmation says, but not a shared file', async () => {
  const { runtime, services, executeSql, createFullNote, findTraces, runPurge } =
    await createDeletionFixture()
  const keptNote = await createFullNote('kept')
  const notebookId = await createNotebook(runtime, 'notebooksecret')
  await createFullNote('secret', { notebookId })
  const { pageId } = await createFullNote('secret', { notebookId })
  await executeSql(
    "UPDATE pages SET background = 'pdf', pdf_page_number = 1, pdf_asset_id = ? WHERE id = ?",
    keptNote.assetId,
    pageId
  )
  expect(
    describeDeletion({ notebookId }, await countContent(runtime, { notebookId }), runtime.i18n.t)
  ).toContain('its 2 notes: 2 pages, 2 pictures and 2 recordings with their transcripts')

  await deleteNotebook(runtime, notebookId)
  await runPurge()
  expect(await findTraces('secret')).toEqual([])
  expect(await services.fileStore.readText(keptNote.filePath)).toBe('filekept')
})

test('deleting a recording deletes its audio, words, labels and exports, and leaves the ink', async () => {
  const { runtime, services, executeSql, createFullNote, findTraces, runPurge } =
    await createDeletionFixture()
  const { noteId, recordingId, filePath } = await createFullNote('secret', { strokeCount: 1 })
  await deleteRecording(runtime, recordingId)
  await runPurge()

  expect(await findTraces('w1secret')).toEqual([])
  expect(await findTraces('labelsecret')).toEqual([])
  expect(await findTraces('titlesecret')).toEqual(['database', 'index'])
  expect(services.fileStore.listAllPaths()).toEqual([
    filePath,
    `${getSnapshotDirectory(noteId)}/1.png`,
    RESERVE_FILE_PATH,
  ])
  const noAudio = { recording_id: null, audio_offset_ms: null }
  expect(await executeSql('SELECT * FROM strokes')).toMatchObject([
    { ...noAudio, is_idea_start: 0 },
  ])
  expect(await executeSql('SELECT * FROM image_items')).toMatchObject([noAudio])
})

describe('on a full disk', () => {
  test('the deletion succeeds, then the waiting write, and the reserve file returns', async () => {
    const { runtime, services, executeSql, createFullNote, findTraces, runPurge } =
      await createDeletionFixture()
    const { disk, fileStore } = services
    const keptNote = await createFullNote('kept')
    const { noteId } = await createFullNote('secret')
    await runPurge()
    disk.isFull = true
    disk.beforeWrite = (operation) => {
      const hasReserve = fileStore.listAllPaths().includes(RESERVE_FILE_PATH)
      if (hasReserve && operation === `deletePath ${RESERVE_FILE_PATH}`) disk.isFull = false
    }
    const waitingWrite = commitNoteEdit(runtime, keptNote.noteId, [
      createStatement("UPDATE notes SET title = 'noteCount ' || (SELECT count(*) FROM notes)"),
    ])
    expect(await runtime.database.flushWrites()).toBe(false)

    await deleteNote(runtime, noteId)
    await waitingWrite
    await runPurge()
    expect(await executeSql('SELECT title FROM notes')).toEqual([{ title: 'noteCount 1' }])
    expect(await findTraces('secret')).toEqual([])
    expect(await fileStore.getByteSize(RESERVE_FILE_PATH)).toBe(RESERVE_BYTE_COUNT)
  })

  test('a note that is too large for one transaction is deleted in steps', async () => {
    const { runtime, services, executeSql, createFullNote, findTraces, runPurge } =
      await createDeletionFixture()
    const { noteId } = await createFullNote('secret', { wordCount: 1500, strokeCount: 1500 })
    const countChanges = async () => (await executeSql('SELECT total_changes() AS count'))[0].count
    services.sqlDatabase.executeBatch = async (statements) => {
      const maxChangeCount = (await countChanges()) + 1000
      await executeSql('BEGIN')
      for (const { sql, parameters } of statements) await executeSql(sql, ...parameters)
      const isTooLarge = (await countChanges()) > maxChangeCount
      await executeSql(isTooLarge ? 'ROLLBACK' : 'COMMIT')
      if (isTooLarge) throw new Error('database or disk is full')
    }

    await deleteNote(runtime, noteId)
    await runPurge()
    expect(await findTraces('secret')).toEqual([])
  })

  test('a deletion that stops between its steps leaves every remaining segment indexed', async () => {
    const { runtime, services, executeSql, createFullNote } = await createDeletionFixture()
    const { recordingId } = await createFullNote('kept', { wordCount: 1500 })
    const listSegments = (table) =>
      executeSql(
        `SELECT DISTINCT segment_index FROM ${table} WHERE recording_id NOT NULL ORDER BY 1`
      )
    const initialSegments = await listSegments('transcript_words')
    let batchCount = 0
    // Two attempts at one transaction fail, then one step of strokes and one of segments commit.
    services.disk.beforeWrite = (operation) => {
      if (operation === 'executeBatch') services.disk.isFull = ![3, 4].includes(++batchCount)
    }
    await expect(deleteRecording(runtime, recordingId)).rejects.toThrow(StorageFullError)

    const segments = await listSegments('transcript_words')
    expect(segments.length).toBeLessThan(initialSegments.length)
    expect(segments).toEqual(initialSegments.slice(0, segments.length))
    expect(await listSegments('search_entries')).toEqual(segments)
  })

  test.for([
    { outcome: 'deletes the rest', isEdited: false, expectedStrokeCount: 0 },
    { outcome: 'keeps it if it was edited since', isEdited: true, expectedStrokeCount: 50 },
  ])('a partly deleted note is reported, and the next launch $outcome', async (testCase) => {
    const { runtime, services, executeSql, createFullNote } = await createDeletionFixture()
    const { noteId } = await createFullNote('secret', { strokeCount: 300 })
    await executeSql('UPDATE notes SET modified_at = 0')
    let batchCount = 0
    // Two attempts at one transaction fail, then one step of 250 strokes commits.
    services.disk.beforeWrite = (operation) => {
      if (operation === 'executeBatch') services.disk.isFull = [1, 2, 4, 5].includes(++batchCount)
    }
    await deleteNote(runtime, noteId).catch(runtime.notices.reportError)
    expect(runtime.notices.store.getState().notices).toMatchObject([
      { message: 'Storage full', detail: expect.stringContaining('Only part of the content') },
    ])
    if (testCase.isEdited) await renameNote(runtime, noteId, 'Kept')

    await runStartupRecovery((await createTestRuntime(services)).runtime)
    expect(await executeSql('SELECT id FROM notes')).toHaveLength(testCase.isEdited ? 1 : 0)
    expect(await executeSql('SELECT id FROM strokes')).toHaveLength(testCase.expectedStrokeCount)
    expect(await executeSql('SELECT * FROM recovery_journal')).toEqual([])
  })

  test('a deletion for which no space can be freed rejects and removes nothing', async () => {
    const { runtime, services, createFullNote, countRows } = await createDeletionFixture()
    const { noteId } = await createFullNote('kept')
    const expectedRowCounts = await countRows()
    const expectedPaths = services.fileStore.listAllPaths()
    services.disk.isFull = true
    await expect(deleteNote(runtime, noteId)).rejects.toThrow(StorageFullError)
    expect(await countRows()).toEqual(expectedRowCounts)
    expect(services.fileStore.listAllPaths()).toEqual(expectedPaths)
  })
})
