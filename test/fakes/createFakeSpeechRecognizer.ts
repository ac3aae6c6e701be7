import type {
  RecognitionRequest,
  RecognitionResult,
  RecognizedWord,
} from '@/services/SpeechRecognizer'

export const FIXED_WORDS = ['The', 'budget', 'for', 'next', 'year', 'is', 'fifty', 'thousand.'].map(
  (text, index) => ({ text, startMs: 500 + index * 400, endMs: 850 + index * 400 })
)

export const SLOW_RECOGNITION_MS = 10_000

/** Recognizes `words`, whose times are positions in the file, whatever the file contains. */
export function createFakeSpeechRecognizer() {
  const cancellations = new Map<string, () => void>()

  function recognizeWords({ startMs, durationMs }: RecognitionRequest): RecognitionResult {
    const fileDurationMs = recognizer.fileDurationMs ?? (recognizer.words.at(-1)?.endMs ?? 0) + 500
    const endMs = Math.min(startMs + durationMs, fileDurationMs)
    const utterance = recognizer.words
      .filter((word) => word.startMs >= startMs && word.endMs <= endMs)
      .map((word) => ({ ...word, startMs: word.startMs - startMs, endMs: word.endMs - startMs }))
    return {
      status: 'recognized',
      utterances: utterance.length > 0 ? [utterance] : [],
      decodedStartMs: startMs,
      writtenMs: Math.max(0, endMs - startMs),
      fileDurationMs,
    }
  }

  function getResult(request: RecognitionRequest): RecognitionResult {
    if (!isAvailable(request.language))
      return { status: 'unavailable', message: `language ${request.language} is unavailable` }
    if (!recognizer.isAuthorized)
      return { status: 'unauthorized', message: 'isAuthorized is false' }
    if (recognizer.mode === 'failing') return { status: 'fatal', message: 'mode is failing' }
    return recognizer.queuedResults.shift() ?? recognizeWords(request)
  }

  function isAvailable(language: string) {
    return recognizer.mode !== 'unavailable' && !recognizer.unavailableLanguages.includes(language)
  }

  const recognizer = {
    /** In `slow` mode each request takes `SLOW_RECOGNITION_MS`. */
    mode: 'normal' as 'normal' | 'slow' | 'unavailable' | 'failing',
    words: FIXED_WORDS as Required<RecognizedWord>[],
    /** Null: the file ends just after the last word. */
    fileDurationMs: null as number | null,
    unavailableLanguages: [] as string[],
    isAuthorized: true,
    /** Returned by the next requests, in order, in place of `words`. */
    queuedResults: [] as RecognitionResult[],
    requests: [] as RecognitionRequest[],
    getOpenRequestCount: () => cancellations.size,
    isLanguageAvailable: async (language: string) => isAvailable(language),
    requestAuthorization: async () => recognizer.isAuthorized,
    async recognizeRange(request: RecognitionRequest): Promise<RecognitionResult> {
      recognizer.requests.push(request)
      return new Promise<RecognitionResult>((resolve) => {
        const completeRequest = () => resolve(getResult(request))
        const timer =
          recognizer.mode === 'slow' ? setTimeout(completeRequest, SLOW_RECOGNITION_MS) : undefined
        if (timer === undefined) void Promise.resolve().then(completeRequest)
        cancellations.set(request.requestId, () => {
          clearTimeout(timer)
          resolve({ status: 'cancelled', message: `requestId ${request.requestId} was cancelled` })
        })
      }).finally(() => cancellations.delete(request.requestId))
    },
    cancelRequest: (requestId: string) => cancellations.get(requestId)?.(),
  }
  return recognizer
}
