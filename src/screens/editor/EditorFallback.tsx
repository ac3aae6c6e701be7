import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { SafeAreaView } from 'react-native-safe-area-context'
import { Button } from '@/components/Button'
import { EmptyState } from '@/components/EmptyState'
import { FloatingCard } from '@/components/FloatingCard'
import { IconButton } from '@/components/IconButton'
import { Skeleton } from '@/components/Skeleton'
import { DEFAULT_PAGE_SIZE } from '@/features/notes/api/createNote'
import { spacing } from '@/theme/tokens'
import { toolbarStyles } from './toolbar/toolbarStyles'

interface EditorFallbackProps {
  hasFailed: boolean
  onRetry: () => void
  onBack: () => void
}

/** The Editor while its note is opening, or after opening has failed. */
export function EditorFallback({ hasFailed, onRetry, onBack }: EditorFallbackProps): ReactElement {
  const { t } = useTranslation()
  return (
    <SafeAreaView style={styles.container}>
      <FloatingCard style={toolbarStyles.card}>
        <IconButton icon="arrow-left" label={t('common.back')} onPress={onBack} />
      </FloatingCard>
      {hasFailed ? (
        <EmptyState
          icon="file-x"
          title={t('editor.openFailed')}
          message={t('editor.openFailedDetail')}
        >
          <Button label={t('common.retry')} onPress={onRetry} />
        </EmptyState>
      ) : (
        <View
          accessible
          role="progressbar"
          aria-label={t('common.loading')}
          style={styles.pageArea}
        >
          <Skeleton height="100%" style={styles.page} />
        </View>
      )}
    </SafeAreaView>
  )
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  pageArea: { flex: 1, alignItems: 'center', padding: spacing.lg },
  page: { maxWidth: DEFAULT_PAGE_SIZE.width },
})
