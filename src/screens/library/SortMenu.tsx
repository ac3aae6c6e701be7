import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { IconButton } from '@/components/IconButton'
import { MenuItem } from '@/components/MenuItem'
import { PopoverMenu } from '@/components/PopoverMenu'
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
    <PopoverMenu
      label={t('library.sort')}
      width={264}
      renderAnchor={(openMenu) => (
        <IconButton icon="arrow-up-down" label={t('library.sort')} onPress={openMenu} />
      )}
    >
      {SORT_OPTIONS.map(({ sort, icon }) => (
        <MenuItem
          key={sort}
          icon={icon}
          label={t(`library.sortOrders.${sort}`)}
          isSelected={sort === selectedSort}
          onPress={() => settings.updateSettings({ librarySort: sort })}
        />
      ))}
    </PopoverMenu>
  )
}
