import { startOfDay } from 'date-fns/startOfDay'
import { useMemo, useSyncExternalStore } from 'react'
import { useRuntime } from '@/runtime/useRuntime'
import { createDateFormatter, type DateFormatter } from '../utils/createDateFormatter'

/** Changes when the app returns to the foreground on a later day. */
export function useDateFormatter(): DateFormatter {
  const { services, i18n } = useRuntime()
  const todayMs = useSyncExternalStore(services.appLifecycle.subscribeToAppState, () =>
    startOfDay(services.clock.getWallTimeMs()).getTime()
  )
  return useMemo(() => createDateFormatter(i18n, todayMs), [i18n, todayMs])
}
