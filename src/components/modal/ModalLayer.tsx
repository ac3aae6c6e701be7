import {
  createContext,
  use,
  useId,
  useLayoutEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react'
import { Modal, StyleSheet, View } from 'react-native'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { useStore } from 'zustand'
import { ContentHiddenContext } from '../ContentHiddenContext'
import { allowEveryPress, PressGuardContext } from '../PressGuardContext'
import { createModalStack } from './createModalStack'

interface ModalLayerProps {
  /** The accessible name. */
  label: string
  /** Called for Android's Back and for a screen reader's escape gesture. */
  onClose?: () => void
  children: ReactNode
}

/** Mirrors the root view controller, of which the process has one. */
const modalStack = createModalStack()

const NestedLayerContext = createContext<((layer: ModalLayerProps | null) => void) | null>(null)

/**
 * A transparent layer above the whole app, open while it is mounted. The only user of `Modal`.
 * A layer inside another one shares its `Modal`: when two nested native modals unmount together,
 * as they do when the app locks, iOS can leave the outer one presented.
 */
export function ModalLayer(props: ModalLayerProps): ReactElement | null {
  const setNestedLayer = use(NestedLayerContext)
  useLayoutEffect(() => {
    setNestedLayer?.(props)
    return () => setNestedLayer?.(null)
  }, [setNestedLayer, props])
  return setNestedLayer ? null : <NativeLayer {...props} />
}

function NativeLayer({ label, onClose, children }: ModalLayerProps): ReactElement | null {
  const modalId = useId()
  const isContentHidden = use(ContentHiddenContext)
  const isPresented = useStore(modalStack.store, (state) => state.presentedId === modalId)
  const [nestedLayer, setNestedLayer] = useState<ModalLayerProps | null>(null)

  useLayoutEffect(() => modalStack.pushModal(modalId), [modalId])

  if (!isPresented || isContentHidden) return null
  const closeTopLayer = (): void => (nestedLayer ? nestedLayer.onClose : onClose)?.()
  return (
    <Modal
      aria-label={nestedLayer?.label ?? label}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onRequestClose={closeTopLayer}
    >
      {/* On Android a modal is a separate window, outside the app's gesture root. */}
      <GestureHandlerRootView style={styles.root} onAccessibilityEscape={closeTopLayer}>
        <PressGuardContext value={allowEveryPress}>
          <View aria-hidden={nestedLayer !== null} style={styles.root}>
            <NestedLayerContext value={setNestedLayer}>{children}</NestedLayerContext>
          </View>
          {nestedLayer && <View style={StyleSheet.absoluteFill}>{nestedLayer.children}</View>}
        </PressGuardContext>
      </GestureHandlerRootView>
    </Modal>
  )
}

const styles = StyleSheet.create({ root: { flex: 1 } })
