import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { Touchable } from '@/components/Touchable'
import { Typography } from '@/components/Typography'
import { RenameNoteDialog } from '@/features/notes/components/RenameNoteDialog'
import { useSessionNote } from '@/features/notes/session/useSessionNote'
import { getNoteDisplayTitle } from '@/features/notes/utils/getNoteDisplayTitle'
import { MIN_TOUCH_TARGET, radii, spacing } from '@/theme/tokens'

export function NoteTitle({ numberOfLines = 1 }: { numberOfLines?: number }): ReactElement {
  const { t } = useTranslation()
  const note = useSessionNote()
  const [isRenaming, setIsRenaming] = useState(false)
  return (
    <>
      <Touchable
        testID="note-title"
        accessibilityHint={t('library.renameNote')}
        style={styles.button}
        onPress={() => setIsRenaming(true)}
      >
        <Typography
          variant="bodyStrong"
          color={note.title ? 'text' : 'textSecondary'}
          numberOfLines={numberOfLines}
        >
          {getNoteDisplayTitle(note, t)}
        </Typography>
      </Touchable>
      {isRenaming && <RenameNoteDialog note={note} onClose={() => setIsRenaming(false)} />}
    </>
  )
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    justifyContent: 'center',
    minHeight: MIN_TOUCH_TARGET,
    padding: spacing.sm,
    borderRadius: radii.control,
  },
})
