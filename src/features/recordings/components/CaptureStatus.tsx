import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Typography } from '@/components/Typography'
import { spacing } from '@/theme/tokens'
import { formatDuration } from '@/utils/formatDuration'
import { useElapsedTime, useRecorderState } from '../hooks/useRecorderState'
import { LevelMeter } from './LevelMeter'

/** The open recording's elapsed time, with its input level or "Paused". */
export function CaptureStatus(): ReactElement {
  const { t } = useTranslation()
  const isPaused = useRecorderState(({ status }) => status === 'paused' || status === 'resuming')
  const elapsedTime = useElapsedTime(formatDuration)
  return (
    <View style={styles.status}>
      {!isPaused && <LevelMeter />}
      <View style={styles.text}>
        <Typography
          role="timer"
          testID="recording-time"
          variant="bodyStrong"
          color={isPaused ? 'text' : 'dangerText'}
          isTabular
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {elapsedTime}
        </Typography>
        {isPaused && (
          <Typography
            role="status"
            variant="captionStrong"
            color="dangerText"
            numberOfLines={1}
            adjustsFontSizeToFit
          >
            {t('recording.paused')}
          </Typography>
        )}
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  status: { flexDirection: 'row', flexShrink: 1, alignItems: 'center', gap: spacing.sm },
  text: { flexShrink: 1 },
})
