import type { ReactElement, ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { IconMenu } from '@/components/IconMenu'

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
    <IconMenu icon="ellipsis" color="textSecondary" label={label}>
      {children}
    </IconMenu>
  )
}
