import { createStore } from 'zustand/vanilla'
import { getSettings } from '@/features/settings/stores/settings'
import type { Runtime } from '@/runtime/Runtime'
import { memoizeByScope } from '@/utils/memoizeByScope'
import { waitForState } from '@/utils/waitForState'
import { authenticateOwner, type AuthenticationResult } from '../api/authenticateOwner'
import { createPromptTracker } from '../utils/createPromptTracker'

export interface LockState {
  isLocked: boolean
  /** In the background behind one of the app's own prompts: hidden, but the return needs no authentication. */
  isCovered: boolean
  isAuthenticating: boolean
  /** Increases each time that the user leaves the app, also while it is already locked. */
  lockCount: number
  /** The result of the last unlock attempt since the app was locked. */
  unlockResult: AuthenticationResult | null
}

export function isContentHidden(state: LockState): boolean {
  return state.isLocked || state.isCovered
}

export const getLock = memoizeByScope((runtime: Runtime) => {
  const { appLifecycle, clock } = runtime.services
  const settings = getSettings(runtime)
  const prompts = createPromptTracker(clock)
  const store = createStore<LockState>(() => ({
    isLocked: isLockEnabled(),
    isCovered: false,
    isAuthenticating: false,
    lockCount: 0,
    unlockResult: null,
  }))

  function isLockEnabled(): boolean {
    return settings.store.getState().appLockEnabled
  }

  function isInBackground(): boolean {
    return appLifecycle.getAppState() === 'background'
  }

  function lockApp(): void {
    const lockCount = store.getState().lockCount + 1
    store.setState({ isLocked: true, isCovered: false, lockCount, unlockResult: null })
  }

  function handleBackground(): void {
    if (!isLockEnabled()) return
    // iOS prompts only make the app inactive, so there `background` always means that the user left.
    if (appLifecycle.systemName === 'android' && prompts.isPromptCurrent())
      store.setState({ isCovered: true })
    else lockApp()
  }

  function handleForeground(): void {
    if (!store.getState().isCovered) return
    if (isLockEnabled() && !prompts.isPromptCurrent()) lockApp()
    else store.setState({ isCovered: false })
  }

  /** An authentication counts only if the app was not locked again while its prompt was open. */
  async function requestAuthentication(): Promise<AuthenticationResult> {
    const initialLockCount = store.getState().lockCount
    store.setState({ isAuthenticating: true })
    const result = await runSystemPrompt(() => authenticateOwner(runtime))
    return store.getState().lockCount === initialLockCount ? result : 'cancelled'
  }

  /** Shows one of the app's own system prompts, which must not lock the app. */
  function runSystemPrompt<Result>(showPrompt: () => Promise<Result>): Promise<Result> {
    return prompts.trackPrompt(showPrompt, isInBackground)
  }

  appLifecycle.setPrivacyOverlayEnabled(isLockEnabled())
  settings.store.subscribe((current, previous) => {
    if (current.appLockEnabled === previous.appLockEnabled) return
    appLifecycle.setPrivacyOverlayEnabled(current.appLockEnabled)
    if (isInBackground()) handleBackground()
  })
  runtime.onDispose(
    appLifecycle.subscribeToAppState((appState) => {
      if (appState === 'background') handleBackground()
      if (appState !== 'active') return
      handleForeground()
      prompts.clearClosedPrompt()
    })
  )

  return {
    store,
    runSystemPrompt,
    /** Await this after a picker or share sheet, before acting on its result. */
    waitUntilUnlocked: (): Promise<void> => waitForState(store, (state) => !isContentHidden(state)),
    async unlockApp(): Promise<void> {
      const { isLocked, isAuthenticating } = store.getState()
      if (!isLocked || isAuthenticating) return
      const unlockResult = await requestAuthentication()
      if (unlockResult !== 'authenticated') {
        store.setState({ unlockResult, isAuthenticating: false })
        return
      }
      // The result can arrive before the app is active again, or after the user has left.
      store.setState({
        unlockResult,
        isLocked: false,
        isCovered: isInBackground(),
        isAuthenticating: false,
      })
      if (isInBackground()) handleBackground()
      // A failure to store this timestamp loses nothing, so it is not reported.
      await settings.saveSettings({ lastUnlockAt: clock.getWallTimeMs() }).catch(() => undefined)
    },
    /** Changes the setting only if the result is `authenticated`. Rejects if it cannot be stored. */
    async setLockEnabled(appLockEnabled: boolean): Promise<AuthenticationResult> {
      const { isLocked, isAuthenticating } = store.getState()
      if (isLocked || isAuthenticating) return 'cancelled'
      try {
        const result = await requestAuthentication()
        if (result === 'authenticated') await settings.saveSettings({ appLockEnabled })
        return result
      } finally {
        store.setState({ isAuthenticating: false })
      }
    },
  }
})
