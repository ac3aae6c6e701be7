import { PDFDocument } from '@cantoo/pdf-lib'
import { describe, expect, it, vi } from 'vitest'
import { createStatement } from '@/database/statements'
import { getNote } from '@/features/notes/api/getNote'
import { renameNote } from '@/features/notes/api/renameNote'
import { listPages } from '@/features/pages/api/listPages'
import { addPage } from '@/features/pages/commands/editPageList'
import { getPageList } from '@/features/pages/stores/pageList'
import { createPdf, createSlideDeck } from '../../test/fixtures/createPdf'
import { createTestSession } from '../../test/support/createTestRuntime'
import {
  createOperationRunner,
  drawOnPage,
  getPages,
  importPdfBytes,
} from '../../test/support/noteEditing'
import { closeNote } from './closeNote'

async function createEncryptedPdf(passwords) {
  const document = await PDFDocument.load(await createSlideDeck(1))
  await document.encrypt(passwords)
  return document.save()
}

async function expectNothingImported({ runtime, services, session }, expectedNotices) {
  expect(getPages(session)).toMatchObject([{ background: 'grid' }])
  expect(await listPages(runtime, session.noteId)).toEqual(getPages(session))
  expect(await runtime.database.query.selectFrom('assets').selectAll().execute()).toEqual([])
  expect(services.fileStore.listAllPaths()).toEqual([])
  expect(session.history.store.getState().canUndo).toBe(false)
  expect(runtime.notices.store.getState().notices).toMatchObject(expectedNotices)
}

describe('importDocument', () => {
  it('keeps the displayed size of portrait, landscape, 16:9, rotated and cropped pages', async () => {
    const { runtime, session } = await createTestSession()
    const bytes = await createPdf([
      { size: [595, 842] },
      { size: [842, 595] },
      { size: [720, 405] },
      { size: [595, 842], rotation: 90 },
      { size: [595, 842], cropBox: [50, 60, 300, 200], rotation: 270 },
    ])
    await importPdfBytes(session, bytes)

    const pages = await listPages(runtime, session.noteId)
    expect(pages).toEqual(getPages(session))
    expect(pages.map((page) => [page.background, page.width, page.height])).toEqual([
      ['pdf', 595, 842],
      ['pdf', 842, 595],
      ['pdf', 720, 405],
      ['pdf', 842, 595],
      ['pdf', 200, 300],
    ])
  })

  it.each([
    ['', 'Slides'],
    ['Budget', 'Budget'],
  ])('leaves a note titled "%s" with the title "%s"', async (title, expectedTitle) => {
    const { runtime, session } = await createTestSession()
    await renameNote(runtime, session.noteId, title)
    await importPdfBytes(session, await createSlideDeck(1))
    expect(await getNote(runtime, session.noteId)).toMatchObject({ title: expectedTitle })
  })

  it('opens one picker for a double tap', async () => {
    const { services, session } = await createTestSession()
    const pickFile = vi.spyOn(services.filePicker, 'pickFile')
    const bytes = await createSlideDeck(2)
    await Promise.all([importPdfBytes(session, bytes), importPdfBytes(session, bytes)])
    expect(pickFile).toHaveBeenCalledOnce()
    expect(getPages(session)).toHaveLength(2)
  })

  it('inserts after the current page and shows the first new page', async () => {
    const { session } = await createTestSession()
    addPage(session, 'blank')
    getPageList(session).showPage({ pageId: getPages(session)[0].id })
    await importPdfBytes(session, await createSlideDeck(2))

    const pages = getPages(session)
    expect(pages.map((page) => page.background)).toEqual(['grid', 'pdf', 'pdf', 'blank'])
    expect(getPageList(session).store.getState().currentPageId).toBe(pages[1].id)
  })

  it('keeps a sole page that has ink', async () => {
    const { session } = await createTestSession()
    drawOnPage(session, 0, [[10, 10]])
    await importPdfBytes(session, await createSlideDeck(1))
    expect(getPages(session).map((page) => page.background)).toEqual(['grid', 'pdf'])
  })

  it('imports 500 pages as one undo step, and deletes the file of an undone import on closing', async () => {
    const context = await createTestSession()
    const { runtime, session } = context
    await importPdfBytes(session, await createPdf(Array(500).fill({})))
    const importedPages = getPages(session)
    expect(importedPages).toHaveLength(500)

    session.history.undoCommand()
    session.history.redoCommand()
    await runtime.database.flushWrites()
    expect(await listPages(runtime, session.noteId)).toEqual(importedPages)

    session.history.undoCommand()
    await closeNote(session)
    await expectNothingImported(context, [])
  })

  it('imports a document that has only an owner password', async () => {
    const { session } = await createTestSession()
    await importPdfBytes(session, await createEncryptedPdf({ ownerPassword: 'owner' }))
    expect(getPages(session)).toMatchObject([{ background: 'pdf' }])
  })

  it.each([
    ['is empty', async () => new Uint8Array()],
    ["isn't a PDF", async () => Buffer.from('PK slides.pptx')],
    ['is damaged', async () => (await createSlideDeck(3)).slice(0, 300)],
    ['is damaged.', () => createPdf([{}, { size: [600, 2_000_000] }])],
    ['needs a password', () => createEncryptedPdf({ userPassword: 'user' })],
    ['has more than 500 pages', () => createPdf(Array(501).fill({}))],
  ])('adds nothing and gives the cause if the file %s', async (cause, createBytes) => {
    const context = await createTestSession()
    await importPdfBytes(context.session, await createBytes())
    await expectNothingImported(context, [
      { message: "Couldn't import this document", detail: expect.stringContaining(cause) },
    ])
  })

  it('leaves no row or file after a failure at page 250', async () => {
    const context = await createTestSession()
    await context.runtime.database.commitBatch([
      createStatement(`CREATE TRIGGER fail_import BEFORE INSERT ON pages
        WHEN NEW.pdf_page_number = 250 BEGIN SELECT RAISE(FAIL, 'injected'); END`),
    ])
    await importPdfBytes(context.session, await createPdf(Array(300).fill({})))
    await expectNothingImported(context, [{ message: "Couldn't import this document" }])
  })

  it('shows "Storage full" and adds nothing if the disk fills', async () => {
    const context = await createTestSession()
    const runOperation = createOperationRunner(() => void (context.services.disk.isFull = true))
    await importPdfBytes(context.session, await createSlideDeck(2), runOperation)
    await expectNothingImported(context, [{ message: 'Storage full' }])
  })

  it('adds nothing and shows no error after a cancellation', async () => {
    const context = await createTestSession()
    const runOperation = createOperationRunner(({ controller }) => controller.abort())
    await importPdfBytes(context.session, await createSlideDeck(2), runOperation)
    await expectNothingImported(context, [])
  })
})
