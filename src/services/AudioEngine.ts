import type { Unsubscribe } from '@/utils/createEmitter'
import type { FilePath } from './FileStore'

export type RecorderEvent =
  /** About every 100 ms while capturing, also in the background. `positionMs` excludes pauses; `level` is 0 to 1. */
  | { type: 'progress'; positionMs: number; level: number }
  /** A call or another app took the microphone. */
  | { type: 'interrupted' }
  /** The recorder cannot encode or write. The cause is not classified: check free space. */
  | { type: 'failed'; message: string }

export type PlayerEvent =
  /** About every 100 ms while playing. Never reports a position from before the latest seek. */
  { type: 'progress'; positionMs: number } | { type: 'ended' } | { type: 'interrupted' }

export interface PlaybackOptions {
  positionMs: number
  rate: number
}

export interface AudioFormat {
  /** Extension, without the dot, of the file that is being captured. It stays readable after a kill. */
  captureExtension: string
  /** Extension of a finalized file, which has an exact duration and exact seeks. */
  finalExtension: string
}

/** One recorder and one player. The caller serializes calls. The player can run beside a paused recorder. */
export interface AudioEngine {
  readonly format: AudioFormat
  /** Syncs the file to disk at least once a second. */
  startRecording(capturePath: FilePath): Promise<void>
  /** Resolves to the recorder's position in milliseconds. */
  pauseRecording(): Promise<number>
  /** Capture has resumed only once a `progress` event reports a later position. */
  resumeRecording(): Promise<void>
  /** Releases the microphone. Also resolves after an interruption, a failure or an earlier stop. */
  stopRecording(): Promise<void>
  /**
   * Writes a complete or truncated capture file to `outputPath` in the final format, and leaves the
   * capture file. A capture file without audio frames gives `durationMs` 0 and no output file.
   */
  finalizeRecording(capturePath: FilePath, outputPath: FilePath): Promise<{ durationMs: number }>
  subscribeToRecorder(listener: (event: RecorderEvent) => void): Unsubscribe
  /** Plays a finalized file or a capture file, replacing any current playback. */
  startPlayback(path: FilePath, options: PlaybackOptions): Promise<void>
  /** Requires current playback. */
  seekPlayback(positionMs: number): Promise<void>
  /** Requires current playback. */
  setPlaybackRate(rate: number): Promise<void>
  /** Releases the player. Resolves if there is none. */
  stopPlayback(): Promise<void>
  subscribeToPlayer(listener: (event: PlayerEvent) => void): Unsubscribe
}
