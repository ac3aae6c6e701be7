import type { NativeRecognitionResult, NativeRecognizedWord } from '../specs/NativeTranscriber'
import { classifyRecognitionError } from './classifyRecognitionError'

/** Written audio that can still be in the pipe when a session ends. */
const UNREAD_DURATION_MS = 2500
const MIN_PART_DURATION_MS = 500

function shiftWord(
  { text, startMs, endMs }: NativeRecognizedWord,
  offsetMs: number
): NativeRecognizedWord {
  return {
    text,
    startMs: startMs + offsetMs,
    endMs: endMs === undefined ? undefined : endMs + offsetMs,
  }
}

/** A recognizer can end its session at a long silence, with a no-speech error or a final result. This gives the rest of the range to a new session. */
export async function recognizeAcrossSilence(
  startMs: number,
  durationMs: number,
  recognizePart: (startMs: number, durationMs: number) => Promise<NativeRecognitionResult>
): Promise<NativeRecognitionResult> {
  const firstResult = await recognizePart(startMs, durationMs)
  if (firstResult.error && classifyRecognitionError(firstResult.error) !== 'noSpeech')
    return firstResult

  const endMs = Math.min(startMs + durationMs, firstResult.fileDurationMs)
  const writtenEndMs = firstResult.decodedStartMs + firstResult.writtenMs
  const resumeMs = writtenEndMs - UNREAD_DURATION_MS
  if (Math.min(endMs - writtenEndMs, resumeMs - startMs) < MIN_PART_DURATION_MS) return firstResult

  const remainingResult = await recognizeAcrossSilence(resumeMs, endMs - resumeMs, recognizePart)
  const offsetMs = remainingResult.decodedStartMs - firstResult.decodedStartMs
  const laterUtterances = remainingResult.utterances.map((words) =>
    words.map((word) => shiftWord(word, offsetMs))
  )
  return {
    ...remainingResult,
    utterances: [...firstResult.utterances, ...laterUtterances],
    decodedStartMs: firstResult.decodedStartMs,
    writtenMs: offsetMs + remainingResult.writtenMs,
  }
}
