import { memo, use, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useReorderableDrag } from 'react-native-reorderable-list'
import { DRAG_DELAY_MS } from '@/components/DraggableList'
import { IconMenu } from '@/components/IconMenu'
import { PressGuardContext } from '@/components/PressGuardContext'
import { Touchable } from '@/components/Touchable'
import { Typography } from '@/components/Typography'
import { PageThumbnail } from '@/features/canvas/components/PageThumbnail'
import { useNoteSession } from '@/features/notes/session/useNoteSession'
import { usePageList } from '@/features/pages/hooks/usePageList'
import { getPageList } from '@/features/pages/stores/pageList'
import { createThemedStyles } from '@/theme/createThemedStyles'
import { MIN_TOUCH_TARGET, radii, spacing } from '@/theme/tokens'
import type { Page } from '@/types/entities'
import { CAPTION_HEIGHT, getRowHeight, getThumbnailSize, THUMBNAIL_INSET } from './getPageRowLayout'
import { PageMenuItems } from './PageMenuItems'

interface PageRowProps {
  page: Page
  index: number
  panelWidth: number
  onSelected?: () => void
}

export const PageRow = memo(function PageRow({
  page,
  index,
  panelWidth,
  onSelected,
}: PageRowProps): ReactElement {
  const { t } = useTranslation()
  const styles = useStyles()
  const { showPage } = getPageList(useNoteSession())
  const isCurrent = usePageList((state) => state.currentPageId === page.id)
  const isPressAllowed = use(PressGuardContext)
  const startDrag = useReorderableDrag()
  const { width } = getThumbnailSize(page, panelWidth)
  const menuLabel = t('editor.pages.actions', { number: index + 1 })

  return (
    <View style={[styles.row, { height: getRowHeight(page, panelWidth) }]}>
      <Touchable
        testID="page-thumbnail"
        aria-label={t('common.pageNumber', { number: index + 1 })}
        isSelected={isCurrent}
        delayLongPress={DRAG_DELAY_MS}
        style={[styles.button, isCurrent && styles.currentButton]}
        onPress={() => {
          showPage({ pageId: page.id })
          onSelected?.()
        }}
        onLongPress={(event) => {
          if (isPressAllowed(event, DRAG_DELAY_MS)) startDrag()
        }}
      >
        <View style={styles.thumbnail}>
          <PageThumbnail page={page} width={width} />
        </View>
      </Touchable>
      <View style={styles.caption}>
        <Typography
          variant="captionStrong"
          color={isCurrent ? 'actionText' : 'textSecondary'}
          isTabular
        >
          {index + 1}
        </Typography>
        <IconMenu icon="ellipsis" color="textSecondary" label={menuLabel} width={280}>
          <PageMenuItems page={page} index={index} />
        </IconMenu>
      </View>
    </View>
  )
})

const useStyles = createThemedStyles(({ colors }) => ({
  row: { alignItems: 'center' },
  button: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: MIN_TOUCH_TARGET,
    padding: THUMBNAIL_INSET - 2,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: radii.row,
  },
  currentButton: { borderColor: colors.action },
  thumbnail: {
    overflow: 'hidden',
    borderRadius: radii.row - THUMBNAIL_INSET,
    boxShadow: `0 0 0 1px ${colors.border}`,
    pointerEvents: 'none',
  },
  caption: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    height: CAPTION_HEIGHT,
    // Nearer to its own thumbnail than to the next one.
    top: -spacing.sm,
    pointerEvents: 'box-none',
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
  },
}))
