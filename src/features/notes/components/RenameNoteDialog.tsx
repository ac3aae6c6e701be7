import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { TextPromptDialog } from '@/components/TextPromptDialog'
import { useRuntime } from '@/runtime/useRuntime'
import type { Note } from '@/types/entities'
import { MAX_NOTE_TITLE_LENGTH, renameNote } from '../api/renameNote'

interface RenameNoteDialogProps {
  note: Pick<Note, 'id' | 'title'>
  onClose: () => void
}

export function RenameNoteDialog({ note, onClose }: RenameNoteDialogProps): ReactElement {
  const { t } = useTranslation()
  const runtime = useRuntime()
  return (
    <TextPromptDialog
      title={t('library.renameNote')}
      label={t('library.noteTitle')}
      placeholder={t('common.untitledNote')}
      initialValue={note.title}
      maxLength={MAX_NOTE_TITLE_LENGTH}
      allowsEmptyValue
      onSubmit={(title) => title === note.title || renameNote(runtime, note.id, title)}
      onClose={onClose}
    />
  )
}
