import type { Database } from '@/database/openDatabase'
import { MAX_GROUP_ID, TITLE_GROUP_ID } from '@/database/search/entryIds'
import { throwIfAborted } from '@/utils/cancellation'
import type { SearchGroup } from '../types'
import { buildMatchQuery } from '../utils/buildMatchQuery'
import type { SearchQuery } from '../utils/parseQuery'
import { listGroupCandidates, listNoteCandidates, type CandidateGroup } from './listCandidates'
import { readGroup } from './readGroup'

const PAGE_GROUP_COUNT = 5
const INITIAL_GROUP_MATCH_COUNT = 3
/** The initial count when only one note matches. */
const SINGLE_NOTE_MATCH_COUNT = 12

export interface SearchPage {
  groups: SearchGroup[]
  /** The `cursor` of the next page, or null after the last. */
  nextCursor: number | null
}

interface SearchOptions {
  /** The greatest note id to search. Null starts a search. */
  cursor?: number | null
  /** The number of matches to read for the groups that the user has expanded, by group id. */
  matchCounts?: ReadonlyMap<number, number>
  signal?: AbortSignal
}

/** Returns one page of results: matching titles first, then notes from the newest to the oldest. */
export async function searchLibrary(
  database: Database,
  query: SearchQuery,
  { cursor = null, matchCounts, signal }: SearchOptions = {}
): Promise<SearchPage> {
  const groups: SearchGroup[] = []
  if (query.length === 0) return { groups, nextCursor: null }
  const matchQuery = buildMatchQuery(query)

  async function appendGroup(candidates: CandidateGroup, initialCount: number): Promise<void> {
    throwIfAborted(signal)
    const matchCount = Math.max(initialCount, matchCounts?.get(candidates.id) ?? 0)
    const group = await readGroup(database, query, candidates, matchCount)
    if (group.matches.length > 0) groups.push(group)
  }

  if (cursor === null) {
    const [titles] = await listGroupCandidates(database, matchQuery, TITLE_GROUP_ID)
    if (titles) await appendGroup(titles, INITIAL_GROUP_MATCH_COUNT)
  }
  let nextCursor = cursor ?? MAX_GROUP_ID
  for (;;) {
    const notes = await listNoteCandidates(database, matchQuery, nextCursor)
    const isSingleNote =
      nextCursor === MAX_GROUP_ID && notes.isExhaustive && notes.groups.length === 1
    for (const candidates of notes.groups) {
      if (groups.length === PAGE_GROUP_COUNT) return { groups, nextCursor }
      await appendGroup(
        candidates,
        isSingleNote ? SINGLE_NOTE_MATCH_COUNT : INITIAL_GROUP_MATCH_COUNT
      )
      nextCursor = candidates.id - 1
    }
    if (notes.isExhaustive) return { groups, nextCursor: null }
  }
}
