import type { PlayerEvent, RecorderEvent } from '@/services/AudioEngine'
import { createEmitter } from '@/utils/createEmitter'

/** A fake audio file has one byte for each frame: the input level, 0 to 255. */
export const FAKE_AUDIO_FRAME_MS = 50

const FLUSH_INTERVAL_MS = 1000

/** Runs on the system's timers and clock, which `vi.useFakeTimers` controls. */
export function createFakeAudioEngine(fileStore) {
  const recorderEvents = createEmitter<RecorderEvent>()
  const playerEvents = createEmitter<PlayerEvent>()
  let capture = null
  let captureTimer
  let playbackTimer

  function getCapturePositionMs() {
    if (capture.resumedAt === null) return capture.resumedPositionMs
    return capture.resumedPositionMs + (performance.now() - capture.resumedAt) * engine.clockRate
  }

  function bufferFrames() {
    const frameCount = Math.floor(getCapturePositionMs() / FAKE_AUDIO_FRAME_MS)
    for (; capture.frameCount < frameCount; capture.frameCount++) {
      capture.buffer.push(Math.round(engine.inputLevel * 255))
    }
  }

  async function flushFrames() {
    bufferFrames()
    const frames = Uint8Array.from(capture.buffer.splice(0))
    if (engine.dropsWrites) return
    await fileStore
      .appendBytes(capture.path, frames)
      .catch((error) => recorderEvents.emitEvent({ type: 'failed', message: error.message }))
  }

  function runCapture() {
    capture.resumedAt = performance.now()
    captureTimer = setInterval(() => {
      const positionMs = getCapturePositionMs()
      bufferFrames()
      if (capture.buffer.length * FAKE_AUDIO_FRAME_MS >= FLUSH_INTERVAL_MS) void flushFrames()
      if (engine.dropsProgress) return
      recorderEvents.emitEvent({ type: 'progress', positionMs, level: engine.inputLevel })
    }, engine.progressIntervalMs)
  }

  function suspendCapture() {
    clearInterval(captureTimer)
    capture.resumedPositionMs = getCapturePositionMs()
    capture.resumedAt = null
  }

  function getPlaybackPositionMs() {
    const { positionMs, startedAt, rate } = engine.playback
    return positionMs + (performance.now() - startedAt) * rate
  }

  function updatePlayback(changes) {
    if (!engine.playback) throw new Error('There is no current playback')
    const anchor = { positionMs: getPlaybackPositionMs(), startedAt: performance.now() }
    Object.assign(engine.playback, anchor, changes)
  }

  function releasePlayer() {
    clearInterval(playbackTimer)
    engine.playback = null
  }

  const engine = {
    format: { captureExtension: 'aac', finalExtension: 'm4a' },
    /** The sound at the microphone, 0 to 1. */
    inputLevel: 0,
    progressIntervalMs: 100,
    /** Milliseconds of audio captured in one millisecond of the monotonic clock. */
    clockRate: 1,
    /** `resumeRecording` resolves without resuming, as on iOS after an unreported interruption. */
    ignoresResume: false,
    /** Progress continues while nothing is written, as on Android after a recorder failure. */
    dropsWrites: false,
    /** Capture continues without progress events, as on iOS while the main thread is blocked. */
    dropsProgress: false,
    /** `startRecording` rejects with this error. */
    startError: null as Error | null,
    /** `{ path, positionMs, rate }`, where `positionMs` is that of the latest start or seek. */
    playback: null,
    isCapturing: () => capture !== null && capture.resumedAt !== null,
    /** Captures `durationMs` of audio without advancing the clock. */
    advanceCapture(durationMs) {
      capture.resumedPositionMs += durationMs
    },
    /** Stops capturing without an event. */
    stallCapture: suspendCapture,
    failCapture() {
      suspendCapture()
      recorderEvents.emitEvent({ type: 'failed', message: 'The media services were reset' })
    },
    interruptAudio() {
      if (engine.playback) {
        releasePlayer()
        playerEvents.emitEvent({ type: 'interrupted' })
      }
      if (capture) {
        suspendCapture()
        recorderEvents.emitEvent({ type: 'interrupted' })
      }
    },
    /** Discards the audio captured since the last flush. */
    killProcess() {
      clearInterval(captureTimer)
      capture = null
      releasePlayer()
    },

    subscribeToRecorder: recorderEvents.addListener,
    async startRecording(path) {
      if (engine.startError) throw engine.startError
      if (capture) throw new Error(`The recorder is already writing path ${capture.path}`)
      await fileStore.writeBytes(path, new Uint8Array())
      capture = { path, resumedPositionMs: 0, resumedAt: null, frameCount: 0, buffer: [] }
      runCapture()
    },
    async pauseRecording() {
      if (!engine.isCapturing()) throw new Error('The recorder is not capturing')
      suspendCapture()
      const positionMs = getCapturePositionMs()
      await flushFrames()
      return positionMs
    },
    async resumeRecording() {
      if (!capture) throw new Error('There is no open recorder')
      if (!engine.ignoresResume && !engine.isCapturing()) runCapture()
    },
    async stopRecording() {
      if (!capture) return
      suspendCapture()
      await flushFrames()
      capture = null
    },
    async finalizeRecording(capturePath, outputPath) {
      const frames = await fileStore.readBytes(capturePath)
      if (frames.length > 0) await fileStore.writeBytes(outputPath, frames)
      return { durationMs: frames.length * FAKE_AUDIO_FRAME_MS }
    },

    subscribeToPlayer: playerEvents.addListener,
    async startPlayback(path, { positionMs, rate }) {
      releasePlayer()
      const durationMs = (await fileStore.readBytes(path)).length * FAKE_AUDIO_FRAME_MS
      engine.playback = { path, positionMs, rate, startedAt: performance.now() }
      playbackTimer = setInterval(() => {
        const currentPositionMs = getPlaybackPositionMs()
        if (currentPositionMs < durationMs) {
          playerEvents.emitEvent({ type: 'progress', positionMs: currentPositionMs })
        } else {
          releasePlayer()
          playerEvents.emitEvent({ type: 'ended' })
        }
      }, engine.progressIntervalMs)
    },
    seekPlayback: async (positionMs) => updatePlayback({ positionMs }),
    setPlaybackRate: async (rate) => updatePlayback({ rate }),
    stopPlayback: async () => releasePlayer(),
  }
  return engine
}
