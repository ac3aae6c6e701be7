import type { SkCanvas } from '@shopify/react-native-skia'
import { getToolController } from '@/features/drawing/stores/toolController'
import type { NoteSession } from '@/features/notes/session/createNoteSession'
import { getPlayer } from '@/features/playback/stores/player'
import type { PageLayout } from '@/ink/layout/pageLayout'
import { NO_FILTER, type InkFilter } from '@/ink/rendering/inkFilter'
import type { InkTile } from '@/ink/tiles/createInkTile'
import type { InkTool } from '@/types/entities'
import type { ItemImages } from './createItemImages'
import { createOverlayInk, type OverlaySources } from './createOverlayInk'
import type { ScenePlan } from './createPageStack'
import { createSelectionItem, type SelectionItem } from './createSelectionItem'
import type { SceneSpace } from './sceneGeometry'
import { isInkCurrent } from './sceneStatus'
import { createLiveStrokeItem, createReplayStrokeItem } from './strokeOverlayItems'

/** Divides the ink between the tiles and the overlay, following the tools and the player. */
export interface SceneOverlay {
  /** Reads the tools and the player for a new frame, and returns what the tiles must show. */
  updateFilter(scale: number): InkFilter
  /** Returns whether the overlay has ink in this frame or had some in the previous one. */
  updateInk(plan: ScenePlan): boolean
  listTiles(): readonly InkTile[]
  drawLayer(canvas: SkCanvas, layer: InkTool, layout: PageLayout, space: SceneSpace): void
  dispose(): void
}

/** `onTilesChange` runs when `listTiles` has changed. */
export function createSceneOverlay(
  session: NoteSession,
  itemImages: ItemImages,
  onTilesChange: () => void
): SceneOverlay {
  const tools = getToolController(session)
  const overlayInk = createOverlayInk()
  let filter = NO_FILTER
  let selectionItem: SelectionItem | null = null

  function getReplayOffsetMs(): number {
    return filter.replayPosition?.audioOffsetMs ?? Infinity
  }

  return {
    drawLayer: overlayInk.drawLayer,
    dispose: overlayInk.dispose,
    listTiles: () => selectionItem?.tiles ?? [],
    updateFilter(scale) {
      const { selection, selectionTransform } = tools.overlay.getState()
      if (selection !== (selectionItem?.selection ?? null)) {
        selectionItem = selection && createSelectionItem(selection, scale, itemImages)
        onTilesChange()
      }
      filter = {
        replayPosition: getPlayer(session.runtime).getReplayPosition(session.noteId),
        fadesUnlinkedInk: tools.store.getState().activeTool === 'seek',
        hiddenItems: selectionItem?.setTransform(selectionTransform) ?? null,
      }
      return filter
    },
    updateInk(plan) {
      const { layout } = plan.options
      const sources: OverlaySources = new Map()
      const item = selectionItem
      if (item) sources.set(item, () => item)
      for (const { page, findReplayingStrokes } of plan.visibleViews) {
        for (const stroke of findReplayingStrokes()) {
          sources.set(stroke, () => createReplayStrokeItem(page, stroke, getReplayOffsetMs))
        }
      }
      const { liveStroke } = tools.overlay.getState()
      const frame = liveStroke && layout.framesByPageId.get(liveStroke.pageId)
      if (frame) sources.set(liveStroke, () => createLiveStrokeItem(frame.page, liveStroke))
      return overlayInk.updateItems(sources, () => isInkCurrent(plan))
    },
  }
}
