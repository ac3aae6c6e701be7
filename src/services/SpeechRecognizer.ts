import type { FilePath } from './FileStore'

export interface RecognizedWord {
  /** Can hold several words. */
  text: string
  /** Relative to `RecognitionResult.decodedStartMs`. */
  startMs: number
  /** Absent on Android. */
  endMs?: number
}

export interface RecognitionRequest {
  requestId: string
  filePath: FilePath
  /** BCP 47 tag. */
  language: string
  startMs: number
  durationMs: number
}

export type RecognitionFailure =
  'unavailable' | 'unauthorized' | 'transient' | 'cancelled' | 'fatal'

export type RecognitionResult =
  | {
      status: 'recognized'
      /** Completed utterances in arrival order. They can repeat or extend earlier ones. Empty for silence. */
      utterances: RecognizedWord[][]
      /** File position of the first sample that the recognizer received. */
      decodedStartMs: number
      /** Duration of the audio that the recognizer received. */
      writtenMs: number
      fileDurationMs: number
    }
  | { status: RecognitionFailure; message: string }

/** Recognizes speech in one range of an audio file, on the device or not at all. */
export interface SpeechRecognizer {
  /** Whether on-device recognition is ready for the BCP 47 tag `language`. Shows no prompt and uses no microphone. */
  isLanguageAvailable(language: string): Promise<boolean>
  /** Shows the system's speech recognition prompt if it was never answered. Resolves to whether access is granted. */
  requestAuthorization(): Promise<boolean>
  /** One request at a time, and never while the recorder is open. */
  recognizeRange(request: RecognitionRequest): Promise<RecognitionResult>
  /** Makes the request resolve with status `cancelled`. */
  cancelRequest(requestId: string): void
}
