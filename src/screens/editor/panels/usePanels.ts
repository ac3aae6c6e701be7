import { useState } from 'react'
import { useShallow } from 'zustand/react/shallow'
import { getNoteLayout, useNoteLayout } from '@/features/notes/session/noteLayout'
import { useNoteSession } from '@/features/notes/session/useNoteSession'
import { useRecordings } from '@/features/recordings/api/listRecordings'
import { isRecordingClosed } from '@/features/recordings/utils/isRecordingClosed'
import { useSetting } from '@/features/settings/hooks/useSetting'
import {
  getPanelLayout,
  type PanelName,
  type PanelPlacement,
  type PanelPreference,
} from './getPanelLayout'

const LAYOUT_KEYS = {
  pageList: { width: 'pageListWidth', isCollapsed: 'isPageListCollapsed' },
  transcript: { width: 'transcriptWidth', isCollapsed: 'isTranscriptCollapsed' },
} as const

export interface Panel extends PanelPlacement {
  name: PanelName
  side: 'left' | 'right'
  setExpanded: (isExpanded: boolean) => void
  setWidth: (width: number) => void
}

export interface Panels extends Record<PanelName, Panel> {
  leftPanelName: PanelName
  rightPanelName: PanelName
  leftInset: number
  rightInset: number
}

function usePanelPreference(name: PanelName, isExpandedByDefault: boolean): PanelPreference {
  const keys = LAYOUT_KEYS[name]
  return useNoteLayout(
    useShallow((layout) => ({
      width: layout[keys.width],
      isExpanded: !(layout[keys.isCollapsed] ?? !isExpandedByDefault),
    }))
  )
}

export function usePanels(editorWidth: number): Panels {
  const session = useNoteSession()
  const { updateLayout } = getNoteLayout(session)
  // Expanding when capture starts would rescale the page under the pen, for a panel with no text yet.
  const hasClosedRecording = useRecordings(session.noteId).data?.some(isRecordingClosed) ?? false
  const isLeftHanded = useSetting((settings) => settings.isLeftHanded)
  const leftPanelName = isLeftHanded ? 'transcript' : 'pageList'
  const rightPanelName = isLeftHanded ? 'pageList' : 'transcript'
  const [activePanel, setActivePanel] = useState<PanelName | null>(null)
  const preferences = {
    pageList: usePanelPreference('pageList', true),
    transcript: usePanelPreference('transcript', hasClosedRecording),
  }
  const placements = getPanelLayout(editorWidth, preferences, activePanel)

  function createPanel(name: PanelName): Panel {
    return {
      ...placements[name],
      name,
      side: name === leftPanelName ? 'left' : 'right',
      setExpanded(isExpanded) {
        if (isExpanded || name === activePanel) setActivePanel(isExpanded ? name : null)
        // A dismissed overlay docks again once the window is wide enough.
        if (placements[name].mode === 'overlay') return
        updateLayout({ [LAYOUT_KEYS[name].isCollapsed]: !isExpanded })
      },
      setWidth(width) {
        setActivePanel(name)
        updateLayout({ [LAYOUT_KEYS[name].width]: width })
      },
    }
  }

  return {
    pageList: createPanel('pageList'),
    transcript: createPanel('transcript'),
    leftPanelName,
    rightPanelName,
    leftInset: placements[leftPanelName].inset,
    rightInset: placements[rightPanelName].inset,
  }
}
