import { createStore } from 'zustand/vanilla'
import type { Runtime } from '@/runtime/Runtime'
import { createSerialQueue } from '@/utils/createSerialQueue'
import { memoizeByScope } from '@/utils/memoizeByScope'
import { settingsSchema, type Settings } from '../utils/settingsSchema'
import { findDefaultLanguage } from '../utils/transcriptionLanguages'

export const getSettings = memoizeByScope(({ services, notices }: Runtime) => {
  const transcriptionLanguage = findDefaultLanguage(services.appLifecycle.getLanguageTags())
  const defaultSettings = settingsSchema.parse({ appLockEnabled: false, transcriptionLanguage })
  // The lock counts as on until loadSettings has read that it is off.
  const store = createStore<Settings>(() => ({ ...defaultSettings, appLockEnabled: true }))
  const enqueueWrite = createSerialQueue()

  /** Applies `changes` only once they are stored. */
  function saveSettings(changes: Partial<Settings>): Promise<void> {
    return enqueueWrite(async () => {
      await services.settingsStore.writeSettings(
        JSON.stringify({ ...store.getState(), ...changes })
      )
      store.setState(changes)
    })
  }

  return {
    store,
    saveSettings,
    /** Leaves the defaults, with the lock on, if the stored settings are unreadable. Resolves to whether they were read. */
    async loadSettings(): Promise<boolean> {
      try {
        const serializedSettings = await services.settingsStore.readSettings()
        store.setState(
          serializedSettings === null
            ? defaultSettings
            : settingsSchema.parse(JSON.parse(serializedSettings))
        )
        return true
      } catch {
        return false
      }
    },
    /** Applies `changes` at once. If storing fails, the user is told and they hold until the app exits. */
    updateSettings(changes: Partial<Omit<Settings, 'appLockEnabled'>>): void {
      store.setState(changes)
      saveSettings({}).catch(notices.reportSaveError)
    },
  }
})
