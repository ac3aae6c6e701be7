import { useEffect, useState, type ReactElement } from 'react'
import { Image, StyleSheet, View } from 'react-native'
import { useRuntime } from '@/runtime/useRuntime'
import { useTheme } from '@/theme/useTheme'
import type { Page } from '@/types/entities'
import { getPageSnapshots } from '../stores/pageSnapshots'

interface PageThumbnailProps {
  page: Page
  /** The height follows from the page's aspect ratio, margin included. */
  width: number
}

interface SnapshotSource {
  pageId: number
  uri: string
}

function useSnapshotSource(page: Page): SnapshotSource | null {
  const runtime = useRuntime()
  const [source, setSource] = useState<SnapshotSource | null>(null)
  useEffect(
    () =>
      getPageSnapshots(runtime).subscribeToSnapshot(page, async (path) => {
        // If a newer snapshot has already replaced the file, its path is reported next.
        const uri = path && (await runtime.services.imageStore.getImageUri(path).catch(() => null))
        if (uri) setSource({ pageId: page.id, uri })
      }),
    [runtime, page]
  )
  return source
}

/** A decorative image of `page` that follows its edits. It needs no note session. */
export function PageThumbnail({ page, width }: PageThumbnailProps): ReactElement {
  const { colors } = useTheme()
  const source = useSnapshotSource(page)
  const [loadedSource, setLoadedSource] = useState<SnapshotSource | null>(null)
  const height = (width * page.height) / (page.width + page.marginWidth)
  // The previous image stays beneath the new one until that has loaded.
  const sources = loadedSource?.uri === source?.uri ? [source] : [loadedSource, source]
  return (
    <View aria-hidden style={{ width, height, backgroundColor: colors.page }}>
      {sources.map(
        (layer) =>
          layer?.pageId === page.id && (
            <Image
              key={layer.uri}
              source={{ uri: layer.uri }}
              resizeMode="stretch"
              fadeDuration={0}
              onLoad={() => setLoadedSource(layer)}
              style={StyleSheet.absoluteFill}
            />
          )
      )}
    </View>
  )
}
