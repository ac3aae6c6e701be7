import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { FlatList, StyleSheet } from 'react-native'
import { Icon } from '@/components/Icon'
import { ListRow } from '@/components/ListRow'
import { Typography } from '@/components/Typography'
import about from '@/generated/about.json'
import type { ScreenProps } from '@/navigation/types'
import { spacing } from '@/theme/tokens'
import { SettingsLayout, settingsStyles } from './settings/SettingsLayout'

export function LicensesScreen({ navigation }: ScreenProps<'Licenses'>): ReactElement {
  const { t } = useTranslation()
  const [expandedName, setExpandedName] = useState<string | null>(null)
  return (
    <SettingsLayout title={t('settings.licenses')} onBack={navigation.goBack}>
      <FlatList
        data={about.licenses}
        extraData={expandedName}
        keyExtractor={({ name }) => name}
        initialNumToRender={24}
        contentContainerStyle={settingsStyles.column}
        renderItem={({ item: { name, license, text } }) => {
          const isExpanded = name === expandedName
          if (!text) return <ListRow title={name} caption={license} />
          return (
            <>
              <ListRow
                title={name}
                caption={license}
                aria-expanded={isExpanded}
                trailing={
                  <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="textSecondary" />
                }
                onPress={() => setExpandedName(isExpanded ? null : name)}
              />
              {isExpanded && (
                <Typography variant="caption" color="textSecondary" style={styles.text}>
                  {text}
                </Typography>
              )}
            </>
          )
        }}
      />
    </SettingsLayout>
  )
}

const styles = StyleSheet.create({ text: { padding: spacing.md } })
