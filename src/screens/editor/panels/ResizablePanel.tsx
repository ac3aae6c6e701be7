import { useEffect, type ReactElement, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated'
import { FloatingCard } from '@/components/FloatingCard'
import { radii } from '@/theme/tokens'
import { ResizeHandle } from './ResizeHandle'
import type { Panel } from './usePanels'

interface ResizablePanelProps {
  panel: Panel
  testID: string
  children: ReactNode
}

/** Follows a drag on the UI thread. The page is laid out again, and the width saved, when the drag ends. */
export function ResizablePanel({ panel, testID, children }: ResizablePanelProps): ReactElement {
  const { t } = useTranslation()
  const sharedWidth = useSharedValue(panel.width)
  const widthStyle = useAnimatedStyle(() => ({ width: sharedWidth.get() }))

  useEffect(() => sharedWidth.set(panel.width), [sharedWidth, panel.width])

  return (
    <View
      role="complementary"
      aria-label={t(`editor.panels.${panel.name}.label`)}
      style={[styles.container, styles[panel.side], panel.mode === 'overlay' && styles.overlay]}
    >
      <Animated.View testID={testID} style={widthStyle}>
        <FloatingCard style={styles.card}>
          <View style={styles.content}>{children}</View>
        </FloatingCard>
      </Animated.View>
      <ResizeHandle panel={panel} sharedWidth={sharedWidth} />
    </View>
  )
}

const styles = StyleSheet.create({
  container: { position: 'absolute', top: 0, bottom: 0, pointerEvents: 'box-none' },
  left: { left: 0, flexDirection: 'row' },
  right: { right: 0, flexDirection: 'row-reverse' },
  overlay: { zIndex: 1 },
  card: { flex: 1, padding: 0 },
  content: { flex: 1, overflow: 'hidden', borderRadius: radii.card - 1 },
})
