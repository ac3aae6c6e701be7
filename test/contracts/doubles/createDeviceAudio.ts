import { createAudioEngine } from '@/platform/audio/createAudioEngine'
import { createEmitter } from '@/utils/createEmitter'
import { createDeviceStorage } from './createDeviceStorage'

const TICK_MS = 100

/** Stands for `TICK_MS` of audio. Its header declares a length of 8 bytes. */
export const ADTS_FRAME = Buffer.from([0xff, 0xf1, 0x54, 0x40, 0x01, 0x1f, 0xfc, 0x00])

/** The patched react-native-nitro-sound. It delivers one stale event after each pause and seek. */
function createSoundDouble(fileSystem) {
  let recorder = null
  let player = null
  let startPositionMs = 0
  let rate = 1

  function emitRecorderPosition(positionMs) {
    sound.recordListener({ isRecording: true, currentPosition: positionMs, currentMetering: -30 })
  }

  function startRecorderTimer() {
    recorder.timer = setInterval(() => {
      recorder.positionMs += TICK_MS
      emitRecorderPosition(recorder.positionMs)
      fileSystem
        .appendFile(recorder.path, ADTS_FRAME)
        .catch(() => sound.recordListener({ isRecording: false, currentPosition: 0 }))
    }, TICK_MS)
  }

  const sound = {
    recordListener: null,
    playListener: null,
    endListener: null,
    hasPlayer: () => player !== null,
    getDurationMs: (path) =>
      Math.floor(fileSystem.files.get(path).length / ADTS_FRAME.length) * TICK_MS,
    setSubscriptionDuration() {},
    addRecordBackListener: (listener) => void (sound.recordListener = listener),
    addPlayBackListener: (listener) => void (sound.playListener = listener),
    addPlaybackEndListener: (listener) => void (sound.endListener = listener),
    async startRecorder(path) {
      await fileSystem.writeFile(path, '')
      recorder = { path, positionMs: 0 }
      startRecorderTimer()
      return `file://${path}`
    },
    async pauseRecorder() {
      clearInterval(recorder.timer)
      setTimeout(emitRecorderPosition, 1, recorder.positionMs)
      return recorder.positionMs.toFixed(1)
    },
    resumeRecorder: async () => startRecorderTimer(),
    async stopRecorder() {
      const isEmpty = recorder?.positionMs === 0
      clearInterval(recorder?.timer)
      recorder = null
      if (isEmpty) throw new Error('stop failed.')
      return 'recorder already stopped'
    },
    async startPlayer(path) {
      const duration = sound.getDurationMs(path)
      player = { positionMs: startPositionMs }
      startPositionMs = 0
      player.timer = setInterval(() => {
        player.positionMs = Math.min(duration, player.positionMs + TICK_MS * rate)
        sound.playListener({ duration, currentPosition: player.positionMs })
        if (player.positionMs < duration) return
        clearInterval(player.timer)
        sound.endListener({ duration, currentPosition: duration })
      }, TICK_MS)
    },
    async seekToPlayer(positionMs) {
      if (!player) return void (startPositionMs = positionMs)
      setTimeout(sound.playListener, 1, { currentPosition: player.positionMs })
      player.positionMs = positionMs
    },
    setPlaybackSpeed: async (speed) => void (rate = speed),
    async stopPlayer() {
      clearInterval(player?.timer)
      player = null
    },
  }
  return sound
}

/** The device's audio engine over doubles of nitro-sound and the `RecorderLifecycle` module. */
export function createDeviceAudio() {
  const storage = createDeviceStorage()
  const sound = createSoundDouble(storage.fileSystem)
  const interruptions = createEmitter()
  const captureFailures = createEmitter<string>()
  const recorderLifecycle = {
    isCapturing: false,
    grantsAudioFocus: true,
    beginCapture: async () => void (recorderLifecycle.isCapturing = true),
    endCapture: async () => void (recorderLifecycle.isCapturing = false),
    beginPlayback: async () => recorderLifecycle.grantsAudioFocus,
    endPlayback() {},
    async finalizeRecording(capturePath, outputPath) {
      if (sound.getDurationMs(capturePath) === 0)
        throw new Error('Failed to instantiate extractor.')
      storage.fileSystem.files.set(outputPath, Buffer.alloc(0))
      await storage.fileSystem.appendFile(
        outputPath,
        storage.fileSystem.files.get(capturePath),
        undefined
      )
      return sound.getDurationMs(outputPath)
    },
    onCaptureInterrupted: interruptions.addListener,
    onPlaybackInterrupted: interruptions.addListener,
    onCaptureFailed: captureFailures.addListener,
  }
  return {
    ...storage,
    sound,
    recorderLifecycle,
    interruptAudio: interruptions.emitEvent,
    failCapture: captureFailures.emitEvent,
    engine: createAudioEngine(sound, recorderLifecycle, storage.sandbox, storage.fileStore),
  }
}
