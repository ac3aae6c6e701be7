import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View, type AccessibilityActionEvent } from 'react-native'
import { GestureDetector, PointerType, usePanGesture } from 'react-native-gesture-handler'
import { useSharedValue, type SharedValue } from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'
import { getPalmGuard } from '@/features/canvas/stores/palmGuard'
import { useRuntime } from '@/runtime/useRuntime'
import { createThemedStyles } from '@/theme/createThemedStyles'
import { MIN_TOUCH_TARGET, radii, spacing } from '@/theme/tokens'
import { clampNumber } from '@/utils/clampNumber'
import { PANEL_WIDTH_RANGES } from './getPanelLayout'
import type { Panel } from './usePanels'

/** How far the handle reaches into its panel. */
const PANEL_OVERLAP = 6
const GRIP_WIDTH = 4
const ACCESSIBILITY_STEP = 40
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }]

interface ResizeHandleProps {
  panel: Panel
  sharedWidth: SharedValue<number>
}

/** The whole edge can be dragged. Only the grip is a full touch target, so the page beside it stays writable. */
export function ResizeHandle({ panel, sharedWidth }: ResizeHandleProps): ReactElement {
  const { t } = useTranslation()
  const styles = useStyles()
  const { sharedIsRejecting } = getPalmGuard(useRuntime())
  const { name, side, width, maxWidth, setWidth } = panel
  const minWidth = PANEL_WIDTH_RANGES[name].min
  const direction = side === 'left' ? 1 : -1
  const startX = useSharedValue(0)

  const panGesture = usePanGesture({
    minDistance: spacing.xs,
    onBegin: ({ absoluteX }) => {
      'worklet'
      // translationX starts at activation, which would leave the edge behind the pointer.
      startX.set(absoluteX)
    },
    onUpdate: ({ absoluteX, pointerType }) => {
      'worklet'
      const isPalm = pointerType === PointerType.TOUCH && sharedIsRejecting.get()
      const draggedWidth = Math.round(width + direction * (absoluteX - startX.get()))
      sharedWidth.set(isPalm ? width : clampNumber(draggedWidth, minWidth, maxWidth))
    },
    onDeactivate: ({ canceled }) => {
      'worklet'
      if (canceled) sharedWidth.set(width)
      else if (sharedWidth.get() !== width) scheduleOnRN(setWidth, sharedWidth.get())
    },
  })

  function stepWidth({ nativeEvent }: AccessibilityActionEvent): void {
    const step = nativeEvent.actionName === 'increment' ? ACCESSIBILITY_STEP : -ACCESSIBILITY_STEP
    setWidth(clampNumber(width + step, minWidth, maxWidth))
  }

  return (
    <GestureDetector gesture={panGesture}>
      <View collapsable={false} style={[styles.handle, styles[side]]}>
        <View collapsable={false} style={[styles.edge, { [side]: 0 }]} />
        <View
          accessible
          role="slider"
          aria-label={t(`editor.panels.${name}.width`)}
          aria-valuemin={minWidth}
          aria-valuemax={maxWidth}
          aria-valuenow={width}
          accessibilityActions={ACCESSIBILITY_ACTIONS}
          style={[
            styles.gripTarget,
            panel.mode === 'overlay' && styles.overlayGripTarget,
            { alignItems: side === 'left' ? 'flex-start' : 'flex-end' },
          ]}
          onAccessibilityAction={stepWidth}
        >
          <View style={styles.grip} />
        </View>
      </View>
    </GestureDetector>
  )
}

const useStyles = createThemedStyles(({ colors }) => ({
  handle: { justifyContent: 'center', width: MIN_TOUCH_TARGET, pointerEvents: 'box-none' },
  left: { marginLeft: -PANEL_OVERLAP },
  right: { marginRight: -PANEL_OVERLAP },
  edge: { position: 'absolute', top: 0, bottom: 0, width: PANEL_OVERLAP + spacing.md },
  gripTarget: { paddingVertical: spacing.sm, paddingHorizontal: PANEL_OVERLAP + spacing.xs },
  overlayGripTarget: { paddingHorizontal: PANEL_OVERLAP - GRIP_WIDTH / 2 },
  grip: {
    width: GRIP_WIDTH,
    height: 36,
    borderRadius: radii.pill,
    backgroundColor: colors.borderStrong,
  },
}))
