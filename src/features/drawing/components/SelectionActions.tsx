import { useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated'
import { useStore } from 'zustand'
import { Divider } from '@/components/Divider'
import { FloatingCard } from '@/components/FloatingCard'
import { IconButton } from '@/components/IconButton'
import { useNoteSession } from '@/features/notes/session/useNoteSession'
import { usePageList } from '@/features/pages/hooks/usePageList'
import { getBoxBounds } from '@/ink/geometry/orientedBox'
import { getPageLayout, type PageFrame } from '@/ink/layout/pageLayout'
import type { ViewportLimits, ViewportTransform } from '@/ink/layout/viewportGeometry'
import { canRotateSelection, type Selection } from '@/ink/tools/selection'
import { spacing } from '@/theme/tokens'
import { getSelectionActions } from '../stores/selectionActions'
import { getToolController } from '../stores/toolController'
import { getActionBarPosition } from '../utils/getActionBarPosition'
import { ArrangeMenu } from './ArrangeMenu'
import { RecolorMenu } from './RecolorMenu'

/** In screen points. */
const CORNER_HANDLE_CLEARANCE = 28
const ROTATION_HANDLE_CLEARANCE = 50

interface SelectionActionsProps {
  sharedViewport: Pick<SharedValue<{ transform: ViewportTransform; limits: ViewportLimits }>, 'get'>
}

/** A bar that follows the selection. It must be a child of the canvas. */
export function SelectionActions({ sharedViewport }: SelectionActionsProps): ReactElement | null {
  const session = useNoteSession()
  const pages = usePageList((state) => state.pages)
  const selection = useStore(getToolController(session).overlay, (overlay) =>
    overlay.selectionTransform ? null : overlay.selection
  )
  const frame = selection && getPageLayout(pages).framesByPageId.get(selection.pageId)
  if (!frame) return null
  return <ActionBar sharedViewport={sharedViewport} selection={selection} frame={frame} />
}

interface ActionBarProps extends SelectionActionsProps {
  selection: Selection
  frame: PageFrame
}

function ActionBar({ sharedViewport, selection, frame }: ActionBarProps): ReactElement {
  const { t } = useTranslation()
  const actions = getSelectionActions(useNoteSession())
  const [barSize, setBarSize] = useState({ width: 0, height: 0 })
  const { box } = selection
  const canRotate = canRotateSelection(selection)
  const layout = {
    selectionBounds: getBoxBounds({ ...box, x: box.x + frame.x, y: box.y + frame.y }),
    clearance: canRotate ? ROTATION_HANDLE_CLEARANCE : CORNER_HANDLE_CLEARANCE,
    barSize,
  }
  const positionStyle = useAnimatedStyle(() => {
    const { transform, limits } = sharedViewport.get()
    const { x, y } = getActionBarPosition(layout, transform, limits.contentArea)
    return {
      opacity: layout.barSize.width > 0 ? 1 : 0,
      transform: [{ translateX: x }, { translateY: y }],
    }
  })

  return (
    <Animated.View style={[styles.anchor, positionStyle]}>
      <FloatingCard
        role="toolbar"
        aria-label={t('drawing.selection.title')}
        style={styles.bar}
        onLayout={({
          nativeEvent: {
            layout: { width, height },
          },
        }) => setBarSize({ width, height })}
      >
        {canRotate ? (
          <IconButton
            icon="rotate-cw"
            label={t('drawing.selection.rotate')}
            onPress={() => actions.rotateSelection(Math.PI / 2)}
          />
        ) : (
          <RecolorMenu strokes={selection.strokes} />
        )}
        <ArrangeMenu pageId={selection.pageId} />
        <IconButton
          icon="copy"
          label={t('drawing.selection.duplicate')}
          onPress={actions.duplicateSelection}
        />
        <Divider isVertical />
        <IconButton
          icon="trash-2"
          color="dangerText"
          label={t('common.delete')}
          onPress={actions.deleteSelection}
        />
      </FloatingCard>
    </Animated.View>
  )
}

const styles = StyleSheet.create({
  anchor: { position: 'absolute', top: 0, left: 0 },
  bar: { flexDirection: 'row', padding: spacing.xs },
})
