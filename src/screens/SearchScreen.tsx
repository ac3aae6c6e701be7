import { useIsFocused } from '@react-navigation/native'
import { useCallback, useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Keyboard, KeyboardAvoidingView, View } from 'react-native'
import { SafeAreaView } from 'react-native-safe-area-context'
import { EmptyState } from '@/components/EmptyState'
import { ErrorState } from '@/components/ErrorState'
import { ScreenHeader } from '@/components/ScreenHeader'
import { Skeleton } from '@/components/Skeleton'
import { SearchInput } from '@/features/search/components/SearchInput'
import { SearchResultList } from '@/features/search/components/SearchResultList'
import { useSearchResults } from '@/features/search/hooks/useSearchResults'
import type { SearchMatch } from '@/features/search/types'
import { parseQuery } from '@/features/search/utils/parseQuery'
import type { ScreenProps } from '@/navigation/types'
import { createThemedStyles } from '@/theme/createThemedStyles'
import { spacing } from '@/theme/tokens'

export function SearchScreen({ navigation }: ScreenProps<'Search'>): ReactElement {
  const { t } = useTranslation()
  const styles = useStyles()
  const [queryText, setQueryText] = useState('')
  const results = useSearchResults(parseQuery(queryText), useIsFocused())

  const openMatch = useCallback(
    ({ note, page, audioPosition }: SearchMatch) => {
      Keyboard.dismiss()
      navigation.navigate('Editor', {
        noteId: note.id,
        pageId: page?.id,
        audioPosition: audioPosition ?? undefined,
      })
    },
    [navigation]
  )

  function renderResults(): ReactElement {
    if (queryText.trim() === '') {
      return (
        <EmptyState
          icon="search"
          title={t('search.introTitle')}
          message={t('search.introMessage')}
        />
      )
    }
    if (results.hasFailed)
      return <ErrorState title={t('search.failed')} onRetry={results.retrySearch} />
    if (results.groups.length > 0) {
      return (
        <SearchResultList
          queryText={queryText}
          groups={results.groups}
          onOpenMatch={openMatch}
          onExpandGroup={results.expandGroup}
          onEndReached={results.loadNextPage}
        />
      )
    }
    return results.isSearching ? (
      <View style={styles.skeleton}>
        <Skeleton width="40%" height={20} />
        <Skeleton />
        <Skeleton width="70%" />
      </View>
    ) : (
      <EmptyState
        icon="search-x"
        title={t('search.noMatches')}
        message={t('search.noMatchesMessage')}
      />
    )
  }

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <SafeAreaView edges={['top', 'left', 'right']} style={styles.column}>
        <ScreenHeader onBack={navigation.goBack}>
          <SearchInput value={queryText} onChangeText={setQueryText} />
        </ScreenHeader>
        {renderResults()}
      </SafeAreaView>
    </KeyboardAvoidingView>
  )
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, alignItems: 'center', backgroundColor: colors.surface },
  column: { flex: 1, width: '100%', maxWidth: 820 },
  skeleton: { gap: spacing.lg, padding: spacing.xl },
}))
