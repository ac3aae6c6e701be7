export const CAPTURE_PROCESSOR_NAME = 'capture'

export interface CaptureProcessorOptions {
  /** If set, replaces the node's input, in a loop, and is also sent to its output. */
  sourceSamples: Int16Array | null
}

export type CaptureCommand = 'pause' | 'resume'

export interface CaptureChunk {
  samples: Int16Array
  /** The audio context's time, in seconds, at the end of `samples`. */
  contextTime: number
  /** Set on the chunk that answers a `pause` command. */
  isPauseReply: boolean
}
