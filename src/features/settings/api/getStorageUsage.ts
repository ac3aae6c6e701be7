import { useQuery, type UseQueryResult } from '@tanstack/react-query'
import { sql } from 'kysely'
import type { Runtime } from '@/runtime/Runtime'
import { useRuntime } from '@/runtime/useRuntime'
import { SNAPSHOT_DIRECTORY } from '@/services/FileStore'
import type { AssetKind } from '@/types/entities'

/** Byte counts. `database` covers ink, transcripts and the search index. */
export type StorageUsage = Record<AssetKind | 'database' | 'snapshots', number>

async function getStorageUsage({ database, services }: Runtime): Promise<StorageUsage> {
  const { rows } = await sql<{
    byte_size: number
  }>`SELECT page_count * page_size AS byte_size FROM pragma_page_count, pragma_page_size`.execute(
    database.query
  )
  const assetTotals = await database.query
    .selectFrom('assets')
    .select(({ fn }) => ['kind', fn.sum<number>('byte_size').as('byte_size')])
    .groupBy('kind')
    .execute()
  const usage = { audio: 0, pdf: 0, image: 0, snapshots: 0, database: rows[0].byte_size }
  for (const total of assetTotals) usage[total.kind] = total.byte_size
  for (const file of await services.fileStore.listFiles(SNAPSHOT_DIRECTORY))
    usage.snapshots += file.byteSize
  return usage
}

export function useStorageUsage(): UseQueryResult<StorageUsage> {
  const runtime = useRuntime()
  // Files change without a commit, so the result is never fresh.
  return useQuery({
    queryKey: ['notebooks', 'storageUsage'],
    queryFn: () => getStorageUsage(runtime),
    staleTime: 0,
  })
}
