import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { usePlaybackSeconds } from '@/features/playback/hooks/usePlayerState'
import { getPlayer } from '@/features/playback/stores/player'
import { useRuntime } from '@/runtime/useRuntime'
import { MIN_TOUCH_TARGET } from '@/theme/tokens'
import { formatDuration } from '@/utils/formatDuration'

const ADJUSTMENT_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }]

interface ScrubberSliderProps {
  recordingId: number
  isDisabled: boolean
}

/** The scrubber as screen readers see it. It is a sibling of the markers, since a slider hides its children. */
export function ScrubberSlider({ recordingId, isDisabled }: ScrubberSliderProps): ReactElement {
  const { t } = useTranslation()
  const player = getPlayer(useRuntime())
  const { positionSeconds, durationSeconds } = usePlaybackSeconds(recordingId)
  return (
    <View
      accessible
      role="slider"
      aria-label={t('recording.position')}
      aria-disabled={isDisabled}
      aria-valuemin={0}
      aria-valuemax={durationSeconds}
      aria-valuenow={positionSeconds}
      aria-valuetext={t('recording.positionValue', {
        position: formatDuration(positionSeconds * 1000),
        duration: formatDuration(durationSeconds * 1000),
      })}
      accessibilityActions={ADJUSTMENT_ACTIONS}
      onAccessibilityAction={({ nativeEvent }) =>
        player.skipAudio(nativeEvent.actionName === 'increment' ? 1 : -1)
      }
      style={styles.slider}
    />
  )
}

const styles = StyleSheet.create({
  slider: { flex: 1, marginHorizontal: MIN_TOUCH_TARGET / 2 },
})
