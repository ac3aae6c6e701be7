import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Icon } from '@/components/Icon'
import { ListRow } from '@/components/ListRow'
import { LanguageDialog } from '@/features/settings/components/LanguageDialog'
import { useLanguageAvailability } from '@/features/settings/hooks/useLanguageAvailability'
import { useSetting } from '@/features/settings/hooks/useSetting'
import { getSettings } from '@/features/settings/stores/settings'
import { getLanguageName } from '@/features/settings/utils/transcriptionLanguages'
import { useRuntime } from '@/runtime/useRuntime'

export function LanguageRow(): ReactElement {
  const { t } = useTranslation()
  const { updateSettings } = getSettings(useRuntime())
  const languageTag = useSetting((settings) => settings.transcriptionLanguage)
  const availability = useLanguageAvailability(languageTag)
  const [isDialogOpen, setIsDialogOpen] = useState(false)
  return (
    <>
      <ListRow
        icon="languages"
        title={t('settings.language.title')}
        caption={`${getLanguageName(languageTag)} · ${availability}`}
        trailing={<Icon name="chevron-right" color="textSecondary" />}
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && (
        <LanguageDialog
          selectedTag={languageTag}
          onSelect={(transcriptionLanguage) => updateSettings({ transcriptionLanguage })}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </>
  )
}
