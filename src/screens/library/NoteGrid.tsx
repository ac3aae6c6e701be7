import { FlashList } from '@shopify/flash-list'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { Button } from '@/components/Button'
import { EmptyState } from '@/components/EmptyState'
import { ErrorState } from '@/components/ErrorState'
import { Skeleton } from '@/components/Skeleton'
import { useScrollReset } from '@/components/useScrollReset'
import { useDateFormatter } from '@/features/notes/hooks/useDateFormatter'
import { spacing } from '@/theme/tokens'
import { getGridLayout } from './getGridLayout'
import { NoteCard } from './NoteCard'
import type { DialogRequest, LibraryNote } from './types'
import type { LibraryNotes } from './useLibraryNotes'

interface NoteGridProps {
  libraryNotes: LibraryNotes
  width: number
  onOpenNote: (noteId: number) => void
  onCreateNote: () => void
  onRequestDialog: (request: DialogRequest) => void
}

export function NoteGrid({
  libraryNotes: { filter, notes, hasFailed, reloadNotes, loadNextBatch },
  width,
  onOpenNote,
  onCreateNote,
  onRequestDialog,
}: NoteGridProps): ReactElement {
  const { t } = useTranslation()
  const insets = useSafeAreaInsets()
  const formatDate = useDateFormatter()
  const listRef = useScrollReset<LibraryNote>(`${filter.notebookId}/${filter.sort}`)
  const { columnCount, gap, cardWidth, thumbnailHeight } = getGridLayout(
    width,
    useWindowDimensions().fontScale
  )

  if (hasFailed) return <ErrorState title={t('library.notesFailed')} onRetry={reloadNotes} />
  if (!notes) {
    return (
      <View style={[styles.skeletonRow, { gap, paddingHorizontal: gap }]}>
        {Array.from({ length: columnCount }, (_, index) => (
          <View key={index} style={styles.skeletonCard}>
            <Skeleton width={cardWidth} height={thumbnailHeight} />
            <Skeleton width="70%" />
          </View>
        ))}
      </View>
    )
  }
  if (notes.length === 0) {
    return (
      <EmptyState
        icon="notebook-pen"
        title={t('library.emptyTitle')}
        message={t('library.emptyMessage')}
      >
        <Button icon="square-pen" label={t('library.newNote')} onPress={onCreateNote} />
      </EmptyState>
    )
  }
  return (
    <FlashList
      ref={listRef}
      data={notes}
      numColumns={columnCount}
      keyExtractor={(note) => String(note.id)}
      // An edited note moves to the top, where it must be visible.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{
        paddingHorizontal: gap / 2,
        paddingBottom: insets.bottom + 2 * spacing.xxl,
      }}
      onEndReached={loadNextBatch}
      onEndReachedThreshold={2}
      renderItem={({ item: note }) => (
        <NoteCard
          note={note}
          width={cardWidth}
          thumbnailHeight={thumbnailHeight}
          formatDate={formatDate}
          onOpen={onOpenNote}
          onRequestDialog={onRequestDialog}
        />
      )}
    />
  )
}

const styles = StyleSheet.create({
  skeletonRow: { flexDirection: 'row' },
  skeletonCard: { gap: spacing.md },
})
