import { useCallback, useEffect, useState, type ReactElement } from 'react'
import type { OperationRunner } from '@/utils/longOperation'
import { waitForModalDismissal } from './modal/createModalStack'
import { ProgressDialog } from './ProgressDialog'

interface LongOperation {
  /** Settles as `operation` does, once the dialog has closed, so a picker or share sheet can follow. */
  runOperation: OperationRunner
  /** Null while no operation runs. The caller renders it. */
  progressDialog: ReactElement | null
}

/** Shows an operation's progress with a Cancel button. Unmounting cancels the operation. */
export function useLongOperation(): LongOperation {
  const [activeRun, setActiveRun] = useState<{ title: string; controller: AbortController }>()
  const [percentage, setPercentage] = useState(0)
  const [isCancelling, setIsCancelling] = useState(false)

  useEffect(() => () => activeRun?.controller.abort(), [activeRun])

  const runOperation = useCallback<OperationRunner>(async (title, operation) => {
    const controller = new AbortController()
    setPercentage(0)
    setIsCancelling(false)
    setActiveRun({ title, controller })
    try {
      return await operation({
        signal: controller.signal,
        // Whole percentages limit an operation to 100 renders.
        onProgress: (fraction) => setPercentage(Math.floor(fraction * 100)),
      })
    } finally {
      setActiveRun(undefined)
      await waitForModalDismissal()
    }
  }, [])

  return {
    runOperation,
    progressDialog: activeRun ? (
      <ProgressDialog
        title={activeRun.title}
        fraction={percentage / 100}
        isCancelling={isCancelling}
        onCancel={() => {
          setIsCancelling(true)
          activeRun.controller.abort()
        }}
      />
    ) : null,
  }
}
