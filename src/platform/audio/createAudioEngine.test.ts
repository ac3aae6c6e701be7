import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest'
import { StorageFullError } from '@/services/StorageFullError'
import { ADTS_FRAME, createDeviceAudio } from '../../../test/contracts/doubles/createDeviceAudio'

const CAPTURE_PATH = 'assets/capture.aac'
const OUTPUT_PATH = 'assets/output.m4a'

describe('createAudioEngine', () => {
  let audio, events

  beforeEach(() => {
    vi.useFakeTimers()
    audio = createDeviceAudio()
    events = []
    audio.engine.subscribeToRecorder((event) => events.push(event))
    audio.engine.subscribeToPlayer((event) => events.push(event))
  })
  afterEach(() => void vi.useRealTimers())

  it('converts decibels to a level from 0 to 1', async () => {
    await audio.engine.startRecording(CAPTURE_PATH)
    for (const currentMetering of [undefined, -160, -30, 3]) {
      audio.sound.recordListener({ isRecording: true, currentPosition: 0, currentMetering })
    }
    expect(events.map((event) => event.level)).toEqual([0, 0, 0.5, 1])
  })

  it('reports a call as one interruption, although iOS then reports a stopped recorder', async () => {
    await audio.engine.startRecording(CAPTURE_PATH)
    audio.interruptAudio()
    audio.sound.recordListener({ isRecording: false, currentPosition: 0 })
    expect(events).toEqual([{ type: 'interrupted' }])
  })

  it('rejects a start that is interrupted before it resolves', async () => {
    const { startRecorder } = audio.sound
    audio.sound.startRecorder = (path) => startRecorder(path).then(audio.interruptAudio)
    await expect(audio.engine.startRecording(CAPTURE_PATH)).rejects.toThrow('Capture ended')
    expect(audio.recorderLifecycle.isCapturing).toBe(false)
  })

  it('reports no progress after a failed sync', async () => {
    await audio.engine.startRecording(CAPTURE_PATH)
    audio.failCapture('fsync failed')
    await vi.advanceTimersByTimeAsync(500)
    expect(events).toEqual([{ type: 'failed', message: 'fsync failed' }])
  })

  it('ends the background capture after a rejected stop or start', async () => {
    await audio.engine.startRecording(CAPTURE_PATH)
    expect(audio.recorderLifecycle.isCapturing).toBe(true)
    await audio.engine.stopRecording()
    expect(audio.recorderLifecycle.isCapturing).toBe(false)
    audio.disk.isFull = true
    await expect(audio.engine.startRecording(CAPTURE_PATH)).rejects.toThrow()
    expect(audio.recorderLifecycle.isCapturing).toBe(false)
  })

  it('gives duration 0 for a file that ends inside its first frame', async () => {
    await audio.fileStore.writeBytes(CAPTURE_PATH, ADTS_FRAME.subarray(0, 7))
    expect(await audio.engine.finalizeRecording(CAPTURE_PATH, OUTPUT_PATH)).toEqual({
      durationMs: 0,
    })
  })

  it('rejects a remux that copies no frame of a file that has one', async () => {
    await audio.fileStore.writeBytes(CAPTURE_PATH, ADTS_FRAME)
    audio.recorderLifecycle.finalizeRecording = async () => 0
    await expect(audio.engine.finalizeRecording(CAPTURE_PATH, OUTPUT_PATH)).rejects.toThrow(
      'No frame'
    )
  })

  it('keeps only the capture file when the remux fails', async () => {
    await audio.fileStore.writeBytes(CAPTURE_PATH, ADTS_FRAME)
    audio.disk.isFull = true
    await expect(audio.engine.finalizeRecording(CAPTURE_PATH, OUTPUT_PATH)).rejects.toThrow(
      StorageFullError
    )
    expect(await audio.fileStore.listFiles('assets')).toEqual([{ path: CAPTURE_PATH, byteSize: 8 }])
  })

  it('does not play without audio focus', async () => {
    await audio.fileStore.writeBytes(CAPTURE_PATH, ADTS_FRAME)
    audio.recorderLifecycle.grantsAudioFocus = false
    await expect(
      audio.engine.startPlayback(CAPTURE_PATH, { positionMs: 0, rate: 1 })
    ).rejects.toThrow('audio focus')
    expect(audio.sound.hasPlayer()).toBe(false)
  })

  it('reports a player failure as an interruption and releases the player', async () => {
    await audio.fileStore.writeBytes(CAPTURE_PATH, ADTS_FRAME)
    await audio.engine.startPlayback(CAPTURE_PATH, { positionMs: 0, rate: 1 })
    audio.sound.endListener({ duration: 0, currentPosition: -1 })
    expect(events).toEqual([{ type: 'progress', positionMs: 0 }, { type: 'interrupted' }])
    expect(audio.sound.hasPlayer()).toBe(false)
  })
})
