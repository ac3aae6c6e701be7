import type { Database } from '@/database/openDatabase'
import { findLastIndexAtOrBefore } from '@/utils/findLastIndexAtOrBefore'
import type { SearchGroup } from '../types'
import { buildSnippet } from '../utils/buildSnippet'
import { findMatchRanges } from '../utils/findMatchRanges'
import type { SearchQuery } from '../utils/parseQuery'
import type { CandidateGroup } from './listCandidates'
import { locateMatches, type TextMatch } from './locateMatches'
import { readEntries, type EntryContent } from './readEntries'

/** Returns null for an entry that the index selected only for words of the previous segment. */
function matchEntry(
  { text, contentStart, timings, recordingId, ...entry }: EntryContent,
  query: SearchQuery
): TextMatch | null {
  const ranges = findMatchRanges(text, query, contentStart)
  if (ranges.length === 0) return null
  const timing = timings[findLastIndexAtOrBefore(timings, ranges[0].start, ({ start }) => start)]
  return {
    ...entry,
    snippet: buildSnippet(text, ranges, ranges[0].start < contentStart ? 0 : contentStart),
    audioPosition:
      recordingId === null ? null : { recordingId, audioOffsetMs: timing.audioOffsetMs },
  }
}

/** Reads candidates in order until `matchCount` of them match. */
export async function readGroup(
  database: Database,
  query: SearchQuery,
  { id, entryKeys }: CandidateGroup,
  matchCount: number
): Promise<SearchGroup> {
  const canCrossSegments = query.flat().length > 1
  const matches: TextMatch[] = []
  // One more match than requested tells whether any remain.
  for (let start = 0; start < entryKeys.length && matches.length <= matchCount;) {
    const end = 2 * (start + matchCount + 1)
    for (const entry of await readEntries(
      database,
      id,
      entryKeys.slice(start, end),
      canCrossSegments
    )) {
      const match = matchEntry(entry, query)
      if (match) matches.push(match)
      if (matches.length > matchCount) break
    }
    start = end
  }
  const nextMatch = matches.at(matchCount)
  return {
    id,
    matches: matches.length > 0 ? await locateMatches(database, matches.slice(0, matchCount)) : [],
    remainingKeys: nextMatch ? entryKeys.slice(entryKeys.indexOf(nextMatch.entryKey)) : [],
  }
}
