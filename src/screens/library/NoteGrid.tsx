import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { Button } from '@/components/Button'
import { EmptyState } from '@/components/EmptyState'
import { ErrorState } from '@/components/ErrorState'
import { Skeleton } from '@/components/Skeleton'
import { useScrollReset } from '@/components/useScrollReset'
import { useDateFormatter } from '@/features/notes/hooks/useDateFormatter'
import { LIST_END_PADDING, spacing } from '@/theme/tokens'
import { useFontScale } from '@/theme/useFontScale'
import { splitIntoChunks } from '@/utils/splitIntoChunks'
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
  const windowHeight = useWindowDimensions().height
  const formatDate = useDateFormatter()
  const listRef = useScrollReset<LibraryNote[]>(`${filter.notebookId}/${filter.sort}`)
  const { columnCount, gap, cardWidth, thumbnailHeight } = getGridLayout(width, useFontScale())

  if (hasFailed) return <ErrorState title={t('library.notesFailed')} onRetry={reloadNotes} />
  if (!notes) {
    return (
      <View style={[styles.row, { gap, paddingHorizontal: gap }]}>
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
  // A recycling list would leave the cards' focus order different from their visual order.
  return (
    <FlatList
      ref={listRef}
      data={splitIntoChunks(notes, columnCount)}
      initialNumToRender={Math.ceil(windowHeight / thumbnailHeight) - 1}
      windowSize={5}
      contentContainerStyle={{
        paddingHorizontal: gap,
        paddingBottom: insets.bottom + LIST_END_PADDING,
      }}
      onEndReached={loadNextBatch}
      renderItem={({ item: rowNotes }) => (
        <View style={[styles.row, { gap }]}>
          {rowNotes.map((note) => (
            <NoteCard
              key={note.id}
              note={note}
              width={cardWidth}
              thumbnailHeight={thumbnailHeight}
              formatDate={formatDate}
              onOpen={onOpenNote}
              onRequestDialog={onRequestDialog}
            />
          ))}
        </View>
      )}
    />
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  skeletonCard: { gap: spacing.md },
})
