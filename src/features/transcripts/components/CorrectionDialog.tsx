import { useMutation } from '@tanstack/react-query'
import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { Button } from '@/components/Button'
import { Dialog } from '@/components/Dialog'
import { TextField } from '@/components/TextField'
import { useNoteSession } from '@/features/notes/session/useNoteSession'
import { describeFailure } from '@/i18n/describeFailure'
import { formatDuration } from '@/utils/formatDuration'
import { correctSegment, MAX_SEGMENT_TEXT_LENGTH, restoreSegment } from '../api/correctSegment'
import type { TranscriptSegment, TranscriptWord } from '../types'
import { getWordRange, joinWordTexts } from '../utils/segmentText'

export interface CorrectionTarget {
  segment: TranscriptSegment
  /** Selected when the dialog opens, so that typing replaces it. */
  word: TranscriptWord
}

export function CorrectionDialog({
  segment,
  word,
  onClose,
}: CorrectionTarget & { onClose: () => void }): ReactElement {
  const { t } = useTranslation()
  const session = useNoteSession()
  const initialText = joinWordTexts(segment.words)
  const [text, setText] = useState(initialText)
  const [selection, setSelection] = useState(() =>
    getWordRange(segment.words, segment.words.indexOf(word))
  )
  const { mutate, error, isPending } = useMutation({
    mutationFn: (action: 'correct' | 'restore') =>
      action === 'correct'
        ? correctSegment(session, segment, text)
        : restoreSegment(session, segment),
    onSuccess: onClose,
  })
  const isEdited = text !== initialText
  const isTooLong = text.length > MAX_SEGMENT_TEXT_LENGTH
  const canSave = !isPending && !isTooLong

  function saveCorrection(): void {
    if (canSave) mutate('correct')
  }

  function getErrorText(): string | undefined {
    if (isTooLong) return t('transcript.correction.tooLong', { limit: MAX_SEGMENT_TEXT_LENGTH })
    if (!error) return undefined
    return describeFailure(error, t)
  }

  return (
    <Dialog
      title={t('transcript.correction.start')}
      message={t('transcript.correction.message')}
      maxWidth={520}
      ignoresBackdropPress={isEdited}
      onClose={onClose}
      actions={
        <>
          {segment.words.some(({ recognizedText }) => recognizedText !== null) && (
            <Button
              variant="plain"
              label={t('transcript.correction.restore')}
              isDisabled={isPending}
              style={styles.restoreButton}
              onPress={() => mutate('restore')}
            />
          )}
          <Button variant="secondary" label={t('common.cancel')} onPress={onClose} />
          <Button label={t('common.save')} isDisabled={!canSave} onPress={saveCorrection} />
        </>
      }
    >
      <TextField
        autoFocus
        multiline
        label={t('transcript.correction.label', { time: formatDuration(segment.startMs) })}
        enterKeyHint="done"
        submitBehavior="submit"
        value={text}
        // A controlled selection would interrupt an input method's composition.
        selection={isEdited ? undefined : selection}
        errorMessage={getErrorText()}
        style={styles.input}
        onChangeText={setText}
        onSelectionChange={(event) => setSelection(event.nativeEvent.selection)}
        onSubmitEditing={saveCorrection}
      />
    </Dialog>
  )
}

const styles = StyleSheet.create({
  input: { minHeight: 112, lineHeight: 24, textAlignVertical: 'top' },
  restoreButton: { marginRight: 'auto' },
})
