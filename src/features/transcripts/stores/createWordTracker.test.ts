import { setImmediate as waitForQueries } from 'node:timers/promises'
import { expect, test, vi } from 'vitest'
import { createSpeech, SPEECH_WORD_INTERVAL_MS } from '../../../../test/fixtures/createSpeech'
import { createTestRecording } from '../../../../test/support/createTestRecording'
import { createTestSession } from '../../../../test/support/createTestRuntime'
import {
  createTestTranscript,
  createTimedWords,
} from '../../../../test/support/createTestTranscript'
import { createWordTracker } from './createWordTracker'

/** Word `n` has id `n + 1`. */
async function createFixture(words) {
  const { runtime, services, session } = await createTestSession()
  const recordingId = await createTestRecording(runtime, session.noteId)
  await createTestTranscript(runtime, recordingId, words)
  const tracker = createWordTracker(runtime, recordingId)
  async function seekTo(positionMs) {
    tracker.setPosition(positionMs)
    await waitForQueries()
    return tracker.store.getState()
  }
  return { runtime, services, recordingId, tracker, seekTo }
}

test('has the right word in every frame of playback, with few reads', async () => {
  const { services, tracker, seekTo } = await createFixture(createSpeech(500))
  await seekTo(0)
  const executeStatement = vi.spyOn(services.sqlDatabase, 'executeStatement')
  for (let positionMs = 0; positionMs < 500 * SPEECH_WORD_INTERVAL_MS; positionMs += 170) {
    tracker.setPosition(positionMs)
    expect(tracker.store.getState().wordId).toBe(
      Math.floor(positionMs / SPEECH_WORD_INTERVAL_MS) + 1
    )
    await waitForQueries()
  }
  expect(executeStatement.mock.calls.length).toBeLessThan(6)
})

test('ends on the last of several rapid seeks, in either direction', async () => {
  const { tracker, seekTo } = await createFixture(createSpeech(1000))
  tracker.setPosition(900 * SPEECH_WORD_INTERVAL_MS)
  tracker.setPosition(10 * SPEECH_WORD_INTERVAL_MS)
  expect(await seekTo(500 * SPEECH_WORD_INTERVAL_MS)).toMatchObject({ wordId: 501 })
  expect(await seekTo(500 * SPEECH_WORD_INTERVAL_MS - 1)).toMatchObject({ wordId: 500 })
})

test('highlights nothing during silence, and keeps the nearest segment', async () => {
  const { seekTo } = await createFixture([
    ...createTimedWords('one', { startMs: 2000 }),
    ...createTimedWords('two', { startMs: 9000 }),
  ])
  expect(await seekTo(0)).toMatchObject({ wordId: null, segmentIndex: 0 })
  expect(await seekTo(2600)).toMatchObject({ wordId: 1, segmentIndex: 0 })
  expect(await seekTo(6000)).toMatchObject({ wordId: null, segmentIndex: 0 })
  expect(await seekTo(60_000)).toMatchObject({ wordId: null, segmentIndex: 1 })
  expect(await seekTo(null)).toMatchObject({ wordId: null, segmentIndex: null })
})

test('a seek resumes following, and playback does not', async () => {
  const { tracker, seekTo } = await createFixture(createSpeech(100))
  await seekTo(1000)
  tracker.setFollowing(false)
  expect(await seekTo(1016)).toMatchObject({ isFollowing: false })
  expect(await seekTo(11_016)).toMatchObject({ isFollowing: true })
})

test('finds words that are transcribed after the seek', async () => {
  const { runtime, recordingId, tracker, seekTo } = await createFixture([])
  expect(await seekTo(500)).toMatchObject({ wordId: null })
  await createTestTranscript(runtime, recordingId, 'one two')
  tracker.invalidateWords()
  await waitForQueries()
  expect(tracker.store.getState().wordId).toBe(2)
})
