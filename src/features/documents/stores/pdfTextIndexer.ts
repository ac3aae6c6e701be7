import { buildPageIndexStatements } from '@/database/search/indexStatements'
import { createStatement, type Statement } from '@/database/statements'
import type { Runtime } from '@/runtime/Runtime'
import { createSerialQueue } from '@/utils/createSerialQueue'
import { memoizeByScope } from '@/utils/memoizeByScope'

/** Pages in one batch. An interrupted batch is extracted again at the next launch. */
export const INDEX_BATCH_PAGE_COUNT = 20

/** Private-use and replacement characters, which a PDF yields for bullets and large brackets. The app's fonts lack them. */
const UNMAPPED_GLYPHS = /[\uE000-\uF8FF\uFFFD]+/g

interface UnindexedPage {
  id: number
  filePath: string
  pageNumber: number
}

/** Adds the text of imported pages to the search index. The pages whose `pdf_text` is null are its queue. */
export const getPdfTextIndexer = memoizeByScope((runtime: Runtime) => {
  const { database, services, scheduler, notices, i18n } = runtime
  const enqueuePass = createSerialQueue()
  const controller = new AbortController()

  function listUnindexedPages(): Promise<UnindexedPage[]> {
    return database.query
      .selectFrom('pages')
      .innerJoin('assets', 'assets.id', 'pages.pdf_asset_id')
      .select(['pages.id', 'file_path as filePath', 'pdf_page_number as pageNumber'])
      .where('pdf_asset_id', 'is not', null)
      .where('pdf_text', 'is', null)
      .orderBy('pages.id')
      .limit(INDEX_BATCH_PAGE_COUNT)
      .$castTo<UnindexedPage>()
      .execute()
  }

  /** An unreadable page counts as having no text, so that it does not block the pages after it. */
  async function extractText({ filePath, pageNumber }: UnindexedPage): Promise<string | null> {
    try {
      const text = await services.pdfRenderer.extractPageText(filePath, pageNumber - 1)
      return text && text.replace(UNMAPPED_GLYPHS, ' ')
    } catch (cause) {
      const isDeleted = (await services.fileStore.getByteSize(filePath)) === null
      if (!isDeleted) {
        notices.showNotice({ tone: 'warning', message: i18n.t('editor.import.indexFailed'), cause })
      }
      return ''
    }
  }

  async function indexPendingPages(): Promise<void> {
    while (!controller.signal.aborted) {
      const statements: Statement[] = []
      for (const page of await listUnindexedPages()) {
        await scheduler.waitForSlice({ priority: 'background', signal: controller.signal })
        const text = await extractText(page)
        // The pages stay queued, since a system update can add text extraction.
        if (text === null) return controller.abort()
        statements.push(
          createStatement('UPDATE pages SET pdf_text = ? WHERE id = ?', [text, page.id]),
          ...buildPageIndexStatements(page.id, text)
        )
      }
      if (statements.length === 0) return
      await database.commitBatch(statements, { topics: ['search'] })
    }
  }

  function requestPass(): Promise<void> {
    return enqueuePass(indexPendingPages).catch((error) =>
      notices.reportError(error, i18n.t('editor.import.indexFailed'))
    )
  }

  runtime.onDispose(() => controller.abort())
  database.subscribeToCommits((topics) => {
    // An import and the undo of a page deletion both name this topic.
    if (topics.includes('search')) void requestPass()
  })

  return {
    /** Resolves once no page is queued. Later imports are indexed without another call. */
    resumeIndexing: requestPass,
  }
})
