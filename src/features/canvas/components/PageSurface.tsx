import { memo, useState, type ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { ActivityIndicator, StyleSheet, View } from 'react-native'
import { GestureDetector } from 'react-native-gesture-handler'
import { useStore } from 'zustand'
import { createStore, type StoreApi } from 'zustand/vanilla'
import { useTheme } from '@/theme/useTheme'
import { usePagePosition } from '../hooks/usePagePosition'
import { useTouchGesture } from '../hooks/useTouchGesture'
import type { SceneStatus } from '../scene/sceneStatus'
import { SceneCanvas } from './SceneCanvas'

interface SurfaceState {
  /** True until the pages have been visible once. */
  isOpening: boolean
  isSharp: boolean
  setStatus: (status: SceneStatus) => void
}

function createSurfaceStore(): StoreApi<SurfaceState> {
  return createStore<SurfaceState>((setState) => ({
    isOpening: true,
    isSharp: false,
    setStatus: (status) =>
      setState(({ isOpening }) => ({
        isOpening: isOpening && status === 'loading',
        isSharp: status === 'sharp',
      })),
  }))
}

/** Represents the pages to assistive technology, and shows progress while a note opens. */
function SurfaceStatus({ store }: { store: StoreApi<SurfaceState> }): ReactElement {
  const { t } = useTranslation()
  const { colors } = useTheme()
  const isOpening = useStore(store, (state) => state.isOpening)
  const isSharp = useStore(store, (state) => state.isSharp)
  return (
    <View
      accessible
      role="img"
      aria-label={t('canvas.pageContent', { ...usePagePosition() })}
      aria-busy={!isSharp}
      style={styles.status}
    >
      {isOpening && <ActivityIndicator aria-hidden testID="page-loading" color={colors.action} />}
    </View>
  )
}

/** The drawn pages and their finger gestures. */
export const PageSurface = memo(function PageSurface(): ReactElement {
  const gesture = useTouchGesture()
  const [store] = useState(createSurfaceStore)
  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        <SceneCanvas onStatus={store.getState().setStatus} />
        <SurfaceStatus store={store} />
      </View>
    </GestureDetector>
  )
})

const styles = StyleSheet.create({
  status: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
})
