import type { i18n as I18n } from 'i18next'
import { createStore, type StoreApi } from 'zustand/vanilla'
import { classifyStorageFailure } from '@/database/classifyStorageFailure'
import { CancellationError } from '@/utils/cancellation'

export interface NoticeAction {
  label: string
  onPress: () => void
}

export interface NoticeContent {
  /** `info` disappears by itself; the others stay until they are dismissed. */
  tone: 'info' | 'warning' | 'error'
  /** Translated. */
  message: string
  /** A second, translated line, such as the cause or the next step. */
  detail?: string
  action?: NoticeAction
  /** Never displayed. */
  cause?: unknown
}

export interface Notice extends NoticeContent {
  id: number
}

/** Messages that appear above whichever screen is open. */
export interface Notices {
  store: StoreApi<{ notices: readonly Notice[] }>
  /** Replaces a notice with the same `message`. */
  showNotice: (content: NoticeContent) => void
  dismissNotice: (id: number) => void
  dismissMessage: (message: string) => void
  /** Shows "Storage full" if that is the cause, otherwise `message`. Ignores a cancellation. */
  reportError: (error: unknown, message?: string) => void
  /** `reportError` for a change that could not be stored. */
  reportSaveError: (error: unknown) => void
}

export function createNotices(i18n: I18n): Notices {
  const store = createStore<{ notices: readonly Notice[] }>(() => ({ notices: [] }))
  let lastId = 0

  function showNotice(content: NoticeContent): void {
    const otherNotices = store
      .getState()
      .notices.filter((notice) => notice.message !== content.message)
    store.setState({ notices: [...otherNotices, { ...content, id: ++lastId }] })
  }

  function reportError(cause: unknown, message: string = i18n.t('common.unexpectedError')): void {
    if (cause instanceof CancellationError) return
    if (classifyStorageFailure(cause) !== 'storageFull')
      return showNotice({ tone: 'error', cause, message })
    const storageFullMessage = i18n.t('common.storageFull')
    // An existing notice keeps its `detail`, which can say that a recording has stopped.
    const detail =
      store.getState().notices.find((notice) => notice.message === storageFullMessage)?.detail ??
      i18n.t('common.storageFullDetail')
    showNotice({ tone: 'error', cause, message: storageFullMessage, detail })
  }

  function removeNotices(predicate: (notice: Notice) => boolean): void {
    store.setState(({ notices }) => ({ notices: notices.filter((notice) => !predicate(notice)) }))
  }

  return {
    store,
    showNotice,
    reportError,
    reportSaveError: (error) => reportError(error, i18n.t('common.saveFailed')),
    dismissNotice: (id) => removeNotices((notice) => notice.id === id),
    dismissMessage: (message) => removeNotices((notice) => notice.message === message),
  }
}
