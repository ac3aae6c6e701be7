/** Persists the serialized settings object. */
export interface SettingsStore {
  /** Resolves to null if nothing was ever saved. Rejects if the store is unreadable. */
  readSettings(): Promise<string | null>
  /** Rejects with `StorageFullError` when the disk is full. */
  writeSettings(serializedSettings: string): Promise<void>
}
