import { createContext, useRef, useState, type ReactElement, type ReactNode } from 'react'
import { ScrollView, StyleSheet, View, type LayoutChangeEvent } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { spacing } from '@/theme/tokens'
import { useFontScale } from '@/theme/useFontScale'
import type { Rectangle, Size } from '@/types/geometry'
import { FloatingCard } from './FloatingCard'
import { Backdrop } from './modal/Backdrop'
import { getMenuPosition } from './modal/getMenuPosition'
import { ModalLayer } from './modal/ModalLayer'

/** Closes the enclosing menu. */
export const CloseMenuContext = createContext<(() => void) | null>(null)

export interface PopoverMenuProps {
  /** The accessible name of the open menu. */
  label: string
  /** At the default text size. */
  width?: number
  renderAnchor: (openMenu: () => void) => ReactNode
  /** Mounted only while the menu is open, so render the dialogs that its items open outside it. */
  children: ReactNode | ((closeMenu: () => void) => ReactNode)
}

export function PopoverMenu({
  label,
  width = 248,
  renderAnchor,
  children,
}: PopoverMenuProps): ReactElement {
  const insets = useSafeAreaInsets()
  const scaledWidth = width * useFontScale()
  const anchorRef = useRef<View>(null)
  const [isOpen, setIsOpen] = useState(false)
  const [layout, setLayout] = useState<{ anchor: Rectangle; windowSize: Size } | null>(null)

  function closeMenu(): void {
    setIsOpen(false)
    setLayout(null)
  }

  /** Runs when the layer appears, and after a rotation. */
  function measureAnchor({ nativeEvent: { layout: windowSize } }: LayoutChangeEvent): void {
    anchorRef.current?.measureInWindow((x, y, anchorWidth, height) =>
      setLayout({ anchor: { x, y, width: anchorWidth, height }, windowSize })
    )
  }

  return (
    <View ref={anchorRef} collapsable={false}>
      {renderAnchor(() => setIsOpen(true))}
      {isOpen && (
        <ModalLayer label={label} onClose={closeMenu}>
          <View style={StyleSheet.absoluteFill} onLayout={measureAnchor}>
            <Backdrop isTransparent onPress={closeMenu} />
            {layout && (
              <FloatingCard
                style={[
                  styles.card,
                  getMenuPosition(layout.anchor, scaledWidth, layout.windowSize, insets),
                ]}
              >
                <ScrollView alwaysBounceVertical={false} keyboardShouldPersistTaps="handled">
                  <CloseMenuContext value={closeMenu}>
                    {typeof children === 'function' ? children(closeMenu) : children}
                  </CloseMenuContext>
                </ScrollView>
              </FloatingCard>
            )}
          </View>
        </ModalLayer>
      )}
    </View>
  )
}

const styles = StyleSheet.create({ card: { position: 'absolute', padding: spacing.xs } })
