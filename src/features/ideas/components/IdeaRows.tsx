import { FlashList, type FlashListRef, type ListRenderItemInfo } from '@shopify/flash-list'
import { memo, useEffect, useRef, useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Typography } from '@/components/Typography'
import { useNoteSession } from '@/features/notes/session/useNoteSession'
import { createThemedStyles } from '@/theme/createThemedStyles'
import { radii, spacing } from '@/theme/tokens'
import { playIdea } from '../api/playIdea'
import { useCurrentIdeaIndex } from '../hooks/useCurrentIdeaIndex'
import type { Idea } from '../types'
import { IdeaRow } from './IdeaRow'
import { LabelButton } from './LabelButton'

/** The list opens with this many rows above the current idea. */
const LEADING_ROW_COUNT = 3

interface IdeaRowsProps {
  ideas: Idea[]
  /** The note's recordings, in order. */
  recordingIds: number[]
}

/** Keeps the current idea in view, unless the user has scrolled away from it. */
export function IdeaRows({ ideas, recordingIds }: IdeaRowsProps): ReactElement {
  const listRef = useRef<FlashListRef<Idea>>(null)
  const currentIndex = useCurrentIdeaIndex(ideas)
  const previousIndexRef = useRef(currentIndex)
  const [initialIndex] = useState(currentIndex - LEADING_ROW_COUNT)

  useEffect(() => {
    const list = listRef.current
    const previousIndex = previousIndexRef.current
    if (!list || currentIndex < 0 || currentIndex === previousIndex) return
    previousIndexRef.current = currentIndex
    const { startIndex, endIndex } = list.computeVisibleIndices()
    const isFollowing =
      previousIndex < 0 || (previousIndex >= startIndex && previousIndex <= endIndex)
    const isFullyVisible = currentIndex > startIndex && currentIndex < endIndex
    if (isFollowing && !isFullyVisible) {
      void list.scrollToIndex({ index: currentIndex, viewPosition: 0.5 })
    }
  }, [currentIndex])

  function renderItem({ item, index }: ListRenderItemInfo<Idea>): ReactElement {
    const hasHeader = recordingIds.length > 1 && item.recordingId !== ideas[index - 1]?.recordingId
    return (
      <IdeaListItem
        idea={item}
        isCurrent={index === currentIndex}
        recordingNumber={hasHeader ? recordingIds.indexOf(item.recordingId) + 1 : null}
      />
    )
  }

  return (
    <FlashList
      ref={listRef}
      data={ideas}
      initialScrollIndex={initialIndex > 0 ? initialIndex : undefined}
      keyExtractor={getListKey}
      renderItem={renderItem}
      contentContainerStyle={useStyles().rows}
    />
  )
}

function getListKey(idea: Idea): string {
  return idea.key
}

interface IdeaListItemProps {
  idea: Idea
  isCurrent: boolean
  /** Set on the first idea of each recording, if the note has several. */
  recordingNumber: number | null
}

const IdeaListItem = memo(function IdeaListItem({
  idea,
  isCurrent,
  recordingNumber,
}: IdeaListItemProps): ReactElement {
  const { t } = useTranslation()
  const styles = useStyles()
  const session = useNoteSession()
  return (
    <>
      {recordingNumber !== null && (
        <Typography
          role="heading"
          variant="captionStrong"
          color="textSecondary"
          style={styles.header}
        >
          {t('recording.list.name', { number: recordingNumber })}
        </Typography>
      )}
      <View style={[styles.item, isCurrent && styles.currentItem]}>
        <View style={styles.summary}>
          <IdeaRow idea={idea} onPress={() => playIdea(session, idea)} />
        </View>
        <View style={styles.labelButton}>
          <LabelButton idea={idea} />
        </View>
      </View>
    </>
  )
})

const useStyles = createThemedStyles(({ colors }) => ({
  rows: { paddingHorizontal: spacing.xs, paddingBottom: spacing.sm },
  header: { paddingHorizontal: spacing.sm, paddingTop: spacing.md, paddingBottom: spacing.xs },
  item: { flexDirection: 'row', alignItems: 'flex-end', borderRadius: radii.row },
  currentItem: { backgroundColor: colors.infoSurface },
  summary: { flex: 1 },
  labelButton: { marginBottom: spacing.sm - 1 },
}))
