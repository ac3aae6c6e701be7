import type { AppState } from '@/services/AppLifecycle'
import { createEmitter } from '@/utils/createEmitter'

export function createFakeAppLifecycle() {
  const stateChanges = createEmitter<AppState>()
  let appState: AppState = 'active'
  const lifecycle = {
    systemName: 'ios' as 'ios' | 'android',
    languageTags: ['en-US'],
    isPrivacyOverlayEnabled: false,
    setAppState(state: AppState) {
      if (state === appState) return
      appState = state
      stateChanges.emitEvent(state)
    },
    getAppState: () => appState,
    subscribeToAppState: stateChanges.addListener,
    setPrivacyOverlayEnabled(isEnabled: boolean) {
      lifecycle.isPrivacyOverlayEnabled = isEnabled
    },
    async hideSplashScreen() {},
    getLanguageTags: () => lifecycle.languageTags,
  }
  return lifecycle
}
