import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { TextPromptDialog } from '@/components/TextPromptDialog'
import { useRuntime } from '@/runtime/useRuntime'
import { createNotebook, MAX_NOTEBOOK_TITLE_LENGTH } from '../api/createNotebook'

interface CreateNotebookDialogProps {
  onCreated: (notebookId: number) => void
  onClose: () => void
}

export function CreateNotebookDialog({
  onCreated,
  onClose,
}: CreateNotebookDialogProps): ReactElement {
  const { t } = useTranslation()
  const runtime = useRuntime()
  return (
    <TextPromptDialog
      title={t('library.newNotebook')}
      label={t('library.notebookName')}
      maxLength={MAX_NOTEBOOK_TITLE_LENGTH}
      confirmLabel={t('library.create')}
      onSubmit={(title) => createNotebook(runtime, title).then(onCreated)}
      onClose={onClose}
    />
  )
}
