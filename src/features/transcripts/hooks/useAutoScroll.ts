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
  const activeScrollCountRef = useRef(0)

  const revealSegment = useCallback(
    async (animated: boolean) => {
      // FlashList does not compensate for rows that are prepended during its scroll, hence a second pass.
      for (const isFirstPass of [true, false]) {
        const { segmentIndex, isFollowing } = tracker.store.getState()
        const list = listRef.current
        if (!list || !isLoadedRef.current || !isFollowing || segmentIndex === null) return
        const location = locateSegment(list, segmentIndex)
        if (!location) return onSegmentMissing(segmentIndex)
        wasVisibleRef.current = location.isVisible
        if (isFirstPass ? !location.needsScroll : location.isVisible) return
        activeScrollCountRef.current++
        await list.scrollToIndex({
          index: location.index,
          viewPosition: VIEW_POSITION,
          animated: animated && isFirstPass,
        })
        if (--activeScrollCountRef.current > 0) return
      }
    },
    [listRef, tracker, onSegmentMissing]
  )

  useEffect(() => {
    let frameId = 0
    const unsubscribe = tracker.store.subscribe((state, previous) => {
      if (state.segmentIndex === previous.segmentIndex && previous.isFollowing) return
      wasVisibleRef.current = false
      // Scrolling renders rows, which must not delay the highlight.
      cancelAnimationFrame(frameId)
      frameId = requestAnimationFrame(() => revealSegment(true))
    })
    return () => {
      unsubscribe()
      cancelAnimationFrame(frameId)
    }
  }, [tracker, revealSegment])

  return {
    onScroll() {
      const { segmentIndex, isFollowing } = tracker.store.getState()
      if (!listRef.current || !isFollowing || segmentIndex === null) return
      const isVisible = locateSegment(listRef.current, segmentIndex)?.isVisible ?? false
      const isUserScroll = activeScrollCountRef.current === 0
      if (isUserScroll && wasVisibleRef.current && !isVisible) tracker.setFollowing(false)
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
