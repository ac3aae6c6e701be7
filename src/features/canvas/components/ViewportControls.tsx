import { useEffect, useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { FloatingCard } from '@/components/FloatingCard'
import { IconButton } from '@/components/IconButton'
import { Touchable } from '@/components/Touchable'
import { Typography } from '@/components/Typography'
import { useNoteSession } from '@/features/notes/session/useNoteSession'
import { useSetting } from '@/features/settings/hooks/useSetting'
import type { Insets } from '@/ink/layout/viewportGeometry'
import { MIN_TOUCH_TARGET, radii, spacing } from '@/theme/tokens'
import { usePagePosition } from '../hooks/usePagePosition'
import { getViewport, type Viewport } from '../stores/viewport'

/** The zoom label lags a pinch by this long at most, which spares a React render in each frame. */
const ZOOM_LABEL_INTERVAL_MS = 150

const SCROLL_BUTTONS = [
  { labelKey: 'canvas.scrollUp', icon: 'chevron-up', direction: { x: 0, y: -1 } },
  { labelKey: 'canvas.scrollDown', icon: 'chevron-down', direction: { x: 0, y: 1 } },
  { labelKey: 'canvas.scrollLeft', icon: 'chevron-left', direction: { x: -1, y: 0 } },
  { labelKey: 'canvas.scrollRight', icon: 'chevron-right', direction: { x: 1, y: 0 } },
] as const

function useZoomPercent({ store }: Viewport): number {
  const [zoomPercent, setZoomPercent] = useState(store.getState().zoomPercent)
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined
    function scheduleUpdate(): void {
      timer ??= setTimeout(() => {
        timer = undefined
        setZoomPercent(store.getState().zoomPercent)
      }, ZOOM_LABEL_INTERVAL_MS)
    }
    scheduleUpdate()
    const unsubscribe = store.subscribe(scheduleUpdate)
    return () => {
      unsubscribe()
      clearTimeout(timer)
    }
  }, [store])
  return zoomPercent
}

/** Shows the page number and zoom, and expands to buttons for everything that gestures do. */
export function ViewportControls({ insets }: { insets: Insets }): ReactElement {
  const { t } = useTranslation()
  const viewport = getViewport(useNoteSession())
  const position = { ...usePagePosition(), zoomPercent: useZoomPercent(viewport) }
  const [isExpanded, setIsExpanded] = useState(false)
  // It stays on the side away from the writing hand.
  const side = useSetting((settings) => (settings.isLeftHanded ? 'right' : 'left'))
  const offsets = { [side]: insets[side] + spacing.xl, bottom: insets.bottom + spacing.md }

  return (
    <FloatingCard style={[styles.card, offsets]}>
      <Touchable
        aria-label={t('canvas.viewControls', position)}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.summary}
      >
        <Typography variant="captionStrong" color="textSecondary" isTabular>
          {t('canvas.viewSummary', position)}
        </Typography>
      </Touchable>
      {isExpanded && (
        <View>
          <View style={styles.row}>
            <IconButton
              icon="zoom-out"
              label={t('canvas.zoomOut')}
              onPress={() => viewport.stepZoom(-1)}
            />
            <IconButton
              icon="move-horizontal"
              label={t('canvas.fitToWidth')}
              onPress={viewport.fitToWidth}
            />
            <IconButton
              icon="zoom-in"
              label={t('canvas.zoomIn')}
              onPress={() => viewport.stepZoom(1)}
            />
          </View>
          <View style={styles.row}>
            {SCROLL_BUTTONS.map(({ labelKey, icon, direction }) => (
              <IconButton
                key={labelKey}
                icon={icon}
                label={t(labelKey)}
                onPress={() => viewport.scrollByScreen(direction)}
              />
            ))}
          </View>
        </View>
      )}
    </FloatingCard>
  )
}

const styles = StyleSheet.create({
  card: { position: 'absolute', flexDirection: 'column-reverse', padding: 0 },
  row: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    padding: spacing.xs,
    paddingBottom: 0,
  },
  summary: {
    minHeight: MIN_TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderRadius: radii.card,
  },
})
