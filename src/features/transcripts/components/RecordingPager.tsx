import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { IconButton } from '@/components/IconButton'
import { Typography } from '@/components/Typography'
import type { Recording } from '@/features/recordings/types'
import { createThemedStyles } from '@/theme/createThemedStyles'
import { spacing } from '@/theme/tokens'

interface RecordingPagerProps {
  recordings: readonly Recording[]
  /** The element of `recordings` that is shown. */
  recording: Recording
  onSelect: (recordingId: number) => void
}

export function RecordingPager({
  recordings,
  recording,
  onSelect,
}: RecordingPagerProps): ReactElement {
  const { t } = useTranslation()
  const styles = useStyles()
  const index = recordings.indexOf(recording)
  return (
    <View style={styles.row}>
      <IconButton
        icon="chevron-left"
        label={t('transcript.pager.previous')}
        isDisabled={index === 0}
        onPress={() => onSelect(recordings[index - 1].id)}
      />
      <Typography role="status" variant="captionStrong" align="center" style={styles.title}>
        {t('transcript.pager.position', { number: index + 1, total: recordings.length })}
      </Typography>
      <IconButton
        icon="chevron-right"
        label={t('transcript.pager.next')}
        isDisabled={index === recordings.length - 1}
        onPress={() => onSelect(recordings[index + 1].id)}
      />
    </View>
  )
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  title: { flex: 1 },
}))
