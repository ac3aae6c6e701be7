import { useEffect, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { AccessibilityInfo, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useStore } from 'zustand'
import { NoticeBox } from '@/components/NoticeBox'
import type { Notice } from '@/runtime/createNotices'
import { useRuntime } from '@/runtime/useRuntime'
import { createThemedStyles } from '@/theme/createThemedStyles'
import { spacing } from '@/theme/tokens'
import { useFontScale } from '@/theme/useFontScale'
import { LiveRecordingPill } from '../editor/recordingBar/LiveRecordingPill'

const INFO_NOTICE_TIMEOUT_MS = 8000
const MAX_VISIBLE_NOTICE_COUNT = 3
const MAX_NOTICE_WIDTH = 520

function DismissibleNotice({ notice }: { notice: Notice }): ReactElement {
  const { notices, services } = useRuntime()
  const { id, tone, message, detail, action } = notice

  useEffect(() => {
    // iOS has no live regions.
    if (services.appLifecycle.systemName === 'ios')
      AccessibilityInfo.announceForAccessibility(message)
    if (tone !== 'info') return
    const timer = setTimeout(() => notices.dismissNotice(id), INFO_NOTICE_TIMEOUT_MS)
    return () => clearTimeout(timer)
  }, [notices, services, id, tone, message])

  function runAction(): void {
    notices.dismissNotice(id)
    action?.onPress()
  }

  return (
    <NoticeBox
      tone={tone}
      message={message}
      detail={detail}
      action={action && { label: action.label, onPress: runAction }}
      style={useStyles().notice}
      onDismiss={() => notices.dismissNotice(id)}
    />
  )
}

/** Cannot be dismissed: it stays for as long as edits wait in the write queue. */
function UnsavedChangesNotice({ isStorageFull }: { isStorageFull: boolean }): ReactElement {
  const { t } = useTranslation()
  const styles = useStyles()
  return (
    <NoticeBox
      tone="error"
      message={t(isStorageFull ? 'common.storageFull' : 'app.unsavedChanges')}
      detail={t(isStorageFull ? 'app.unsavedStorageFullDetail' : 'app.unsavedIoErrorDetail')}
      style={styles.notice}
    />
  )
}

function NoticeList(): ReactElement {
  const { t } = useTranslation()
  const styles = useStyles()
  const runtime = useRuntime()
  const maxWidth = MAX_NOTICE_WIDTH * useFontScale()
  const failure = useStore(runtime.database.writeStatus, (status) => status.failure)
  const isStorageFull = failure === 'storageFull'
  // `UnsavedChangesNotice` replaces the general "Storage full" notice.
  const notices = useStore(runtime.notices.store, (state) => state.notices).filter(
    ({ detail }) => !isStorageFull || detail !== t('common.storageFullDetail')
  )
  return (
    <View style={[styles.list, { maxWidth }]}>
      {notices.slice(-MAX_VISIBLE_NOTICE_COUNT).map((notice) => (
        <DismissibleNotice key={notice.id} notice={notice} />
      ))}
      {failure && <UnsavedChangesNotice isStorageFull={isStorageFull} />}
    </View>
  )
}

/** The recording pill shows no note content, so it stays visible above the Lock screen. */
export function NoticeStack({ isContentHidden }: { isContentHidden: boolean }): ReactElement {
  const { bottom } = useSafeAreaInsets()
  return (
    <View style={[useStyles().stack, { bottom }]}>
      {!isContentHidden && <NoticeList />}
      <LiveRecordingPill />
    </View>
  )
}

const useStyles = createThemedStyles(({ colors }) => ({
  stack: {
    position: 'absolute',
    left: 0,
    right: 0,
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.lg,
    pointerEvents: 'box-none',
  },
  list: { width: '100%', gap: spacing.sm, pointerEvents: 'box-none' },
  notice: { boxShadow: `0 4px 12px ${colors.shadow}` },
}))
