import type { QueryClient } from '@tanstack/react-query'
import type { i18n } from 'i18next'
import type { Database } from '@/database/openDatabase'
import type { Services } from '@/services/Services'
import type { Scheduler } from '@/utils/createScheduler'
import type { Notices } from './createNotices'

/** What every feature shares for one launch of the app. Features attach their stores with `memoizeByScope`. */
export interface Runtime {
  services: Services
  database: Database
  queryClient: QueryClient
  scheduler: Scheduler
  i18n: i18n
  notices: Notices
  /** Registers cleanup for a timer or a subscription to a service. */
  onDispose(listener: () => void): void
  dispose(): void
}
