import type { Bounds } from '@/types/geometry'
import type { PageContent } from '../model/createPageContent'
import type { Stroke } from '../model/pageItems'
import { createReplayTimeline, type ReplayTimeline } from './createReplayTimeline'
import { isItemVisible, type InkFilter } from './inkFilter'

const UNBOUNDED_AREA: Bounds = {
  minX: -Infinity,
  minY: -Infinity,
  maxX: Infinity,
  maxY: Infinity,
}

/** Strokes that stop or start being drawn. One that changes its appearance is in `removed`. */
export interface InkChange {
  removed: readonly Stroke[]
  added: readonly Stroke[]
}

/** What a tile draws. */
export interface InkSource {
  /** In no particular order. The caller may modify the array. */
  findStrokes(bounds: Bounds): Stroke[]
  getFilter(): InkFilter
}

export interface FilteredInk extends InkSource {
  setFilter(filter: InkFilter): void
  /** The strokes that Replay is drawing at this moment. `findStrokes` omits them. */
  findReplayingStrokes(): Stroke[]
  dispose(): void
}

/** Reports edits and filter changes alike to `onChange`, so that tiles update only where needed. */
export function createFilteredInk(
  content: PageContent,
  initialFilter: InkFilter,
  onChange: (change: InkChange) => void
): FilteredInk {
  let filter = initialFilter
  let timeline: ReplayTimeline | null = null

  function isVisible(stroke: Stroke): boolean {
    return isItemVisible(filter, stroke, stroke.durationMs)
  }

  function getTimeline(recordingId: number): ReplayTimeline {
    if (timeline?.recordingId !== recordingId) {
      timeline = createReplayTimeline(content.findStrokes(UNBOUNDED_AREA), recordingId)
    }
    return timeline
  }

  /** Returns a superset of the strokes that `previous` and `filter` treat differently. */
  function findAffectedStrokes(previous: InkFilter): Stroke[] {
    const from = previous.replayPosition
    const to = filter.replayPosition
    if (
      previous.hiddenItems !== filter.hiddenItems ||
      previous.fadesUnlinkedInk !== filter.fadesUnlinkedInk ||
      from?.recordingId !== to?.recordingId
    ) {
      return content.findStrokes(UNBOUNDED_AREA)
    }
    if (!from || !to) return []
    return getTimeline(to.recordingId).findCompletedStrokes(
      Math.min(from.audioOffsetMs, to.audioOffsetMs),
      Math.max(from.audioOffsetMs, to.audioOffsetMs)
    )
  }

  const unsubscribe = content.subscribeToChanges(({ removed, added }) => {
    const isInTimeline = (stroke: Stroke): boolean => stroke.recordingId === timeline?.recordingId
    if (removed.strokes.some(isInTimeline) || added.strokes.some(isInTimeline)) timeline = null
    onChange({ removed: removed.strokes.filter(isVisible), added: added.strokes.filter(isVisible) })
  })

  return {
    dispose: unsubscribe,
    getFilter: () => filter,
    findStrokes(bounds) {
      const strokes = content.findStrokes(bounds)
      return filter.replayPosition || filter.hiddenItems ? strokes.filter(isVisible) : strokes
    },
    findReplayingStrokes() {
      const position = filter.replayPosition
      if (!position || !content.isLoaded) return []
      return getTimeline(position.recordingId).findActiveStrokes(position.audioOffsetMs)
    },
    setFilter(nextFilter) {
      const previous = filter
      filter = nextFilter
      if (!content.isLoaded) return
      const hasFadeChanged = previous.fadesUnlinkedInk !== filter.fadesUnlinkedInk
      const removed: Stroke[] = []
      const added: Stroke[] = []
      for (const stroke of findAffectedStrokes(previous)) {
        if (!isItemVisible(previous, stroke, stroke.durationMs)) {
          if (isVisible(stroke)) added.push(stroke)
        } else if (!isVisible(stroke) || (hasFadeChanged && stroke.recordingId === null)) {
          removed.push(stroke)
        }
      }
      const haveImagesChanged = content.images.some(
        (image) => hasFadeChanged || isItemVisible(previous, image) !== isItemVisible(filter, image)
      )
      if (removed.length + added.length > 0 || haveImagesChanged) onChange({ removed, added })
    },
  }
}
