import type { FlashListRef } from '@shopify/flash-list'
import { useCallback, useEffect, useRef, type RefObject } from 'react'
import type { WordTracker } from '../stores/createWordTracker'
import type { TranscriptSegment } from '../types'

/** The current segment is scrolled to this fraction of the free height, and again once it passes the lower limit. */
const VIEW_POSITION = 0.25
const LOWER_LIMIT_FRACTION = 0.8

type SegmentListRef = FlashListRef<TranscriptSegment>

interface AutoScrollHandlers {
  onScroll: () => void
  onScrollBeginDrag: () => void
  onLayout: () => void
  onLoad: () => void
}

/** Returns null if the segment is not loaded. */
function locateSegment(
  list: SegmentListRef,
  segmentIndex: number
): { index: number; isVisible: boolean; needsScroll: boolean } | null {
  const index = list.props.data?.findIndex((item) => item.segmentIndex === segmentIndex) ?? -1
  const layout = list.getLayout(index)
  if (!layout) return null
  const { height } = list.getWindowSize()
  const top = layout.y + list.getFirstItemOffset() - list.getAbsoluteLastScrollOffset()
  const bottom = top + layout.height
  return {
    index,
    isVisible: bottom > 0 && top < height,
    needsScroll: top < 0 || bottom > height * LOWER_LIMIT_FRACTION,
  }
}

/**
 * Keeps the tracker's segment in view until the user scrolls. Wheels and screen readers send no drag
 * event, so any scroll that moves the segment out of view also counts as the user's.
 */
export function useAutoScroll(
  listRef: RefObject<SegmentListRef | null>,
  tracker: WordTracker,
  onSegmentMissing: (segmentIndex: number) => void
): AutoScrollHandlers {
  const isLoadedRef = useRef(false)
  const wasVisibleRef = useRef(false)

  const revealSegment = useCallback(
    (animated: boolean) => {
      const { segmentIndex, isFollowing } = tracker.store.getState()
      const list = listRef.current
      if (!list || !isLoadedRef.current || !isFollowing || segmentIndex === null) return
      const location = locateSegment(list, segmentIndex)
      wasVisibleRef.current = location?.needsScroll === false
      if (!location) onSegmentMissing(segmentIndex)
      else if (location.needsScroll) {
        void list.scrollToIndex({ index: location.index, viewPosition: VIEW_POSITION, animated })
      }
    },
    [listRef, tracker, onSegmentMissing]
  )

  useEffect(
    () =>
      tracker.store.subscribe((state, previous) => {
        if (state.segmentIndex !== previous.segmentIndex || !previous.isFollowing) {
          revealSegment(true)
        }
      }),
    [tracker, revealSegment]
  )

  return {
    onScroll() {
      const { segmentIndex, isFollowing } = tracker.store.getState()
      if (!listRef.current || !isFollowing || segmentIndex === null) return
      const isVisible = locateSegment(listRef.current, segmentIndex)?.isVisible ?? false
      if (wasVisibleRef.current && !isVisible) tracker.setFollowing(false)
      wasVisibleRef.current = isVisible
    },
    onScrollBeginDrag: () => tracker.setFollowing(false),
    onLayout: () => revealSegment(false),
    onLoad() {
      isLoadedRef.current = true
      revealSegment(false)
    },
  }
}
