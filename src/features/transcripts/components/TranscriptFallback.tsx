import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { ErrorState } from '@/components/ErrorState'
import { Skeleton } from '@/components/Skeleton'
import { spacing } from '@/theme/tokens'

const LINE_WIDTHS = ['100%', '92%', '60%'] as const

interface TranscriptFallbackProps {
  query: { isError: boolean; refetch: () => unknown }
}

/** Replaces transcript text while its `query` has no data. */
export function TranscriptFallback({ query }: TranscriptFallbackProps): ReactElement {
  const { t } = useTranslation()
  if (query.isError) {
    return <ErrorState title={t('transcript.loadFailed')} onRetry={query.refetch} />
  }
  return (
    <View aria-busy style={styles.lines}>
      {LINE_WIDTHS.map((width) => (
        <Skeleton key={width} width={width} />
      ))}
    </View>
  )
}

const styles = StyleSheet.create({ lines: { gap: spacing.md, padding: spacing.lg } })
