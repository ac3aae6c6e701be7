import { systemClock } from '@/services/Clock'
import type { Services } from '@/services/Services'
import type { SqlDatabase } from '@/services/SqlDatabase'
import { createAudioEngine } from './audio/createAudioEngine'
import { createSqlDatabase } from './database/createSqlDatabase'
import { createAppLifecycle } from './device/createAppLifecycle'
import { createAuthenticator } from './device/createAuthenticator'
import { createPermissionManager } from './device/createPermissionManager'
import type { SimulatedDevice } from './device/createSimulatedDevice'
import { StylusInputView } from './input/StylusInputView'
import { createFilePicker } from './sharing/createFilePicker'
import { createShareSheet } from './sharing/createShareSheet'
import { createSpeechRecognizer } from './speech/createSpeechRecognizer'
import { createDiskQuota } from './storage/createDiskQuota'
import { createFileStore } from './storage/createFileStore'
import { createImageStore } from './storage/createImageStore'
import { createSettingsStore } from './storage/createSettingsStore'
import { memoizeLoader } from './utils/memoizeLoader'

export function createPreviewServices(
  device: SimulatedDevice,
  databaseWorker: SqlDatabase
): Services {
  const quota = createDiskQuota(device.conditions)
  const fileStore = createFileStore(quota)
  // pdf.js and zip.js are large, and most sessions need neither.
  const loadPdfRenderer = memoizeLoader(async () =>
    (await import('./pdf/createPdfRenderer')).createPdfRenderer(fileStore)
  )
  const loadArchiver = memoizeLoader(async () =>
    (await import('./archive/createArchiver')).createArchiver(fileStore)
  )

  return {
    appLifecycle: createAppLifecycle(device),
    archiver: {
      createArchive: async (request) => (await loadArchiver()).createArchive(request),
      inspectArchive: async (path) => (await loadArchiver()).inspectArchive(path),
      extractArchive: async (request) => (await loadArchiver()).extractArchive(request),
    },
    audioEngine: createAudioEngine(device, fileStore),
    authenticator: createAuthenticator(device),
    clock: systemClock,
    filePicker: createFilePicker(device, fileStore),
    fileStore,
    imageStore: createImageStore(fileStore),
    pdfRenderer: {
      inspectDocument: async (...args) => (await loadPdfRenderer()).inspectDocument(...args),
      renderRegion: async (request) => (await loadPdfRenderer()).renderRegion(request),
      extractPageText: async (...args) => (await loadPdfRenderer()).extractPageText(...args),
    },
    permissionManager: createPermissionManager(device),
    settingsStore: createSettingsStore(quota),
    shareSheet: createShareSheet(device, fileStore),
    speechRecognizer: createSpeechRecognizer(device, fileStore),
    sqlDatabase: createSqlDatabase(databaseWorker, quota),
    StylusInputView,
  }
}
