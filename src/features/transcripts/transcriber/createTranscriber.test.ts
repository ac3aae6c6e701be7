import { afterEach, beforeEach, expect, test, vi } from 'vitest'
import {
  createFakeSpeechRecognizer,
  FIXED_WORDS,
} from '../../../../test/fakes/createFakeSpeechRecognizer'
import { createSpeech } from '../../../../test/fixtures/createSpeech'
import { CancellationError } from '@/utils/cancellation'
import { createTranscriber } from './createTranscriber'
import { RECOGNITION_TIMEOUT_MS, RETRY_DELAYS_MS } from './recognizeChunk'

beforeEach(() => void vi.useFakeTimers())
afterEach(() => void vi.useRealTimers())

function createFixture(overrides = {}) {
  const recognizer = Object.assign(createFakeSpeechRecognizer(), overrides)
  const runSystemPrompt = vi.fn((showPrompt) => showPrompt())
  const transcriber = createTranscriber(recognizer, runSystemPrompt)
  const startTranscription = (options?) =>
    transcriber.transcribe('assets/talk.m4a', 'en-US', options).catch((error) => error)
  /** Resolves to the words or to the error. */
  async function runTranscription(options?) {
    const outcome = startTranscription(options)
    await vi.runAllTimersAsync()
    return outcome
  }
  return { recognizer, transcriber, runSystemPrompt, startTranscription, runTranscription }
}

test('returns timed words with their segment, after authorization through the system prompt', async () => {
  const { runTranscription, runSystemPrompt } = createFixture()
  expect(await runTranscription()).toEqual(
    FIXED_WORDS.map((word) => ({ ...word, segmentIndex: 0 }))
  )
  expect(runSystemPrompt).toHaveBeenCalledOnce()
})

test('refuses an unavailable language without a prompt or a request', async () => {
  const { runTranscription, transcriber, recognizer, runSystemPrompt } = createFixture({
    mode: 'unavailable',
  })
  expect(await transcriber.isAvailable('en-US')).toBe(false)
  expect(await runTranscription()).toMatchObject({ reason: 'unavailable' })
  expect(runSystemPrompt).not.toHaveBeenCalled()
  expect(recognizer.requests).toEqual([])
})

test.each([
  ['transient', 'recognizerError', RETRY_DELAYS_MS.length + 1],
  ['cancelled', 'recognizerError', RETRY_DELAYS_MS.length + 1],
  ['fatal', 'recognizerError', 1],
  ['unavailable', 'unavailable', 1],
  ['unauthorized', 'unauthorized', 1],
])('a lasting %s status fails as %s after %i requests', async (status, reason, requestCount) => {
  const { runTranscription, recognizer } = createFixture({
    queuedResults: Array(9).fill({ status, message: '' }),
  })
  expect(await runTranscription()).toMatchObject({ reason })
  expect(recognizer.requests).toHaveLength(requestCount)
})

test('repeats a chunk of which the recognizer received only a part', async () => {
  const { runTranscription } = createFixture({
    queuedResults: [
      {
        status: 'recognized',
        utterances: [[FIXED_WORDS[0]]],
        decodedStartMs: 0,
        writtenMs: 900,
        fileDurationMs: 4000,
      },
    ],
  })
  expect(await runTranscription()).toHaveLength(FIXED_WORDS.length)
})

test('cancels a request at its timeout and repeats it', async () => {
  const { startTranscription, recognizer } = createFixture()
  const cancelRequest = vi.spyOn(recognizer, 'cancelRequest')
  const recognizeRange = vi
    .spyOn(recognizer, 'recognizeRange')
    .mockReturnValueOnce(new Promise(() => {}))
  const outcome = startTranscription()
  await vi.advanceTimersByTimeAsync(RECOGNITION_TIMEOUT_MS - 1)
  expect(cancelRequest).not.toHaveBeenCalled()
  await vi.runAllTimersAsync()
  expect(cancelRequest).toHaveBeenCalledExactlyOnceWith(recognizeRange.mock.calls[0][0].requestId)
  expect(await outcome).toHaveLength(FIXED_WORDS.length)
})

test('cancel closes the open request and reports no chunk', async () => {
  const { startTranscription, transcriber, recognizer } = createFixture({ mode: 'slow' })
  const onChunk = vi.fn()
  const outcome = startTranscription({ onChunk })
  await vi.advanceTimersByTimeAsync(100)
  transcriber.cancel()
  expect(await outcome).toBeInstanceOf(CancellationError)
  expect(recognizer.getOpenRequestCount()).toBe(0)
  expect(vi.getTimerCount()).toBe(0)
  expect(onChunk).not.toHaveBeenCalled()
})

test('transcribes four hours with a checkpoint that does not grow', async () => {
  const speech = createSpeech(40_000)
  const { runTranscription } = createFixture({ words: speech })
  const pendingWordCounts = []
  const words = await runTranscription({
    onChunk: async ({ checkpoint }) => pendingWordCounts.push(checkpoint?.pendingWords.length ?? 0),
  })
  expect(JSON.stringify(words, ['text', 'startMs', 'endMs'])).toBe(JSON.stringify(speech))
  expect(pendingWordCounts).toHaveLength(360)
  expect(Math.max(...pendingWordCounts)).toBeLessThan(50)
})
