import { useCallback, useEffect, useMemo, useRef, type ReactElement } from 'react'
import { StyleSheet, type FlatList, type ViewToken } from 'react-native'
import { DraggableList } from '@/components/DraggableList'
import { useNoteSession } from '@/features/notes/session/useNoteSession'
import { movePage } from '@/features/pages/commands/editPageList'
import { usePageList } from '@/features/pages/hooks/usePageList'
import { findPageIndex, getPageList } from '@/features/pages/stores/pageList'
import { spacing } from '@/theme/tokens'
import type { Page } from '@/types/entities'
import { getPageRowLayouts } from './getPageRowLayout'
import { PageRow } from './PageRow'

const VIEWABILITY_CONFIG = { itemVisiblePercentThreshold: 90 }

interface PageListProps {
  panelWidth: number
  onPageSelected?: () => void
}

export function PageList({ panelWidth, onPageSelected }: PageListProps): ReactElement {
  const session = useNoteSession()
  const { store } = getPageList(session)
  const pages = usePageList((state) => state.pages)
  const currentPageId = usePageList((state) => state.currentPageId)
  const data = useMemo(() => [...pages], [pages])
  const rowLayouts = useMemo(
    () => getPageRowLayouts(pages, panelWidth, spacing.md),
    [pages, panelWidth]
  )
  const listRef = useRef<FlatList<Page>>(null)
  const viewablePageIds = useRef<number[]>([])

  const storeViewablePages = useCallback(
    ({ viewableItems }: { viewableItems: ViewToken<Page>[] }) => {
      viewablePageIds.current = viewableItems.map((token) => token.item.id)
    },
    []
  )

  const revealCurrentPage = useCallback(() => {
    const index = findPageIndex(store.getState().pages, currentPageId)
    if (index < 0 || viewablePageIds.current.includes(currentPageId)) return
    listRef.current?.scrollToIndex({ index, viewPosition: 0.5, animated: false })
  }, [store, currentPageId])

  useEffect(revealCurrentPage, [revealCurrentPage])

  return (
    <DraggableList
      ref={listRef}
      data={data}
      keyExtractor={(page) => String(page.id)}
      getItemLayout={(_, index) => rowLayouts[index]}
      // Initial rows stay mounted, and their thumbnails would be rendered before the visible ones.
      initialNumToRender={1}
      windowSize={3}
      viewabilityConfig={VIEWABILITY_CONFIG}
      // The full height lets the list scroll to a row before the rows above it have been rendered.
      contentContainerStyle={[styles.content, { minHeight: getEndOffset(rowLayouts) }]}
      renderItem={({ item, index }) => (
        <PageRow page={item} index={index} panelWidth={panelWidth} onSelected={onPageSelected} />
      )}
      onLayout={revealCurrentPage}
      onViewableItemsChanged={storeViewablePages}
      onReorder={({ from, to }) => movePage(session, from, to)}
    />
  )
}

function getEndOffset(rowLayouts: readonly { offset: number; length: number }[]): number {
  const { offset, length } = rowLayouts[rowLayouts.length - 1]
  return offset + length
}

const styles = StyleSheet.create({ content: { paddingTop: spacing.md } })
