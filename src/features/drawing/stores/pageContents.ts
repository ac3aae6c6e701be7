import {
  createPageContent,
  type MutablePageContent,
  type PageContent,
} from '@/ink/model/createPageContent'
import type { PageChange, PageEdit } from '@/ink/model/PageEdit'
import { countItems, filterItems } from '@/ink/model/pageItems'
import type { Runtime } from '@/runtime/Runtime'
import { createEmitter } from '@/utils/createEmitter'
import { memoizeByScope } from '@/utils/memoizeByScope'
import { createPageReader } from '../api/createPageReader'
import { createAudioLinks } from './createAudioLinks'

/** Limits on the pages that stay in memory without being retained. */
export const MAX_IDLE_PAGE_COUNT = 32
const MAX_IDLE_STROKE_COUNT = 60_000

interface CacheEntry {
  content: MutablePageContent
  readRemainingItems: () => Promise<void>
  /** Null before the first attempt and after a failed one. */
  loading: Promise<PageContent> | null
  retainCount: number
  unsavedEditCount: number
}

/** The single in-memory copy of each page's ink and pictures. */
export const getPageContents = memoizeByScope((runtime: Runtime) => {
  const { services, notices, i18n } = runtime
  /** Least recently used first. */
  const entries = new Map<number, CacheEntry>()
  const audioLinks = createAudioLinks(runtime, unlinkCachedItems)
  const changes = createEmitter<PageChange>()

  function evictIdlePages(): void {
    let pageCount = 0
    let strokeCount = 0
    const newestEntriesFirst = [...entries.values()].reverse()
    for (const { content, loading, retainCount, unsavedEditCount } of newestEntriesFirst) {
      if (retainCount + unsavedEditCount > 0 || (loading && !content.isLoaded)) continue
      if (pageCount >= MAX_IDLE_PAGE_COUNT || strokeCount >= MAX_IDLE_STROKE_COUNT) {
        entries.delete(content.pageId)
      }
      pageCount++
      strokeCount += content.strokeCount
    }
  }

  function createEntry(pageId: number): CacheEntry {
    const content = createPageContent(pageId)
    const readRemainingItems = createPageReader(services.sqlDatabase, pageId, (items) =>
      content.addLoadedItems(audioLinks.resolveLinks(items))
    )
    const entry = {
      content,
      readRemainingItems,
      loading: null,
      retainCount: 0,
      unsavedEditCount: 0,
    }
    void startLoading(entry)
    return entry
  }

  function startLoading(entry: CacheEntry): Promise<PageContent> {
    if (entry.loading) return entry.loading
    entry.loading = entry.readRemainingItems().then(() => {
      // Runs while this page still counts as loading, so it is not evicted.
      evictIdlePages()
      entry.content.finishLoading()
      return entry.content
    })
    entry.loading.catch((error) => {
      entry.loading = null
      notices.reportError(error, i18n.t('drawing.loadFailed'))
    })
    return entry.loading
  }

  function getEntry(pageId: number): CacheEntry {
    const entry = entries.get(pageId) ?? createEntry(pageId)
    entries.delete(pageId)
    entries.set(pageId, entry)
    return entry
  }

  function incrementCount(pageId: number, key: 'retainCount' | 'unsavedEditCount'): () => void {
    const entry = getEntry(pageId)
    entry[key]++
    return () => void entry[key]--
  }

  /** Changes memory only. Callers hold `markUnsaved` until the database has the edit too. */
  function applyEdit(edit: PageEdit): void {
    const added = audioLinks.resolveLinks(edit.added)
    changes.emitEvent(getEntry(edit.pageId).content.applyEdit({ ...edit, added }))
  }

  function listCachedPages(): PageContent[] {
    return [...entries.values()].map((entry) => entry.content)
  }

  function unlinkCachedItems(): void {
    for (const content of listCachedPages()) {
      const items = filterItems(content.listItems(), audioLinks.hasDeletedRecording)
      if (countItems(items) > 0) applyEdit({ pageId: content.pageId, removed: items, added: items })
    }
  }

  return {
    applyEdit,
    listCachedPages,
    /** Reports the edits of every page. */
    subscribeToChanges: changes.addListener,
    /** Returns at once, and starts loading a page that is not in memory. The page can be edited while it loads. */
    getPage: (pageId: number): PageContent => getEntry(pageId).content,
    /** A failure is shown to the user and rejects; the next call resumes. */
    loadPage: (pageId: number): Promise<PageContent> => startLoading(getEntry(pageId)),
    /** Keeps the page's `PageContent` current until the returned function is called, once. */
    retainPage: (pageId: number) => incrementCount(pageId, 'retainCount'),
    /** Like `retainPage`, for a page that differs from the database. */
    markUnsaved: (pageId: number) => incrementCount(pageId, 'unsavedEditCount'),
    /** While false, the stored `pages.revision` describes the content in memory. */
    hasUnsavedEdits: (pageId: number): boolean => (entries.get(pageId)?.unsavedEditCount ?? 0) > 0,
    /** Frees a page that has been permanently deleted. */
    forgetPage: (pageId: number): void => void entries.delete(pageId),
  }
})
