import type { ReactElement, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { IconButton } from '@/components/IconButton'
import { PopoverMenu } from '@/components/PopoverMenu'

/** The menu of the note or notebook named `title`. */
export function OptionsMenu({
  title,
  children,
}: {
  title: string
  children: ReactNode
}): ReactElement {
  const { t } = useTranslation()
  const label = t('library.options', { title })
  return (
    <PopoverMenu
      label={label}
      renderAnchor={(openMenu) => (
        <IconButton icon="ellipsis" color="textSecondary" label={label} onPress={openMenu} />
      )}
    >
      {children}
    </PopoverMenu>
  )
}
