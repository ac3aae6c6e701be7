import { useEffect, useState, type ReactElement } from 'react'
import { View } from 'react-native'
import Svg, { Path } from 'react-native-svg'
import { getPageContents } from '@/features/drawing/stores/pageContents'
import type { Stroke } from '@/ink/model/pageItems'
import { buildInkExcerpt, type ExcerptPath } from '@/ink/rendering/buildInkExcerpt'
import { UNBOUNDED_AREA } from '@/ink/rendering/createFilteredInk'
import { useRuntime } from '@/runtime/useRuntime'
import { useTheme } from '@/theme/useTheme'
import type { Size } from '@/types/geometry'

interface InkExcerptProps extends Size {
  pageId: number
  recordingId: number
  /** The range of `audioOffsetMs`, with `endMs` excluded. */
  startMs: number
  endMs: number
}

/** A decorative picture, on white, of the first handwriting in a range of a recording. */
export function InkExcerpt(props: InkExcerptProps): ReactElement {
  const { pageId, recordingId, startMs, endMs, width, height } = props
  const runtime = useRuntime()
  const { colors } = useTheme()
  const [paths, setPaths] = useState<ExcerptPath[]>([])

  useEffect(() => {
    const pageContents = getPageContents(runtime)
    let controller = new AbortController()

    function isInRange({ recordingId: strokeRecordingId, audioOffsetMs }: Stroke): boolean {
      if (strokeRecordingId !== recordingId || audioOffsetMs === null) return false
      return audioOffsetMs >= startMs && audioOffsetMs < endMs
    }

    function updatePaths(): void {
      controller.abort()
      controller = new AbortController()
      const { signal } = controller
      pageContents
        .loadPage(pageId)
        .then((content) => {
          function* buildPaths(): Generator<void, ExcerptPath[]> {
            const strokes = content.findStrokes(UNBOUNDED_AREA).filter(isInRange)
            return yield* buildInkExcerpt(strokes, { width, height })
          }
          return runtime.scheduler.runTask(buildPaths(), { priority: 'background', signal })
        })
        // loadPage reports its own failure, and a cancelled task has been superseded.
        .then(setPaths, () => undefined)
    }

    updatePaths()
    const unsubscribe = pageContents.subscribeToChanges((change) => {
      const { removed, added } = change
      if (change.pageId !== pageId) return
      if (removed.strokes.some(isInRange) || added.strokes.some(isInRange)) updatePaths()
    })
    return () => {
      controller.abort()
      unsubscribe()
    }
  }, [runtime, pageId, recordingId, startMs, endMs, width, height])

  return (
    <View aria-hidden style={{ width, height, backgroundColor: colors.page }}>
      <Svg width={width} height={height}>
        {paths.map(({ strokeId, pathData, color }) => (
          <Path key={strokeId} d={pathData} fill={color} />
        ))}
      </Svg>
    </View>
  )
}
