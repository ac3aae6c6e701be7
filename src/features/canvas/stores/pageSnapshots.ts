import { getPageContents } from '@/features/drawing/stores/pageContents'
import type { Runtime } from '@/runtime/Runtime'
import type { FilePath } from '@/services/FileStore'
import type { Page } from '@/types/entities'
import type { Unsubscribe } from '@/utils/createEmitter'
import { createSerialQueue } from '@/utils/createSerialQueue'
import { memoizeByScope } from '@/utils/memoizeByScope'
import { createSnapshotRenderer } from '../snapshots/createSnapshotRenderer'
import { isSamePaper, readSnapshotPath, saveSnapshot } from '../snapshots/snapshotFiles'

/** A snapshot is rendered once the page has not been edited for this long. */
const EDIT_DEBOUNCE_MS = 700
const MAX_RETRY_DELAY_MS = 30_000

interface Subscription {
  page: Page
  /** Receives null when the present appearance has no snapshot yet. */
  listener: (path: FilePath | null) => void
  /** Increases with each edit, which supersedes a refresh that is running. */
  generation: number
  /** The snapshot of the present appearance, if it has been reported. */
  path?: FilePath
  timer?: ReturnType<typeof setTimeout>
}

/** Stored images of whole pages, for thumbnails and for showing a page before its tiles exist. */
export const getPageSnapshots = memoizeByScope((runtime: Runtime) => {
  const subscriptions = new Set<Subscription>()
  const renderSnapshot = createSnapshotRenderer(runtime)
  const enqueueRender = createSerialQueue()

  async function isStored(path: FilePath): Promise<boolean> {
    return (await runtime.services.fileStore.getByteSize(path)) !== null
  }

  async function storeSnapshot(
    page: Page,
    path: FilePath,
    isCurrent: () => boolean
  ): Promise<void> {
    if (!isCurrent() || (await isStored(path))) return
    const image = await renderSnapshot(page)
    try {
      // Encoding is synchronous, so it waits until the stylus is up.
      await runtime.scheduler.waitForSlice({ priority: 'background' })
      if (isCurrent()) await saveSnapshot(runtime, page, path, image)
    } finally {
      image.dispose()
    }
  }

  /** Resolves to false if it must be tried again. */
  async function refreshSnapshot(subscription: Subscription): Promise<boolean> {
    const { page, listener, generation } = subscription
    const isCurrent = (): boolean => subscription.generation === generation
    const path = await readSnapshotPath(runtime, page)
    if (!path || !(await isStored(path))) {
      if (isCurrent()) listener(null)
      if (!path) return false
      await enqueueRender(() => storeSnapshot(page, path, isCurrent))
    }
    if (!isCurrent()) return true
    subscription.path = path
    listener(path)
    return true
  }

  /** A snapshot is derived data, so a failure is retried and not reported. */
  async function refreshWithRetry(subscription: Subscription, retryDelayMs: number): Promise<void> {
    const { generation } = subscription
    const isDone = await refreshSnapshot(subscription).catch(() => false)
    if (isDone || subscription.generation !== generation) return
    subscription.listener(null)
    scheduleRefresh(subscription, retryDelayMs)
  }

  function scheduleRefresh(subscription: Subscription, delayMs: number): void {
    const retryDelayMs = Math.min(2 * delayMs, MAX_RETRY_DELAY_MS)
    subscription.timer = setTimeout(() => refreshWithRetry(subscription, retryDelayMs), delayMs)
  }

  function cancelRefresh(subscription: Subscription): void {
    subscription.generation++
    subscription.path = undefined
    clearTimeout(subscription.timer)
  }

  getPageContents(runtime).subscribeToChanges(({ pageId }) => {
    for (const subscription of subscriptions) {
      if (subscription.page.id !== pageId) continue
      cancelRefresh(subscription)
      scheduleRefresh(subscription, EDIT_DEBOUNCE_MS)
    }
  })
  runtime.onDispose(() => subscriptions.forEach(cancelRefresh))

  return {
    /** Returns the current snapshot without reading storage, if some subscriber already has it. */
    findKnownSnapshot: (page: Page): FilePath | null =>
      [...subscriptions].find((other) => other.path && isSamePaper(other.page, page))?.path ?? null,
    /** Reports the path of the page's snapshot now and after each edit, rendering it where needed. */
    subscribeToSnapshot(page: Page, listener: Subscription['listener']): Unsubscribe {
      const subscription = { page, listener, generation: 0 }
      subscriptions.add(subscription)
      void refreshWithRetry(subscription, EDIT_DEBOUNCE_MS)
      return () => {
        cancelRefresh(subscription)
        subscriptions.delete(subscription)
      }
    },
  }
})
