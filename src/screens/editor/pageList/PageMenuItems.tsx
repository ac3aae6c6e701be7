import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { Divider } from '@/components/Divider'
import { MenuItem } from '@/components/MenuItem'
import { useNoteSession } from '@/features/notes/session/useNoteSession'
import { addPage, movePage } from '@/features/pages/commands/editPageList'
import { usePageList } from '@/features/pages/hooks/usePageList'
import type { Page } from '@/types/entities'
import { deleteLoadedPage } from '@/workflows/deleteLoadedPage'

export function PageMenuItems({ page, index }: { page: Page; index: number }): ReactElement {
  const { t } = useTranslation()
  const session = useNoteSession()
  const lastIndex = usePageList((state) => state.pages.length - 1)
  const moves = [
    { name: 'moveToStart', icon: 'arrow-up-to-line', toIndex: 0, isAvailable: index > 1 },
    { name: 'moveUp', icon: 'arrow-up', toIndex: index - 1, isAvailable: index > 0 },
    { name: 'moveDown', icon: 'arrow-down', toIndex: index + 1, isAvailable: index < lastIndex },
    {
      name: 'moveToEnd',
      icon: 'arrow-down-to-line',
      toIndex: lastIndex,
      isAvailable: index < lastIndex - 1,
    },
  ] as const

  return (
    <>
      <MenuItem
        icon="grid-3x3"
        label={t('editor.pages.addGrid')}
        onPress={() => addPage(session, 'grid', page.id)}
      />
      <MenuItem
        icon="square"
        label={t('editor.pages.addBlank')}
        onPress={() => addPage(session, 'blank', page.id)}
      />
      {lastIndex > 0 && <Divider />}
      {moves
        .filter((move) => move.isAvailable)
        .map(({ name, icon, toIndex }) => (
          <MenuItem
            key={name}
            icon={icon}
            label={t(`editor.pages.${name}`)}
            onPress={() => movePage(session, index, toIndex)}
          />
        ))}
      <Divider />
      <MenuItem
        isDestructive
        icon="trash-2"
        label={t('editor.pages.delete')}
        onPress={() =>
          deleteLoadedPage(session, page.id).catch(session.runtime.notices.reportError)
        }
      />
    </>
  )
}
