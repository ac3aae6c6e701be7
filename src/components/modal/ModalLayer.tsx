import {
  createContext,
  use,
  useId,
  useLayoutEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react'
import { Modal, StyleSheet } from 'react-native'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { useStore } from 'zustand'
import { ContentHiddenContext } from '../ContentHiddenContext'
import { PressGuardContext } from '../PressGuardContext'
import { createModalStack } from './createModalStack'

/** The default value stands for the root view controller. A modal presents the modals nested in it. */
const ModalStackContext = createContext(createModalStack())

interface ModalLayerProps {
  /** The accessible name. */
  label: string
  /** Called for Android's Back and for a screen reader's escape gesture. */
  onClose?: () => void
  children: ReactNode
}

/** A transparent layer above the whole app, open while it is mounted. The only user of `Modal`. */
export function ModalLayer({ label, onClose, children }: ModalLayerProps): ReactElement | null {
  const modalId = useId()
  const isContentHidden = use(ContentHiddenContext)
  const parentStack = use(ModalStackContext)
  const [nestedStack] = useState(createModalStack)
  const isPresented = useStore(parentStack.store, (state) => state.presentedId === modalId)

  useLayoutEffect(() => parentStack.pushModal(modalId), [parentStack, modalId])

  if (!isPresented || isContentHidden) return null
  return (
    <Modal
      aria-label={label}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onRequestClose={() => onClose?.()}
    >
      {/* On Android a modal is a separate window, outside the app's gesture root. */}
      <GestureHandlerRootView style={styles.root} onAccessibilityEscape={onClose}>
        <ModalStackContext value={nestedStack}>
          <PressGuardContext value={null}>{children}</PressGuardContext>
        </ModalStackContext>
      </GestureHandlerRootView>
    </Modal>
  )
}

const styles = StyleSheet.create({ root: { flex: 1 } })
