import { useQuery, type UseQueryResult } from '@tanstack/react-query'
import { sql } from 'kysely'
import type { Runtime } from '@/runtime/Runtime'
import { useRuntime } from '@/runtime/useRuntime'

export interface Notebook {
  id: number
  title: string
  noteCount: number
}

export const NOTEBOOKS_QUERY_KEY = ['notebooks'] as const

export function listNotebooks({ database }: Runtime): Promise<Notebook[]> {
  return database.query
    .selectFrom('notebooks')
    .select([
      'id',
      'title',
      sql<number>`(SELECT count(*) FROM notes WHERE notebook_id = notebooks.id)`.as('noteCount'),
    ])
    .orderBy('sort_order')
    .execute()
}

export function useNotebooks(): UseQueryResult<Notebook[]> {
  const runtime = useRuntime()
  return useQuery({ queryKey: NOTEBOOKS_QUERY_KEY, queryFn: () => listNotebooks(runtime) })
}
