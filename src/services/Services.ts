import type { AppLifecycle } from './AppLifecycle'
import type { Archiver } from './Archiver'
import type { AudioEngine } from './AudioEngine'
import type { Authenticator } from './Authenticator'
import type { Clock } from './Clock'
import type { FilePicker } from './FilePicker'
import type { FileStore } from './FileStore'
import type { ImageStore } from './ImageStore'
import type { PdfRenderer } from './PdfRenderer'
import type { PermissionManager } from './PermissionManager'
import type { SettingsStore } from './SettingsStore'
import type { ShareSheet } from './ShareSheet'
import type { SpeechRecognizer } from './SpeechRecognizer'
import type { SqlDatabase } from './SqlDatabase'
import type { StylusInputView } from './StylusInputView'

/** Every device capability that the app uses. An entry point passes one implementation to `App`. */
export interface Services {
  appLifecycle: AppLifecycle
  archiver: Archiver
  audioEngine: AudioEngine
  authenticator: Authenticator
  clock: Clock
  filePicker: FilePicker
  fileStore: FileStore
  imageStore: ImageStore
  pdfRenderer: PdfRenderer
  permissionManager: PermissionManager
  settingsStore: SettingsStore
  shareSheet: ShareSheet
  speechRecognizer: SpeechRecognizer
  sqlDatabase: SqlDatabase
  StylusInputView: StylusInputView
}
