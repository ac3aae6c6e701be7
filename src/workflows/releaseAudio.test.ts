import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest'
import { RESERVE_FILE_PATH } from '@/features/deletion/api/reserveFile'
import { createNote } from '@/features/notes/api/createNote'
import { getPlayer } from '@/features/playback/stores/player'
import { getRecorder } from '@/features/recordings/stores/recorder'
import { getTranscriptionQueue } from '@/features/transcripts/stores/transcriptionQueue'
import { SLOW_RECOGNITION_MS } from '../../test/fakes/createFakeSpeechRecognizer'
import { createSpeech } from '../../test/fixtures/createSpeech'
import { createTestRecording } from '../../test/support/createTestRecording'
import { createTestRuntime } from '../../test/support/createTestRuntime'
import { deleteNote } from './deleteNote'
import { deleteRecording } from './deleteRecording'

beforeEach(() => void vi.useFakeTimers())
afterEach(() => void vi.useRealTimers())

async function expectNoRecordingData({ database, services, notices }) {
  await vi.advanceTimersByTimeAsync(3 * SLOW_RECOGNITION_MS)
  for (const table of [
    'recordings',
    'assets',
    'transcript_words',
    'search_index',
    'pending_purges',
  ]) {
    expect(await database.query.selectFrom(table).selectAll().execute()).toEqual([])
  }
  expect(services.fileStore.listAllPaths()).toEqual([RESERVE_FILE_PATH])
  expect(notices.store.getState().notices.filter(({ tone }) => tone !== 'info')).toEqual([])
}

describe.each([
  ['note', (runtime, noteId) => deleteNote(runtime, noteId)],
  ['recording', (runtime, _noteId, recordingId) => deleteRecording(runtime, recordingId)],
])('deleting a %s', (_name, runDeletion) => {
  test('releases the microphone that records it', async () => {
    const { runtime, services } = await createTestRuntime()
    const noteId = await createNote(runtime)
    const recorder = getRecorder(runtime)
    await recorder.startRecording(noteId)
    await vi.advanceTimersByTimeAsync(3000)

    await runDeletion(runtime, noteId, recorder.store.getState().openRecording.id)
    expect(services.audioEngine.isCapturing()).toBe(false)
    await expectNoRecordingData(runtime)
  })

  test('leaves the capture of another note running', async () => {
    const { runtime, services } = await createTestRuntime()
    const noteId = await createNote(runtime)
    const recordingId = await createTestRecording(runtime, noteId)
    await getRecorder(runtime).startRecording(await createNote(runtime))

    await runDeletion(runtime, noteId, recordingId)
    expect(services.audioEngine.isCapturing()).toBe(true)
  })

  test('stops its playback', async () => {
    const { runtime, services } = await createTestRuntime()
    const noteId = await createNote(runtime)
    const recordingId = await createTestRecording(runtime, noteId)
    await getPlayer(runtime).playFrom({ recordingId, audioOffsetMs: 0 })
    expect(services.audioEngine.playback).not.toBeNull()

    await runDeletion(runtime, noteId, recordingId)
    expect(services.audioEngine.playback).toBeNull()
    await expectNoRecordingData(runtime)
  })

  test('ends its transcription', async () => {
    const { runtime, services } = await createTestRuntime()
    Object.assign(services.speechRecognizer, { mode: 'slow', words: createSpeech(300) })
    getTranscriptionQueue(runtime)
    const noteId = await createNote(runtime)
    const recordingId = await createTestRecording(runtime, noteId)
    await vi.advanceTimersByTimeAsync(1.5 * SLOW_RECOGNITION_MS)

    await runDeletion(runtime, noteId, recordingId)
    await expectNoRecordingData(runtime)
    expect(services.speechRecognizer.requests).toHaveLength(2)
  })
})
