import { StorageFullError } from '@/services/StorageFullError'
import { createFakeDisk } from './createFakeDisk'

export function createFakeSettingsStore(disk = createFakeDisk()) {
  const store = {
    serializedSettings: null as string | null,
    isUnreadable: false,
    async readSettings() {
      if (store.isUnreadable) throw new Error('The settings store is unreadable')
      return store.serializedSettings
    },
    async writeSettings(serializedSettings: string) {
      disk.beforeWrite('writeSettings')
      if (disk.isFull) throw new StorageFullError('No space left for the settings')
      store.serializedSettings = serializedSettings
    },
  }
  return store
}
