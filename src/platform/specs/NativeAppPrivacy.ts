import { TurboModuleRegistry, type TurboModule } from 'react-native'

export interface Spec extends TurboModule {
  /** While enabled, the app switcher shows no content. */
  setOverlayEnabled(isEnabled: boolean): void
}

export default TurboModuleRegistry.getEnforcing<Spec>('AppPrivacy')
