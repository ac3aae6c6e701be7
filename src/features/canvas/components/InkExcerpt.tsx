import { useEffect, useState, type ReactElement } from 'react'
import { View } from 'react-native'
import Svg, { Path } from 'react-native-svg'
import { getPageContents } from '@/features/drawing/stores/pageContents'
import { getIdeaKey } from '@/ink/model/createIdeaIndex'
import type { Stroke } from '@/ink/model/pageItems'
import { buildInkExcerpt, type ExcerptPath } from '@/ink/rendering/buildInkExcerpt'
import { useRuntime } from '@/runtime/useRuntime'
import { useTheme } from '@/theme/useTheme'
import type { Size } from '@/types/geometry'

interface InkExcerptProps extends Size {
  pageId: number
  recordingId: number
  ideaIndex: number | null
}

/** A decorative picture, on white, of the first handwriting of an idea. */
export function InkExcerpt(props: InkExcerptProps): ReactElement {
  const { pageId, recordingId, ideaIndex, width, height } = props
  const runtime = useRuntime()
  const { colors } = useTheme()
  const [paths, setPaths] = useState<ExcerptPath[]>([])

  useEffect(() => {
    const ideaKey = getIdeaKey({ recordingId, ideaIndex })
    if (ideaKey === null) return
    const isInIdea = (stroke: Stroke): boolean => getIdeaKey(stroke) === ideaKey
    const pageContents = getPageContents(runtime)
    let controller = new AbortController()

    const updatePaths = (): void => {
      controller.abort()
      controller = new AbortController()
      const { signal } = controller
      pageContents
        .loadPage(pageId)
        .then((content) => {
          const steps = buildInkExcerpt(content.listIdeaStrokes(ideaKey), { width, height })
          return runtime.scheduler.runTask(steps, { priority: 'background', signal })
        })
        // loadPage reports its own failure, and a cancelled task has been superseded.
        .then(setPaths, () => undefined)
    }

    updatePaths()
    const unsubscribe = pageContents.subscribeToChanges((change) => {
      const { removed, added } = change
      if (change.pageId !== pageId) return
      if (removed.strokes.some(isInIdea) || added.strokes.some(isInIdea)) updatePaths()
    })
    return () => {
      controller.abort()
      unsubscribe()
    }
  }, [runtime, pageId, recordingId, ideaIndex, width, height])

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
