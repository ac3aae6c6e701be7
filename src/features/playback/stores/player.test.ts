import { describe, expect, test, vi } from 'vitest'
import { getSettings } from '@/features/settings/stores/settings'
import { bindAudioToNote } from '@/workflows/bindAudioToNote'
import { deleteRecording } from '@/workflows/deleteRecording'
import { waitForDuration } from '../../../../dev/utils/waitForDuration'
import { createAudioTestSession } from '../../../../test/support/createAudioTestSession'
import { createTestRecording } from '../../../../test/support/createTestRecording'
import { toggleReplay } from '../api/toggleReplay'

async function createRecordedSession() {
  const audio = await createAudioTestSession()
  const recordingId = await createTestRecording(audio.runtime, audio.session.noteId)
  await audio.advanceTime(0)
  return { ...audio, recordingId }
}

describe('transport', () => {
  test('a recording without ink plays from 0, stops at its end, and starts over', async () => {
    const { recorder, player, engine, recordAudio, advanceTime } = await createAudioTestSession()
    await recordAudio(3000)
    await recorder.stopCapture()
    await player.playSelection()
    expect(engine.playback).toMatchObject({ positionMs: 0, path: expect.stringMatching(/\.m4a$/) })

    await advanceTime(4000)
    expect(player.store.getState().isPlaying).toBe(false)
    expect(player.getPositionMs()).toBe(3000)
    await player.playSelection()
    expect(engine.playback).toMatchObject({ positionMs: 0 })
  })

  test('resumes where it paused, at the chosen rate', async () => {
    const { runtime, player, engine, advanceTime } = await createRecordedSession()
    await player.playSelection()
    await advanceTime(2000)
    await player.setPlaybackRate(2)
    await advanceTime(1050)
    await player.pausePlayback()
    await advanceTime(5000)
    expect(engine.playback).toBeNull()

    await player.playSelection()
    expect(engine.playback).toMatchObject({ positionMs: 4100, rate: 2 })
    expect(getSettings(runtime).store.getState().playbackRate).toBe(2)
  })

  test('skips 10 s within the recording', async () => {
    const { player, engine, recordingId } = await createRecordedSession()
    await player.playFrom({ recordingId, audioOffsetMs: 4000 })
    await player.skipAudio(1)
    expect(engine.playback.positionMs).toBe(14_000)
    await Promise.all([player.skipAudio(-1), player.skipAudio(-1)])
    expect(engine.playback.positionMs).toBe(0)

    await player.seekToOffset(55_000)
    await player.skipAudio(1)
    expect(player.getPositionMs()).toBe(60_000)
    expect(engine.playback).toBeNull()
  })

  test('a scrub reports every position and sends the engine only the latest', async () => {
    const { player, engine } = await createRecordedSession()
    await player.playSelection()
    const seekPlayback = vi.spyOn(engine, 'seekPlayback')
    const reportedPositions = []
    player.subscribeToPosition((positionMs) => reportedPositions.push(positionMs))
    await Promise.all([30_000, 20_000, 10_000].map(player.seekToOffset))

    expect(reportedPositions).toEqual([30_000, 20_000, 10_000])
    expect(seekPlayback.mock.calls).toEqual([[10_000]])
  })

  test('interpolates between the engine reports each frame, and stops reporting when paused', async () => {
    const { player, advanceTime } = await createRecordedSession()
    await player.playSelection()
    const startTimeMs = performance.now()
    await advanceTime(110)
    const errorsMs = []
    player.subscribeToPosition((positionMs) =>
      errorsMs.push(performance.now() - startTimeMs - positionMs)
    )
    await advanceTime(80)
    await player.pausePlayback()
    await advanceTime(1000)

    expect(errorsMs.length).toBeGreaterThanOrEqual(5)
    expect(new Set(errorsMs)).toEqual(new Set([0]))
  })

  test('a report that precedes the audio output does not keep the position ahead', async () => {
    const { services, player, advanceTime } = await createRecordedSession()
    const { subscribeToPlayer } = services.audioEngine
    let sendEvent
    services.audioEngine.subscribeToPlayer = (listener) => subscribeToPlayer((sendEvent = listener))
    await player.playSelection()
    sendEvent({ type: 'progress', positionMs: 80 })
    await advanceTime(300)

    expect(player.getPositionMs()).toBe(300)
  })

  test('a missing file is reported', async () => {
    const { services, player, listNoticeMessages } = await createRecordedSession()
    await services.fileStore.deletePath('assets')
    await player.playSelection()

    expect(player.store.getState().isPlaying).toBe(false)
    expect(listNoticeMessages()).toEqual(["Couldn't play this recording"])
  })
})

describe('pauses', () => {
  test.each([
    {
      cause: 'the app locks',
      interruptPlayback: (audio) => audio.services.appLifecycle.setAppState('background'),
    },
    { cause: 'a call arrives', interruptPlayback: (audio) => audio.engine.interruptAudio() },
    { cause: 'a recording starts', interruptPlayback: (audio) => audio.recordAudio(0) },
  ])('when $cause', async ({ interruptPlayback }) => {
    const audio = await createRecordedSession()
    const { runtime, player, engine, advanceTime } = audio
    await getSettings(runtime).saveSettings({ appLockEnabled: true })
    await player.playSelection()
    await advanceTime(2000)
    await interruptPlayback(audio)
    await advanceTime(1000)

    expect(engine.playback).toBeNull()
    expect(player.store.getState().isPlaying).toBe(false)
    expect(player.getPositionMs()).toBe(2000)
  })
})

describe('selection', () => {
  test('a note opens at the requested position, without playing', async () => {
    const { runtime, session, player, recordingId, unbindAudio, advanceTime } =
      await createRecordedSession()
    await createTestRecording(runtime, session.noteId)
    unbindAudio()
    bindAudioToNote(session, { recordingId, audioOffsetMs: 42_000 })
    await advanceTime(1000)

    expect(player.store.getState()).toMatchObject({ recordingId, isPlaying: false })
    expect(player.getPositionMs()).toBe(42_000)
  })

  test('deleting the playing recording selects the one that remains', async () => {
    const { runtime, session, player, engine, recordingId, advanceTime } =
      await createRecordedSession()
    const deletedId = await createTestRecording(runtime, session.noteId)
    await player.playFrom({ recordingId: deletedId, audioOffsetMs: 1000 })
    await deleteRecording(runtime, deletedId)
    await advanceTime(100)

    expect(engine.playback).toBeNull()
    expect(player.store.getState()).toMatchObject({ recordingId, isPlaying: false })
  })

  test('leaving the note cancels playback that is still starting', async () => {
    const { player, engine, unbindAudio } = await createRecordedSession()
    const start = player.playSelection()
    unbindAudio()
    await start

    expect(engine.playback).toBeNull()
    expect(player.store.getState().recordingId).toBeNull()
  })

  test('Replay starts playback, and a new recording turns it off', async () => {
    const { session, player, recordAudio } = await createRecordedSession()
    await toggleReplay(session)
    expect(player.store.getState()).toMatchObject({ isReplayEnabled: true, isPlaying: true })
    await recordAudio(100)
    expect(player.store.getState()).toMatchObject({ isReplayEnabled: false, isPlaying: false })
  })
})

describe('during a slow finalization', () => {
  async function createFinalizingSession() {
    const audio = await createRecordedSession()
    const { finalizeRecording } = audio.engine
    audio.engine.finalizeRecording = async (...paths) => {
      await waitForDuration(30_000)
      return finalizeRecording(...paths)
    }
    await audio.recordAudio(2000)
    await audio.recorder.stopCapture()
    return audio
  }

  test('other recordings, the open one included, play at once', async () => {
    const { player, recorder, engine, recordingId, recordAudio } = await createFinalizingSession()
    await player.playFrom({ recordingId, audioOffsetMs: 4000 })
    expect(engine.playback).toMatchObject({ positionMs: 4000 })

    await recordAudio(3000)
    const { openRecording } = recorder.store.getState()
    await player.playFrom({ recordingId: openRecording.id, audioOffsetMs: 1000 })
    expect(engine.playback).toMatchObject({ path: openRecording.filePath, positionMs: 1000 })
  })

  test('a waiting Play does not pause a recording that starts meanwhile', async () => {
    const { player, engine, recordAudio } = await createFinalizingSession()
    void player.playSelection()
    await recordAudio(30_500)

    expect(engine.isCapturing()).toBe(true)
    expect(engine.playback).toBeNull()
  })
})

test('at its end, Replay includes ink that is later than the audio', async () => {
  const { session, player, recordingId } = await createRecordedSession()
  expect(player.getReplayPosition(session.noteId)).toBeNull()
  player.setReplayEnabled(true)
  await player.seekToOffset(59_000)
  expect(player.getReplayPosition(session.noteId)).toEqual({ recordingId, audioOffsetMs: 59_000 })
  await player.skipAudio(1)
  expect(player.getReplayPosition(session.noteId)).toEqual({ recordingId, audioOffsetMs: Infinity })
})

test('writing during a pause turns Replay off, since it would hide the new ink', async () => {
  const { session, player, recorder, recordAudio, drawLine } = await createAudioTestSession()
  await recordAudio(5000)
  await recorder.pauseRecording()
  await toggleReplay(session)
  expect(player.store.getState().isReplayEnabled).toBe(true)
  await drawLine(100, 100)
  expect(player.store.getState().isReplayEnabled).toBe(false)
})
