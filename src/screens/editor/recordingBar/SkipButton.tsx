import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { Icon } from '@/components/Icon'
import { iconButtonStyles } from '@/components/IconButton'
import { Touchable } from '@/components/Touchable'
import { Typography } from '@/components/Typography'
import { getPlayer, SKIP_SECONDS } from '@/features/playback/stores/player'
import { useRuntime } from '@/runtime/useRuntime'

export function SkipButton({ direction }: { direction: 1 | -1 }): ReactElement {
  const { t } = useTranslation()
  const player = getPlayer(useRuntime())
  const labelKey = direction > 0 ? 'recording.skipForward' : 'recording.skipBack'
  return (
    <Touchable
      aria-label={t(labelKey, { seconds: SKIP_SECONDS })}
      style={iconButtonStyles.button}
      onPress={() => player.skipAudio(direction)}
    >
      <Icon name={direction > 0 ? 'rotate-cw' : 'rotate-ccw'} size={24} />
      <Typography variant="captionStrong" allowFontScaling={false} style={styles.seconds}>
        {SKIP_SECONDS}
      </Typography>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  seconds: { position: 'absolute', top: 17, fontSize: 8, lineHeight: 12 },
})
