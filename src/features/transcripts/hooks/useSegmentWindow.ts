import {
  useInfiniteQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query'
import { useRuntime } from '@/runtime/useRuntime'
import { listSegments } from '../api/listSegments'
import type { TranscriptSegment } from '../types'

const PAGE_SEGMENT_COUNT = 20
/** Several screens of one-line segments, and the most that a commit has to refetch. */
const MAX_PAGE_COUNT = 6
/** Fills the panel above the anchor. */
const LEADING_SEGMENT_COUNT = 8

export interface WindowAnchor {
  /** Distinguishes two windows that open at the same segment. */
  key: number
  segmentIndex: number
}

function flattenPages({ pages }: InfiniteData<TranscriptSegment[]>): TranscriptSegment[] {
  return pages.flat()
}

/** Consecutive segments around `anchor`. The window slides as pages are fetched at either end. */
export function useSegmentWindow(
  recordingId: number,
  anchor: WindowAnchor
): UseInfiniteQueryResult<TranscriptSegment[]> {
  const runtime = useRuntime()
  return useInfiniteQuery({
    queryKey: ['transcripts', recordingId, 'segments', anchor],
    queryFn: ({ pageParam }) => listSegments(runtime, recordingId, pageParam, PAGE_SEGMENT_COUNT),
    initialPageParam: Math.max(0, anchor.segmentIndex - LEADING_SEGMENT_COUNT),
    getPreviousPageParam: (_page, _pages, firstIndex) =>
      firstIndex > 0 ? firstIndex - PAGE_SEGMENT_COUNT : null,
    getNextPageParam(page, _pages, firstIndex) {
      const nextIndex = firstIndex + PAGE_SEGMENT_COUNT
      return page.at(-1)?.segmentIndex === nextIndex - 1 ? nextIndex : null
    },
    maxPages: MAX_PAGE_COUNT,
    select: flattenPages,
    // A window that has slid no longer contains its anchor, so it must not be reused.
    gcTime: 0,
  })
}
