import type {
  RecognitionRequest,
  RecognitionResult,
  SpeechRecognizer,
} from '@/services/SpeechRecognizer'
import { getErrorMessage } from '@/utils/getErrorMessage'
import { getPcmData, getPcmDurationMs, readSamples, SAMPLES_PER_MS } from '../audio/wavFormat'
import type { SimulatedDevice } from '../device/createSimulatedDevice'
import { loadSampleTalkSamples } from '../samples/sampleTalk'
import type { BrowserFileStore } from '../storage/createFileStore'
import { memoizeLoader } from '../utils/memoizeLoader'
import { waitForDuration } from '../utils/waitForDuration'
import { createSampleTalkEngine } from './createSampleTalkEngine'
import type { SpeechEngine } from './SpeechEngine'

const SLOW_RECOGNIZER_DELAY_MS = 5000

async function createEngine(): Promise<SpeechEngine> {
  return import.meta.env.HAS_WHISPER_MODEL
    ? (await import('./createWhisperEngine')).createWhisperEngine()
    : createSampleTalkEngine(await loadSampleTalkSamples())
}

export function createSpeechRecognizer(
  { conditions }: SimulatedDevice,
  fileStore: BrowserFileStore
): SpeechRecognizer {
  const loadEngine = memoizeLoader(createEngine)
  const controllersByRequestId = new Map<string, AbortController>()

  async function runRequest(
    { filePath, language, startMs, durationMs }: RecognitionRequest,
    signal: AbortSignal
  ): Promise<RecognitionResult> {
    const { recognizer } = conditions.getState()
    const message = `The simulated recognizer is ${recognizer}`
    if (recognizer === 'failing') return { status: 'fatal', message }
    if (recognizer === 'unavailable') return { status: 'unavailable', message }
    if (recognizer === 'slow') await waitForDuration(SLOW_RECOGNIZER_DELAY_MS)

    const engine = await loadEngine()
    const pcm = getPcmData(await fileStore.getFile(filePath))
    const samples = await readSamples(pcm, startMs, durationMs)
    const languageCode = new Intl.Locale(language).language
    const utterances = await engine.recognizeSamples({ samples, startMs, languageCode, signal })
    if (!utterances) {
      return {
        status: 'unavailable',
        message: `filePath ${filePath} is not the sample talk, and WHISPER_MODEL_PATH is not set`,
      }
    }
    return {
      status: 'recognized',
      utterances,
      decodedStartMs: startMs,
      writtenMs: Math.floor(samples.length / SAMPLES_PER_MS),
      fileDurationMs: getPcmDurationMs(pcm),
    }
  }

  return {
    isLanguageAvailable: async () => conditions.getState().recognizer !== 'unavailable',
    requestAuthorization: async () => true,
    recognizeRange(request) {
      const { requestId } = request
      const controller = new AbortController()
      controllersByRequestId.set(requestId, controller)
      return new Promise<RecognitionResult>((resolve) => {
        controller.signal.addEventListener('abort', () =>
          resolve({ status: 'cancelled', message: `requestId ${requestId} was cancelled` })
        )
        runRequest(request, controller.signal).then(resolve, (error) =>
          resolve({ status: 'fatal', message: getErrorMessage(error) })
        )
      }).finally(() => controllersByRequestId.delete(requestId))
    },
    cancelRequest: (requestId) => controllersByRequestId.get(requestId)?.abort(),
  }
}
