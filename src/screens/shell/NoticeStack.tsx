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
import { LiveRecordingPill } from '../editor/recordingBar/LiveRecordingPill'

const INFO_NOTICE_TIMEOUT_MS = 8000
const MAX_VISIBLE_NOTICE_COUNT = 3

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
function UnsavedChangesNotice(): ReactElement | null {
  const { t } = useTranslation()
  const styles = useStyles()
  const failure = useStore(useRuntime().database.writeStatus, (status) => status.failure)
  if (!failure) return null
  const isFull = failure === 'storageFull'
  return (
    <NoticeBox
      tone="error"
      message={t(isFull ? 'common.storageFull' : 'app.unsavedChanges')}
      detail={t(isFull ? 'app.unsavedStorageFullDetail' : 'app.unsavedIoErrorDetail')}
      style={styles.notice}
    />
  )
}

function NoticeList(): ReactElement {
  const notices = useStore(useRuntime().notices.store, (state) => state.notices)
  return (
    <>
      {notices.slice(-MAX_VISIBLE_NOTICE_COUNT).map((notice) => (
        <DismissibleNotice key={notice.id} notice={notice} />
      ))}
      <UnsavedChangesNotice />
    </>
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
  notice: { width: '100%', maxWidth: 520, boxShadow: `0 4px 12px ${colors.shadow}` },
}))
