import { useSyncExternalStore } from 'react'
import type { AppState } from '@/services/AppLifecycle'
import { useRuntime } from './useRuntime'

export function useAppState(): AppState {
  const { appLifecycle } = useRuntime().services
  return useSyncExternalStore(appLifecycle.subscribeToAppState, appLifecycle.getAppState)
}
