import { useCallback, useLayoutEffect, useRef, type ReactElement, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { useNoteSession } from '@/features/notes/session/useNoteSession'
import type { Insets } from '@/ink/layout/viewportGeometry'
import { useTheme } from '@/theme/useTheme'
import { getCanvasInput } from '../stores/canvasInput'
import { getViewport } from '../stores/viewport'
import { PageSurface } from './PageSurface'
import { ViewportControls } from './ViewportControls'

interface NoteCanvasProps {
  insets: Insets
  /** Float above the pages and receive taps from the stylus too. See `PageAnchor`. */
  children?: ReactNode
}

/** The pages of the open note. It fills its parent. */
export function NoteCanvas({ insets, children }: NoteCanvasProps): ReactElement {
  const session = useNoteSession()
  const { colors } = useTheme()
  const { StylusInputView } = session.runtime.services
  const { handleStylusBatch, handleWheelInput } = getCanvasInput(session)
  const viewRef = useRef<View>(null)
  const { top, left, right, bottom } = insets

  const updateGeometry = useCallback(() => {
    const { width = 0, height = 0 } = viewRef.current?.getBoundingClientRect() ?? {}
    getViewport(session).setViewGeometry({ width, height }, { top, left, right, bottom })
  }, [session, top, left, right, bottom])

  // Measuring here starts loading the page before the first layout event.
  useLayoutEffect(updateGeometry, [updateGeometry])

  return (
    <View
      style={[styles.container, { backgroundColor: colors.surfaceSunken }]}
      ref={viewRef}
      onLayout={updateGeometry}
    >
      <StylusInputView
        testID="page-canvas"
        style={StyleSheet.absoluteFill}
        onStylusBatch={handleStylusBatch}
        onWheelInput={handleWheelInput}
      >
        <PageSurface />
      </StylusInputView>
      {children}
      <ViewportControls insets={insets} />
    </View>
  )
}

const styles = StyleSheet.create({ container: { flex: 1, overflow: 'hidden' } })
