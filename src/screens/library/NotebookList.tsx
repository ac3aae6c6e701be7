import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { DraggableList } from '@/components/DraggableList'
import { ListRow } from '@/components/ListRow'
import type { Notebook } from '@/features/notebooks/api/listNotebooks'
import { reorderNotebooks } from '@/features/notebooks/api/reorderNotebooks'
import { useRuntime } from '@/runtime/useRuntime'
import { NotebookRow } from './NotebookRow'
import type { DialogRequest } from './types'

interface NotebookListProps {
  notebooks: Notebook[]
  selectedNotebookId: number | null
  onSelectNotebook: (notebookId: number) => void
  onRequestDialog: (request: DialogRequest) => void
}

export function NotebookList({
  notebooks,
  selectedNotebookId,
  onSelectNotebook,
  onRequestDialog,
}: NotebookListProps): ReactElement {
  const { t } = useTranslation()
  const runtime = useRuntime()

  function moveNotebook(fromIndex: number, toIndex: number): void {
    reorderNotebooks(runtime, notebooks, fromIndex, toIndex).catch(runtime.notices.reportSaveError)
  }

  return (
    <DraggableList
      data={notebooks}
      keyExtractor={(notebook) => String(notebook.id)}
      onReorder={({ from, to }) => moveNotebook(from, to)}
      renderItem={({ item: notebook, index }) => (
        <NotebookRow
          notebook={notebook}
          isSelected={notebook.id === selectedNotebookId}
          onSelect={() => onSelectNotebook(notebook.id)}
          onMoveUp={index > 0 ? () => moveNotebook(index, index - 1) : undefined}
          onMoveDown={
            index < notebooks.length - 1 ? () => moveNotebook(index, index + 1) : undefined
          }
          onRequestDialog={onRequestDialog}
        />
      )}
      ListFooterComponent={
        <ListRow
          icon="plus"
          title={t('library.newNotebook')}
          onPress={() => onRequestDialog({ type: 'createNotebook' })}
        />
      }
    />
  )
}
