import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { useReorderableDrag } from 'react-native-reorderable-list'
import { Divider } from '@/components/Divider'
import { MenuItem } from '@/components/MenuItem'
import type { Notebook } from '@/features/notebooks/api/listNotebooks'
import { OptionsMenu } from './OptionsMenu'
import { SidebarRow } from './SidebarRow'
import type { DialogRequest } from './types'

interface NotebookRowProps {
  notebook: Notebook
  isSelected: boolean
  onSelect: () => void
  onMoveUp?: () => void
  onMoveDown?: () => void
  onRequestDialog: (request: DialogRequest) => void
}

/** A long press drags the row. Its menu has the same moves for those who cannot drag. */
export function NotebookRow({
  notebook,
  isSelected,
  onSelect,
  onMoveUp,
  onMoveDown,
  onRequestDialog,
}: NotebookRowProps): ReactElement {
  const { t } = useTranslation()
  const startDrag = useReorderableDrag()
  return (
    <SidebarRow
      icon="notebook"
      title={notebook.title}
      noteCount={notebook.noteCount}
      isSelected={isSelected}
      onPress={onSelect}
      onLongPress={startDrag}
      menu={
        <OptionsMenu title={notebook.title}>
          <MenuItem
            icon="pencil"
            label={t('common.rename')}
            onPress={() => onRequestDialog({ type: 'renameNotebook', notebook })}
          />
          {onMoveUp && <MenuItem icon="arrow-up" label={t('library.moveUp')} onPress={onMoveUp} />}
          {onMoveDown && (
            <MenuItem icon="arrow-down" label={t('library.moveDown')} onPress={onMoveDown} />
          )}
          <Divider />
          <MenuItem
            icon="trash-2"
            label={t('common.delete')}
            isDestructive
            onPress={() => onRequestDialog({ type: 'deleteNotebook', notebook })}
          />
        </OptionsMenu>
      }
    />
  )
}
