import type { SegmentedWord } from '../types'
import type { Checkpoint } from './checkpoint'
import { combineUtterances } from './combineUtterances'
import { mergeOverlap } from './mergeOverlap'
import type { RecognizedRange } from './recognizeChunk'
import { assignSegmentIndexes, splitIntoSegments } from './splitIntoSegments'
import { WORD_MATCH_TOLERANCE_MS } from './wordTiming'

/** Below the one-minute limit that some recognizers apply to a request. */
export const CHUNK_DURATION_MS = 45_000
const CHUNK_OVERLAP_MS = 5000

export interface ChunkResult {
  /** Whole segments that no later chunk changes. */
  words: SegmentedWord[]
  /** Null after the last chunk. */
  checkpoint: Checkpoint | null
}

/** Applies the chunk that starts at `checkpoint.nextStartMs`. */
export function advanceCheckpoint(checkpoint: Checkpoint, range: RecognizedRange): ChunkResult {
  const words = mergeOverlap(
    checkpoint.pendingWords,
    combineUtterances(range),
    checkpoint.nextStartMs + CHUNK_OVERLAP_MS / 2
  )
  const chunkEndMs = checkpoint.nextStartMs + CHUNK_DURATION_MS
  if (chunkEndMs >= range.fileDurationMs) {
    return {
      words: assignSegmentIndexes(splitIntoSegments(words), checkpoint.nextSegmentIndex),
      checkpoint: null,
    }
  }

  const nextStartMs = chunkEndMs - CHUNK_OVERLAP_MS
  const stableWords = words.filter((word) => word.startMs < nextStartMs - WORD_MATCH_TOLERANCE_MS)
  const closedSegments = splitIntoSegments(stableWords).slice(0, -1)
  const finalWords = assignSegmentIndexes(closedSegments, checkpoint.nextSegmentIndex)
  return {
    words: finalWords,
    checkpoint: {
      nextStartMs,
      nextSegmentIndex: checkpoint.nextSegmentIndex + closedSegments.length,
      pendingWords: words.slice(finalWords.length),
      progress: nextStartMs / range.fileDurationMs,
    },
  }
}

/** Replaces the chunk at `checkpoint.nextStartMs` with one segment of `placeholderText`, which spans the audio that no other chunk covers. */
export function skipChunk(
  checkpoint: Checkpoint,
  fileDurationMs: number,
  placeholderText: string
): ChunkResult {
  const chunkEndMs = checkpoint.nextStartMs + CHUNK_DURATION_MS
  const isLastChunk = chunkEndMs >= fileDurationMs
  const endMs = isLastChunk ? fileDurationMs : chunkEndMs - CHUNK_OVERLAP_MS
  const recognizedEndMs =
    checkpoint.nextStartMs === 0 ? 0 : checkpoint.nextStartMs + CHUNK_OVERLAP_MS
  const segments = [
    ...splitIntoSegments(checkpoint.pendingWords),
    [{ text: placeholderText, startMs: Math.min(recognizedEndMs, endMs), endMs }],
  ]
  return {
    words: assignSegmentIndexes(segments, checkpoint.nextSegmentIndex),
    checkpoint: isLastChunk
      ? null
      : {
          nextStartMs: endMs,
          nextSegmentIndex: checkpoint.nextSegmentIndex + segments.length,
          pendingWords: [],
          progress: endMs / fileDurationMs,
        },
  }
}
