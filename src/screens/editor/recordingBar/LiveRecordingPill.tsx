import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useStore } from 'zustand'
import { IconButton } from '@/components/IconButton'
import { PressGuardContext } from '@/components/PressGuardContext'
import { usePressGuard } from '@/features/canvas/hooks/usePressGuard'
import { getLock, isContentHidden } from '@/features/lock/stores/lock'
import { CaptureStatus } from '@/features/recordings/components/CaptureStatus'
import { useRecorderState } from '@/features/recordings/hooks/useRecorderState'
import { getRecorder } from '@/features/recordings/stores/recorder'
import { useSetting } from '@/features/settings/hooks/useSetting'
import { useRuntime } from '@/runtime/useRuntime'
import { createThemedStyles } from '@/theme/createThemedStyles'
import { radii, spacing } from '@/theme/tokens'
import { useIsCompact } from '@/theme/useIsCompact'
import { getBarVisibility } from './barVisibility'

/** Shows an open recording wherever its bar is not visible. It has no note content, so it can show above the Lock screen. */
export function LiveRecordingPill(): ReactElement | null {
  const { t } = useTranslation()
  const styles = useStyles()
  const runtime = useRuntime()
  const recorder = getRecorder(runtime)
  const isCompact = useIsCompact()
  const isLeftHanded = useSetting((settings) => settings.isLeftHanded)
  const pressGuard = usePressGuard()
  const noteId = useRecorderState(({ openRecording }) => openRecording?.noteId)
  const isPaused = useRecorderState(({ status }) => status === 'paused')
  const hasBar = useStore(getBarVisibility(runtime), (bar) => bar.noteId === noteId)
  const isBarCovered = useStore(getLock(runtime).store, isContentHidden)
  if (noteId === undefined || (hasBar && !isBarCovered)) return null
  return (
    <PressGuardContext value={pressGuard}>
      <View
        role="group"
        aria-label={t('recording.inProgress')}
        testID="live-recording-pill"
        style={[styles.pill, isCompact && (isLeftHanded ? styles.atLeft : styles.atRight)]}
      >
        <View style={styles.status}>
          <CaptureStatus />
        </View>
        {isPaused && !isBarCovered && (
          <IconButton
            icon="mic"
            variant="dangerTinted"
            label={t('recording.resumeRecording')}
            style={styles.button}
            onPress={recorder.resumeRecording}
          />
        )}
        <IconButton
          icon="circle-stop"
          variant="danger"
          label={t('recording.stop')}
          style={styles.button}
          onPress={recorder.stopRecording}
        />
      </View>
    </PressGuardContext>
  )
}

const useStyles = createThemedStyles(({ colors }) => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.xxs,
    borderWidth: 1,
    borderColor: colors.errorBorder,
    borderRadius: radii.pill,
    backgroundColor: colors.dangerTint,
    boxShadow: `0 2px 12px ${colors.shadow}`,
  },
  // On a narrow screen, the centre would overlap the canvas's page indicator.
  atLeft: { alignSelf: 'flex-start' },
  atRight: { alignSelf: 'flex-end' },
  status: { paddingLeft: spacing.lg, paddingRight: spacing.md },
  button: { borderRadius: radii.pill },
}))
