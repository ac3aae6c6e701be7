import { use, type ReactElement, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { ContentHiddenContext } from '@/components/ContentHiddenContext'

/**
 * While the app is locked, `children` keep their native views and layout but have no pixels, touches
 * or accessibility nodes. `display: 'none'` would lose each scroll offset: iOS unmounts the native
 * views under it, and Android lays them out at size 0.
 */
export function ProtectedContent({ children }: { children: ReactNode }): ReactElement {
  const isHidden = use(ContentHiddenContext)
  return (
    <View
      testID="protected-content"
      // A flattened view would reparent `children` when its opacity changes.
      collapsable={false}
      aria-hidden={isHidden}
      style={[styles.content, isHidden && styles.hidden]}
    >
      {children}
    </View>
  )
}

// A browser can still find and copy transparent text, so it needs `visibility`, which native views ignore.
const hiddenStyle = { opacity: 0, pointerEvents: 'none', visibility: 'hidden' } as const

const styles = StyleSheet.create({
  content: { flex: 1 },
  hidden: hiddenStyle,
})
