import { createStore } from 'zustand/vanilla'
import { getSettings } from '@/features/settings/stores/settings'
import type { Runtime } from '@/runtime/Runtime'
import type { AppState } from '@/services/AppLifecycle'
import { memoizeByScope } from '@/utils/memoizeByScope'
import { waitForState } from '@/utils/waitForState'
import { authenticateOwner, type AuthenticationResult } from '../api/authenticateOwner'

/** After one of the app's own prompts has closed, the app returns to `active` within this time unless the user left. */
export const PROMPT_RETURN_TIMEOUT_MS = 1500

export interface LockState {
  isLocked: boolean
  isAuthenticating: boolean
  /** The result of the last attempt since the app was last locked. */
  lastResult: AuthenticationResult | null
  appState: AppState
}

export const getLock = memoizeByScope((runtime: Runtime) => {
  const { appLifecycle, clock } = runtime.services
  const settings = getSettings(runtime)
  const store = createStore<LockState>(() => ({
    isLocked: isLockEnabled(),
    isAuthenticating: false,
    lastResult: null,
    appState: appLifecycle.getAppState(),
  }))
  let openPromptCount = 0

  function isLockEnabled(): boolean {
    return settings.store.getState().appLockEnabled
  }

  function lockApp(): void {
    if (isLockEnabled()) store.setState({ isLocked: true, lastResult: null })
  }

  /** Shows one of the app's own system prompts without locking. */
  async function runSystemPrompt<Result>(showPrompt: () => Promise<Result>): Promise<Result> {
    openPromptCount++
    try {
      return await showPrompt()
    } finally {
      openPromptCount--
    }
  }

  runtime.onDispose(
    appLifecycle.subscribeToAppState((appState) => {
      store.setState({ appState })
      if (appState === 'background' && openPromptCount === 0) lockApp()
    })
  )

  return {
    store,
    runSystemPrompt,
    /** Await this after a picker or share sheet, before acting on its result. */
    waitUntilUnlocked: (): Promise<void> => waitForState(store, (state) => !state.isLocked),
    async unlockApp(): Promise<void> {
      const lastResult = await runSystemPrompt(() => authenticateOwner(runtime))
      store.setState({ lastResult, isLocked: lastResult !== 'authenticated' })
      settings.updateSettings({ lastUnlockAt: clock.getWallTimeMs() })
    },
  }
})
