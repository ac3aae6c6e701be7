import type { AudioEngine, RecorderEvent } from '@/services/AudioEngine'
import { createEmitter } from '@/utils/createEmitter'
import type { SimulatedDevice } from '../device/createSimulatedDevice'
import type { BrowserFileStore } from '../storage/createFileStore'
import { createPlayer } from './createPlayer'
import { startCapture, type Capture } from './startCapture'
import { AUDIO_FORMAT, createWavBlob, getPcmDurationMs } from './wavFormat'

export function createAudioEngine(
  device: SimulatedDevice,
  fileStore: BrowserFileStore
): AudioEngine {
  const recorderEvents = createEmitter<RecorderEvent>()
  let openCapture: Capture | null = null

  function getOpenCapture(): Capture {
    if (!openCapture) throw new Error('There is no open recording: call startRecording first')
    return openCapture
  }

  device.audioInterruptions.addListener(() => void openCapture?.interruptCapture())

  return {
    ...createPlayer(device, fileStore),
    format: AUDIO_FORMAT,
    async startRecording(capturePath) {
      if (openCapture)
        throw new Error(`A recording is open; cannot start capturePath ${capturePath}`)
      const source = device.conditions.getState().microphone
      if (source !== 'live' && source !== 'sample') {
        throw new Error(`Recording is not permitted with microphone ${source}`)
      }
      const onEvent = recorderEvents.emitEvent
      openCapture = await startCapture({ source, fileStore, capturePath, onEvent })
    },
    pauseRecording: async () => getOpenCapture().pauseCapture(),
    resumeRecording: async () => getOpenCapture().resumeCapture(),
    async stopRecording() {
      const capture = openCapture
      openCapture = null
      await capture?.stopCapture()
    },
    async finalizeRecording(capturePath, outputPath) {
      const pcm = await fileStore.getFile(capturePath)
      const durationMs = getPcmDurationMs(pcm)
      if (durationMs > 0) await fileStore.writeBlob(outputPath, createWavBlob(pcm))
      return { durationMs }
    },
    subscribeToRecorder: recorderEvents.addListener,
  }
}
