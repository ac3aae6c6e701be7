import {
  createContext,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
  type RefObject,
} from 'react'
import { Easing, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native'
import Popover, { PopoverMode, PopoverPlacement } from 'react-native-popover-view'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { spacing } from '@/theme/tokens'
import { FloatingCard } from './FloatingCard'
import { ModalLayer } from './modal/ModalLayer'

const PLACEMENTS = [PopoverPlacement.BOTTOM, PopoverPlacement.TOP, PopoverPlacement.AUTO]
const ARROW_SIZE = { width: 0, height: 0 }
const ANIMATION_CONFIG = { duration: 100, easing: Easing.out(Easing.cubic) }

/** Closes the enclosing menu. */
export const CloseMenuContext = createContext<(() => void) | null>(null)

interface PopoverMenuProps {
  /** The accessible name of the open menu. */
  label: string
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
  // The anchor is mounted before the menu can open.
  const anchorRef = useRef<View>(null) as RefObject<View>
  const [isOpen, setIsOpen] = useState(false)
  const closeMenu = (): void => setIsOpen(false)
  return (
    <View ref={anchorRef} collapsable={false}>
      {renderAnchor(() => setIsOpen(true))}
      {isOpen && (
        <ModalLayer label={label} onClose={closeMenu}>
          <AnchoredCard anchorRef={anchorRef} width={width} onClose={closeMenu}>
            <CloseMenuContext value={closeMenu}>
              {typeof children === 'function' ? children(closeMenu) : children}
            </CloseMenuContext>
          </AnchoredCard>
        </ModalLayer>
      )}
    </View>
  )
}

interface AnchoredCardProps {
  anchorRef: RefObject<View>
  width: number
  onClose: () => void
  children: ReactNode
}

function AnchoredCard({ anchorRef, width, onClose, children }: AnchoredCardProps): ReactElement {
  const insets = useSafeAreaInsets()
  const maxWidth = useWindowDimensions().width - insets.left - insets.right - 2 * spacing.md
  return (
    <Popover
      isVisible
      mode={PopoverMode.JS_MODAL}
      from={anchorRef}
      placement={PLACEMENTS}
      offset={spacing.xs}
      arrowSize={ARROW_SIZE}
      animationConfig={ANIMATION_CONFIG}
      displayAreaInsets={insets}
      backgroundStyle={styles.transparent}
      popoverStyle={styles.transparent}
      onRequestClose={onClose}
    >
      <FloatingCard style={[styles.card, { width: Math.min(width, maxWidth) }]}>
        <ScrollView alwaysBounceVertical={false} keyboardShouldPersistTaps="handled">
          {children}
        </ScrollView>
      </FloatingCard>
    </Popover>
  )
}

const styles = StyleSheet.create({
  transparent: { backgroundColor: 'transparent', overflow: 'visible' },
  card: { flexShrink: 1, padding: spacing.xs },
})
