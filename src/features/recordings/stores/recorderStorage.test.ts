import { describe, expect, test } from 'vitest'
import { WRITE_RETRY_DELAY_MS } from '@/database/createWriteQueue'
import { getPlayer } from '@/features/playback/stores/player'
import { runStartupRecovery } from '@/workflows/runStartupRecovery'
import { waitForDuration } from '../../../../dev/utils/waitForDuration'
import { createAudioTestSession } from '../../../../test/support/createAudioTestSession'
import { createTestRuntime } from '../../../../test/support/createTestRuntime'
import { listNotices } from '../../../../test/support/listNotices'
import { FILE_GROWTH_TIMEOUT_MS } from '../utils/createStorageMonitor'
import { MIN_FREE_BYTE_COUNT } from '../utils/recordingLimits'
import { getRecorder } from './recorder'

async function killAndRelaunch({ runtime, services }) {
  services.audioEngine.killProcess()
  runtime.dispose()
  const relaunched = await createTestRuntime(services)
  await runStartupRecovery(relaunched.runtime)
  await getRecorder(relaunched.runtime).waitForFinalization()
  return relaunched.runtime
}

describe('storage failures', () => {
  test('a disk that fills fails the recording and keeps its audio playable', async () => {
    const audio = await createAudioTestSession()
    const { services, engine, player, recordAudio, advanceTime, listRecordings } = audio
    await recordAudio(10_000)
    services.disk.isFull = true
    await advanceTime(1000)
    expect(engine.isCapturing()).toBe(false)
    expect(audio.listNoticeMessages()).toEqual(['Storage full'])

    await player.playSelection()
    await advanceTime(9500)
    expect(player.store.getState().isPlaying).toBe(true)

    services.disk.isFull = false
    await advanceTime(WRITE_RETRY_DELAY_MS)
    const expected = { state: 'failed', failureReason: 'storageFull', transcriptState: 'pending' }
    expect(await listRecordings()).toMatchObject([expected])

    await killAndRelaunch(audio)
    expect(await listRecordings()).toMatchObject([
      { state: 'failed', durationMs: 10_000, filePath: expect.stringMatching(/\.m4a$/) },
    ])
  })

  test('stops before free space is gone, and refuses to start again', async () => {
    const { services, recordAudio, advanceTime, listRecordings, listNoticeMessages } =
      await createAudioTestSession()
    await recordAudio(10_000)
    services.disk.freeByteCount = MIN_FREE_BYTE_COUNT
    await advanceTime(5000)
    await recordAudio(1000)

    expect(await listRecordings()).toMatchObject([
      { state: 'finished', failureReason: 'storageFull', durationMs: 12_000 },
    ])
    expect(listNoticeMessages()).toEqual(['Storage full'])
  })

  test('a truncated finalized file does not replace the capture file', async () => {
    const { engine, services, recorder, recordAudio, listRecordings } =
      await createAudioTestSession()
    engine.finalizeRecording = async (_capturePath, outputPath) => {
      await services.fileStore.writeBytes(outputPath, new Uint8Array(20))
      return { durationMs: 1000 }
    }
    await recordAudio(10_000)
    await recorder.stopRecording()

    const [recording] = await listRecordings()
    expect(recording).toMatchObject({ state: 'finished', durationMs: 10_000 })
    expect(await services.fileStore.listFiles('assets')).toEqual([
      { path: recording.filePath, byteSize: 200 },
    ])
  })

  test('a file that stops growing fails the recording', async () => {
    const { engine, recordAudio, advanceTime, listRecordings, listNoticeMessages } =
      await createAudioTestSession()
    await recordAudio(10_000)
    engine.dropsWrites = true
    await advanceTime(FILE_GROWTH_TIMEOUT_MS + 2000)

    expect(await listRecordings()).toMatchObject([
      { state: 'failed', failureReason: 'writeFailed', durationMs: 10_000 },
    ])
    expect(listNoticeMessages()).toEqual(["Couldn't keep saving the recording"])
  })
})

describe('launch recovery', () => {
  test.each(['recording', 'paused'])(
    'a kill at 10.5 s while %s leaves a finished recording',
    async (state) => {
      const audio = await createAudioTestSession()
      await audio.recordAudio(10_500)
      if (state === 'paused') await audio.recorder.pauseRecording()
      const runtime = await killAndRelaunch(audio)

      const [recording] = await audio.listRecordings()
      expect(recording).toMatchObject({ state: 'finished', failureReason: 'terminated' })
      expect(recording.durationMs).toBeGreaterThanOrEqual(9500)
      expect(listNotices(runtime)).toMatchObject([{ message: 'Recording recovered' }])
      await getPlayer(runtime).playFrom({ recordingId: recording.id, audioOffsetMs: 0 })
      await audio.advanceTime(9500)
      expect(getPlayer(runtime).getPositionMs()).toBe(9500)
    }
  )

  test('the launch does not wait for the finalization of a recovered recording', async () => {
    const { runtime, services, engine, recordAudio, advanceTime, listRecordings } =
      await createAudioTestSession()
    await recordAudio(10_000)
    engine.killProcess()
    runtime.dispose()
    const { finalizeRecording } = engine
    engine.finalizeRecording = (...paths) =>
      waitForDuration(30_000).then(() => finalizeRecording(...paths))

    await runStartupRecovery((await createTestRuntime(services)).runtime)
    expect(await listRecordings()).toMatchObject([{ state: 'recording' }])
    await advanceTime(30_000)
    expect(await listRecordings()).toMatchObject([{ state: 'finished', durationMs: 10_000 }])
  })

  test('a kill before any audio leaves nothing', async () => {
    const audio = await createAudioTestSession()
    await audio.recordAudio(0)
    const runtime = await killAndRelaunch(audio)

    expect(await audio.listRecordings()).toEqual([])
    expect(await audio.services.fileStore.listFiles('assets')).toEqual([])
    expect(listNotices(runtime)).toEqual([])
  })

  test.each([0, 1, 2, 3, 4])(
    'a kill after %i of the writes of Stop loses no audio',
    async (writeCount) => {
      const audio = await createAudioTestSession()
      const { disk, fileStore } = audio.services
      await audio.recordAudio(10_000)
      let remainingCount = writeCount
      disk.beforeWrite = (operation) => {
        if (remainingCount-- <= 0) throw new Error(`The process ended before ${operation}`)
      }
      await audio.recorder.stopRecording()
      await audio.advanceTime(0)
      expect(remainingCount).toBeLessThan(0)
      disk.beforeWrite = () => {}
      await killAndRelaunch(audio)

      const [recording] = await audio.listRecordings()
      expect(recording).toMatchObject({ state: 'finished', durationMs: 10_000 })
      expect(await fileStore.listFiles('assets')).toMatchObject([{ path: recording.filePath }])
    }
  )
})
