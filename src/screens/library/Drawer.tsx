import type { ReactElement, ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import Animated, { SlideInLeft } from 'react-native-reanimated'
import { Backdrop } from '@/components/modal/Backdrop'
import { ModalLayer } from '@/components/modal/ModalLayer'

const ENTERING_ANIMATION = SlideInLeft.duration(180)

interface DrawerProps {
  label: string
  onClose: () => void
  children: ReactNode
}

export function Drawer({ label, onClose, children }: DrawerProps): ReactElement {
  return (
    <ModalLayer label={label} onClose={onClose}>
      <Backdrop onPress={onClose} />
      <Animated.View entering={ENTERING_ANIMATION} style={styles.panel}>
        {children}
      </Animated.View>
    </ModalLayer>
  )
}

const styles = StyleSheet.create({
  panel: { flex: 1, flexDirection: 'row', alignSelf: 'flex-start' },
})
