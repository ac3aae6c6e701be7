import { systemClock } from '@/services/Clock'
import { createArchiver } from '../../dev/archive/createArchiver'
import { createFakeAppLifecycle } from './createFakeAppLifecycle'
import { createFakeAudioEngine } from './createFakeAudioEngine'
import { createFakeAuthenticator } from './createFakeAuthenticator'
import { createFakeDisk } from './createFakeDisk'
import { createFakeFilePicker } from './createFakeFilePicker'
import { createFakeFileStore } from './createFakeFileStore'
import { createFakeImageStore } from './createFakeImageStore'
import { createFakePdfRenderer } from './createFakePdfRenderer'
import { createFakePermissionManager } from './createFakePermissionManager'
import { createFakeSettingsStore } from './createFakeSettingsStore'
import { createFakeShareSheet } from './createFakeShareSheet'
import { createFakeSpeechRecognizer } from './createFakeSpeechRecognizer'
import { createFakeSqlDatabase } from './createFakeSqlDatabase'

/** The clock is the system's, which `vi.useFakeTimers` controls. */
export function createFakeServices() {
  const disk = createFakeDisk()
  const fileStore = createFakeFileStore(disk)
  return {
    disk,
    appLifecycle: createFakeAppLifecycle(),
    archiver: createArchiver(fileStore),
    audioEngine: createFakeAudioEngine(fileStore),
    authenticator: createFakeAuthenticator(),
    clock: systemClock,
    filePicker: createFakeFilePicker(fileStore),
    fileStore,
    imageStore: createFakeImageStore(fileStore),
    pdfRenderer: createFakePdfRenderer(fileStore),
    permissionManager: createFakePermissionManager(),
    settingsStore: createFakeSettingsStore(disk),
    shareSheet: createFakeShareSheet(fileStore),
    speechRecognizer: createFakeSpeechRecognizer(),
    sqlDatabase: createFakeSqlDatabase(disk),
  }
}
