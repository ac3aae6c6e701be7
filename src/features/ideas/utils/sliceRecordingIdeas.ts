import { findLastIndexAtOrBefore } from '@/utils/findLastIndexAtOrBefore'
import type { Idea } from '../types'

/** Returns one recording's part of `ideas`, which are sorted by recording. */
export function sliceRecordingIdeas(ideas: readonly Idea[], recordingId: number): Idea[] {
  const findEndIndex = (id: number): number =>
    findLastIndexAtOrBefore(ideas, id, (idea) => idea.recordingId) + 1
  return ideas.slice(findEndIndex(recordingId - 1), findEndIndex(recordingId))
}
