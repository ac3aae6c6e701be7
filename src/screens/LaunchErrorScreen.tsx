import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '@/components/Button'
import { EmptyState } from '@/components/EmptyState'
import { classifyStorageFailure } from '@/database/classifyStorageFailure'
import { UnusableDatabaseError } from '@/database/openDatabase'

interface LaunchErrorScreenProps {
  error: unknown
  onRetry: () => void
}

function classifyLaunchError(
  error: unknown
): UnusableDatabaseError['reason'] | 'storageFull' | 'unknown' {
  if (error instanceof UnusableDatabaseError) return error.reason
  return classifyStorageFailure(error) === 'storageFull' ? 'storageFull' : 'unknown'
}

export function LaunchErrorScreen({ error, onRetry }: LaunchErrorScreenProps): ReactElement {
  const { t } = useTranslation()
  return (
    <EmptyState
      icon="database"
      title={t('app.launchError.title')}
      message={t(`app.launchError.${classifyLaunchError(error)}`)}
    >
      <Button label={t('common.retry')} onPress={onRetry} />
    </EmptyState>
  )
}
