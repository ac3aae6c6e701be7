import type { ReactElement, ReactNode } from 'react'
import { ErrorBoundary } from 'react-error-boundary'
import { useTranslation } from 'react-i18next'
import { Button } from '@/components/Button'
import { EmptyState } from '@/components/EmptyState'

interface CrashBoundaryProps {
  /** Leaves a screen that fails on each attempt. */
  onExit?: () => void
  children: ReactNode
}

/** The write queue and the recorder belong to the runtime, so they continue when `children` unmount. */
export function CrashBoundary({ onExit, children }: CrashBoundaryProps): ReactElement {
  const { t } = useTranslation()
  return (
    <ErrorBoundary
      fallbackRender={({ resetErrorBoundary }) => (
        <EmptyState
          icon="circle-alert"
          title={t('app.crash.title')}
          message={t('app.crash.detail')}
        >
          <Button label={t('common.retry')} onPress={() => resetErrorBoundary()} />
          {onExit && <Button variant="plain" label={t('app.crash.openLibrary')} onPress={onExit} />}
        </EmptyState>
      )}
    >
      {children}
    </ErrorBoundary>
  )
}
