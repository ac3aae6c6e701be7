import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import Animated, { useAnimatedStyle } from 'react-native-reanimated'
import { useStore } from 'zustand'
import { useNoteSession } from '@/features/notes/session/useNoteSession'
import { getPageList } from '@/features/pages/stores/pageList'
import { getPageLayout } from '@/ink/layout/pageLayout'
import type { Point } from '@/types/geometry'
import { getViewport } from '../stores/viewport'

interface PageAnchorProps extends Point {
  pageId: number
  /** Displacement in view points, which zoom does not scale. */
  offset?: Point
  children: ReactNode
}

/** Keeps the top left corner of `children` at the page coordinates `x`, `y`. A child of `NoteCanvas`. */
export function PageAnchor({ pageId, x, y, offset, children }: PageAnchorProps): ReactNode {
  const session = useNoteSession()
  const { sharedViewport } = getViewport(session)
  const frame = useStore(getPageList(session).store, ({ pages }) =>
    getPageLayout(pages).framesByPageId.get(pageId)
  )
  const documentX = (frame?.x ?? 0) + x
  const documentY = (frame?.y ?? 0) + y
  const offsetX = offset?.x ?? 0
  const offsetY = offset?.y ?? 0
  const positionStyle = useAnimatedStyle(() => {
    const { translateX, translateY, zoom } = sharedViewport.get().transform
    return {
      transform: [
        { translateX: documentX * zoom + translateX + offsetX },
        { translateY: documentY * zoom + translateY + offsetY },
      ],
    }
  })
  if (!frame) return null
  return (
    <Animated.View pointerEvents="box-none" style={[styles.anchor, positionStyle]}>
      {children}
    </Animated.View>
  )
}

const styles = StyleSheet.create({
  anchor: { position: 'absolute', top: 0, left: 0 },
})
