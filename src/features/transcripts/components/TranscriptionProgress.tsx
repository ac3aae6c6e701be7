import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { IconButton } from '@/components/IconButton'
import { ProgressBar } from '@/components/ProgressBar'
import { Typography } from '@/components/Typography'
import { createThemedStyles } from '@/theme/createThemedStyles'
import { radii, spacing } from '@/theme/tokens'

interface TranscriptionProgressProps {
  /** The accessible name of the bar. */
  label: string
  caption: string
  fraction: number
  onCancel: () => void
}

export function TranscriptionProgress({
  label,
  caption,
  fraction,
  onCancel,
}: TranscriptionProgressProps): ReactElement {
  const { t } = useTranslation()
  const styles = useStyles()
  return (
    <View style={styles.container}>
      <View style={styles.progress}>
        <View style={styles.captions}>
          <Typography variant="captionStrong" style={styles.caption}>
            {caption}
          </Typography>
          <Typography variant="caption" color="textSecondary" isTabular>
            {t('common.percentage', { percentage: Math.floor(fraction * 100) })}
          </Typography>
        </View>
        <ProgressBar fraction={fraction} label={label} />
      </View>
      <IconButton
        icon="x"
        color="textSecondary"
        label={t('transcript.cancel')}
        onPress={onCancel}
      />
    </View>
  )
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.control,
    backgroundColor: colors.surfaceSubtle,
  },
  progress: { flex: 1, gap: spacing.xs, paddingTop: spacing.sm, paddingBottom: spacing.md },
  captions: { flexDirection: 'row', gap: spacing.sm },
  caption: { flex: 1 },
}))
