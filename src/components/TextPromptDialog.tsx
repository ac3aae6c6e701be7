import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { describeFailure } from '@/i18n/describeFailure'
import { normalizeSingleLine } from '@/utils/normalizeSingleLine'
import { Button } from './Button'
import { Dialog } from './Dialog'
import { TextField } from './TextField'

interface TextPromptDialogProps {
  title: string
  /** The field's label. */
  label: string
  placeholder?: string
  initialValue?: string
  maxLength?: number
  /** Defaults to "Save". */
  confirmLabel?: string
  allowsEmptyValue?: boolean
  /** Receives the trimmed text. If it rejects, the dialog keeps the text and shows the failure. */
  onSubmit: (value: string) => unknown
  /** Called after a successful `onSubmit`, and on cancellation. */
  onClose: () => void
}

/** Open while it is mounted. */
export function TextPromptDialog({
  title,
  initialValue = '',
  confirmLabel,
  allowsEmptyValue = false,
  onSubmit,
  onClose,
  ...fieldProps
}: TextPromptDialogProps): ReactElement {
  const { t } = useTranslation()
  const [value, setValue] = useState(initialValue)
  const [errorMessage, setErrorMessage] = useState<string>()
  const [isSubmitting, setIsSubmitting] = useState(false)
  const canSubmit = !isSubmitting && (allowsEmptyValue || normalizeSingleLine(value) !== '')

  async function submitValue(): Promise<void> {
    if (!canSubmit) return
    setIsSubmitting(true)
    try {
      await onSubmit(value.trim())
      onClose()
    } catch (error) {
      setErrorMessage(describeFailure(error, t))
    } finally {
      setIsSubmitting(false)
    }
  }

  return (
    <Dialog
      title={title}
      ignoresBackdropPress={value !== initialValue}
      onClose={onClose}
      actions={
        <>
          <Button variant="secondary" label={t('common.cancel')} onPress={() => onClose()} />
          <Button
            label={confirmLabel ?? t('common.save')}
            isDisabled={!canSubmit}
            onPress={submitValue}
          />
        </>
      }
    >
      <TextField
        {...fieldProps}
        autoFocus
        // The field mounts again after an unlock, when the next key must not replace the typed text.
        selectTextOnFocus={value === initialValue}
        enterKeyHint="done"
        value={value}
        errorMessage={errorMessage}
        onChangeText={setValue}
        onSubmitEditing={submitValue}
      />
    </Dialog>
  )
}
