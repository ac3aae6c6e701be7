import { useEffect, useState } from 'react'
import { CancellationError } from '@/utils/cancellation'
import type { OperationOptions } from '@/utils/longOperation'
import type { ShareResult } from '../api/shareExportFile'

interface ExportOperation {
  /** Null while no export runs. */
  fraction: number | null
  /** The failure of the last export, or null. */
  error: unknown
  startExport: (operation: (options: OperationOptions) => Promise<ShareResult>) => Promise<void>
  cancelExport: () => void
}

/**
 * State for progress and failure inside the Export sheet. Most exports take milliseconds, so the
 * separate dialog of `useLongOperation` would only flash, and a notice would be behind the sheet.
 */
export function useExportOperation(onShared: () => void): ExportOperation {
  const [controller, setController] = useState<AbortController | null>(null)
  const [percentage, setPercentage] = useState(0)
  const [error, setError] = useState<unknown>(null)

  useEffect(() => () => controller?.abort(), [controller])

  return {
    fraction: controller && percentage / 100,
    error,
    cancelExport: () => controller?.abort(),
    async startExport(operation) {
      const nextController = new AbortController()
      setController(nextController)
      setPercentage(0)
      setError(null)
      try {
        const result = await operation({
          signal: nextController.signal,
          onProgress: (fraction) => setPercentage(Math.floor(fraction * 100)),
        })
        if (result === 'shared') onShared()
      } catch (cause) {
        if (!(cause instanceof CancellationError)) setError(cause)
      } finally {
        setController(null)
      }
    },
  }
}
