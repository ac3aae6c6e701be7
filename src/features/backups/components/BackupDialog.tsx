import { useRef, useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View, type TextInput } from 'react-native'
import { Button } from '@/components/Button'
import { Dialog } from '@/components/Dialog'
import { NoticeBox } from '@/components/NoticeBox'
import { SwitchRow } from '@/components/SwitchRow'
import { spacing } from '@/theme/tokens'
import { findPasswordProblem, MIN_PASSWORD_LENGTH } from '../utils/findPasswordProblem'
import { PasswordField } from './PasswordField'

interface BackupDialogProps {
  title: string
  /** Receives null if the user declined encryption. */
  onSubmit: (password: string | null) => void
  onClose: () => void
}

export function BackupDialog({ title, onSubmit, onClose }: BackupDialogProps): ReactElement {
  const { t } = useTranslation()
  const [isEncrypted, setIsEncrypted] = useState(true)
  const [password, setPassword] = useState('')
  const [confirmation, setConfirmation] = useState('')
  const [hasSubmitted, setHasSubmitted] = useState(false)
  const confirmationRef = useRef<TextInput>(null)
  const problem = findPasswordProblem(password, confirmation)
  const errorMessage =
    hasSubmitted && problem
      ? t(`backup.passwordProblems.${problem}`, { length: MIN_PASSWORD_LENGTH })
      : undefined

  function submitForm(): void {
    setHasSubmitted(true)
    if (!isEncrypted) onSubmit(null)
    else if (!problem) onSubmit(password)
  }

  return (
    <Dialog
      title={title}
      message={t('backup.description')}
      ignoresBackdropPress={password !== ''}
      onClose={onClose}
      actions={
        <>
          <Button variant="secondary" label={t('common.cancel')} onPress={onClose} />
          <Button label={t('backup.backUp')} onPress={submitForm} />
        </>
      }
    >
      <View style={styles.switch}>
        <SwitchRow
          label={t('backup.encrypt')}
          caption={t('backup.encryptCaption')}
          value={isEncrypted}
          onValueChange={setIsEncrypted}
        />
      </View>
      {isEncrypted ? (
        <>
          <PasswordField
            autoFocus
            label={t('backup.password')}
            value={password}
            errorMessage={problem === 'mismatch' ? undefined : errorMessage}
            enterKeyHint="next"
            submitBehavior="submit"
            onChangeText={setPassword}
            onSubmitEditing={() => confirmationRef.current?.focus()}
          />
          <PasswordField
            ref={confirmationRef}
            label={t('backup.confirmPassword')}
            value={confirmation}
            errorMessage={problem === 'mismatch' ? errorMessage : undefined}
            onChangeText={setConfirmation}
            onSubmitEditing={submitForm}
          />
        </>
      ) : (
        <NoticeBox tone="warning" message={t('backup.unencryptedWarning')} />
      )}
    </Dialog>
  )
}

const styles = StyleSheet.create({ switch: { marginHorizontal: -spacing.md } })
