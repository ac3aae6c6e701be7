import { getSettings } from '@/features/settings/stores/settings'
import type { NoticeContent } from '@/runtime/createNotices'
import type { Runtime } from '@/runtime/Runtime'
import { formatDuration } from '@/utils/formatDuration'
import { memoizeByScope } from '@/utils/memoizeByScope'
import type { EndCause } from '../types'

const END_NOTICES = {
  durationLimit: { tone: 'warning', messageKey: 'recording.ended.durationLimit' },
  interrupted: { tone: 'warning', messageKey: 'recording.ended.interrupted' },
  stalled: { tone: 'warning', messageKey: 'recording.ended.stalled' },
  storageLow: { tone: 'error', messageKey: 'common.storageFull' },
  storageFull: { tone: 'error', messageKey: 'common.storageFull' },
  writeFailed: { tone: 'error', messageKey: 'recording.ended.writeFailed' },
} as const

const getShownMessages = memoizeByScope((_runtime: Runtime) => new Set<string>())

/** Shows why a recording ended or did not start, until the user starts another one. */
export function showRecorderNotice(runtime: Runtime, content: NoticeContent): void {
  getShownMessages(runtime).add(content.message)
  runtime.notices.showNotice(content)
}

export function dismissRecorderNotices(runtime: Runtime): void {
  const shownMessages = getShownMessages(runtime)
  shownMessages.forEach(runtime.notices.dismissMessage)
  shownMessages.clear()
}

/** Tells the user about a recording that ended without their Stop. */
export function showEndNotice(
  runtime: Runtime,
  cause: EndCause,
  { durationMs, isContinued }: { durationMs: number; isContinued: boolean }
): void {
  if (cause === 'stopped' || cause === 'terminated') return
  const { i18n } = runtime
  const { tone, messageKey } = END_NOTICES[cause]
  const endDetail =
    durationMs > 0
      ? i18n.t('recording.ended.savedDetail', { time: formatDuration(durationMs) })
      : i18n.t('recording.ended.emptyDetail')
  showRecorderNotice(runtime, {
    tone,
    message: i18n.t(messageKey),
    detail: isContinued ? i18n.t('recording.ended.continuedDetail') : endDetail,
  })
}

/** Shown with the first recording, once it is running, so that it delays no audio. */
export function showConsentReminder(runtime: Runtime): void {
  const settings = getSettings(runtime)
  if (settings.store.getState().hasSeenConsentReminder) return
  settings.updateSettings({ hasSeenConsentReminder: true })
  runtime.notices.showNotice({ tone: 'info', message: runtime.i18n.t('recording.consentReminder') })
}
