import { useQueries, type UseQueryResult } from '@tanstack/react-query'
import { useCallback, useState } from 'react'
import { shallow } from 'zustand/shallow'
import { useRuntime } from '@/runtime/useRuntime'
import { listSegments } from '../api/listSegments'
import type { TranscriptSegment } from '../types'

const PAGE_SEGMENT_COUNT = 24
const PREFETCH_SEGMENT_COUNT = 12
/** Exceeds the prefetch distance, so that no page is prepended while the list takes its first position. */
const INITIAL_SEGMENT_RADIUS = 20

interface LoadedSegments {
  segments: TranscriptSegment[]
  isPending: boolean
  isError: boolean
  refetch: () => void
}

interface SegmentWindow extends LoadedSegments {
  setVisibleRange: (firstSegmentIndex: number, lastSegmentIndex: number) => void
}

function getPageIndex(segmentIndex: number): number {
  return Math.floor(Math.max(0, segmentIndex) / PAGE_SEGMENT_COUNT)
}

function combinePages(results: UseQueryResult<TranscriptSegment[]>[]): LoadedSegments {
  const failedResults = results.filter((result) => result.isError)
  return {
    segments: results.flatMap((result) => result.data ?? []),
    isPending: results.some((result) => result.isLoading),
    isError: failedResults.length > 0,
    refetch: () => failedResults.forEach((result) => result.refetch()),
  }
}

/**
 * Consecutive segments around `anchorSegmentIndex`, extended as the visible range moves. Loaded pages
 * stay, so the scroll position holds, but a commit refetches only those near the visible range.
 */
export function useSegmentWindow(recordingId: number, anchorSegmentIndex: number): SegmentWindow {
  const runtime = useRuntime()
  const [range, setRange] = useState(() => {
    const first = getPageIndex(anchorSegmentIndex - INITIAL_SEGMENT_RADIUS)
    const last = getPageIndex(anchorSegmentIndex + INITIAL_SEGMENT_RADIUS)
    return { first, last, firstEnabled: first, lastEnabled: last, isInitial: true }
  })

  const pageIndexes = Array.from(
    { length: range.last - range.first + 1 },
    (_, offset) => range.first + offset
  )
  const { segments, isPending, isError, refetch } = useQueries({
    queries: pageIndexes.map((pageIndex) => ({
      queryKey: ['transcripts', recordingId, 'segments', pageIndex],
      queryFn: () =>
        listSegments(runtime, recordingId, pageIndex * PAGE_SEGMENT_COUNT, PAGE_SEGMENT_COUNT),
      enabled: pageIndex >= range.firstEnabled && pageIndex <= range.lastEnabled,
      gcTime: 0,
    })),
    combine: combinePages,
  })

  const setVisibleRange = useCallback((firstSegmentIndex: number, lastSegmentIndex: number) => {
    const firstEnabled = getPageIndex(firstSegmentIndex - PREFETCH_SEGMENT_COUNT)
    const lastEnabled = getPageIndex(lastSegmentIndex + PREFETCH_SEGMENT_COUNT)
    setRange((currentRange) => {
      const first = Math.min(currentRange.first, firstEnabled)
      const last = Math.max(currentRange.last, lastEnabled)
      const nextRange = { first, last, firstEnabled, lastEnabled, isInitial: false }
      return shallow(currentRange, nextRange) ? currentRange : nextRange
    })
  }, [])

  return { segments, isError, refetch, isPending: range.isInitial && isPending, setVisibleRange }
}
