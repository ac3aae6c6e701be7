import { useMemo, useState, type ReactElement } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { PressGuardContext } from '@/components/PressGuardContext'
import { NoteCanvas } from '@/features/canvas/components/NoteCanvas'
import { usePressGuard } from '@/features/canvas/hooks/usePressGuard'
import { getViewport } from '@/features/canvas/stores/viewport'
import { SelectionActions } from '@/features/drawing/components/SelectionActions'
import { IdeaMarkers } from '@/features/ideas/components/IdeaMarkers'
import { useNoteSession } from '@/features/notes/session/useNoteSession'
import type { AudioPosition } from '@/types/entities'
import { EditorPanels } from './panels/EditorPanels'
import { usePanels } from './panels/usePanels'
import { RecordingDialogs } from './recordingBar/RecordingDialogs'
import { usePlaybackSession } from './recordingBar/usePlaybackSession'
import { EditorToolbar } from './toolbar/EditorToolbar'
import { getToolbarLayout, SINGLE_ROW_TOOLBAR_HEIGHT } from './toolbar/getToolbarLayout'
import { useHasRecordingBar } from './toolbar/useHasRecordingBar'

interface NoteEditorProps {
  audioPosition?: AudioPosition
  onBack: () => void
}

/** The canvas fills the screen. The toolbar and the panels float above it. */
export function NoteEditor({ audioPosition, onBack }: NoteEditorProps): ReactElement {
  const { sharedViewport } = getViewport(useNoteSession())
  const safeArea = useSafeAreaInsets()
  const editorWidth = useWindowDimensions().width - safeArea.left - safeArea.right
  const toolbarLayout = getToolbarLayout(editorWidth, useHasRecordingBar())
  const [toolbarHeight, setToolbarHeight] = useState(SINGLE_ROW_TOOLBAR_HEIGHT)
  const panels = usePanels(editorWidth)
  const onSeek = usePlaybackSession(audioPosition)

  const canvasInsets = useMemo(
    () => ({
      top: safeArea.top + toolbarHeight,
      left: safeArea.left + panels.leftInset,
      right: safeArea.right + panels.rightInset,
      bottom: safeArea.bottom,
    }),
    [safeArea, toolbarHeight, panels.leftInset, panels.rightInset]
  )

  return (
    <PressGuardContext value={usePressGuard()}>
      <NoteCanvas insets={canvasInsets}>
        <IdeaMarkers />
        <SelectionActions sharedViewport={sharedViewport} />
      </NoteCanvas>
      <View style={[styles.controls, safeArea]}>
        <View
          style={styles.toolbar}
          // A hidden screen reports height 0.
          onLayout={({ nativeEvent }) =>
            setToolbarHeight(nativeEvent.layout.height || toolbarHeight)
          }
        >
          <EditorToolbar layout={toolbarLayout} panels={panels} onBack={onBack} />
        </View>
        <EditorPanels panels={panels} hasTitle={!toolbarLayout.hasTitle} onSeek={onSeek} />
      </View>
      <RecordingDialogs />
    </PressGuardContext>
  )
}

const styles = StyleSheet.create({
  controls: { position: 'absolute', pointerEvents: 'box-none' },
  toolbar: { pointerEvents: 'box-none' },
})
