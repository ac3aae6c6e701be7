import { useEffect, type ReactElement, type ReactNode } from 'react'
import { BackHandler, StyleSheet, View } from 'react-native'
import Animated, { SlideInLeft } from 'react-native-reanimated'
import { Backdrop } from '@/components/modal/Backdrop'

const ENTERING_ANIMATION = SlideInLeft.duration(180)

interface DrawerProps {
  label: string
  onClose: () => void
  children: ReactNode
}

/** Part of the screen and not a native modal, so that menus and dialogs can open above it. */
export function Drawer({ label, onClose, children }: DrawerProps): ReactElement {
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose()
      return true
    })
    return () => subscription.remove()
  }, [onClose])

  return (
    <View
      role="dialog"
      aria-modal
      aria-label={label}
      style={StyleSheet.absoluteFill}
      onAccessibilityEscape={onClose}
    >
      <Backdrop onPress={onClose} />
      <Animated.View entering={ENTERING_ANIMATION} style={styles.panel}>
        {children}
      </Animated.View>
    </View>
  )
}

const styles = StyleSheet.create({
  panel: { flex: 1, flexDirection: 'row', alignSelf: 'flex-start' },
})
