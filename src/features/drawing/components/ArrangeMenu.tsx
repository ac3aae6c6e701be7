import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Divider } from '@/components/Divider'
import { IconButton } from '@/components/IconButton'
import { IconMenu } from '@/components/IconMenu'
import { MenuItem } from '@/components/MenuItem'
import { useNoteSession } from '@/features/notes/session/useNoteSession'
import { usePageList } from '@/features/pages/hooks/usePageList'
import { getSelectionActions } from '../stores/selectionActions'

const MENU_WIDTH = 300
const MOVE_STEP = 10
const SCALE_STEP = 1.15

const MOVE_DIRECTIONS = [
  { name: 'left', x: -1, y: 0 },
  { name: 'up', x: 0, y: -1 },
  { name: 'down', x: 0, y: 1 },
  { name: 'right', x: 1, y: 0 },
] as const

/** Moves and resizes the selection, which is on `pageId`, without dragging. */
export function ArrangeMenu({ pageId }: { pageId: number }): ReactElement {
  const { t } = useTranslation()
  const session = useNoteSession()
  const actions = getSelectionActions(session)
  const pages = usePageList((state) => state.pages)
  const label = t('drawing.selection.arrange')
  return (
    <IconMenu icon="move" label={label} width={MENU_WIDTH}>
      <View style={styles.steps}>
        {MOVE_DIRECTIONS.map(({ name, x, y }) => (
          <IconButton
            key={name}
            icon={`arrow-${name}`}
            label={t(`drawing.selection.move.${name}`)}
            onPress={() => actions.moveSelection(x * MOVE_STEP, y * MOVE_STEP)}
          />
        ))}
        <Divider isVertical />
        <IconButton
          icon="minimize-2"
          label={t('drawing.selection.shrink')}
          onPress={() => actions.scaleSelection(1 / SCALE_STEP)}
        />
        <IconButton
          icon="maximize-2"
          label={t('drawing.selection.enlarge')}
          onPress={() => actions.scaleSelection(SCALE_STEP)}
        />
      </View>
      <Divider />
      <MenuItem
        icon="file-up"
        label={t('drawing.selection.move.previousPage')}
        isDisabled={pages[0].id === pageId}
        onPress={() => actions.moveSelectionToPage(-1)}
      />
      <MenuItem
        icon="file-down"
        label={t('drawing.selection.move.nextPage')}
        isDisabled={pages.at(-1)?.id === pageId}
        onPress={() => actions.moveSelectionToPage(1)}
      />
    </IconMenu>
  )
}

const styles = StyleSheet.create({
  steps: { flexDirection: 'row', justifyContent: 'space-between' },
})
