import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Button } from '@/components/Button'
import { Dialog } from '@/components/Dialog'
import { Divider } from '@/components/Divider'
import { MenuItem } from '@/components/MenuItem'
import { useNotebooks } from '@/features/notebooks/api/listNotebooks'
import { CreateNotebookDialog } from '@/features/notebooks/components/CreateNotebookDialog'
import { useRuntime } from '@/runtime/useRuntime'
import { spacing } from '@/theme/tokens'
import type { Note } from '@/types/entities'
import { moveNote } from '../api/moveNote'
import { getNoteDisplayTitle } from '../utils/getNoteDisplayTitle'

interface MoveNoteDialogProps {
  note: Pick<Note, 'id' | 'notebookId' | 'title'>
  onClose: () => void
}

export function MoveNoteDialog({ note, onClose }: MoveNoteDialogProps): ReactElement {
  const { t } = useTranslation()
  const runtime = useRuntime()
  const { data: notebooks } = useNotebooks()
  const [isCreatingNotebook, setIsCreatingNotebook] = useState(false)

  function moveToNotebook(notebookId: number): void {
    onClose()
    moveNote(runtime, note.id, notebookId).catch(runtime.notices.reportSaveError)
  }

  if (isCreatingNotebook) {
    return (
      <CreateNotebookDialog
        onCreated={moveToNotebook}
        onClose={() => setIsCreatingNotebook(false)}
      />
    )
  }
  return (
    <Dialog
      title={t('library.moveNote')}
      message={getNoteDisplayTitle(note, t)}
      actions={<Button variant="secondary" label={t('common.cancel')} onPress={onClose} />}
      onClose={onClose}
    >
      <View style={styles.list}>
        {notebooks?.map(({ id, title }) => (
          <MenuItem
            key={id}
            icon="notebook"
            label={title}
            isSelected={id === note.notebookId}
            onPress={() => moveToNotebook(id)}
          />
        ))}
        <Divider />
        <MenuItem
          icon="plus"
          label={t('library.newNotebook')}
          onPress={() => setIsCreatingNotebook(true)}
        />
      </View>
    </Dialog>
  )
}

const styles = StyleSheet.create({ list: { marginHorizontal: -spacing.md } })
