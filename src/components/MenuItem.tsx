import { use, type ReactElement } from 'react'
import { Icon, type IconName } from './Icon'
import { ListRow } from './ListRow'
import { waitForModalDismissal } from './modal/createModalStack'
import { CloseMenuContext } from './PopoverMenu'

interface MenuItemProps {
  label: string
  caption?: string
  icon?: IconName
  /** Set on every item of a choice; the selected one shows a check mark. */
  isSelected?: boolean
  isDestructive?: boolean
  isDisabled?: boolean
  testID?: string
  /** Inside a `PopoverMenu`, it is called once the menu has closed, so it can open a dialog or a picker. */
  onPress: () => void
}

export function MenuItem({ label, onPress, ...rowProps }: MenuItemProps): ReactElement {
  const closeMenu = use(CloseMenuContext)

  async function selectItem(): Promise<void> {
    if (closeMenu) {
      closeMenu()
      await waitForModalDismissal()
    }
    onPress()
  }

  return (
    <ListRow
      {...rowProps}
      title={label}
      trailing={rowProps.isSelected && <Icon name="check" size={18} color="actionText" />}
      onPress={selectItem}
    />
  )
}
