import { useState, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { ExportSheet } from '@/features/exports/components/ExportSheet'
import type { AudioPosition } from '@/types/entities'
import { PageListPanel } from '../pageList/PageListPanel'
import { PANEL_MARGIN } from './getPanelLayout'
import { ResizablePanel } from './ResizablePanel'
import { TranscriptTabs } from './TranscriptTabs'
import type { Panels } from './usePanels'

interface EditorPanelsProps {
  panels: Panels
  /** The page list shows the note's title. */
  hasTitle: boolean
  onSeek: (position: AudioPosition) => void
}

export function EditorPanels({ panels, hasTitle, onSeek }: EditorPanelsProps): ReactElement {
  const { pageList, transcript } = panels
  const [exportedRecordingId, setExportedRecordingId] = useState<number | null>(null)
  return (
    <View style={styles.container}>
      {pageList.mode !== 'collapsed' && (
        <ResizablePanel panel={pageList} testID="page-list-panel">
          <PageListPanel panel={pageList} hasTitle={hasTitle} />
        </ResizablePanel>
      )}
      {transcript.mode !== 'collapsed' && (
        <ResizablePanel panel={transcript} testID="transcript-panel">
          <TranscriptTabs panel={transcript} onSeek={onSeek} onExport={setExportedRecordingId} />
        </ResizablePanel>
      )}
      {/* Outside the panel, which a rotation can collapse during an export. */}
      {exportedRecordingId !== null && (
        <ExportSheet
          recordingId={exportedRecordingId}
          onClose={() => setExportedRecordingId(null)}
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  container: { flex: 1, margin: PANEL_MARGIN, marginTop: 0, pointerEvents: 'box-none' },
})
