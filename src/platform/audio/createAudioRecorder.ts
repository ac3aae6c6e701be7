import type { AudioEngine, RecorderEvent } from '@/services/AudioEngine'
import { convertDecibelsToLevel } from '@/utils/convertDecibelsToLevel'
import { createEmitter } from '@/utils/createEmitter'
import type { Spec as RecorderLifecycle } from '../specs/NativeRecorderLifecycle'
import type { Sandbox } from '../storage/createSandbox'
import type { Sound } from './Sound'

type AudioRecorder = Pick<
  AudioEngine,
  'startRecording' | 'pauseRecording' | 'resumeRecording' | 'stopRecording' | 'subscribeToRecorder'
>

export function createAudioRecorder(
  sound: Sound,
  recorderLifecycle: RecorderLifecycle,
  sandbox: Sandbox
): AudioRecorder {
  const events = createEmitter<RecorderEvent>()
  // Native events that were already queued can arrive after a pause, a failure or a stop.
  let state: 'closed' | 'capturing' | 'paused' = 'closed'

  function reportTermination(event: RecorderEvent): void {
    if (state === 'closed') return
    state = 'closed'
    events.emitEvent(event)
  }

  sound.addRecordBackListener(({ isRecording, currentPosition, currentMetering }) => {
    if (isRecording === false) {
      reportTermination({
        type: 'failed',
        message: 'The system recorder stopped without a request',
      })
    } else if (state === 'capturing') {
      const level = convertDecibelsToLevel(currentMetering ?? -Infinity)
      events.emitEvent({ type: 'progress', positionMs: currentPosition, level })
    }
  })
  recorderLifecycle.onCaptureInterrupted(() => reportTermination({ type: 'interrupted' }))
  recorderLifecycle.onCaptureFailed((message) => reportTermination({ type: 'failed', message }))

  async function stopRecording(): Promise<void> {
    state = 'closed'
    // Android rejects for a failed or empty recording, but still releases the recorder.
    await sound.stopRecorder().catch(() => undefined)
    await recorderLifecycle.endCapture()
  }

  return {
    stopRecording,
    subscribeToRecorder: events.addListener,
    async startRecording(capturePath) {
      try {
        await sandbox.runWrite(capturePath, async (absolutePath) => {
          await recorderLifecycle.beginCapture(absolutePath)
          state = 'capturing'
          // The patch sets the format, because iOS release builds can corrupt these options.
          await sound.startRecorder(absolutePath, undefined, true)
        })
        // Android starts a silenced recorder during a call, and can report that before the start resolves.
        if (state === 'closed') throw new Error('Capture ended before startRecorder resolved')
      } catch (error) {
        await stopRecording()
        throw error
      }
    },
    async pauseRecording() {
      const positionMs = Number(await sound.pauseRecorder())
      if (state === 'capturing') state = 'paused'
      return positionMs
    },
    async resumeRecording() {
      await sound.resumeRecorder()
      if (state === 'paused') state = 'capturing'
    },
  }
}
