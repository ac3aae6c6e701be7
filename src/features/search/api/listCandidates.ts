import { sql } from 'kysely'
import type { Database } from '@/database/openDatabase'
import { ENTRY_KEY_BIT_COUNT } from '@/database/search/entryIds'

/** Bounds the cost of a query for a common word. */
const MAX_SCANNED_ROW_COUNT = 4000

const KEY_BITS = sql.lit(ENTRY_KEY_BIT_COUNT)

/** The entries of a group that the index selected, in ascending order. */
export interface CandidateGroup {
  id: number
  entryKeys: number[]
}

async function scanIndex(
  { query }: Database,
  matchQuery: string,
  range: { minGroupId: number; maxGroupId: number; maxRowCount?: number }
): Promise<CandidateGroup[]> {
  const { rows } = await sql<{ id: number; entryKeys: string }>`
    SELECT entry_id >> ${KEY_BITS} AS id,
      json_group_array(entry_id % (1 << ${KEY_BITS}) ORDER BY entry_id) AS entryKeys
    FROM (
      SELECT rowid AS entry_id FROM search_index
      WHERE search_index MATCH ${matchQuery}
        AND rowid >= ${range.minGroupId} << ${KEY_BITS} AND rowid < ${range.maxGroupId + 1} << ${KEY_BITS}
      ORDER BY rowid DESC LIMIT ${range.maxRowCount ?? -1}
    )
    GROUP BY 1 ORDER BY 1 DESC
  `.execute(query)
  return rows.map(({ id, entryKeys }) => ({ id, entryKeys: JSON.parse(entryKeys) }))
}

/** Returns the group, or no group if none of its entries is a candidate. */
export function listGroupCandidates(
  database: Database,
  matchQuery: string,
  groupId: number
): Promise<CandidateGroup[]> {
  return scanIndex(database, matchQuery, { minGroupId: groupId, maxGroupId: groupId })
}

/** Returns complete groups, from the note `maxNoteId` downward. `isExhaustive` means that no older note has a candidate. */
export async function listNoteCandidates(
  database: Database,
  matchQuery: string,
  maxNoteId: number
): Promise<{ groups: CandidateGroup[]; isExhaustive: boolean }> {
  const groups = await scanIndex(database, matchQuery, {
    minGroupId: 1,
    maxGroupId: maxNoteId,
    maxRowCount: MAX_SCANNED_ROW_COUNT,
  })
  const rowCount = groups.reduce((count, group) => count + group.entryKeys.length, 0)
  if (rowCount < MAX_SCANNED_ROW_COUNT) return { groups, isExhaustive: true }
  // The limit can have cut the last group.
  return {
    groups:
      groups.length > 1
        ? groups.slice(0, -1)
        : await listGroupCandidates(database, matchQuery, groups[0].id),
    isExhaustive: false,
  }
}
