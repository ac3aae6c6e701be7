import type { Unsubscribe } from '@/utils/createEmitter'

/** iOS reports `inactive` during system prompts; Android reports `background` during prompts and pickers. */
export type AppState = 'active' | 'inactive' | 'background'

export interface AppLifecycle {
  /** Selects the system's own words in messages. */
  readonly systemName: 'ios' | 'android'
  getAppState(): AppState
  subscribeToAppState(listener: (state: AppState) => void): Unsubscribe
  /** While enabled, the app switcher shows no content. */
  setPrivacyOverlayEnabled(isEnabled: boolean): void
  hideSplashScreen(): Promise<void>
  /** The user's BCP 47 language tags, most preferred first. Never empty. */
  getLanguageTags(): string[]
}
