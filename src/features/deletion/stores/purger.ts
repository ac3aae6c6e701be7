import type { Runtime } from '@/runtime/Runtime'
import { createSerialQueue } from '@/utils/createSerialQueue'
import { memoizeByScope } from '@/utils/memoizeByScope'
import { purgeDeletedContent } from '../api/purgeDeletedContent'
import { fillReserveFile } from '../api/reserveFile'

export const getPurger = memoizeByScope((runtime: Runtime) => {
  const enqueuePurge = createSerialQueue()
  const controller = new AbortController()
  runtime.onDispose(() => controller.abort())

  return {
    /** Completes pending deletions and prepares for the next one. Runs at launch too. Never rejects. */
    runPurge: (): Promise<void> =>
      enqueuePurge(async () => {
        await purgeDeletedContent(runtime, controller.signal)
        await fillReserveFile(runtime, controller.signal)
      }).catch((error) =>
        runtime.notices.reportError(error, runtime.i18n.t('library.purgeFailed'))
      ),
  }
})
