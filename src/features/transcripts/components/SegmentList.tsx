import { FlashList, type FlashListRef, type ListRenderItem } from '@shopify/flash-list'
import { useCallback, useRef, useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useStore } from 'zustand'
import { Button } from '@/components/Button'
import { MIN_TOUCH_TARGET, radii, spacing } from '@/theme/tokens'
import { useAutoScroll } from '../hooks/useAutoScroll'
import { useSegmentWindow, type WindowAnchor } from '../hooks/useSegmentWindow'
import type { WordTracker } from '../stores/createWordTracker'
import type { TranscriptSegment } from '../types'
import { SegmentRow, type WordPressHandler } from './SegmentRow'
import { TranscriptFallback } from './TranscriptFallback'

/** Leaves the end of the previous segment visible above the anchor. */
const INITIAL_SCROLL_PARAMS = { viewOffset: -96 }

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
  const [anchor, setAnchor] = useState(() => ({
    key: 0,
    segmentIndex: tracker.store.getState().segmentIndex ?? 0,
  }))
  const moveAnchor = useCallback(
    (segmentIndex: number) => setAnchor(({ key }) => ({ key: key + 1, segmentIndex })),
    []
  )
  const canFollow = useStore(
    tracker.store,
    (state) => !state.isFollowing && state.segmentIndex !== null
  )

  return (
    <View style={styles.container}>
      <SegmentWindow key={anchor.key} {...props} anchor={anchor} onSegmentMissing={moveAnchor} />
      {canFollow && (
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
  anchor: WindowAnchor
  onSegmentMissing: (segmentIndex: number) => void
}

function getSegmentKey(segment: TranscriptSegment): string {
  return String(segment.segmentIndex)
}

function SegmentWindow({
  recordingId,
  language,
  tracker,
  anchor,
  onWordPress,
  onSegmentMissing,
}: SegmentWindowProps): ReactElement {
  const listRef = useRef<FlashListRef<TranscriptSegment>>(null)
  const query = useSegmentWindow(recordingId, anchor)
  const autoScrollHandlers = useAutoScroll(listRef, tracker, onSegmentMissing)
  const renderSegment = useCallback<ListRenderItem<TranscriptSegment>>(
    ({ item }) => (
      <SegmentRow segment={item} language={language} tracker={tracker} onWordPress={onWordPress} />
    ),
    [language, tracker, onWordPress]
  )

  if (!query.data) return <TranscriptFallback query={query} />
  const anchorIndex = query.data.findIndex((item) => item.segmentIndex === anchor.segmentIndex)
  return (
    <FlashList
      ref={listRef}
      testID="transcript-list"
      data={query.data}
      renderItem={renderSegment}
      keyExtractor={getSegmentKey}
      initialScrollIndex={anchorIndex > 0 ? anchorIndex : undefined}
      initialScrollIndexParams={INITIAL_SCROLL_PARAMS}
      contentContainerStyle={styles.content}
      // The indicator would show the position in the window, not in the transcript.
      showsVerticalScrollIndicator={false}
      onStartReachedThreshold={1}
      onEndReachedThreshold={1}
      onStartReached={() => void query.fetchPreviousPage()}
      onEndReached={() => void query.fetchNextPage()}
      {...autoScrollHandlers}
    />
  )
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  content: { paddingBottom: MIN_TOUCH_TARGET + 2 * spacing.md },
  followButton: {
    position: 'absolute',
    bottom: spacing.md,
    alignSelf: 'center',
    borderRadius: radii.pill,
  },
})
