import type { AsyncStorage } from '@react-native-async-storage/async-storage'
import type { SettingsStore } from '@/services/SettingsStore'
import type { Sandbox } from './createSandbox'

const SETTINGS_KEY = 'settings'

export function createSettingsStore(
  storage: Pick<AsyncStorage, 'getItem' | 'setItem'>,
  sandbox: Sandbox
): SettingsStore {
  return {
    readSettings: () => storage.getItem(SETTINGS_KEY),
    async writeSettings(serializedSettings) {
      try {
        await storage.setItem(SETTINGS_KEY, serializedSettings)
      } catch (error) {
        throw await sandbox.classifyWriteError(error)
      }
    },
  }
}
