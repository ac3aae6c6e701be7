import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Button } from '@/components/Button'
import { IconButton } from '@/components/IconButton'
import { MenuItem } from '@/components/MenuItem'
import { useNoteSession } from '@/features/notes/session/useNoteSession'
import { toggleReplay } from '@/features/playback/api/toggleReplay'
import { usePlayerState } from '@/features/playback/hooks/usePlayerState'
import { getPlayer, SKIP_SECONDS } from '@/features/playback/stores/player'
import { spacing } from '@/theme/tokens'
import { useFontScale } from '@/theme/useFontScale'
import { DoubleTapGuard } from './DoubleTapGuard'
import { PlayButton } from './PlayButton'
import { RecordingsMenu } from './RecordingsMenu'
import { SkipButton } from './SkipButton'
import { SpeedButton, SpeedPicker } from './SpeedControls'

/** The bar width from which each control fits. Below it, the control moves to the menu or loses its label. */
const MIN_WIDTHS = { skipForward: 264, speed: 316, replayLabel: 400 }

export function PlaybackControls({ width }: { width: number }): ReactElement {
  const { t } = useTranslation()
  const session = useNoteSession()
  const isReplayEnabled = usePlayerState((state) => state.isReplayEnabled)
  const fontScale = useFontScale()
  const hasSkipForward = width >= MIN_WIDTHS.skipForward
  const hasSpeed = width >= MIN_WIDTHS.speed
  const ReplayButton = width >= MIN_WIDTHS.replayLabel * fontScale ? Button : IconButton
  return (
    <>
      <View style={styles.transport}>
        <SkipButton direction={-1} />
        <PlayButton />
        {hasSkipForward && <SkipButton direction={1} />}
        {hasSpeed && <SpeedButton />}
      </View>
      {/* These replace Stop, and Replay would play the recording aloud. */}
      <DoubleTapGuard>
        <ReplayButton
          icon="signature"
          variant={isReplayEnabled ? 'tinted' : 'secondary'}
          label={t('recording.replay')}
          isSelected={isReplayEnabled}
          style={styles.replay}
          onPress={() => toggleReplay(session)}
        />
        <RecordingsMenu
          overflowControls={
            !hasSpeed && (
              <>
                <SpeedPicker />
                {!hasSkipForward && (
                  <MenuItem
                    icon="rotate-cw"
                    label={t('recording.skipForward', { seconds: SKIP_SECONDS })}
                    onPress={() => getPlayer(session.runtime).skipAudio(1)}
                  />
                )}
              </>
            )
          }
        />
      </DoubleTapGuard>
    </>
  )
}

const styles = StyleSheet.create({
  transport: { flex: 1, flexDirection: 'row', justifyContent: 'center' },
  replay: { borderWidth: 0, paddingHorizontal: spacing.md },
})
