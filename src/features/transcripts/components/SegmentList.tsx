import {
  FlashList,
  type FlashListRef,
  type ListRenderItem,
  type ViewToken,
} from '@shopify/flash-list'
import { useCallback, useRef, useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useStore } from 'zustand'
import { Button } from '@/components/Button'
import { usePlayerState } from '@/features/playback/hooks/usePlayerState'
import { MIN_TOUCH_TARGET, radii, spacing } from '@/theme/tokens'
import { useAutoScroll } from '../hooks/useAutoScroll'
import { useSegmentWindow } from '../hooks/useSegmentWindow'
import type { WordTracker } from '../stores/createWordTracker'
import type { TranscriptSegment } from '../types'
import { SegmentRow, type WordPressHandler } from './SegmentRow'
import { TranscriptFallback } from './TranscriptFallback'

/** Leaves the end of the previous segment visible above the anchor. */
const INITIAL_SCROLL_PARAMS = { viewOffset: -96 }
/** Each word is an element, so rows outside the viewport are costly. */
const DRAW_DISTANCE = 250
const VIEWABILITY_CONFIG = { minimumViewTime: 0 }

interface SegmentListProps {
  recordingId: number
  language: string
  tracker: WordTracker
  onWordPress: WordPressHandler
}

/** Shows a window of the transcript. A seek to a segment outside it opens a new window there. */
export function SegmentList(props: SegmentListProps): ReactElement {
  const { t } = useTranslation()
  const { tracker } = props
  const [anchorSegmentIndex, setAnchorSegmentIndex] = useState(
    () => tracker.store.getState().segmentIndex ?? 0
  )
  const isPlaying = usePlayerState((state) => state.isPlaying)
  const canFollow = useStore(
    tracker.store,
    (state) => !state.isFollowing && state.segmentIndex !== null
  )

  return (
    <View style={styles.container}>
      <SegmentWindow
        key={anchorSegmentIndex}
        {...props}
        anchorSegmentIndex={anchorSegmentIndex}
        onSegmentMissing={setAnchorSegmentIndex}
      />
      {isPlaying && canFollow && (
        <Button
          icon="audio-lines"
          label={t('transcript.follow')}
          style={styles.followButton}
          onPress={() => tracker.setFollowing(true)}
        />
      )}
    </View>
  )
}

interface SegmentWindowProps extends SegmentListProps {
  anchorSegmentIndex: number
  onSegmentMissing: (segmentIndex: number) => void
}

function getSegmentKey(segment: TranscriptSegment): string {
  return String(segment.segmentIndex)
}

function SegmentWindow({
  recordingId,
  language,
  tracker,
  anchorSegmentIndex,
  onWordPress,
  onSegmentMissing,
}: SegmentWindowProps): ReactElement {
  const listRef = useRef<FlashListRef<TranscriptSegment>>(null)
  const { segments, setVisibleRange, ...query } = useSegmentWindow(recordingId, anchorSegmentIndex)
  const autoScrollHandlers = useAutoScroll(listRef, tracker, onSegmentMissing)
  const renderSegment = useCallback<ListRenderItem<TranscriptSegment>>(
    ({ item }) => (
      <SegmentRow segment={item} language={language} tracker={tracker} onWordPress={onWordPress} />
    ),
    [language, tracker, onWordPress]
  )
  const handleViewableItemsChange = useCallback(
    ({ viewableItems }: { viewableItems: ViewToken<TranscriptSegment>[] }) => {
      const indexes = viewableItems.map(({ item }) => item.segmentIndex)
      if (indexes.length > 0) setVisibleRange(Math.min(...indexes), Math.max(...indexes))
    },
    [setVisibleRange]
  )

  if (query.isPending || query.isError) return <TranscriptFallback query={query} />
  const anchorIndex = segments.findIndex((item) => item.segmentIndex === anchorSegmentIndex)
  return (
    <FlashList
      ref={listRef}
      testID="transcript-list"
      data={segments}
      renderItem={renderSegment}
      drawDistance={DRAW_DISTANCE}
      keyExtractor={getSegmentKey}
      initialScrollIndex={anchorIndex > 0 ? anchorIndex : undefined}
      initialScrollIndexParams={INITIAL_SCROLL_PARAMS}
      contentContainerStyle={styles.content}
      // The indicator would show the position in the window, not in the transcript.
      showsVerticalScrollIndicator={false}
      viewabilityConfig={VIEWABILITY_CONFIG}
      onViewableItemsChanged={handleViewableItemsChange}
      {...autoScrollHandlers}
    />
  )
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  content: { paddingTop: spacing.xs, paddingBottom: MIN_TOUCH_TARGET + 2 * spacing.md },
  followButton: {
    position: 'absolute',
    bottom: spacing.md,
    alignSelf: 'center',
    borderRadius: radii.pill,
  },
})
