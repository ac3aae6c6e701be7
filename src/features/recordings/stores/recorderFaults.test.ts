import { describe, expect, test } from 'vitest'
import { waitForDuration } from '../../../../dev/utils/waitForDuration'
import { createAudioTestSession } from '../../../../test/support/createAudioTestSession'
import { MIN_STABLE_DURATION_MS } from '../api/prepareSuccessor'
import { MAX_RECORDING_DURATION_MS } from '../utils/recordingLimits'
import { STALL_TIMEOUT_MS } from './createCaptureMonitor'

describe('continuation', () => {
  test('a crash of the system recorder continues in a new recording', async () => {
    const { engine, recorder, recordAudio, advanceTime, listRecordings } =
      await createAudioTestSession()
    await recordAudio(MIN_STABLE_DURATION_MS)
    engine.failCapture()
    await advanceTime(5000)
    await recorder.stopRecording()

    expect(await listRecordings()).toMatchObject([
      { state: 'failed', failureReason: 'writeFailed', durationMs: MIN_STABLE_DURATION_MS },
      { state: 'finished', durationMs: 5000 },
    ])
  })

  test('a crash during a pause leaves the microphone off', async () => {
    const { engine, recorder, recordAudio, advanceTime, listRecordings } =
      await createAudioTestSession()
    await recordAudio(MIN_STABLE_DURATION_MS)
    await recorder.pauseRecording()
    engine.failCapture()
    await advanceTime(1000)

    expect(engine.isCapturing()).toBe(false)
    expect(await listRecordings()).toMatchObject([{ state: 'failed' }])
  })

  test.each(['failCapture', 'stallCapture'])(
    'a recurring %s starts only one more recording',
    async (faultName) => {
      const { engine, recorder, recordAudio, advanceTime, listRecordings } =
        await createAudioTestSession()
      await recordAudio(MIN_STABLE_DURATION_MS)
      for (let faultCount = 0; faultCount < 2; faultCount++) {
        engine[faultName]()
        await advanceTime(STALL_TIMEOUT_MS + 1000)
      }

      expect(recorder.store.getState().status).toBe('idle')
      expect(await listRecordings()).toHaveLength(2)
    }
  )

  test('missing progress reports are no stall while the file grows', async () => {
    const { engine, recorder, recordAudio, advanceTime, listRecordings, listNoticeMessages } =
      await createAudioTestSession()
    await recordAudio(2000)
    engine.dropsProgress = true
    await advanceTime(6000)
    engine.dropsProgress = false
    await advanceTime(2000)
    await recorder.stopRecording()

    expect(await listRecordings()).toMatchObject([{ failureReason: null, durationMs: 10_000 }])
    expect(listNoticeMessages()).toEqual([])
  })

  test('a busy database loses no audio at the duration limit', async () => {
    const { runtime, engine, recorder, recordAudio, advanceTime, listRecordings } =
      await createAudioTestSession()
    await recordAudio(1000)
    engine.advanceCapture(MAX_RECORDING_DURATION_MS - 4000)
    void runtime.database.readSnapshot(() => waitForDuration(2900))
    await advanceTime(10_000)
    await recorder.stopRecording()

    const [first, second] = await listRecordings()
    expect(first.durationMs).toBeLessThanOrEqual(MAX_RECORDING_DURATION_MS)
    expect(first.durationMs + second.durationMs).toBe(MAX_RECORDING_DURATION_MS + 7000)
  })
})

test('a finalized file that lacks the last fifth does not replace the capture file', async () => {
  const { engine, services, recorder, recordAudio, listRecordings } = await createAudioTestSession()
  engine.finalizeRecording = async (_capturePath, outputPath) => {
    await services.fileStore.writeBytes(outputPath, new Uint8Array(320))
    return { durationMs: 16_000 }
  }
  await recordAudio(20_000)
  await recorder.stopRecording()

  expect(await listRecordings()).toMatchObject([
    { durationMs: 20_000, filePath: expect.stringMatching(/\.aac$/) },
  ])
})

test('a new recording dismisses the notices that say nothing is being recorded', async () => {
  const { runtime, services, engine, recorder, recordAudio, listNoticeMessages } =
    await createAudioTestSession()
  runtime.notices.showNotice({ tone: 'error', message: 'Unrelated' })
  services.permissionManager.promptAnswer = 'denied'
  await recordAudio(1000)
  services.permissionManager.status = 'granted'
  await recordAudio(1000)
  expect(listNoticeMessages()).toEqual(['Unrelated'])

  engine.interruptAudio()
  await recorder.waitForFinalization()
  expect(listNoticeMessages()).toHaveLength(2)
  await recordAudio(1000)
  expect(listNoticeMessages()).toEqual(['Unrelated'])
})
