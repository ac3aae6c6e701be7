import {
  CAPTURE_PROCESSOR_NAME,
  type CaptureChunk,
  type CaptureCommand,
  type CaptureProcessorOptions,
} from './captureProtocol'
import { MAX_SAMPLE_VALUE, quantizeSample, SAMPLE_RATE_HZ, SAMPLES_PER_MS } from './wavFormat'

// TypeScript has no library for AudioWorkletGlobalScope.
declare const currentTime: number
declare const AudioWorkletProcessor: new () => { readonly port: MessagePort }
declare function registerProcessor(name: string, processorClass: typeof CaptureProcessor): void

const CHUNK_SAMPLE_COUNT = 100 * SAMPLES_PER_MS

class CaptureProcessor extends AudioWorkletProcessor {
  private readonly sourceSamples: Int16Array | null
  private readonly buffer = new Int16Array(CHUNK_SAMPLE_COUNT)
  private bufferedCount = 0
  private sourceIndex = 0
  private isPaused = false

  constructor({ processorOptions }: { processorOptions: CaptureProcessorOptions }) {
    super()
    this.sourceSamples = processorOptions.sourceSamples
    this.port.onmessage = ({ data: command }: MessageEvent<CaptureCommand>) => {
      this.isPaused = command === 'pause'
      if (this.isPaused) this.postChunk(currentTime)
    }
  }

  process([[input]]: Float32Array[][], [[output]]: Float32Array[][]): boolean {
    if (this.isPaused) return true
    const { sourceSamples } = this
    for (let index = 0; index < output.length; index++) {
      const sample = sourceSamples
        ? sourceSamples[this.sourceIndex++ % sourceSamples.length]
        : quantizeSample(input?.[index] ?? 0)
      if (sourceSamples) output[index] = sample / MAX_SAMPLE_VALUE
      this.buffer[this.bufferedCount++] = sample
      if (this.bufferedCount === CHUNK_SAMPLE_COUNT) {
        this.postChunk(currentTime + (index + 1) / SAMPLE_RATE_HZ)
      }
    }
    return true
  }

  private postChunk(contextTime: number): void {
    const samples = this.buffer.slice(0, this.bufferedCount)
    const chunk: CaptureChunk = { samples, contextTime, isPauseReply: this.isPaused }
    this.port.postMessage(chunk, [samples.buffer])
    this.bufferedCount = 0
  }
}

registerProcessor(CAPTURE_PROCESSOR_NAME, CaptureProcessor)
