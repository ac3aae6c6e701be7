import type { RecognitionFailure } from '@/services/SpeechRecognizer'
import type { NativeRecognitionError } from '../specs/NativeTranscriber'

type ErrorClass = RecognitionFailure | 'noSpeech' | 'inputNotRead'

const ERROR_CLASSES: Partial<Record<string, Partial<Record<number, ErrorClass>>>> = {
  // `TranscriberFailure` in Swift and Kotlin.
  Transcriber: {
    1: 'unavailable',
    2: 'unauthorized',
    3: 'cancelled',
    4: 'fatal',
    5: 'inputNotRead',
  },
  kLSRErrorDomain: {
    102: 'unavailable', // The model is not installed.
    201: 'unavailable', // Siri and Dictation are disabled.
  },
  kAFAssistantErrorDomain: { 1110: 'noSpeech', 1700: 'unauthorized' },
  SpeechRecognizer: {
    6: 'noSpeech', // ERROR_SPEECH_TIMEOUT
    7: 'noSpeech', // ERROR_NO_MATCH
    9: 'unauthorized', // ERROR_INSUFFICIENT_PERMISSIONS
    12: 'unavailable', // ERROR_LANGUAGE_NOT_SUPPORTED
    13: 'unavailable', // ERROR_LANGUAGE_UNAVAILABLE
    14: 'unavailable', // ERROR_CANNOT_CHECK_SUPPORT
  },
}

/** The other codes report a busy or disconnected service, or a cancellation by the system. */
export function classifyRecognitionError({ domain, code }: NativeRecognitionError): ErrorClass {
  return ERROR_CLASSES[domain]?.[code] ?? 'transient'
}
