import { expect, test, vi } from 'vitest'
import { findRecording } from '@/features/recordings/api/listRecordings'
import { deleteRecording } from '@/workflows/deleteRecording'
import { createInkHarness } from '../../../../test/support/createInkHarness'
import { createTestRecording } from '../../../../test/support/createTestRecording'
import { createTestSession } from '../../../../test/support/createTestRuntime'
import { listNotices } from '../../../../test/support/listNotices'
import { getTranscriptionQueue } from '../stores/transcriptionQueue'
import { transcribeRecording } from './transcribeRecording'

test('drops a chunk that arrives after its recording was deleted, and saves later ink', async () => {
  const { runtime, services, session } = await createTestSession()
  const { query } = runtime.database
  const recording = await findRecording(runtime, await createTestRecording(runtime, session.noteId))
  const { recognizeRange } = services.speechRecognizer
  services.speechRecognizer.recognizeRange = async (request) => {
    await deleteRecording(runtime, recording.id)
    return recognizeRange(request)
  }
  await transcribeRecording(runtime, recording, new AbortController().signal)

  const ink = createInkHarness(session)
  await ink.loadPages()
  ink.dragTool('pen', [100, 100])
  expect(await runtime.database.flushWrites()).toBe(true)
  expect(services.speechRecognizer.requests).toHaveLength(1)
  expect(await query.selectFrom('transcript_words').selectAll().execute()).toEqual([])
  expect(
    await query.selectFrom('search_entries').select('tokens').where('tokens', '!=', '').execute()
  ).toEqual([])
  expect(await query.selectFrom('strokes').select('id').execute()).toHaveLength(1)
  expect(listNotices(runtime)).toEqual([])
})

test('deleting a recording cancels its recognition request', async () => {
  const { runtime, services, session } = await createTestSession()
  const recognizer = Object.assign(services.speechRecognizer, { mode: 'slow' })
  const cancelRequest = vi.spyOn(recognizer, 'cancelRequest')
  const queue = getTranscriptionQueue(runtime)
  const recordingId = await createTestRecording(runtime, session.noteId)
  await expect.poll(() => recognizer.requests).not.toEqual([])

  await deleteRecording(runtime, recordingId)
  await expect.poll(() => queue.store.getState().activeRecordingId).toBeNull()
  expect(cancelRequest.mock.calls).toEqual(recognizer.requests.map(({ requestId }) => [requestId]))
})
