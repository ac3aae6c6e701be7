import { describe, expect, test, vi } from 'vitest'
import { getSettings } from '@/features/settings/stores/settings'
import { waitForDuration } from '../../../../dev/utils/waitForDuration'
import { createAudioTestSession } from '../../../../test/support/createAudioTestSession'
import { createTestRecording } from '../../../../test/support/createTestRecording'
import { listNotices } from '../../../../test/support/listNotices'
import { listPageChangeEvents } from '../api/pageChangeEvents'
import { MAX_RECORDING_COUNT, MAX_RECORDING_DURATION_MS } from '../utils/recordingLimits'
import { STALL_TIMEOUT_MS } from './createCaptureMonitor'
import { getMicrophoneAccess } from './microphoneAccess'

describe('states', () => {
  test('moves between recording and paused, then to finished with one finalized file', async () => {
    const { recorder, services, recordAudio, advanceTime, listRecordings, listNoticeMessages } =
      await createAudioTestSession()
    await recordAudio(3000)
    expect(await listRecordings()).toMatchObject([{ state: 'recording' }])
    await recorder.pauseRecording()
    await advanceTime(60_000)
    expect(await listRecordings()).toMatchObject([{ state: 'paused' }])
    await recorder.resumeRecording()
    await advanceTime(2000)
    expect(await listRecordings()).toMatchObject([{ state: 'recording' }])
    await recorder.stopRecording()

    const [recording] = await listRecordings()
    expect(recording).toMatchObject({ state: 'finished', durationMs: 5000, failureReason: null })
    expect(recording.filePath).toMatch(/\.m4a$/)
    expect(await services.fileStore.listFiles('assets')).toMatchObject([
      { path: recording.filePath },
    ])
    expect(listNoticeMessages()).toEqual([])
  })

  test('saves none of a sound that plays only while paused', async () => {
    const { recorder, engine, services, recordAudio, advanceTime, listRecordings } =
      await createAudioTestSession()
    await recordAudio(2000)
    await recorder.pauseRecording()
    engine.inputLevel = 1
    await advanceTime(5000)
    engine.inputLevel = 0
    await recorder.resumeRecording()
    await advanceTime(2000)
    await recorder.stopRecording()

    const [{ filePath, durationMs }] = await listRecordings()
    expect(durationMs).toBe(4000)
    expect(new Set(await services.fileStore.readBytes(filePath))).toEqual(new Set([0]))
  })

  test('a slow pause stays a pause', async () => {
    const { recorder, engine, recordAudio, advanceTime, listRecordings } =
      await createAudioTestSession()
    const { pauseRecording } = engine
    engine.pauseRecording = () =>
      pauseRecording().then(
        (positionMs) =>
          new Promise((resolve) => setTimeout(resolve, 2 * STALL_TIMEOUT_MS, positionMs))
      )
    await recordAudio(1000)
    void recorder.pauseRecording()
    await advanceTime(3 * STALL_TIMEOUT_MS)

    expect(engine.isCapturing()).toBe(false)
    expect(await listRecordings()).toMatchObject([{ state: 'paused' }])
  })

  test('repeated taps make one recording', async () => {
    const { recorder, session, advanceTime, listRecordings, listNoticeMessages } =
      await createAudioTestSession()
    const runCommandTwice = (runCommand) => Promise.all([runCommand(), runCommand()])
    await runCommandTwice(() => recorder.startRecording(session.noteId))
    await advanceTime(1000)
    await runCommandTwice(recorder.pauseRecording)
    await runCommandTwice(recorder.resumeRecording)
    await advanceTime(1000)
    await runCommandTwice(recorder.stopRecording)

    expect(await listRecordings()).toMatchObject([{ state: 'finished', durationMs: 2000 }])
    expect(listNoticeMessages()).toEqual([])
  })

  test('Stop during the start releases the microphone and leaves no empty recording', async () => {
    const { recorder, engine, services, session, listRecordings } = await createAudioTestSession()
    await Promise.all([recorder.startRecording(session.noteId), recorder.stopRecording()])

    expect(engine.isCapturing()).toBe(false)
    expect(await listRecordings()).toEqual([])
    expect(await services.fileStore.listFiles('assets')).toEqual([])
  })

  test('a slow finalization does not delay the next recording', async () => {
    const { recorder, engine, recordAudio, advanceTime, listRecordings } =
      await createAudioTestSession()
    const { finalizeRecording } = engine
    engine.finalizeRecording = async (...paths) => {
      await waitForDuration(30_000)
      return finalizeRecording(...paths)
    }
    await recordAudio(2000)
    await recorder.stopCapture()
    await recordAudio(5000)
    await recorder.stopCapture()
    await advanceTime(60_000)

    expect(await listRecordings()).toMatchObject([{ durationMs: 2000 }, { durationMs: 5000 }])
  })

  test('reminds of consent once, while capture is already running', async () => {
    const { runtime, recorder, engine, recordAudio, listNoticeMessages } =
      await createAudioTestSession()
    getSettings(runtime).updateSettings({ hasSeenConsentReminder: false })
    await recordAudio(1000)
    expect(engine.isCapturing()).toBe(true)
    expect(listNoticeMessages()).toEqual(['Make sure everyone you record has agreed to it.'])

    runtime.notices.store.setState({ notices: [] })
    await recorder.stopRecording()
    await recordAudio(1000)
    expect(listNoticeMessages()).toEqual([])
  })
})

describe('refusals', () => {
  test('a denied microphone shows the message, links to settings and creates no recording', async () => {
    const { runtime, services, recordAudio, advanceTime, listRecordings } =
      await createAudioTestSession()
    services.permissionManager.promptAnswer = 'denied'
    await recordAudio(1000)

    const [notice] = listNotices(runtime)
    expect(notice.message).toBe('Microphone access is off — enable in Settings')
    expect(await listRecordings()).toEqual([])
    expect(getMicrophoneAccess(runtime).store.getState().isDenied).toBe(true)

    notice.action.onPress()
    services.appLifecycle.setAppState('background')
    services.permissionManager.status = 'granted'
    services.appLifecycle.setAppState('active')
    await advanceTime(0)
    expect(services.permissionManager.settingsOpenCount).toBe(1)
    expect(getMicrophoneAccess(runtime).store.getState().isDenied).toBe(false)
  })

  test('a note takes its 20th recording and refuses the 21st', async () => {
    const { runtime, session, recorder, recordAudio, listRecordings, listNoticeMessages } =
      await createAudioTestSession()
    for (let count = 1; count < MAX_RECORDING_COUNT; count++) {
      await createTestRecording(runtime, session.noteId)
    }
    await recordAudio(1000)
    await recorder.stopRecording()
    await recordAudio(1000)

    expect(await listRecordings()).toHaveLength(20)
    expect(recorder.store.getState().status).toBe('idle')
    expect(listNoticeMessages()).toEqual(['This note already has 20 recordings'])
  })

  test('a recorder that cannot start leaves no rows', async () => {
    const { runtime, engine, recordAudio, listRecordings, listNoticeMessages } =
      await createAudioTestSession()
    engine.startError = new Error('The audio session is busy')
    await recordAudio(1000)

    expect(await listRecordings()).toEqual([])
    expect(await runtime.database.query.selectFrom('assets').selectAll().execute()).toEqual([])
    expect(listNoticeMessages()).toEqual([expect.stringContaining("Couldn't start recording")])
  })
})

describe('endings without Stop', () => {
  test('a call finishes the recording and says so', async () => {
    const { engine, recorder, recordAudio, listRecordings, listNoticeMessages } =
      await createAudioTestSession()
    await recordAudio(7500)
    engine.interruptAudio()
    await recorder.waitForFinalization()

    expect(await listRecordings()).toMatchObject([
      { state: 'finished', failureReason: 'interrupted', durationMs: 7500 },
    ])
    expect(listNoticeMessages()).toEqual(['A call or another app interrupted the recording'])
  })

  test('a resume that does not advance continues in a new file', async () => {
    const { engine, recorder, recordAudio, advanceTime, listRecordings, listNoticeMessages } =
      await createAudioTestSession()
    await recordAudio(5000)
    await recorder.pauseRecording()
    engine.ignoresResume = true
    await recorder.resumeRecording()
    expect(recorder.store.getState().status).toBe('resuming')
    await advanceTime(STALL_TIMEOUT_MS + 3000)
    await recorder.stopRecording()

    expect(await listRecordings()).toMatchObject([
      { state: 'finished', durationMs: 5000 },
      { state: 'finished', durationMs: 3000 },
    ])
    expect(listNoticeMessages()).toEqual(['The microphone stopped responding'])
  })

  test('a recorder that never advances is not restarted', async () => {
    const { engine, recorder, recordAudio, advanceTime, listRecordings, listNoticeMessages } =
      await createAudioTestSession()
    await recordAudio(0)
    engine.stallCapture()
    await advanceTime(10_000)

    expect(recorder.store.getState().status).toBe('idle')
    expect(await listRecordings()).toEqual([])
    expect(listNoticeMessages()).toEqual(['The microphone stopped responding'])
  })

  test.each([
    { minutesSinceEdit: 14, expectedStates: ['finished', 'recording'] },
    { minutesSinceEdit: 16, expectedStates: ['finished'] },
  ])(
    'at 4 hours, $minutesSinceEdit minutes after an edit, the states are $expectedStates',
    async ({ minutesSinceEdit, expectedStates }) => {
      const { runtime, engine, unbindAudio, recordAudio, drawLine, advanceTime, ...audio } =
        await createAudioTestSession()
      await recordAudio(1000)
      await drawLine(100, 100)
      unbindAudio()
      vi.setSystemTime(Date.now() + minutesSinceEdit * 60_000)
      engine.advanceCapture(MAX_RECORDING_DURATION_MS - 5000)
      await advanceTime(10_000)

      const recordings = await audio.listRecordings()
      expect(recordings.map(({ state }) => state)).toEqual(expectedStates)
      expect(recordings[0].durationMs).toBeLessThanOrEqual(MAX_RECORDING_DURATION_MS)
      expect(recordings[0].durationMs).toBeGreaterThanOrEqual(MAX_RECORDING_DURATION_MS - 2000)
      expect(await listPageChangeEvents(runtime, recordings.at(-1).id)).toHaveLength(1)
      expect(audio.listNoticeMessages()).toEqual(['The recording reached the 4-hour limit'])
    }
  )
})
