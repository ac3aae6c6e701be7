import { useState, type ReactElement } from 'react'
import { useBackup } from '@/features/backups/hooks/useBackup'
import { LibraryDialog } from './LibraryDialog'
import type { DialogRequest } from './types'

export function useLibraryDialog(onNotebookCreated: (notebookId: number) => void): {
  requestDialog: (request: DialogRequest) => void
  dialog: ReactElement | null
} {
  const [request, setRequest] = useState<DialogRequest | null>(null)
  const { startBackup, backupDialog } = useBackup(
    request?.type === 'backUpNote' ? request.note.id : null
  )
  return {
    requestDialog(nextRequest) {
      setRequest(nextRequest)
      if (nextRequest.type === 'backUpNote') startBackup()
    },
    dialog:
      request?.type === 'backUpNote'
        ? backupDialog
        : request && (
            <LibraryDialog
              request={request}
              onNotebookCreated={onNotebookCreated}
              onClose={() => setRequest(null)}
            />
          ),
  }
}
