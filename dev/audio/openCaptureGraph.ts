import { loadSampleTalkSamples } from '../samples/sampleTalk'
import workletUrl from './capture.worklet.ts?worker&url'
import {
  CAPTURE_PROCESSOR_NAME,
  type CaptureChunk,
  type CaptureCommand,
  type CaptureProcessorOptions,
} from './captureProtocol'
import { SAMPLE_RATE_HZ } from './wavFormat'

/** Voice-call processing delays the signal and suppresses a distant speaker. */
const MICROPHONE_CONSTRAINTS: MediaTrackConstraints = {
  echoCancellation: false,
  noiseSuppression: false,
  autoGainControl: false,
}

interface CaptureListeners {
  /** `ageMs` is the duration of the audio that the context has processed since `samples`. */
  onSamples(samples: Int16Array, ageMs: number): void
  onMicrophoneLost(): void
}

export interface CaptureGraph {
  /** Resolves after every captured sample has been passed to `onSamples`. */
  pauseCapture(): Promise<void>
  resumeCapture(): void
  closeGraph(): Promise<void>
}

/** Starts capturing the microphone or the sample talk. */
export async function openCaptureGraph(
  source: 'live' | 'sample',
  { onSamples, onMicrophoneLost }: CaptureListeners
): Promise<CaptureGraph> {
  const context = new AudioContext({ sampleRate: SAMPLE_RATE_HZ })
  const pauseResolvers: (() => void)[] = []
  let stream: MediaStream | null = null

  async function closeGraph(): Promise<void> {
    for (const track of stream?.getTracks() ?? []) track.stop()
    await context.close()
  }

  try {
    const [sourceSamples] = await Promise.all([
      source === 'sample' ? loadSampleTalkSamples() : null,
      context.audioWorklet.addModule(workletUrl),
      context.resume(),
    ])
    if (source === 'live') {
      stream = await navigator.mediaDevices.getUserMedia({ audio: MICROPHONE_CONSTRAINTS })
      stream.getAudioTracks()[0].onended = onMicrophoneLost
    }
    const node = new AudioWorkletNode(context, CAPTURE_PROCESSOR_NAME, {
      channelCount: 1,
      channelCountMode: 'explicit',
      outputChannelCount: [1],
      processorOptions: { sourceSamples } satisfies CaptureProcessorOptions,
    })
    node.port.onmessage = ({ data: chunk }: MessageEvent<CaptureChunk>) => {
      onSamples(chunk.samples, Math.max(0, context.currentTime - chunk.contextTime) * 1000)
      if (chunk.isPauseReply) pauseResolvers.shift()?.()
    }
    if (stream) context.createMediaStreamSource(stream).connect(node)
    node.connect(context.destination)

    return {
      closeGraph,
      pauseCapture() {
        node.port.postMessage('pause' satisfies CaptureCommand)
        return new Promise((resolve) => pauseResolvers.push(resolve))
      },
      resumeCapture: () => node.port.postMessage('resume' satisfies CaptureCommand),
    }
  } catch (error) {
    await closeGraph()
    throw error
  }
}
