import { findLastIndexAtOrBefore } from '@/utils/findLastIndexAtOrBefore'
import type { Stroke } from '../model/pageItems'

/** The strokes of one recording on one page, indexed by time. */
export interface ReplayTimeline {
  readonly recordingId: number
  /** Strokes whose pen-up is after `startMs` and at or before `endMs`. */
  findCompletedStrokes(startMs: number, endMs: number): Stroke[]
  /** Strokes that are being written at `positionMs`. */
  findActiveStrokes(positionMs: number): Stroke[]
}

export function getStartOffsetMs(stroke: Stroke): number {
  return stroke.audioOffsetMs ?? 0
}

function getEndOffsetMs(stroke: Stroke): number {
  return getStartOffsetMs(stroke) + stroke.durationMs
}

export function createReplayTimeline(
  pageStrokes: readonly Stroke[],
  recordingId: number
): ReplayTimeline {
  const strokes = pageStrokes
    .filter((stroke) => stroke.recordingId === recordingId)
    .sort((first, second) => getEndOffsetMs(first) - getEndOffsetMs(second))
  const maxDurationMs = strokes.reduce((max, stroke) => Math.max(max, stroke.durationMs), 0)

  function findCompletedStrokes(startMs: number, endMs: number): Stroke[] {
    return strokes.slice(
      findLastIndexAtOrBefore(strokes, startMs, getEndOffsetMs) + 1,
      findLastIndexAtOrBefore(strokes, endMs, getEndOffsetMs) + 1
    )
  }

  return {
    recordingId,
    findCompletedStrokes,
    findActiveStrokes: (positionMs) =>
      findCompletedStrokes(positionMs, positionMs + maxDurationMs).filter(
        (stroke) => getStartOffsetMs(stroke) <= positionMs
      ),
  }
}
