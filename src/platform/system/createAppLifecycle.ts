import type { AppStateStatic, AppStateStatus } from 'react-native'
import type { AppLifecycle, AppState } from '@/services/AppLifecycle'
import type { Spec as AppPrivacy } from '../specs/NativeAppPrivacy'

interface AppLifecycleLibraries {
  systemName: AppLifecycle['systemName']
  appState: Pick<AppStateStatic, 'currentState' | 'addEventListener'>
  appPrivacy: AppPrivacy
  bootSplash: Pick<typeof import('react-native-bootsplash'), 'hide'>
  localize: Pick<typeof import('react-native-localize'), 'getLocales'>
}

/** iOS reports `unknown` during launch. */
function convertAppState(status: AppStateStatus): AppState {
  return status === 'active' || status === 'background' ? status : 'inactive'
}

export function createAppLifecycle({
  systemName,
  appState,
  appPrivacy,
  bootSplash,
  localize,
}: AppLifecycleLibraries): AppLifecycle {
  return {
    systemName,
    getAppState: () => convertAppState(appState.currentState),
    subscribeToAppState(listener) {
      const subscription = appState.addEventListener('change', (status) =>
        listener(convertAppState(status))
      )
      return () => subscription.remove()
    },
    setPrivacyOverlayEnabled: (isEnabled) => appPrivacy.setOverlayEnabled(isEnabled),
    hideSplashScreen: () => bootSplash.hide({ fade: true }),
    getLanguageTags: () => localize.getLocales().map((locale) => locale.languageTag),
  }
}
