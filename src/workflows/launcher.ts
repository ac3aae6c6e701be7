import { createStore } from 'zustand/vanilla'
import { createI18n } from '@/i18n/createI18n'
import type { Runtime } from '@/runtime/Runtime'
import type { Services } from '@/services/Services'
import { memoizeByScope } from '@/utils/memoizeByScope'
import { launchApp } from './launchApp'

type LaunchState =
  | { status: 'pending' }
  | { status: 'ready'; runtime: Runtime }
  | { status: 'failed'; error: unknown }

/**
 * Launches the app once for `services`. The runtime outlives the React tree, which Android remounts
 * when it recreates the activity while the process, and a recording, continue.
 */
export const getLauncher = memoizeByScope((services: Services) => {
  const i18n = createI18n(services.appLifecycle.getLanguageTags())
  const store = createStore<LaunchState>(() => ({ status: 'pending' }))

  function startLaunch(): void {
    store.setState({ status: 'pending' }, true)
    launchApp(services, i18n).then(
      (runtime) => store.setState({ status: 'ready', runtime }, true),
      (error) => store.setState({ status: 'failed', error }, true)
    )
  }

  startLaunch()
  return { i18n, store, retryLaunch: startLaunch }
})
