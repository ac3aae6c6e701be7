import type { Runtime } from '@/runtime/Runtime'
import { createNotebook } from './createNotebook'

/** Returns the first notebook, creating "My notes" if there is none. */
export async function getDefaultNotebookId(runtime: Runtime): Promise<number> {
  const notebook = await runtime.database.query
    .selectFrom('notebooks')
    .select('id')
    .orderBy('sort_order')
    .limit(1)
    .executeTakeFirst()
  return notebook?.id ?? createNotebook(runtime, runtime.i18n.t('library.defaultNotebook'))
}
