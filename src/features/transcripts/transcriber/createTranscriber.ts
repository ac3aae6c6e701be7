import type { FilePath } from '@/services/FileStore'
import type { SpeechRecognizer } from '@/services/SpeechRecognizer'
import { throwIfAborted } from '@/utils/cancellation'
import type { SegmentedWord } from '../types'
import { advanceCheckpoint, CHUNK_DURATION_MS, type ChunkResult } from './advanceCheckpoint'
import { INITIAL_CHECKPOINT, type Checkpoint } from './checkpoint'
import { recognizeChunk } from './recognizeChunk'
import { TranscriptionError } from './TranscriptionError'

interface TranscribeOptions {
  /** Resumes from the checkpoint of an earlier `ChunkResult`. */
  checkpoint?: Checkpoint
  /** The next chunk starts once this resolves. */
  onChunk?: (result: ChunkResult) => Promise<void>
}

/** Transcribes one file at a time, of any duration, on the device. */
export interface Transcriber {
  isAvailable(language: string): Promise<boolean>
  /** Resolves to the words after `options.checkpoint`. Rejects with `TranscriptionError` or `CancellationError`. */
  transcribe(
    filePath: FilePath,
    language: string,
    options?: TranscribeOptions
  ): Promise<SegmentedWord[]>
  /** Stops the current transcription. No `onChunk` call follows. */
  cancel(): void
}

export function createTranscriber(
  recognizer: SpeechRecognizer,
  runSystemPrompt: (showPrompt: () => Promise<boolean>) => Promise<boolean>
): Transcriber {
  let controller: AbortController | undefined

  const transcriber: Transcriber = {
    isAvailable: (language) => recognizer.isLanguageAvailable(language),
    cancel: () => controller?.abort(),
    async transcribe(filePath, language, options = {}) {
      controller = new AbortController()
      const { signal } = controller
      if (!(await transcriber.isAvailable(language))) {
        throw new TranscriptionError('unavailable', `language ${language} has no on-device model`)
      }
      throwIfAborted(signal)
      if (!(await runSystemPrompt(() => recognizer.requestAuthorization()))) {
        throw new TranscriptionError('unauthorized', 'requestAuthorization resolved to false')
      }

      const words: SegmentedWord[] = []
      let checkpoint: Checkpoint | null = options.checkpoint ?? INITIAL_CHECKPOINT
      while (checkpoint) {
        const range = await recognizeChunk(
          recognizer,
          { filePath, language, startMs: checkpoint.nextStartMs, durationMs: CHUNK_DURATION_MS },
          signal
        )
        throwIfAborted(signal)
        const result = advanceCheckpoint(checkpoint, range)
        await options.onChunk?.(result)
        words.push(...result.words)
        checkpoint = result.checkpoint
      }
      return words
    },
  }
  return transcriber
}
