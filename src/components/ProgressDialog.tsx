import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { spacing } from '@/theme/tokens'
import { Button } from './Button'
import { Dialog } from './Dialog'
import { ProgressBar } from './ProgressBar'
import { Typography } from './Typography'

interface ProgressDialogProps {
  title: string
  /** 0 to 1. */
  fraction: number
  isCancelling?: boolean
  onCancel: () => void
}

/** Open while it is mounted. */
export function ProgressDialog({
  title,
  fraction,
  isCancelling,
  onCancel,
}: ProgressDialogProps): ReactElement {
  const { t } = useTranslation()
  return (
    <Dialog
      title={title}
      ignoresBackdropPress
      onClose={onCancel}
      actions={
        <Button
          variant="secondary"
          label={t('common.cancel')}
          isDisabled={isCancelling}
          onPress={() => onCancel()}
        />
      }
    >
      <View style={styles.progress}>
        <ProgressBar fraction={fraction} label={title} />
        <Typography variant="caption" color="textSecondary" isTabular>
          {isCancelling
            ? t('common.cancelling')
            : t('common.percentage', { percentage: Math.round(fraction * 100) })}
        </Typography>
      </View>
    </Dialog>
  )
}

const styles = StyleSheet.create({ progress: { gap: spacing.sm } })
