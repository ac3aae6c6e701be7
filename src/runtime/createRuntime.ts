import { QueryClient } from '@tanstack/react-query'
import type { i18n as I18n } from 'i18next'
import { openDatabase } from '@/database/openDatabase'
import type { Services } from '@/services/Services'
import { createEmitter } from '@/utils/createEmitter'
import { createScheduler } from '@/utils/createScheduler'
import { createNotices } from './createNotices'
import type { Runtime } from './Runtime'

export async function createRuntime(services: Services, i18n: I18n): Promise<Runtime> {
  const database = await openDatabase(services)
  const queryClient = new QueryClient({
    defaultOptions: {
      // Data changes only through commitBatch, which invalidates by topic.
      queries: { networkMode: 'always', staleTime: Infinity, retry: false },
      mutations: { networkMode: 'always' },
    },
  })
  database.subscribeToCommits((topics) => {
    for (const topic of topics) {
      const filter = { queryKey: [topic] }
      // invalidateQueries alone keeps a first fetch that is in flight, whose rows predate the commit.
      void queryClient.cancelQueries(filter).then(() => queryClient.invalidateQueries(filter))
    }
  })

  const disposal = createEmitter()
  disposal.addListener(() => {
    database.stopRetries()
    queryClient.clear()
  })

  return {
    services,
    database,
    queryClient,
    i18n,
    scheduler: createScheduler(),
    notices: createNotices(i18n),
    onDispose: disposal.addListener,
    dispose: disposal.emitEvent,
  }
}
