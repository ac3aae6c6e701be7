import { systemClock } from '@/services/Clock'
import { createFakeAppLifecycle } from './createFakeAppLifecycle'
import { createFakeAuthenticator } from './createFakeAuthenticator'
import { createFakeDisk } from './createFakeDisk'
import { createFakeFilePicker } from './createFakeFilePicker'
import { createFakeFileStore } from './createFakeFileStore'
import { createFakeImageStore } from './createFakeImageStore'
import { createFakePermissionManager } from './createFakePermissionManager'
import { createFakeSettingsStore } from './createFakeSettingsStore'
import { createFakeShareSheet } from './createFakeShareSheet'
import { createFakeSqlDatabase } from './createFakeSqlDatabase'

/** The clock is the system's, which `vi.useFakeTimers` controls. */
export function createFakeServices() {
  const disk = createFakeDisk()
  const fileStore = createFakeFileStore(disk)
  return {
    disk,
    appLifecycle: createFakeAppLifecycle(),
    authenticator: createFakeAuthenticator(),
    clock: systemClock,
    filePicker: createFakeFilePicker(fileStore),
    fileStore,
    imageStore: createFakeImageStore(fileStore),
    permissionManager: createFakePermissionManager(),
    settingsStore: createFakeSettingsStore(disk),
    shareSheet: createFakeShareSheet(fileStore),
    sqlDatabase: createFakeSqlDatabase(disk),
  }
}
