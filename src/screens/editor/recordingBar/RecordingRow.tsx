import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { IconButton } from '@/components/IconButton'
import { Touchable } from '@/components/Touchable'
import { Typography } from '@/components/Typography'
import { useDateFormatter } from '@/features/notes/hooks/useDateFormatter'
import type { Recording } from '@/features/recordings/types'
import { isRecordingClosed } from '@/features/recordings/utils/isRecordingClosed'
import { createThemedStyles } from '@/theme/createThemedStyles'
import { radii, spacing } from '@/theme/tokens'
import { formatDuration } from '@/utils/formatDuration'

interface RecordingRowProps {
  recording: Recording
  /** One-based. */
  number: number
  isSelected: boolean
  onSelect: () => void
  onDelete: () => void
}

export function RecordingRow({
  recording,
  number,
  isSelected,
  onSelect,
  onDelete,
}: RecordingRowProps): ReactElement {
  const { t } = useTranslation()
  const styles = useStyles()
  const formatDate = useDateFormatter()
  const duration = isRecordingClosed(recording)
    ? formatDuration(recording.durationMs)
    : t('recording.list.saving')
  return (
    <View testID="recording-row" style={[styles.row, isSelected && styles.selectedRow]}>
      <Touchable isSelected={isSelected} style={styles.summary} onPress={onSelect}>
        <Typography variant="label" color={isSelected ? 'actionText' : 'text'}>
          {t('recording.list.name', { number })}
        </Typography>
        <Typography variant="caption" color="textSecondary" isTabular>
          {duration} · {formatDate(recording.startedAt)}
        </Typography>
        {recording.failureReason && (
          <Typography variant="caption" color="warningText">
            {t(`recording.list.endedEarly.${recording.failureReason}`)}
          </Typography>
        )}
      </Touchable>
      <IconButton
        icon="trash-2"
        color="textSecondary"
        label={t('recording.list.delete', { number })}
        onPress={onDelete}
      />
    </View>
  )
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', borderRadius: radii.row },
  selectedRow: { backgroundColor: colors.infoSurface },
  summary: {
    flex: 1,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.row,
  },
}))
