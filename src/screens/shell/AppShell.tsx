import { QueryClientProvider } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import { useStore } from 'zustand'
import { ContentHiddenContext } from '@/components/ContentHiddenContext'
import { getLock, isContentHidden } from '@/features/lock/stores/lock'
import type { Runtime } from '@/runtime/Runtime'
import { RuntimeContext } from '@/runtime/useRuntime'
import { LockScreen } from '../LockScreen'
import { CrashBoundary } from './CrashBoundary'
import { NoticeStack } from './NoticeStack'
import { RootNavigator } from './RootNavigator'

/** The Lock screen is a layer above the navigator, not a route, so the screens under it keep their state. */
export function AppShell({ runtime }: { runtime: Runtime }): ReactElement {
  const isHidden = useStore(getLock(runtime).store, isContentHidden)
  return (
    <RuntimeContext value={runtime}>
      <QueryClientProvider client={runtime.queryClient}>
        <CrashBoundary>
          <ContentHiddenContext value={isHidden}>
            <RootNavigator />
          </ContentHiddenContext>
          {isHidden && <LockScreen />}
          <NoticeStack isContentHidden={isHidden} />
        </CrashBoundary>
      </QueryClientProvider>
    </RuntimeContext>
  )
}
