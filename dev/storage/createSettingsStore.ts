import type { SettingsStore } from '@/services/SettingsStore'
import type { DiskQuota } from './createDiskQuota'

const SETTINGS_STORAGE_KEY = 'inkcue.settings'

export function createSettingsStore(quota: DiskQuota): SettingsStore {
  return {
    readSettings: async () => localStorage.getItem(SETTINGS_STORAGE_KEY),
    writeSettings: (serializedSettings) =>
      quota.runWrite(serializedSettings.length, () =>
        localStorage.setItem(SETTINGS_STORAGE_KEY, serializedSettings)
      ),
  }
}
