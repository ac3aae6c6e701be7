import { describe, expect, it } from 'vitest'
import { createStatement } from '@/database/statements'
import { createSlideDeck } from '../../../../test/fixtures/createPdf'
import { createTestRuntime, createTestSession } from '../../../../test/support/createTestRuntime'
import { listNotices } from '../../../../test/support/listNotices'
import { importPdfBytes } from '../../../../test/support/noteEditing'
import { getPdfTextIndexer, INDEX_BATCH_PAGE_COUNT } from './pdfTextIndexer'

async function findPageNumbers({ sqlDatabase }, token) {
  const rows = await sqlDatabase.executeStatement(
    createStatement(
      `SELECT pdf_page_number FROM search_index(?)
       JOIN search_entries ON search_entries.id = search_index.rowid JOIN pages ON pages.id = page_id`,
      [token]
    )
  )
  return rows.map((row) => row.pdf_page_number)
}

/** Replaces text extraction, and returns the list of requested page indexes. */
function interceptExtraction({ pdfRenderer }, beforeExtraction = (_pageIndex) => {}) {
  const pageIndexes = []
  pdfRenderer.extractPageText = async (_path, pageIndex) => {
    pageIndexes.push(pageIndex)
    await beforeExtraction(pageIndex)
    return 'Slide'
  }
  return pageIndexes
}

async function createSessionWithDeck(pageCount) {
  const context = await createTestSession()
  await importPdfBytes(context.session, await createSlideDeck(pageCount))
  return context
}

describe('PDF text indexer', () => {
  it('indexes a document that is imported after launch', async () => {
    const { runtime, services, session } = await createTestSession()
    await getPdfTextIndexer(runtime).resumeIndexing()
    await importPdfBytes(session, await createSlideDeck(3))
    await expect.poll(() => findPageNumbers(services, '"slide 2"')).toEqual([2])
  })

  it('resumes after a relaunch at the first batch that was not committed', async () => {
    const { runtime, services } = await createSessionWithDeck(INDEX_BATCH_PAGE_COUNT + 2)
    interceptExtraction(
      services,
      (pageIndex) => pageIndex === INDEX_BATCH_PAGE_COUNT && runtime.dispose()
    )
    await getPdfTextIndexer(runtime).resumeIndexing()

    const pageIndexes = interceptExtraction(services)
    await getPdfTextIndexer((await createTestRuntime(services)).runtime).resumeIndexing()
    expect(pageIndexes).toEqual([INDEX_BATCH_PAGE_COUNT, INDEX_BATCH_PAGE_COUNT + 1])
    expect(await findPageNumbers(services, 'slide')).toHaveLength(INDEX_BATCH_PAGE_COUNT + 2)
  })

  it('leaves the pages for a system version that can extract text', async () => {
    const { runtime, services } = await createSessionWithDeck(2)
    services.pdfRenderer.canExtractText = false
    await getPdfTextIndexer(runtime).resumeIndexing()
    expect(await findPageNumbers(services, 'slide')).toEqual([])
    expect(listNotices(runtime)).toEqual([])

    services.pdfRenderer.canExtractText = true
    await getPdfTextIndexer((await createTestRuntime(services)).runtime).resumeIndexing()
    expect(await findPageNumbers(services, 'slide')).toEqual([1, 2])
  })

  it('reports an unreadable page and indexes the others', async () => {
    const { runtime, services } = await createSessionWithDeck(3)
    interceptExtraction(
      services,
      (pageIndex) => pageIndex === 1 && Promise.reject(new Error('injected'))
    )
    await getPdfTextIndexer(runtime).resumeIndexing()

    expect(await findPageNumbers(services, 'slide')).toEqual([1, 3])
    expect(listNotices(runtime)).toMatchObject([{ tone: 'warning' }])
  })

  it('indexes pages that were removed during extraction once a redo restores them', async () => {
    const { runtime, services, session } = await createSessionWithDeck(2)
    interceptExtraction(services, session.history.undoCommand)
    await getPdfTextIndexer(runtime).resumeIndexing()
    expect(await findPageNumbers(services, 'slide')).toEqual([])

    interceptExtraction(services)
    session.history.redoCommand()
    await expect.poll(() => findPageNumbers(services, 'slide')).toEqual([1, 2])
  })

  it('replaces private-use characters with a space', async () => {
    const { runtime, services } = await createSessionWithDeck(1)
    services.pdfRenderer.extractPageText = async () => 'R =\uF8EE\uF8EFθ'
    await getPdfTextIndexer(runtime).resumeIndexing()
    const rows = await runtime.database.query
      .selectFrom('pages')
      .select('pdf_text')
      .where('pdf_page_number', '=', 1)
      .execute()
    expect(rows).toEqual([{ pdf_text: 'R = θ' }])
  })
})
