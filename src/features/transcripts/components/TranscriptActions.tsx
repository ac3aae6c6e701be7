import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Button } from '@/components/Button'
import { IconButton } from '@/components/IconButton'
import { Typography } from '@/components/Typography'
import { createThemedStyles } from '@/theme/createThemedStyles'
import { spacing } from '@/theme/tokens'

interface TranscriptActionsProps {
  canCorrect: boolean
  /** While true, a tap on a word corrects it instead of seeking. */
  isCorrecting: boolean
  onCorrectingChange: (isCorrecting: boolean) => void
  onRestart: () => void
  onExport: () => void
}

export function TranscriptActions({
  canCorrect,
  isCorrecting,
  onCorrectingChange,
  onRestart,
  onExport,
}: TranscriptActionsProps): ReactElement {
  const { t } = useTranslation()
  const styles = useStyles()

  if (isCorrecting) {
    return (
      <View style={styles.bar}>
        <Typography role="status" variant="captionStrong" color="actionText" style={styles.hint}>
          {t('transcript.correction.hint')}
        </Typography>
        <Button label={t('common.done')} onPress={() => onCorrectingChange(false)} />
      </View>
    )
  }
  return (
    <View style={styles.bar}>
      <IconButton
        icon="spell-check"
        label={t('transcript.correction.start')}
        isDisabled={!canCorrect}
        onPress={() => onCorrectingChange(true)}
      />
      <IconButton icon="languages" label={t('transcript.restart.title')} onPress={onRestart} />
      <Button
        variant="plain"
        icon="share"
        label={t('transcript.export')}
        style={styles.exportButton}
        onPress={onExport}
      />
    </View>
  )
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    padding: spacing.xs,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  hint: { flex: 1, paddingHorizontal: spacing.sm },
  exportButton: { marginLeft: 'auto', paddingHorizontal: spacing.md },
}))
