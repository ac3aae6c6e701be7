import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest'
import { StorageFullError } from '@/services/StorageFullError'
import { createFakeAudioEngine } from '../fakes/createFakeAudioEngine'
import { createFakeDisk } from '../fakes/createFakeDisk'
import { createFakeFileStore } from '../fakes/createFakeFileStore'
import { createDeviceAudio } from './doubles/createDeviceAudio'

const CAPTURE_PATH = 'assets/capture.aac'
const OUTPUT_PATH = 'assets/output.m4a'

function createFakeAudio() {
  const disk = createFakeDisk()
  const fileStore = createFakeFileStore(disk)
  const engine = createFakeAudioEngine(fileStore)
  return { disk, fileStore, engine, interruptAudio: engine.interruptAudio }
}

describe.each([
  ['fake', createFakeAudio],
  ['adapter', createDeviceAudio],
])('AudioEngine contract: %s', (_name, createAudio) => {
  let audio, engine, recorderEvents, playerEvents

  beforeEach(() => {
    vi.useFakeTimers()
    audio = createAudio()
    engine = audio.engine
    recorderEvents = []
    playerEvents = []
    engine.subscribeToRecorder((event) => recorderEvents.push(event))
    engine.subscribeToPlayer((event) => playerEvents.push(event))
  })
  afterEach(() => void vi.useRealTimers())

  async function captureAudio(durationMs) {
    await engine.startRecording(CAPTURE_PATH)
    await vi.advanceTimersByTimeAsync(durationMs)
  }

  async function playBesidePausedRecorder(options) {
    await captureAudio(5000)
    await engine.pauseRecording()
    await engine.startPlayback(CAPTURE_PATH, options)
  }

  it('excludes a pause from the position and the duration', async () => {
    await captureAudio(2000)
    expect(await engine.pauseRecording()).toBe(2000)
    recorderEvents.length = 0
    await vi.advanceTimersByTimeAsync(5000)
    expect(recorderEvents).toEqual([])
    await engine.resumeRecording()
    await vi.advanceTimersByTimeAsync(1000)
    expect(recorderEvents.at(-1)).toMatchObject({ type: 'progress', positionMs: 3000 })
    await engine.stopRecording()
    expect(await engine.finalizeRecording(CAPTURE_PATH, OUTPUT_PATH)).toEqual({ durationMs: 3000 })
    expect(await audio.fileStore.listFiles('assets')).toHaveLength(2)
  })

  it('stops an empty recording twice and finalizes it to no file', async () => {
    await captureAudio(0)
    await engine.stopRecording()
    await engine.stopRecording()
    expect(await engine.finalizeRecording(CAPTURE_PATH, OUTPUT_PATH)).toEqual({ durationMs: 0 })
    expect(await audio.fileStore.getByteSize(OUTPUT_PATH)).toBeNull()
  })

  it('reports a disk that fills, and refuses to start on a full one', async () => {
    await captureAudio(1000)
    audio.disk.isFull = true
    await vi.advanceTimersByTimeAsync(1000)
    expect(recorderEvents.map((event) => event.type)).toContain('failed')
    await engine.stopRecording()
    await expect(engine.startRecording('assets/next.aac')).rejects.toThrow(StorageFullError)
  })

  it('plays from an offset at a rate until the end', async () => {
    await playBesidePausedRecorder({ positionMs: 3000, rate: 2 })
    await vi.advanceTimersByTimeAsync(500)
    expect(playerEvents.every((event) => event.positionMs >= 3000)).toBe(true)
    expect(playerEvents.at(-1)).toEqual({ type: 'progress', positionMs: 4000 })
    await vi.advanceTimersByTimeAsync(1000)
    expect(playerEvents.at(-1)).toEqual({ type: 'ended' })
    await expect(engine.seekPlayback(0)).rejects.toThrow('no current playback')
    await expect(engine.stopPlayback()).resolves.toBeUndefined()
  })

  it('reports no position from before a seek', async () => {
    await playBesidePausedRecorder({ positionMs: 3000, rate: 1 })
    await vi.advanceTimersByTimeAsync(500)
    playerEvents.length = 0
    await engine.seekPlayback(1000)
    await engine.setPlaybackRate(2)
    await vi.advanceTimersByTimeAsync(300)
    expect(Math.max(...playerEvents.map((event) => event.positionMs))).toBe(1600)
  })

  it('reports an interruption to the recorder and the player', async () => {
    await playBesidePausedRecorder({ positionMs: 0, rate: 1 })
    audio.interruptAudio()
    await vi.advanceTimersByTimeAsync(500)
    expect(recorderEvents.at(-1)).toEqual({ type: 'interrupted' })
    expect(playerEvents.at(-1)).toEqual({ type: 'interrupted' })
    await engine.stopRecording()
    expect(await engine.finalizeRecording(CAPTURE_PATH, OUTPUT_PATH)).toEqual({ durationMs: 5000 })
  })
})
