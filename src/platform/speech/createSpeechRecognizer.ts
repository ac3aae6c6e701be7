import type {
  RecognitionRequest,
  RecognitionResult,
  SpeechRecognizer,
} from '@/services/SpeechRecognizer'
import { throwIfAborted } from '@/utils/cancellation'
import { getErrorMessage } from '@/utils/getErrorMessage'
import type { NativeRecognitionResult, Spec as Transcriber } from '../specs/NativeTranscriber'
import type { Sandbox } from '../storage/createSandbox'
import { classifyRecognitionError } from './classifyRecognitionError'
import { findInstalledLanguage } from './findInstalledLanguage'
import { recognizeAcrossSilence } from './recognizeAcrossSilence'
import { isSelfTestPassed, selectSelfTestLanguage, SELF_TEST_DURATION_MS } from './selfTest'

const SELF_TEST_FAILURE: RecognitionResult = {
  status: 'unavailable',
  message: 'The recognizer did not transcribe the self-test clip from its file input',
}

function convertResult({
  error,
  utterances,
  ...range
}: NativeRecognitionResult): RecognitionResult {
  const errorClass = error && classifyRecognitionError(error)
  if (!errorClass || errorClass === 'noSpeech') {
    return {
      status: 'recognized',
      utterances: utterances.filter((words) => words.length > 0),
      ...range,
    }
  }
  return {
    status: errorClass === 'inputNotRead' ? 'transient' : errorClass,
    message: `${error.domain} error ${error.code}: ${error.message}`,
  }
}

export function createSpeechRecognizer(
  transcriber: Transcriber,
  sandbox: Sandbox
): SpeechRecognizer {
  const openRequests = new Map<string, AbortController>()
  let isFileInputVerified = false

  /** An Android recognizer without file input transcribes the microphone instead. Resolves to null on success. */
  async function runSelfTest(
    requestId: string,
    language: string,
    signal: AbortSignal
  ): Promise<RecognitionResult | null> {
    const clipPath = await transcriber.getSelfTestClipPath()
    if (!clipPath) return null
    throwIfAborted(signal)
    const nativeResult = await transcriber.recognizeRange(
      requestId,
      clipPath,
      language,
      0,
      SELF_TEST_DURATION_MS
    )
    if (nativeResult.error && classifyRecognitionError(nativeResult.error) === 'inputNotRead')
      return SELF_TEST_FAILURE
    const result = convertResult(nativeResult)
    if (result.status !== 'recognized') return result
    return isSelfTestPassed(nativeResult, language) ? null : SELF_TEST_FAILURE
  }

  async function runRequest(
    request: RecognitionRequest,
    signal: AbortSignal
  ): Promise<RecognitionResult> {
    const { requestId, startMs, durationMs } = request
    // A model can be removed at any time, and iOS substitutes another language for an unsupported one.
    const installedLanguages = await transcriber.getInstalledLanguages(request.language)
    const language = findInstalledLanguage(installedLanguages, request.language)
    if (!language)
      return {
        status: 'unavailable',
        message: `language ${request.language} has no on-device model`,
      }

    if (!isFileInputVerified) {
      const failure = await runSelfTest(
        requestId,
        selectSelfTestLanguage(installedLanguages, language),
        signal
      )
      if (failure) return failure
      isFileInputVerified = true
    }
    const filePath = sandbox.getAbsolutePath(request.filePath)
    const result = await recognizeAcrossSilence(
      startMs,
      durationMs,
      (partStartMs, partDurationMs) => {
        throwIfAborted(signal)
        return transcriber.recognizeRange(
          requestId,
          filePath,
          language,
          partStartMs,
          partDurationMs
        )
      }
    )
    return convertResult(result)
  }

  return {
    isLanguageAvailable: async (language) =>
      findInstalledLanguage(await transcriber.getInstalledLanguages(language), language) !==
      undefined,
    requestAuthorization: () => transcriber.requestAuthorization(),
    async recognizeRange(request) {
      const controller = new AbortController()
      openRequests.set(request.requestId, controller)
      const result = await runRequest(request, controller.signal).catch(
        (error): RecognitionResult => ({ status: 'transient', message: getErrorMessage(error) })
      )
      openRequests.delete(request.requestId)
      return controller.signal.aborted
        ? { status: 'cancelled', message: `requestId ${request.requestId} was cancelled` }
        : result
    },
    cancelRequest(requestId) {
      openRequests.get(requestId)?.abort()
      transcriber.cancelRequest(requestId)
    },
  }
}
