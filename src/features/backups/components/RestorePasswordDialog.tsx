import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '@/components/Button'
import { Dialog } from '@/components/Dialog'
import { PasswordField } from './PasswordField'

export interface RestorePasswordDialogProps {
  /** The previous password was wrong. */
  wasRejected: boolean
  /** Receives null if the user cancels. */
  onAnswer: (password: string | null) => void
}

export function RestorePasswordDialog({
  wasRejected,
  onAnswer,
}: RestorePasswordDialogProps): ReactElement {
  const { t } = useTranslation()
  const [password, setPassword] = useState('')
  const isEmpty = password === ''
  return (
    <Dialog
      title={t('backup.passwordTitle')}
      ignoresBackdropPress
      onClose={() => onAnswer(null)}
      actions={
        <>
          <Button variant="secondary" label={t('common.cancel')} onPress={() => onAnswer(null)} />
          <Button
            label={t('backup.restore')}
            isDisabled={isEmpty}
            onPress={() => onAnswer(password)}
          />
        </>
      }
    >
      <PasswordField
        autoFocus
        label={t('backup.password')}
        value={password}
        errorMessage={wasRejected && isEmpty ? t('backup.wrongPassword') : undefined}
        onChangeText={setPassword}
        onSubmitEditing={() => !isEmpty && onAnswer(password)}
      />
    </Dialog>
  )
}
