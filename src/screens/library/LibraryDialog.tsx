import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { TextPromptDialog } from '@/components/TextPromptDialog'
import { MAX_NOTEBOOK_TITLE_LENGTH } from '@/features/notebooks/api/createNotebook'
import { renameNotebook } from '@/features/notebooks/api/renameNotebook'
import { CreateNotebookDialog } from '@/features/notebooks/components/CreateNotebookDialog'
import { DeletionDialog } from '@/features/notes/components/DeletionDialog'
import { MoveNoteDialog } from '@/features/notes/components/MoveNoteDialog'
import { RenameNoteDialog } from '@/features/notes/components/RenameNoteDialog'
import { getNoteDisplayTitle } from '@/features/notes/utils/getNoteDisplayTitle'
import { useRuntime } from '@/runtime/useRuntime'
import { deleteNote } from '@/workflows/deleteNote'
import { deleteNotebook } from '@/workflows/deleteNotebook'
import type { DialogRequest } from './types'

interface LibraryDialogProps {
  request: Exclude<DialogRequest, { type: 'backUpNote' }>
  onNotebookCreated: (notebookId: number) => void
  onClose: () => void
}

export function LibraryDialog({
  request,
  onNotebookCreated,
  onClose,
}: LibraryDialogProps): ReactElement {
  const { t } = useTranslation()
  const runtime = useRuntime()
  switch (request.type) {
    case 'createNotebook':
      return <CreateNotebookDialog onCreated={onNotebookCreated} onClose={onClose} />
    case 'renameNotebook':
      return (
        <TextPromptDialog
          title={t('library.renameNotebook')}
          label={t('library.notebookName')}
          initialValue={request.notebook.title}
          maxLength={MAX_NOTEBOOK_TITLE_LENGTH}
          onSubmit={(title) => renameNotebook(runtime, request.notebook.id, title)}
          onClose={onClose}
        />
      )
    case 'deleteNotebook':
      return (
        <DeletionDialog
          title={request.notebook.title}
          scope={{ notebookId: request.notebook.id }}
          onDelete={() => deleteNotebook(runtime, request.notebook.id)}
          onClose={onClose}
        />
      )
    case 'renameNote':
      return <RenameNoteDialog note={request.note} onClose={onClose} />
    case 'moveNote':
      return <MoveNoteDialog note={request.note} onClose={onClose} />
    case 'deleteNote':
      return (
        <DeletionDialog
          title={getNoteDisplayTitle(request.note, t)}
          scope={{ noteId: request.note.id }}
          onDelete={() => deleteNote(runtime, request.note.id)}
          onClose={onClose}
        />
      )
  }
}
