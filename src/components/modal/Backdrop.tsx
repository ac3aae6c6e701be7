import type { ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { useTheme } from '@/theme/useTheme'

/** A plain responder, so that it takes neither keyboard nor screen reader focus. */
export function Backdrop({ onPress }: { onPress?: () => void }): ReactElement {
  return (
    <View
      style={[StyleSheet.absoluteFill, { backgroundColor: useTheme().colors.backdrop }]}
      onStartShouldSetResponder={() => true}
      onResponderRelease={() => onPress?.()}
    />
  )
}
