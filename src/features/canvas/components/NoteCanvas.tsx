import { useLayoutEffect, useState, type ReactElement, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { useNoteSession } from '@/features/notes/session/useNoteSession'
import type { Insets } from '@/ink/layout/viewportGeometry'
import { useTheme } from '@/theme/useTheme'
import type { Size } from '@/types/geometry'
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
  const [{ width, height }, setSize] = useState<Size>({ width: 0, height: 0 })
  const { top, left, right, bottom } = insets

  useLayoutEffect(() => {
    getViewport(session).setViewGeometry({ width, height }, { top, left, right, bottom })
  }, [session, width, height, top, left, right, bottom])

  return (
    <View
      style={[styles.container, { backgroundColor: colors.surfaceSunken }]}
      onLayout={(event) => setSize(event.nativeEvent.layout)}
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
