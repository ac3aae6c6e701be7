import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Button } from '@/components/Button'
import { Dialog } from '@/components/Dialog'
import { MenuItem } from '@/components/MenuItem'
import { spacing } from '@/theme/tokens'
import { useLanguageAvailability } from '../hooks/useLanguageAvailability'
import {
  TRANSCRIPTION_LANGUAGES,
  type TranscriptionLanguage,
} from '../utils/transcriptionLanguages'

interface LanguageDialogProps {
  selectedTag: string
  onSelect: (tag: string) => void
  onClose: () => void
}

function LanguageOption({
  language,
  selectedTag,
  onSelect,
  onClose,
}: LanguageDialogProps & { language: TranscriptionLanguage }): ReactElement {
  return (
    <MenuItem
      label={language.name}
      caption={useLanguageAvailability(language.tag)}
      isSelected={language.tag === selectedTag}
      onPress={() => {
        onClose()
        onSelect(language.tag)
      }}
    />
  )
}

/** Open while it is mounted. */
export function LanguageDialog(props: LanguageDialogProps): ReactElement {
  const { t } = useTranslation()
  return (
    <Dialog
      title={t('settings.language.title')}
      message={t('settings.language.hint')}
      onClose={props.onClose}
      actions={<Button variant="secondary" label={t('common.cancel')} onPress={props.onClose} />}
    >
      <View style={styles.list}>
        {TRANSCRIPTION_LANGUAGES.map((language) => (
          <LanguageOption key={language.tag} language={language} {...props} />
        ))}
      </View>
    </Dialog>
  )
}

const styles = StyleSheet.create({ list: { marginHorizontal: -spacing.md } })
