import type { RecorderEvent } from '@/services/AudioEngine'
import type { FilePath, FileStore } from '@/services/FileStore'
import { convertDecibelsToLevel } from '@/utils/convertDecibelsToLevel'
import { getErrorMessage } from '@/utils/getErrorMessage'
import { computeDecibels } from './computeDecibels'
import { openCaptureGraph } from './openCaptureGraph'
import { SAMPLES_PER_MS } from './wavFormat'

interface CaptureOptions {
  source: 'live' | 'sample'
  fileStore: FileStore
  capturePath: FilePath
  onEvent: (event: RecorderEvent) => void
}

export interface Capture {
  /** Resolves to the position in milliseconds, once the file holds everything before it. */
  pauseCapture(): Promise<number>
  resumeCapture(): void
  interruptCapture(): Promise<void>
  stopCapture(): Promise<void>
}

/** Appends each 100 ms of captured audio to `capturePath` and flushes it. */
export async function startCapture(options: CaptureOptions): Promise<Capture> {
  const { source, fileStore, capturePath, onEvent } = options
  let state: 'capturing' | 'paused' | 'interrupted' | 'failed' = 'capturing'
  let sampleCount = 0
  let lastWrite = Promise.resolve()

  function reportFailure(error: unknown): void {
    if (state === 'failed') return
    state = 'failed'
    onEvent({ type: 'failed', message: getErrorMessage(error) })
  }

  function handleSamples(samples: Int16Array, ageMs: number): void {
    if (state === 'failed' || samples.length === 0) return
    sampleCount += samples.length
    lastWrite = fileStore
      .appendBytes(capturePath, new Uint8Array(samples.buffer))
      .catch(reportFailure)
    if (state !== 'capturing') return
    // Listeners anchor the position to the time of the event, and a busy main thread delays chunks.
    const positionMs = Math.floor(sampleCount / SAMPLES_PER_MS + ageMs)
    const level = convertDecibelsToLevel(computeDecibels(samples))
    onEvent({ type: 'progress', positionMs, level })
  }

  async function pauseCapture(): Promise<number> {
    if (state === 'capturing') state = 'paused'
    await graph.pauseCapture()
    await lastWrite
    return Math.floor(sampleCount / SAMPLES_PER_MS)
  }

  async function interruptCapture(): Promise<void> {
    if (state === 'interrupted' || state === 'failed') return
    state = 'interrupted'
    await pauseCapture()
    onEvent({ type: 'interrupted' })
  }

  await fileStore.writeBytes(capturePath, new Uint8Array())
  const graph = await openCaptureGraph(source, {
    onSamples: handleSamples,
    onMicrophoneLost: interruptCapture,
  })

  return {
    pauseCapture,
    interruptCapture,
    resumeCapture() {
      if (state !== 'paused') return
      state = 'capturing'
      graph.resumeCapture()
    },
    async stopCapture() {
      await pauseCapture()
      await graph.closeGraph()
    },
  }
}
