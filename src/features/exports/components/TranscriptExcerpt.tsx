import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet } from 'react-native'
import { Skeleton } from '@/components/Skeleton'
import { Typography } from '@/components/Typography'
import { spacing } from '@/theme/tokens'
import { useTranscriptExcerpt } from '../api/getTranscriptExcerpt'
import type { TranscriptDocument } from '../transcript/writeTranscriptDocument'

/** The start of the file, exactly as it is exported. */
export function TranscriptExcerpt({ document }: { document: TranscriptDocument }): ReactElement {
  const { t } = useTranslation()
  const { data: excerpt, isError } = useTranscriptExcerpt(document)
  return (
    <ScrollView
      nestedScrollEnabled
      role="region"
      aria-label={t('exports.preview')}
      tabIndex={0}
      testID="export-excerpt"
      contentContainerStyle={styles.content}
    >
      {isError && <Typography color="dangerText">{t('transcript.loadFailed')}</Typography>}
      {!excerpt && !isError && <Skeleton width="60%" />}
      {/* Each block takes its writing direction from its own text. */}
      {excerpt?.text.split('\n\n').map((block, index) => (
        <Typography key={index} style={styles.block}>
          {block}
        </Typography>
      ))}
      {excerpt?.isTruncated && (
        <Typography variant="caption" color="textSecondary" align="center">
          {t('exports.previewTruncated')}
        </Typography>
      )}
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, padding: spacing.lg },
  block: { fontSize: 13 },
})
