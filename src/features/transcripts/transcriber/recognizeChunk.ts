import type {
  RecognitionRequest,
  RecognitionResult,
  SpeechRecognizer,
} from '@/services/SpeechRecognizer'
import { throwIfAborted } from '@/utils/cancellation'
import { getErrorMessage } from '@/utils/getErrorMessage'
import { createUuid } from '@/utils/uuid'
import { TranscriptionError } from './TranscriptionError'

/** More than twice a chunk's duration, which allows for a slow device that must first load its model. */
export const RECOGNITION_TIMEOUT_MS = 120_000
export const RETRY_DELAYS_MS = [500, 2000]
const WRITE_TOLERANCE_MS = 1000

export type RecognizedRange = Extract<RecognitionResult, { status: 'recognized' }>

type Chunk = Omit<RecognitionRequest, 'requestId'>

/** Resolves with `result`, or with null after `timeoutMs` or as soon as `signal` aborts. */
function waitWithTimeout<Result>(
  timeoutMs: number,
  signal: AbortSignal,
  result?: Promise<Result>
): Promise<Result | null> {
  return new Promise((resolve) => {
    const stopWaiting = (): void => settleWith(null)
    const timer = setTimeout(stopWaiting, timeoutMs)
    function settleWith(value: Result | null): void {
      clearTimeout(timer)
      signal.removeEventListener('abort', stopWaiting)
      resolve(value)
    }
    signal.addEventListener('abort', stopWaiting)
    void result?.then(settleWith)
  })
}

function createTransientFailure(message: string): RecognitionResult {
  return { status: 'transient', message }
}

async function attemptRecognition(
  recognizer: SpeechRecognizer,
  chunk: Chunk,
  signal: AbortSignal
): Promise<RecognitionResult> {
  const requestId = createUuid()
  const result = await waitWithTimeout(
    RECOGNITION_TIMEOUT_MS,
    signal,
    recognizer
      .recognizeRange({ ...chunk, requestId })
      .catch((error) => createTransientFailure(getErrorMessage(error)))
  )
  if (!result) {
    recognizer.cancelRequest(requestId)
    return createTransientFailure(`No result within ${RECOGNITION_TIMEOUT_MS} ms`)
  }
  if (result.status !== 'recognized') return result
  const writtenEndMs = result.decodedStartMs + result.writtenMs
  const expectedEndMs = Math.min(chunk.startMs + chunk.durationMs, result.fileDurationMs)
  return writtenEndMs < expectedEndMs - WRITE_TOLERANCE_MS
    ? createTransientFailure(`writtenEndMs ${writtenEndMs} is below expectedEndMs ${expectedEndMs}`)
    : result
}

/** Retries a timeout, an incomplete write, a transient failure and a cancellation by the system. */
export async function recognizeChunk(
  recognizer: SpeechRecognizer,
  chunk: Chunk,
  signal: AbortSignal
): Promise<RecognizedRange> {
  for (let retryCount = 0; ; retryCount++) {
    throwIfAborted(signal)
    const result = await attemptRecognition(recognizer, chunk, signal)
    throwIfAborted(signal)
    if (result.status === 'recognized') return result
    const message = `Chunk at startMs ${chunk.startMs} has status ${result.status}: ${result.message}`
    if (result.status === 'unavailable' || result.status === 'unauthorized') {
      throw new TranscriptionError(result.status, message)
    }
    if (result.status === 'fatal' || retryCount === RETRY_DELAYS_MS.length) {
      throw new TranscriptionError('recognizerError', message)
    }
    await waitWithTimeout(RETRY_DELAYS_MS[retryCount], signal)
  }
}
