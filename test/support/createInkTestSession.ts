import { createPageReader } from '@/features/drawing/api/createPageReader'
import { addPage } from '@/features/pages/commands/editPageList'
import { createPageContent } from '@/ink/model/createPageContent'
import { createInkHarness } from './createInkHarness'
import { createTestSession } from './createTestRuntime'
import { listNotices } from './listNotices'

/** Opens a new note with `pageCount` loaded pages. */
export async function createInkTestSession(pageCount = 1) {
  const { runtime, services, session } = await createTestSession()
  for (let pageIndex = 1; pageIndex < pageCount; pageIndex++) addPage(session, 'blank')
  const ink = createInkHarness(session)
  await ink.loadPages()

  async function readStoredPage(pageId) {
    const content = createPageContent(pageId)
    await createPageReader(services.sqlDatabase, pageId, content.addLoadedItems)()
    return content.listItems()
  }

  return {
    runtime,
    services,
    session,
    ink,
    getNotices: () => listNotices(runtime),
    /** Resolves to the items of every page, as a relaunch would load them. */
    async readStoredPages() {
      await runtime.database.flushWrites()
      return Promise.all(ink.getPageIds().map(readStoredPage))
    },
  }
}
