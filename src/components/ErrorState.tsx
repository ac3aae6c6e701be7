import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from './Button'
import { EmptyState } from './EmptyState'

export function ErrorState({
  title,
  onRetry,
}: {
  title: string
  onRetry: () => void
}): ReactElement {
  const { t } = useTranslation()
  return (
    <EmptyState icon="circle-alert" title={title}>
      <Button variant="tinted" label={t('common.retry')} onPress={() => onRetry()} />
    </EmptyState>
  )
}
