import type { AppLifecycle } from '@/services/AppLifecycle'
import { getShellElement } from '../shell/shellElements'
import type { SimulatedDevice } from './createSimulatedDevice'

export function createAppLifecycle({ systemName, appState }: SimulatedDevice): AppLifecycle {
  let isPrivacyOverlayEnabled = false

  function updatePrivacyOverlay(): void {
    getShellElement('privacy-overlay').hidden =
      !isPrivacyOverlayEnabled || appState.getState() === 'active'
  }

  appState.subscribe(updatePrivacyOverlay)

  return {
    systemName,
    getAppState: appState.getState,
    subscribeToAppState: (listener) => appState.subscribe((state) => listener(state)),
    setPrivacyOverlayEnabled(isEnabled) {
      isPrivacyOverlayEnabled = isEnabled
      updatePrivacyOverlay()
    },
    async hideSplashScreen() {
      getShellElement('splash-screen').hidden = true
    },
    // Chromium reports a POSIX locale as `en-US@posix`, which is not a BCP 47 tag.
    getLanguageTags: () => navigator.languages.map((tag) => tag.split('@')[0]),
  }
}
