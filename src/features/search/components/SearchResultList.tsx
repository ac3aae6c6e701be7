import { useEffect, useMemo, useRef, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { FlatList, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { Button } from '@/components/Button'
import { useScrollReset } from '@/components/useScrollReset'
import { Typography } from '@/components/Typography'
import { TITLE_GROUP_ID } from '@/database/search/entryIds'
import { useDateFormatter } from '@/features/notes/hooks/useDateFormatter'
import { getNoteDisplayTitle } from '@/features/notes/utils/getNoteDisplayTitle'
import { createThemedStyles } from '@/theme/createThemedStyles'
import { LIST_END_PADDING, spacing } from '@/theme/tokens'
import type { SearchGroup, SearchMatch } from '../types'
import { SearchResultRow } from './SearchResultRow'

type Row = { key: string } & (
  { type: 'header' | 'expansion'; group: SearchGroup } | { type: 'match'; match: SearchMatch }
)

interface SearchResultListProps {
  /** The list returns to its top when this changes. */
  queryText: string
  groups: readonly SearchGroup[]
  onOpenMatch: (match: SearchMatch) => void
  onExpandGroup: (group: SearchGroup) => void
  onEndReached: () => void
}

function listGroupRows(group: SearchGroup): Row[] {
  const rows: Row[] = [{ key: `${group.id}`, type: 'header', group }]
  for (const match of group.matches) {
    rows.push({ key: `${group.id}/${match.entryKey}`, type: 'match', match })
  }
  if (group.remainingKeys.length > 0)
    rows.push({ key: `${group.id}/more`, type: 'expansion', group })
  return rows
}

export function SearchResultList({
  queryText,
  groups,
  onOpenMatch,
  onExpandGroup,
  onEndReached,
}: SearchResultListProps): ReactElement {
  const { t } = useTranslation()
  const styles = useStyles()
  const insets = useSafeAreaInsets()
  const formatDate = useDateFormatter()
  const listRef = useScrollReset<Row>(queryText)
  const rows = useMemo(() => groups.flatMap(listGroupRows), [groups])
  const endRowCountRef = useRef(0)

  // FlatList reports its end once for each content height, which the next query's results can repeat.
  useEffect(() => {
    if (rows.length === endRowCountRef.current) onEndReached()
  }, [rows, onEndReached])

  function handleEndReached(): void {
    endRowCountRef.current = rows.length
    onEndReached()
  }

  function renderRow({ item: row }: { item: Row }): ReactElement {
    if (row.type === 'match') {
      return <SearchResultRow match={row.match} formatDate={formatDate} onPress={onOpenMatch} />
    }
    if (row.type === 'expansion') {
      return (
        <Button
          variant="plain"
          icon="chevron-down"
          label={t('search.showMore')}
          style={styles.expansion}
          onPress={() => onExpandGroup(row.group)}
        />
      )
    }
    const note = row.group.id === TITLE_GROUP_ID ? null : row.group.matches[0].note
    return (
      <View style={styles.header}>
        <Typography role="heading" variant="heading" numberOfLines={2}>
          {note ? getNoteDisplayTitle(note, t) : t('search.titles')}
        </Typography>
        {note && (
          <Typography variant="caption" color="textSecondary">
            {note.notebookTitle} · {formatDate(note.modifiedAt)}
          </Typography>
        )}
      </View>
    )
  }

  return (
    <FlatList
      ref={listRef}
      data={rows}
      keyExtractor={(row) => row.key}
      renderItem={renderRow}
      keyboardShouldPersistTaps="handled"
      initialNumToRender={14}
      windowSize={5}
      contentContainerStyle={{
        paddingHorizontal: spacing.md,
        paddingBottom: insets.bottom + LIST_END_PADDING,
      }}
      onEndReachedThreshold={0.5}
      onEndReached={handleEndReached}
    />
  )
}

const useStyles = createThemedStyles(({ colors }) => ({
  header: {
    marginHorizontal: spacing.md,
    marginBottom: spacing.xs,
    paddingTop: spacing.lg,
    paddingBottom: spacing.sm,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  expansion: { alignSelf: 'flex-start', gap: spacing.md, paddingHorizontal: spacing.md },
}))
