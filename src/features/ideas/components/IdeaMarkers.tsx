import { memo, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { useStore } from 'zustand'
import { PageAnchor } from '@/features/canvas/components/PageAnchor'
import { useVisiblePageIds } from '@/features/canvas/hooks/useVisiblePageIds'
import { getViewport } from '@/features/canvas/stores/viewport'
import { useActiveTool } from '@/features/drawing/hooks/useActiveTool'
import { useNoteSession } from '@/features/notes/session/useNoteSession'
import { usePlayerState } from '@/features/playback/hooks/usePlayerState'
import { useRecorderState } from '@/features/recordings/hooks/useRecorderState'
import { MIN_TOUCH_TARGET } from '@/theme/tokens'
import { useIdeas } from '../api/listIdeas'
import type { Idea } from '../types'
import { clusterIdeas } from '../utils/clusterIdeas'
import { areClusterPropsEqual } from '../utils/compareIdeas'
import { IdeaMarker } from './IdeaMarker'

/** Centres a marker just inside the page's left edge, where it covers the least writing area. */
const MARKER_OFFSET = { x: 12 - MIN_TOUCH_TARGET / 2, y: -MIN_TOUCH_TARGET / 2 }

/** Markers are clustered for zoom levels this far apart, so that a pinch rarely renders them. */
const ZOOM_STEP_FACTOR = 1.1

function roundZoomDown(zoom: number): number {
  return ZOOM_STEP_FACTOR ** Math.floor(Math.log(zoom) / Math.log(ZOOM_STEP_FACTOR))
}

/** The markers beside the handwriting of the visible pages. A child of `NoteCanvas`. */
export function IdeaMarkers(): ReactElement | null {
  const session = useNoteSession()
  const ideas = useIdeas().data
  const pageIds = useVisiblePageIds()
  const zoom = useStore(getViewport(session).store, (state) =>
    roundZoomDown(state.zoomPercent / 100)
  )
  const isReplayEnabled = usePlayerState((state) => state.isReplayEnabled)
  const isSeeking = useActiveTool() === 'seek'
  const isRecorderOpen = useRecorderState(({ status }) => status !== 'idle')
  // In Replay they would point at ink that has not been written yet.
  if (!ideas || isReplayEnabled) return null
  // During a recording, a stroke or a palm that lands on a marker must not pause it.
  const isInert = isRecorderOpen && !isSeeking
  return (
    <View style={[StyleSheet.absoluteFill, styles.interactive]}>
      {pageIds.map((pageId) => (
        <PageMarkers key={pageId} pageId={pageId} ideas={ideas} zoom={zoom} isInert={isInert} />
      ))}
    </View>
  )
}

interface PageMarkersProps {
  pageId: number
  ideas: readonly Idea[]
  zoom: number
  isInert: boolean
}

const PageMarkers = memo(function PageMarkers({
  pageId,
  ideas,
  zoom,
  isInert,
}: PageMarkersProps): ReactElement[] {
  const pageIdeas = ideas
    .filter((idea) => idea.pageId === pageId && idea.ideaIndex !== null)
    .sort((first, second) => first.y - second.y)
  return clusterIdeas(pageIdeas, (idea) => idea.y, MIN_TOUCH_TARGET / zoom).map((cluster) => (
    <PageMarker key={cluster[0].key} ideas={cluster} isInert={isInert} />
  ))
})

const PageMarker = memo(function PageMarker({
  ideas,
  isInert,
}: Pick<PageMarkersProps, 'ideas' | 'isInert'>): ReactElement {
  return (
    <PageAnchor pageId={ideas[0].pageId} x={0} y={ideas[0].y} offset={MARKER_OFFSET}>
      <IdeaMarker ideas={ideas} testID="page-marker" style={isInert && styles.inert} />
    </PageAnchor>
  )
}, areClusterPropsEqual)

const styles = StyleSheet.create({
  interactive: { pointerEvents: 'box-none' },
  inert: { pointerEvents: 'none' },
})
