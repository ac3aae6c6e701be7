import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { MenuItem } from '@/components/MenuItem'
import { PopoverMenu } from '@/components/PopoverMenu'
import { SegmentedControl } from '@/components/SegmentedControl'
import { Touchable } from '@/components/Touchable'
import { Typography } from '@/components/Typography'
import { getPlayer } from '@/features/playback/stores/player'
import { useSetting } from '@/features/settings/hooks/useSetting'
import { useRuntime } from '@/runtime/useRuntime'
import { MIN_TOUCH_TARGET, radii, spacing } from '@/theme/tokens'

const PLAYBACK_RATES = [0.75, 1, 1.25, 1.5, 2]

export function SpeedButton(): ReactElement {
  const { t } = useTranslation()
  const { setPlaybackRate } = getPlayer(useRuntime())
  const currentRate = useSetting((settings) => settings.playbackRate)
  return (
    <PopoverMenu
      label={t('recording.speed')}
      width={140}
      renderAnchor={(openMenu) => (
        <Touchable
          aria-label={t('recording.speedValue', { rate: currentRate })}
          style={styles.button}
          onPress={openMenu}
        >
          <Typography variant="label" align="center" numberOfLines={1} adjustsFontSizeToFit>
            {t('recording.rate', { rate: currentRate })}
          </Typography>
        </Touchable>
      )}
    >
      {PLAYBACK_RATES.map((rate) => (
        <MenuItem
          key={rate}
          label={t('recording.rate', { rate })}
          isSelected={rate === currentRate}
          onPress={() => setPlaybackRate(rate)}
        />
      ))}
    </PopoverMenu>
  )
}

/** The form of `SpeedButton` for use inside another menu. */
export function SpeedPicker(): ReactElement {
  const { t } = useTranslation()
  const { setPlaybackRate } = getPlayer(useRuntime())
  const currentRate = useSetting((settings) => settings.playbackRate)
  return (
    <SegmentedControl
      label={t('recording.speed')}
      options={PLAYBACK_RATES.map((rate) => ({
        value: rate,
        label: t('recording.rate', { rate }),
      }))}
      value={currentRate}
      style={styles.picker}
      onValueChange={setPlaybackRate}
    />
  )
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_TARGET + spacing.sm,
    height: MIN_TOUCH_TARGET,
    justifyContent: 'center',
    borderRadius: radii.control,
  },
  picker: { margin: spacing.xs },
})
