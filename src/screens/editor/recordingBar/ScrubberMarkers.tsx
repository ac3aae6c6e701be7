import { memo, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import { useIdeas } from '@/features/ideas/api/listIdeas'
import { IdeaMarker } from '@/features/ideas/components/IdeaMarker'
import type { Idea } from '@/features/ideas/types'
import { clusterIdeas } from '@/features/ideas/utils/clusterIdeas'
import { sliceRecordingIdeas } from '@/features/ideas/utils/findIdeas'
import { MIN_TOUCH_TARGET } from '@/theme/tokens'

interface ScrubberMarkersProps {
  recordingId: number
  trackWidth: number
  spanMs: number
}

export const ScrubberMarkers = memo(function ScrubberMarkers({
  recordingId,
  trackWidth,
  spanMs,
}: ScrubberMarkersProps): ReactElement[] {
  const ideas = sliceRecordingIdeas(useIdeas().data ?? [], recordingId)
  // Ink can be later than the end of a recording that was cut short.
  const getX = (idea: Idea): number => Math.min(1, idea.audioOffsetMs / spanMs) * trackWidth
  return clusterIdeas(ideas, getX, MIN_TOUCH_TARGET).map((cluster) => (
    <View key={cluster[0].key} style={[styles.position, { left: getX(cluster[0]) }]}>
      <IdeaMarker ideas={cluster} testID="idea-marker" style={styles.marker} />
    </View>
  ))
})

const styles = StyleSheet.create({
  position: { position: 'absolute' },
  marker: { justifyContent: 'flex-start', paddingTop: 5 },
})
