import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native'

export interface Spec extends TurboModule {
  /** Keeps the app running in the background and syncs `capturePath` each second. Precedes the recorder's start. */
  beginCapture(capturePath: string): Promise<void>
  /** Resolves if no capture is active. */
  endCapture(): Promise<void>
  /** Starts reporting playback interruptions. Resolves to false if the system refuses audio focus. */
  beginPlayback(): Promise<boolean>
  endPlayback(): void
  /** Remuxes an ADTS file with at least one frame to M4A. Resolves to its duration in milliseconds. */
  finalizeRecording(capturePath: string, outputPath: string): Promise<number>
  /** A call or another app took the microphone. */
  readonly onCaptureInterrupted: CodegenTypes.EventEmitter<void>
  /** The capture file cannot be synced, or the audio system failed. Carries a message. */
  readonly onCaptureFailed: CodegenTypes.EventEmitter<string>
  /** A call or another app took the output, or the headphones were disconnected. */
  readonly onPlaybackInterrupted: CodegenTypes.EventEmitter<void>
}

export default TurboModuleRegistry.getEnforcing<Spec>('RecorderLifecycle')
