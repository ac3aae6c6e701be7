import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { useTheme } from '@/theme/useTheme'

interface BackdropProps {
  isTransparent?: boolean
  onPress?: () => void
}

/** A plain responder, so that it takes neither keyboard nor screen reader focus. */
export function Backdrop({ isTransparent, onPress }: BackdropProps): ReactElement {
  const { colors } = useTheme()
  return (
    <View
      style={[StyleSheet.absoluteFill, !isTransparent && { backgroundColor: colors.backdrop }]}
      onStartShouldSetResponder={() => true}
      onResponderRelease={(event) => {
        // The tap must not also activate the control that closing uncovers.
        event.preventDefault()
        onPress?.()
      }}
    />
  )
}
