import { TurboModuleRegistry, type TurboModule } from 'react-native'

export type NativeRecognizedWord = {
  text: string
  /** Relative to `decodedStartMs`. */
  startMs: number
  endMs?: number
}

export type NativeRecognitionError = {
  /** An `NSError` domain, `SpeechRecognizer` for Android's codes, or `Transcriber` for the module's own. */
  domain: string
  code: number
  message: string
}

export type NativeRecognitionResult = {
  utterances: NativeRecognizedWord[][]
  decodedStartMs: number
  writtenMs: number
  fileDurationMs: number
  error?: NativeRecognitionError
}

export interface Spec extends TurboModule {
  /** Languages that are ready for on-device recognition, in the system's notation. iOS examines only `language`. */
  getInstalledLanguages(language: string): Promise<string[]>
  requestAuthorization(): Promise<boolean>
  /** Resolves to null on iOS, where a request cannot read the microphone. */
  getSelfTestClipPath(): Promise<string | null>
  /** Reports a failure in `error` and never rejects. */
  recognizeRange(
    requestId: string,
    filePath: string,
    language: string,
    startMs: number,
    durationMs: number
  ): Promise<NativeRecognitionResult>
  cancelRequest(requestId: string): void
}

export default TurboModuleRegistry.getEnforcing<Spec>('Transcriber')
