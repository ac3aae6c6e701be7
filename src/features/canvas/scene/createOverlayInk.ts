import type { SkCanvas } from '@shopify/react-native-skia'
import type { PageLayout } from '@/ink/layout/pageLayout'
import type { InkTool } from '@/types/entities'
import { drawInFrame, type SceneSpace } from './sceneGeometry'

/** Ink that is drawn above the tiles, in the coordinates of its page. */
export interface OverlayItem {
  readonly pageId: number
  paintLayer(canvas: SkCanvas, layer: InkTool, scale: number): void
  dispose(): void
}

/** Maps each stroke or selection that is active to a function that creates its item. */
export type OverlaySources = Map<object, () => OverlayItem>

export interface OverlayInk {
  /**
   * An item whose source is no longer active stays until the tiles are current, so that finished
   * ink never disappears for a frame. Returns whether any item exists, or did before the call.
   */
  updateItems(sources: OverlaySources, areTilesCurrent: () => boolean): boolean
  drawLayer(canvas: SkCanvas, layer: InkTool, layout: PageLayout, space: SceneSpace): void
  dispose(): void
}

export function createOverlayInk(): OverlayInk {
  const items = new Map<object, OverlayItem>()

  function updateItems(sources: OverlaySources, areTilesCurrent: () => boolean): boolean {
    const hadItems = items.size > 0
    sources.forEach((createItem, source) => {
      if (!items.has(source)) items.set(source, createItem())
    })
    items.forEach((item, source) => {
      if (sources.has(source) || !areTilesCurrent()) return
      item.dispose()
      items.delete(source)
    })
    return hadItems || items.size > 0
  }

  return {
    updateItems,
    dispose: () => void updateItems(new Map(), () => true),
    drawLayer(canvas, layer, layout, space) {
      items.forEach((item) => {
        const frame = layout.framesByPageId.get(item.pageId)
        if (frame)
          drawInFrame(canvas, space, frame, () => item.paintLayer(canvas, layer, space.scale))
      })
    },
  }
}
