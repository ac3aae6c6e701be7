import type { AsyncImage } from '@/ink/tiles/createAsyncImage'
import type { InkTile } from '@/ink/tiles/createInkTile'
import type { Runtime } from '@/runtime/Runtime'

/** Few enough that fast scrolling leaves no backlog of requests for pages that are gone. */
const MAX_CONCURRENT_LOAD_COUNT = 2

export interface RasterQueue {
  /** Replaces the work list, most urgent first. Work on an omitted resource is suspended. */
  setResources(resources: readonly (InkTile | AsyncImage)[]): void
  /** Applies edits to tiles that are already displayed, now, for about `durationMs` at most. */
  flushEdits(durationMs: number): void
  isIdle(): boolean
}

/** Rasterizes tiles through the scheduler, and loads images. `onProgress` follows each new image. */
export function createRasterQueue(
  { scheduler, notices, i18n }: Runtime,
  onProgress: () => void
): RasterQueue {
  let tiles: InkTile[] = []
  let images: AsyncImage[] = []
  let isRasterizing = false
  let loadCount = 0
  let hasReportedFailure = false

  /** Once for each canvas, since every tile of a missing document fails alike. */
  function reportFailure(error: unknown): void {
    if (!hasReportedFailure) notices.reportError(error, i18n.t('canvas.renderFailed'))
    hasReportedFailure = true
  }

  function findPendingTile(): InkTile | undefined {
    return tiles.find((tile) => !tile.isSettled())
  }

  function* rasterizeTiles(): Generator<void, void> {
    try {
      for (let tile = findPendingTile(); tile; tile = findPendingTile()) {
        if (tile.runStep()) onProgress()
        yield
      }
    } finally {
      isRasterizing = false
    }
  }

  function startLoads(): void {
    for (const image of images) {
      if (loadCount === MAX_CONCURRENT_LOAD_COUNT) return
      if (!image.isIdle()) continue
      loadCount++
      void image
        .loadImage()
        .catch(reportFailure)
        .then(() => {
          loadCount--
          onProgress()
          startLoads()
        })
    }
  }

  return {
    isIdle: () => !findPendingTile() && images.every((image) => image.isSettled()),
    setResources(resources) {
      tiles = resources.filter((resource) => 'runStep' in resource)
      images = resources.filter((resource) => 'loadImage' in resource)
      startLoads()
      if (isRasterizing || !findPendingTile()) return
      isRasterizing = true
      scheduler.runTask(rasterizeTiles(), { priority: 'visible' }).catch(reportFailure)
    },
    flushEdits(durationMs) {
      const deadlineMs = performance.now() + durationMs
      for (const tile of tiles) {
        while (tile.isReady() && !tile.isSettled() && performance.now() < deadlineMs) tile.runStep()
      }
    },
  }
}
