import type { RecognizedWord } from '@/services/SpeechRecognizer'

export interface SpeechInput {
  /** Mono, at `SAMPLE_RATE_HZ`. */
  samples: Int16Array<ArrayBuffer>
  /** Position of the first sample in its recording. */
  startMs: number
  /** ISO 639 code, without a region. */
  languageCode: string
  signal: AbortSignal
}

export interface SpeechEngine {
  /** Resolves to utterances with times relative to `startMs`, or null for audio that the engine cannot recognize. */
  recognizeSamples(input: SpeechInput): Promise<RecognizedWord[][] | null>
}
