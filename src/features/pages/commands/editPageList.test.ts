import fc from 'fast-check'
import { describe, expect, it } from 'vitest'
import { createStatement } from '@/database/statements'
import { setWritingMargin } from '@/features/documents/api/setWritingMargin'
import { getPdfTextIndexer } from '@/features/documents/stores/pdfTextIndexer'
import { getPageContents } from '@/features/drawing/stores/pageContents'
import { addPageChangeEvent } from '@/features/recordings/api/pageChangeEvents'
import { closeNote } from '@/workflows/closeNote'
import { deleteLoadedPage } from '@/workflows/deleteLoadedPage'
import { createSlideDeck } from '../../../../test/fixtures/createPdf'
import { createTestLabel } from '../../../../test/support/createTestLabel'
import { createTestRecording } from '../../../../test/support/createTestRecording'
import { createTestSession } from '../../../../test/support/createTestRuntime'
import { listNotices } from '../../../../test/support/listNotices'
import {
  addPictureToPage,
  drawOnPage,
  getPages,
  importPdfBytes,
} from '../../../../test/support/noteEditing'
import { PAGE_TABLES } from '../api/deletedPageStatements'
import { listPages } from '../api/listPages'
import { getPageList } from '../stores/pageList'
import { addPage, deletePage, movePage } from './editPageList'

async function queryRows({ runtime }, sql) {
  await runtime.database.flushWrites()
  return runtime.services.sqlDatabase.executeStatement(createStatement(sql))
}

async function readPageTables(session, prefix = '') {
  const tables = {}
  for (const table of PAGE_TABLES)
    tables[table] = await queryRows(session, `SELECT * FROM ${prefix}${table}`)
  return tables
}

async function countMatches(session, token) {
  return (await queryRows(session, `SELECT 1 FROM search_index('${token}')`)).length
}

function addLabel({ runtime }, pageId, recordingId) {
  return createTestLabel(runtime, { recordingId, pageId, audioOffsetMs: 5, text: 'budget' })
}

/** A note whose only page is a slide with a row in every table that depends on pages. */
async function createAnnotatedSlide() {
  const { runtime, services, session } = await createTestSession()
  await importPdfBytes(session, await createSlideDeck(1))
  await getPdfTextIndexer(runtime).resumeIndexing()
  const pageId = getPages(session)[0].id
  const recordingId = await createTestRecording(runtime, session.noteId)
  await addLabel(session, pageId, recordingId)
  addPageChangeEvent(runtime, pageId, { recordingId, audioOffsetMs: 0 })
  await addPictureToPage(session, 0, { x: 0, y: 0, w: 50, h: 50 })
  drawOnPage(session, 0, [
    [10, 10],
    [90, 40],
  ])
  session.saveEdit([createStatement('UPDATE strokes SET recording_id = ?', [recordingId])])
  return { runtime, services, session, pageId }
}

describe('page list edits', () => {
  it('retains every table that a page deletion cascades to', async () => {
    const { session } = await createTestSession()
    const rows = await queryRows(
      session,
      `WITH RECURSIVE dependents (name) AS (
         SELECT 'pages' UNION
         SELECT tables.name FROM dependents, sqlite_schema AS tables, pragma_foreign_key_list(tables.name) AS keys
         WHERE keys."table" = dependents.name)
       SELECT name FROM dependents`
    )
    expect(rows.map((row) => row.name).sort()).toEqual([...PAGE_TABLES].sort())
  })

  it("restores a PDF's last page with its file, ink, pictures, labels, events and search entries", async () => {
    const { runtime, services, session, pageId } = await createAnnotatedSlide()
    const tables = await readPageTables(session)
    const filePaths = services.fileStore.listAllPaths()
    expect(Object.values(tables).map((rows) => rows.length)).toEqual([1, 1, 1, 1, 1, 3])

    await deleteLoadedPage(session, pageId)
    expect(getPages(session)).toMatchObject([{ background: 'grid' }])
    expect(await countMatches(session, 'slide OR budget')).toBe(0)

    session.history.undoCommand()
    expect(getPageContents(runtime).getPage(pageId)).toMatchObject({
      strokeCount: 1,
      images: [{ w: 50 }],
    })
    await closeNote(session)
    expect(await readPageTables(session)).toEqual(tables)
    expect(await countMatches(session, 'slide OR budget')).toBe(2)
    expect(services.fileStore.listAllPaths()).toEqual(filePaths)
  })

  it('releases the rows and files of a deleted page when the note closes', async () => {
    const { services, session, pageId } = await createAnnotatedSlide()
    await deleteLoadedPage(session, pageId)
    await closeNote(session)

    expect(Object.values(await readPageTables(session, 'deleted_')).flat()).toEqual([])
    expect(services.fileStore.listAllPaths()).toEqual([expect.stringMatching(/\.m4a$/)])
  })

  it('restores the ink but not the labels of a recording that was deleted meanwhile', async () => {
    const { runtime, session, pageId } = await createAnnotatedSlide()
    await deleteLoadedPage(session, pageId)
    await runtime.database.commitBatch([createStatement('DELETE FROM recordings')])
    session.history.undoCommand()

    expect(await readPageTables(session)).toMatchObject({
      strokes: [{ recording_id: null }],
      idea_labels: [],
      page_change_events: [],
      search_entries: [{ note_id: session.noteId }, { page_id: pageId }],
    })
  })

  it('keeps a label through the undo and redo of adding its page', async () => {
    const { runtime, session } = await createTestSession()
    addPage(session, 'grid')
    await addLabel(
      session,
      getPages(session)[1].id,
      await createTestRecording(runtime, session.noteId)
    )
    session.history.undoCommand()
    expect(await countMatches(session, 'budget')).toBe(0)
    session.history.redoCommand()
    expect(await countMatches(session, 'budget')).toBe(1)
  })

  it('stores any sequence of edits, also across a full disk, and undoes it to the start', async () => {
    const deck = await createSlideDeck(3)
    const edits = {
      add: (session, index) => addPage(session, 'blank', getPages(session)[index].id),
      delete: (session, index) => deletePage(session, index),
      move: movePage,
      draw: (session, index) => drawOnPage(session, index, [[20, 20]]),
      addMargin: (session) => setWritingMargin(session, true),
      undo: ({ history }) => history.undoCommand(),
      redo: ({ history }) => history.redoCommand(),
      toggleFullDisk: ({ runtime: { services } }) => (services.disk.isFull = !services.disk.isFull),
    }
    const step = fc.tuple(fc.constantFrom(...Object.keys(edits)), fc.nat(), fc.nat())

    async function expectStoredState(session) {
      const { runtime } = session
      const { pages, currentPageId } = getPageList(session).store.getState()
      const rows = await queryRows(session, 'SELECT page_index FROM pages ORDER BY 1')
      expect(rows.map((row) => row.page_index)).toEqual([...pages.keys()])
      expect(await listPages(runtime, session.noteId)).toEqual(pages)
      expect(pages.map((page) => page.id)).toContain(currentPageId)
      for (const { id } of pages) {
        const { strokeCount } = await getPageContents(runtime).loadPage(id)
        expect(
          await queryRows(session, `SELECT 1 FROM strokes WHERE page_id = ${id}`)
        ).toHaveLength(strokeCount)
      }
      expect(listNotices(runtime)).toEqual([])
    }

    await fc.assert(
      fc.asyncProperty(fc.array(step, { minLength: 10, maxLength: 30 }), async (steps) => {
        const { services, session } = await createTestSession()
        const initialPages = getPages(session)
        await importPdfBytes(session, deck)
        for (const [name, first, second] of steps) {
          const pageCount = getPages(session).length
          await edits[name](session, first % pageCount, second % pageCount)
        }
        services.disk.isFull = false
        await session.runtime.database.flushWrites()
        await expectStoredState(session)

        while (session.history.store.getState().canUndo) session.history.undoCommand()
        expect(getPages(session)).toEqual(initialPages)
        await expectStoredState(session)
      }),
      { seed: 7, numRuns: 25 }
    )
  })
})
