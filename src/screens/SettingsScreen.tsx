import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView } from 'react-native'
import { useStore } from 'zustand'
import { Icon } from '@/components/Icon'
import { ListRow } from '@/components/ListRow'
import { SwitchRow } from '@/components/SwitchRow'
import { Typography } from '@/components/Typography'
import { AppLockSwitch } from '@/features/lock/components/AppLockSwitch'
import { getSettings } from '@/features/settings/stores/settings'
import { isFingerDrawingEnabled } from '@/features/settings/utils/settingsSchema'
import about from '@/generated/about.json'
import type { ScreenProps } from '@/navigation/types'
import { useRuntime } from '@/runtime/useRuntime'
import { BackupRows } from './settings/BackupRows'
import { LanguageRow } from './settings/LanguageRow'
import { SettingsLayout, settingsStyles } from './settings/SettingsLayout'
import { SettingsSection } from './settings/SettingsSection'
import { StorageUsageRows } from './settings/StorageUsageRows'

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactElement {
  const { t } = useTranslation()
  const { store, updateSettings } = getSettings(useRuntime())
  const settings = useStore(store)
  return (
    <SettingsLayout title={t('settings.title')} onBack={navigation.goBack}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[settingsStyles.column, settingsStyles.sections]}
      >
        <SettingsSection title={t('settings.sections.security')}>
          <AppLockSwitch />
        </SettingsSection>
        <SettingsSection title={t('settings.sections.recording')}>
          <SwitchRow
            icon="mic"
            label={t('settings.recordingBar')}
            caption={t('settings.recordingBarCaption')}
            value={settings.recordingBarDefaultVisible}
            onValueChange={(recordingBarDefaultVisible) =>
              updateSettings({ recordingBarDefaultVisible })
            }
          />
          <LanguageRow />
        </SettingsSection>
        <SettingsSection title={t('settings.sections.writing')}>
          <SwitchRow
            icon="pointer"
            label={t('settings.fingerDrawing')}
            caption={t('settings.fingerDrawingCaption')}
            value={isFingerDrawingEnabled(settings)}
            onValueChange={(fingerDrawingOverride) => updateSettings({ fingerDrawingOverride })}
          />
          <SwitchRow
            icon="arrow-left-right"
            label={t('settings.leftHanded')}
            caption={t('settings.leftHandedCaption')}
            value={settings.isLeftHanded}
            onValueChange={(isLeftHanded) => updateSettings({ isLeftHanded })}
          />
        </SettingsSection>
        <SettingsSection title={t('settings.sections.backup')}>
          <BackupRows />
        </SettingsSection>
        <SettingsSection title={t('settings.sections.storage')}>
          <StorageUsageRows />
        </SettingsSection>
        <SettingsSection title={t('settings.sections.about')}>
          <ListRow
            icon="wifi-off"
            title={t('settings.noNetwork')}
            caption={t('settings.noNetworkCaption')}
          />
          <ListRow
            icon="info"
            title={t('settings.version')}
            trailing={<Typography color="textSecondary">{about.appVersion}</Typography>}
          />
          <ListRow
            icon="scale"
            title={t('settings.licenses')}
            trailing={<Icon name="chevron-right" color="textSecondary" />}
            onPress={() => navigation.navigate('Licenses')}
          />
        </SettingsSection>
      </ScrollView>
    </SettingsLayout>
  )
}
