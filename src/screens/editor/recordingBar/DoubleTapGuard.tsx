import { useEffect, useState, type ReactElement, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

const DOUBLE_TAP_TIMEOUT_MS = 600

/** A row of controls that ignores the second half of a double tap on the control it has replaced. */
export function DoubleTapGuard({ children }: { children: ReactNode }): ReactElement {
  const [isInert, setIsInert] = useState(true)
  useEffect(() => {
    const timer = setTimeout(() => setIsInert(false), DOUBLE_TAP_TIMEOUT_MS)
    return () => clearTimeout(timer)
  }, [])
  return <View style={[styles.row, isInert && styles.inert]}>{children}</View>
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  inert: { pointerEvents: 'box-only' },
})
