import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { IconMenu } from '@/components/IconMenu'
import { MenuItem } from '@/components/MenuItem'
import { useSetting } from '@/features/settings/hooks/useSetting'
import { getSettings } from '@/features/settings/stores/settings'
import { useRuntime } from '@/runtime/useRuntime'

const SORT_OPTIONS = [
  { sort: 'modified', icon: 'clock' },
  { sort: 'title', icon: 'arrow-down-a-z' },
] as const

export function SortMenu(): ReactElement {
  const { t } = useTranslation()
  const settings = getSettings(useRuntime())
  const selectedSort = useSetting(({ librarySort }) => librarySort)
  return (
    <IconMenu icon="arrow-up-down" label={t('library.sort')} width={264}>
      {SORT_OPTIONS.map(({ sort, icon }) => (
        <MenuItem
          key={sort}
          icon={icon}
          label={t(`library.sortOrders.${sort}`)}
          isSelected={sort === selectedSort}
          onPress={() => settings.updateSettings({ librarySort: sort })}
        />
      ))}
    </IconMenu>
  )
}
