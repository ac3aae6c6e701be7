import { FileTranscriber, type TranscribeResult } from '@transcribe/transcriber'
import { CancellationError, throwIfAborted } from '@/utils/cancellation'
import { clampNumber } from '@/utils/clampNumber'
import { createSerialQueue } from '@/utils/createSerialQueue'
import { createWavBlob } from '../audio/wavFormat'
import { removeSilence } from './removeSilence'
import type { SpeechEngine, SpeechInput } from './SpeechEngine'
import { splitSegmentIntoWords } from './splitSegmentIntoWords'

/** `vite.config.mts` serves both. The module starts its threads from its own URL, so it is not bundled. */
const MODULE_URL = new URL('/whisper/shout.wasm.js', location.href).href
const MODEL_URL = '/whisper/model.bin'
const MAX_THREAD_COUNT = 8

export async function createWhisperEngine(): Promise<SpeechEngine> {
  const shout: typeof import('@transcribe/shout') = await import(/* @vite-ignore */ MODULE_URL)
  const transcriber = new FileTranscriber({
    createModule: shout.default,
    model: MODEL_URL,
    print: console.debug,
    printErr: console.debug,
  })
  await transcriber.init()
  // A cancelled request holds the model until its threads have stopped.
  const enqueueTranscription = createSerialQueue()

  function transcribeSamples({
    samples,
    languageCode,
    signal,
  }: SpeechInput): Promise<TranscribeResult> {
    throwIfAborted(signal)
    return new Promise((resolve, reject) => {
      // The promise of a cancelled `transcribe` call never settles.
      transcriber.onCanceled = () => reject(new CancellationError())
      signal.addEventListener('abort', () => void transcriber.cancel())
      const file = new File([createWavBlob(new Blob([samples]))], 'range.wav')
      const options = {
        lang: languageCode,
        // The threads spin while they wait for each other, so each needs an idle core.
        threads: clampNumber(Math.floor(navigator.hardwareConcurrency / 2), 1, MAX_THREAD_COUNT),
        suppress_non_speech: true,
      }
      transcriber.transcribe(file, options).then(resolve, reject)
    })
  }

  return {
    async recognizeSamples(input) {
      const { samples, getSourceTimeMs } = removeSilence(input.samples)
      if (samples.length === 0) return []
      const result = await enqueueTranscription(() => transcribeSamples({ ...input, samples }))
      const words = result.transcription.flatMap(splitSegmentIntoWords).map((word) => ({
        text: word.text,
        startMs: getSourceTimeMs(word.startMs),
        endMs: getSourceTimeMs(word.endMs),
      }))
      return words.length > 0 ? [words] : []
    },
  }
}
