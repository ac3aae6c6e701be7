import type { SkCanvas, SkPaint } from '@shopify/react-native-skia'
import { getPageBounds } from '@/ink/rendering/drawPaper'
import { createAsyncImage, type AsyncImage } from '@/ink/tiles/createAsyncImage'
import type { ImageCache } from '@/ink/tiles/createImageCache'
import { drawTilePatch } from '@/ink/tiles/tileGrid'
import type { Runtime } from '@/runtime/Runtime'
import type { Page } from '@/types/entities'
import type { Bounds } from '@/types/geometry'
import { getPageSnapshots } from '../stores/pageSnapshots'

/** The stored snapshot of a page, which stands in wherever no tile is ready. */
export interface SnapshotLayer {
  /** Returns the images to load and keep: the current snapshot, and its predecessor until it is ready. */
  requestImages(): AsyncImage[]
  isReady(): boolean
  drawAreas(canvas: SkCanvas, areas: readonly Bounds[], paint: SkPaint): void
  dispose(): void
}

/** `onChange` runs when the page has another snapshot. */
export function createSnapshotLayer(
  runtime: Runtime,
  cache: ImageCache,
  page: Page,
  onChange: () => void
): SnapshotLayer {
  const { imageStore } = runtime.services
  const bounds = getPageBounds(page)
  const group = cache.createGroup<AsyncImage>()
  const snapshots = getPageSnapshots(runtime)
  let currentPath = snapshots.findKnownSnapshot(page)
  const unsubscribe = snapshots.subscribeToSnapshot(page, (path) => {
    if (path === currentPath) return
    currentPath = path
    onChange()
  })

  return {
    requestImages() {
      const path = currentPath
      if (path) {
        // Tiles replace an unreadable snapshot, so its failure needs no message.
        const current = group.getEntry(path, () =>
          createAsyncImage(() => imageStore.loadImage(path).catch(() => null))
        )
        if (current.isSettled()) group.deleteEntries((entry) => entry !== current)
      }
      return group.listEntries()
    },
    isReady: () => group.listEntries().some((entry) => entry.isReady()),
    drawAreas(canvas, areas, paint) {
      const image = group
        .listEntries()
        .find((entry) => entry.isReady())
        ?.getImage()
      if (!image) return
      const cell = { bounds, scale: image.width() / bounds.maxX }
      for (const area of areas) drawTilePatch(canvas, image, cell, area, paint)
    },
    dispose() {
      unsubscribe()
      group.deleteEntries()
    },
  }
}
