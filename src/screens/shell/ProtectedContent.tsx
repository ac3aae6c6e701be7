import { use, type ReactElement, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { ContentHiddenContext } from '@/components/ContentHiddenContext'

/** While the app is locked, `children` stay mounted but have no pixels, focus or accessibility nodes. */
export function ProtectedContent({ children }: { children: ReactNode }): ReactElement {
  return (
    <View style={[styles.content, use(ContentHiddenContext) && styles.hidden]}>{children}</View>
  )
}

const styles = StyleSheet.create({ content: { flex: 1 }, hidden: { display: 'none' } })
