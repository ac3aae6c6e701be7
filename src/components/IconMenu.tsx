import type { ReactElement } from 'react'
import type { ColorToken } from '@/theme/palettes'
import type { IconName } from './Icon'
import { IconButton } from './IconButton'
import { PopoverMenu, type PopoverMenuProps } from './PopoverMenu'

interface IconMenuProps extends Omit<PopoverMenuProps, 'renderAnchor'> {
  icon: IconName
  color?: ColorToken
}

/** An `IconButton` that opens a `PopoverMenu`. `label` names both. */
export function IconMenu({ icon, color, ...menuProps }: IconMenuProps): ReactElement {
  return (
    <PopoverMenu
      {...menuProps}
      renderAnchor={(openMenu) => (
        <IconButton icon={icon} color={color} label={menuProps.label} onPress={openMenu} />
      )}
    />
  )
}
