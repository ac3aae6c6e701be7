import { afterEach, beforeEach, expect, test, vi } from 'vitest'
import { getRecorder } from '@/features/recordings/stores/recorder'
import { SLOW_RECOGNITION_MS } from '../../../../test/fakes/createFakeSpeechRecognizer'
import { createSpeech } from '../../../../test/fixtures/createSpeech'
import { createTestRecording } from '../../../../test/support/createTestRecording'
import { createTestRuntime, createTestSession } from '../../../../test/support/createTestRuntime'
import { createTimedWords } from '../../../../test/support/createTestTranscript'
import { getTranscriptStatus } from '../api/getTranscriptStatus'
import { listSegments } from '../api/listSegments'
import { joinWordTexts } from '../utils/segmentText'
import { getTranscriptionQueue } from './transcriptionQueue'

const FIXED_TEXT = 'The budget for next year is fifty thousand.'
/** Three chunks. */
const SPEECH = createSpeech(300)
const SLOW_SPEECH = { mode: 'slow', words: SPEECH }

beforeEach(() => void vi.useFakeTimers())
afterEach(() => void vi.useRealTimers())

function advanceChunks(slowChunkCount = 0) {
  return vi.advanceTimersByTimeAsync(slowChunkCount * SLOW_RECOGNITION_MS + 100)
}

async function readText(runtime, recordingId) {
  const segments = await listSegments(runtime, recordingId, 0, 1000)
  return joinWordTexts(segments.flatMap((segment) => segment.words))
}

async function createFixture(recognizerOverrides = {}) {
  const { runtime, services, session } = await createTestSession()
  const recognizer = Object.assign(services.speechRecognizer, recognizerOverrides)
  const queue = getTranscriptionQueue(runtime)
  const recordingId = await createTestRecording(runtime, session.noteId)
  await advanceChunks()
  return {
    runtime,
    services,
    session,
    recognizer,
    queue,
    recordingId,
    getStatus: () => getTranscriptStatus(runtime, recordingId),
    getText: () => readText(runtime, recordingId),
    getRequestStarts: () => recognizer.requests.map((request) => request.startMs),
  }
}

test('transcribes a finished recording', async () => {
  const { getStatus, getText } = await createFixture()
  expect(await getStatus()).toMatchObject({ state: 'done', progress: 1, segmentCount: 1 })
  expect(await getText()).toBe(FIXED_TEXT)
})

test.each([5000, 0])(
  'stores both utterances in order when the recognizer resets to %i ms',
  async (startMs) => {
    const utterances = [
      createTimedWords('alpha', { startMs: 1000 }),
      createTimedWords('beta', { startMs }),
    ]
    const { runtime, recordingId } = await createFixture({
      queuedResults: [
        {
          status: 'recognized',
          utterances,
          decodedStartMs: 0,
          writtenMs: 8000,
          fileDurationMs: 8000,
        },
      ],
    })
    const segments = await listSegments(runtime, recordingId, 0, 10)
    expect(segments.flatMap((segment) => segment.words)).toMatchObject([
      { text: 'alpha', startMs: 1000 },
      { text: 'beta', startMs: startMs || 1400 },
    ])
  }
)

test('completes a silent recording without words', async () => {
  const { getStatus } = await createFixture({ words: [], fileDurationMs: 100_000 })
  expect(await getStatus()).toMatchObject({ state: 'done', segmentCount: 0 })
})

test.each([
  [{ mode: 'unavailable' }, { state: 'unavailable', failureReason: null }],
  [{ mode: 'failing' }, { state: 'failed', failureReason: 'recognizerError' }],
  [{ isAuthorized: false }, { state: 'failed', failureReason: 'unauthorized' }],
])('a recognizer with %j gives %j, and a retry recovers', async (overrides, expectedStatus) => {
  const { queue, recognizer, recordingId, getStatus, getText } = await createFixture(overrides)
  expect(await getStatus()).toMatchObject(expectedStatus)

  Object.assign(recognizer, { mode: 'normal', isAuthorized: true })
  await queue.retryTranscription(recordingId)
  await advanceChunks()
  expect(await getStatus()).toMatchObject({ state: 'done', failureReason: null })
  expect(await getText()).toBe(FIXED_TEXT)
})

test('shows partial text, and resumes from its checkpoint after a relaunch', async () => {
  const { runtime, services, getStatus, getText, getRequestStarts } =
    await createFixture(SLOW_SPEECH)
  await advanceChunks(1)
  expect(await getStatus()).toMatchObject({ state: 'running', progress: expect.closeTo(0.37) })
  expect(await getText()).toMatch(/^Today we look .* enzyme\.$/)

  runtime.dispose()
  getTranscriptionQueue((await createTestRuntime(services)).runtime)
  await advanceChunks(2)
  expect(await getText()).toBe(joinWordTexts(SPEECH))
  expect(getRequestStarts()).toEqual([0, 40_000, 40_000, 80_000])
})

test('is suspended in the background', async () => {
  const { services, recognizer, getStatus, getText } = await createFixture({ mode: 'slow' })
  services.appLifecycle.setAppState('background')
  await advanceChunks(3)
  expect(recognizer.requests).toHaveLength(1)
  expect(await getStatus()).toMatchObject({ state: 'running', segmentCount: 0 })

  services.appLifecycle.setAppState('active')
  await advanceChunks(1)
  expect(await getText()).toBe(FIXED_TEXT)
})

test('asks once when the authorization prompt sends the app to the background and is refused', async () => {
  const { services, recognizer, queue, recordingId, getStatus } = await createFixture({
    mode: 'failing',
  })
  recognizer.requestAuthorization = vi.fn(async () => {
    services.appLifecycle.setAppState('background')
    services.appLifecycle.setAppState('active')
    return false
  })
  await queue.retryTranscription(recordingId)
  await advanceChunks()
  expect(await getStatus()).toMatchObject({ failureReason: 'unauthorized' })
  expect(recognizer.requestAuthorization).toHaveBeenCalledOnce()
})

test('releases the recognizer before capture starts, then transcribes the new recording first', async () => {
  const { runtime, services, session, recognizer, recordingId, getText } = await createFixture({
    mode: 'slow',
  })
  const { startRecording } = services.audioEngine
  let openRequestCount
  services.audioEngine.startRecording = (capturePath) => {
    openRequestCount = recognizer.getOpenRequestCount()
    return startRecording(capturePath)
  }
  await getRecorder(runtime).startRecording(session.noteId)
  await advanceChunks(2)
  expect(openRequestCount).toBe(0)
  expect(recognizer.requests).toHaveLength(1)

  await getRecorder(runtime).stopRecording()
  await advanceChunks(1)
  expect([await getText(), await readText(runtime, recordingId + 1)]).toEqual(['', FIXED_TEXT])
  await advanceChunks(1)
  expect(await getText()).toBe(FIXED_TEXT)
})

test('a cancelled transcription keeps its text and continues without repeating it', async () => {
  const { queue, recordingId, getStatus, getText } = await createFixture(SLOW_SPEECH)
  await advanceChunks(1)
  const partialText = await getText()
  await queue.cancelTranscription(recordingId)
  await advanceChunks(3)
  expect(await getStatus()).toMatchObject({ state: 'failed', failureReason: 'cancelledByUser' })
  expect(await getText()).toBe(partialText)

  await queue.retryTranscription(recordingId)
  await advanceChunks(2)
  expect(await getText()).toBe(joinWordTexts(SPEECH))
})

test('another language replaces the words and their search entries', async () => {
  const { runtime, queue, recognizer, recordingId, getText } = await createFixture(SLOW_SPEECH)
  await advanceChunks(1)
  recognizer.words = createTimedWords('Bonjour à tous')
  await queue.restartTranscription(recordingId, 'fr-FR')
  await advanceChunks(1)
  expect(recognizer.requests.at(-1)).toMatchObject({ language: 'fr-FR', startMs: 0 })
  expect(await getText()).toBe('Bonjour à tous')
  const entries = await runtime.database.query
    .selectFrom('search_entries')
    .select('tokens')
    .where('recording_id', '=', recordingId)
    .execute()
  expect(entries).toEqual([{ tokens: 'bonjour a tous' }])
})

test('an unavailable language leaves the transcript as it is', async () => {
  const { runtime, queue, recordingId, getStatus } = await createFixture({
    unavailableLanguages: ['he-IL'],
  })
  await queue.restartTranscription(recordingId, 'he-IL')
  expect(await getStatus()).toMatchObject({ state: 'done', language: 'en-US', segmentCount: 1 })
  expect(runtime.notices.store.getState().notices).toMatchObject([
    { message: 'On-device transcription not available for this language' },
  ])
})

test('waits while the disk is full, then completes', async () => {
  const { services, getText, getRequestStarts } = await createFixture(SLOW_SPEECH)
  services.disk.isFull = true
  await advanceChunks(3)
  expect(getRequestStarts()).toEqual([0])
  services.disk.isFull = false
  await advanceChunks(3)
  expect(await getText()).toBe(joinWordTexts(SPEECH))
})

test.each([
  [0, { startMs: 0, endMs: 40_000 }],
  [40_000, { startMs: 45_000, endMs: 80_000 }],
  [80_000, { startMs: 85_000, endMs: 110_000 }],
])('skipping a failing chunk at %i ms omits only %j', async (failingStartMs, expectedGap) => {
  const { runtime, services, session } = await createTestSession()
  const { recognizeRange } = Object.assign(services.speechRecognizer, { words: SPEECH })
  services.speechRecognizer.recognizeRange = async (request) =>
    request.startMs === failingStartMs ? { status: 'fatal', message: '' } : recognizeRange(request)
  const queue = getTranscriptionQueue(runtime)
  const recordingId = await createTestRecording(runtime, session.noteId, { durationMs: 110_000 })
  await advanceChunks()
  expect(await getTranscriptStatus(runtime, recordingId)).toMatchObject({ state: 'failed' })

  await Promise.all([queue.skipFailedChunk(recordingId), queue.skipFailedChunk(recordingId)])
  await advanceChunks()
  expect(await getTranscriptStatus(runtime, recordingId)).toMatchObject({ state: 'done' })
  const segments = await listSegments(runtime, recordingId, 0, 1000)
  expect(segments.flatMap((segment) => segment.words)).toMatchObject([
    ...SPEECH.filter((word) => word.endMs <= expectedGap.startMs),
    { text: '[Not transcribed]', ...expectedGap },
    ...SPEECH.filter((word) => word.startMs >= expectedGap.endMs),
  ])
})
