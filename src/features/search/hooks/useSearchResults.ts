import { keepPreviousData, useInfiniteQuery, type InfiniteData } from '@tanstack/react-query'
import { useMemo } from 'react'
import { useRuntime } from '@/runtime/useRuntime'
import { readGroup } from '../api/readGroup'
import { searchLibrary, type SearchPage } from '../api/searchLibrary'
import type { SearchGroup } from '../types'
import type { SearchQuery } from '../utils/parseQuery'

const EXPANSION_MATCH_COUNT = 25

type SearchPages = InfiniteData<SearchPage, number | null>

interface SearchResults {
  /** The previous query's groups stay until those of `query` arrive. */
  groups: SearchGroup[]
  isSearching: boolean
  hasFailed: boolean
  retrySearch: () => void
  loadNextPage: () => void
  expandGroup: (group: SearchGroup) => Promise<void>
}

export function useSearchResults(query: SearchQuery, isVisible: boolean): SearchResults {
  const { database, queryClient, notices, i18n } = useRuntime()
  const queryKey = ['search', query]
  const result = useInfiniteQuery({
    queryKey,
    queryFn({ pageParam, signal }) {
      // A refetch keeps expanded groups expanded.
      const shownPages = queryClient.getQueryData<SearchPages>(queryKey)?.pages ?? []
      const shownGroups = shownPages.flatMap((page) => page.groups)
      const matchCounts = new Map(shownGroups.map(({ id, matches }) => [id, matches.length]))
      return searchLibrary(database, query, { cursor: pageParam, matchCounts, signal })
    },
    initialPageParam: null as number | null,
    getNextPageParam: (page: SearchPage) => page.nextCursor,
    placeholderData: keepPreviousData,
    enabled: isVisible,
    // Any edit can change a result's page number or date, so returning to the screen searches again.
    staleTime: 0,
    gcTime: 0,
  })
  const { data, isPlaceholderData } = result

  async function expandGroup({ id, matches, remainingKeys }: SearchGroup): Promise<void> {
    if (isPlaceholderData) return
    const nextGroup = await readGroup(
      database,
      query,
      { id, entryKeys: remainingKeys },
      EXPANSION_MATCH_COUNT
    )
    const expandedGroup = { ...nextGroup, matches: [...matches, ...nextGroup.matches] }
    const replaceGroup = (page: SearchPage): SearchPage => ({
      ...page,
      groups: page.groups.map((group) => (group.id === id ? expandedGroup : group)),
    })
    queryClient.setQueryData<SearchPages>(
      queryKey,
      (cachedData) => cachedData && { ...cachedData, pages: cachedData.pages.map(replaceGroup) }
    )
  }

  return {
    groups: useMemo(() => data?.pages.flatMap((page) => page.groups) ?? [], [data]),
    isSearching: result.isPending || isPlaceholderData,
    hasFailed: result.isError,
    retrySearch: () => void result.refetch(),
    loadNextPage() {
      if (result.hasNextPage) void result.fetchNextPage({ cancelRefetch: false })
    },
    expandGroup: (group) =>
      expandGroup(group).catch((error) => notices.reportError(error, i18n.t('search.failed'))),
  }
}
