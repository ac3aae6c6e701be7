import { findLastIndexAtOrBefore } from '@/utils/findLastIndexAtOrBefore'
import type { Idea } from '../types'

/** Returns the index of the last idea at or before a position. `ideas` are sorted by recording, then by offset. */
export function findIdeaIndex(
  ideas: readonly Idea[],
  recordingId: number,
  offsetMs: number
): number {
  return findLastIndexAtOrBefore(
    ideas,
    0,
    (idea) => idea.recordingId - recordingId || idea.audioOffsetMs - offsetMs
  )
}

export function sliceRecordingIdeas(ideas: readonly Idea[], recordingId: number): Idea[] {
  return ideas.slice(
    findIdeaIndex(ideas, recordingId, -Infinity) + 1,
    findIdeaIndex(ideas, recordingId, Infinity) + 1
  )
}
