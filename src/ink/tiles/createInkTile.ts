import {
  BlendMode,
  ClipOp,
  Skia,
  type SkCanvas,
  type SkImage,
  type SkPaint,
  type SkSurface,
} from '@shopify/react-native-skia'
import type { InkTool } from '@/types/entities'
import type { Bounds } from '@/types/geometry'
import { doBoundsIntersect, expandBounds, mergeBounds } from '../geometry/bounds'
import { compareZOrder, type Stroke } from '../model/pageItems'
import type { InkChange, InkSource } from '../rendering/createFilteredInk'
import { compositeInk } from '../rendering/highlighterTint'
import { INK_BLEND_MODES, INK_LAYERS } from '../rendering/inkPaint'
import { paintStrokes } from '../rendering/paintStrokes'
import {
  convertToRectangle,
  createSurface,
  drawWithPaint,
  getImageByteCount,
} from '../rendering/skiaResources'
import type { Tile } from './createTileLayer'
import {
  drawTilePatch,
  intersectBounds,
  snapBoundsToPixels,
  type TileCell,
  type TilePatch,
} from './tileGrid'

/** How far anti-aliasing and hairline caps can reach beyond a stroke's bounds. */
export const ANTI_ALIASING_PIXELS = 2

/** A larger change is applied by its overall bounds, not stroke by stroke. */
const MAX_ITEMIZED_STROKE_COUNT = 64

export interface InkTile extends Tile {
  /** Each layer blends with the page in its own way. A layer without strokes has no image. */
  readonly images: Partial<Record<InkTool, SkImage>>
  /** Contains every pixel of a layer that has been painted. Blending the others would waste GPU time. */
  readonly paintedBounds: Partial<Record<InkTool, Bounds>>
  invalidateBounds(bounds: Bounds): void
  addStroke(stroke: Stroke): void
  /** Does one short step of the pending work. Returns true when it has replaced `images`. */
  runStep(): boolean
  /** Frees the memory that only speeds up the next edit. */
  releaseSurfaces(): void
}

export function createInkTile({ bounds, scale }: TileCell, source: InkSource): InkTile {
  const padding = ANTI_ALIASING_PIXELS / scale
  const paddedBounds = expandBounds(bounds, padding)
  const images: InkTile['images'] = {}
  const paintedBounds: InkTile['paintedBounds'] = {}
  const surfaces = new Map<InkTool, SkSurface>()
  let imageByteCount = 0
  let isReady = false
  let dirtyBounds: Bounds | null = bounds
  let appendedStrokes: Stroke[] = []
  /** No stroke that is painted, or waits to be, is above this one. */
  let topStroke: Stroke | undefined
  let update: Generator<void, void> | null = null

  function isAboveAll(stroke: Stroke): boolean {
    return !topStroke || compareZOrder(stroke, topStroke) > 0
  }

  function invalidateBounds(changedBounds: Bounds): void {
    const area = intersectBounds(expandBounds(changedBounds, padding), bounds)
    if (area) dirtyBounds = dirtyBounds ? mergeBounds([dirtyBounds, area]) : area
  }

  function getSurface(tool: InkTool): SkSurface {
    let surface = surfaces.get(tool)
    if (surface) return surface
    const { width, height } = convertToRectangle(bounds)
    surface = createSurface(Math.round(width * scale), Math.round(height * scale))
    surfaces.set(tool, surface)
    const canvas = surface.getCanvas()
    const image = images[tool]
    if (image) {
      drawWithPaint((paint) => {
        paint.setBlendMode(BlendMode.Src)
        canvas.drawImage(image, 0, 0, paint)
      })
    }
    canvas.translate(-Math.round(bounds.minX * scale), -Math.round(bounds.minY * scale))
    canvas.scale(scale, scale)
    return surface
  }

  /** Takes the pending work at its first step. Later changes wait for the next update. */
  function* updateImages(): Generator<void, void> {
    if (dirtyBounds) appendedStrokes.forEach(invalidateBounds)
    const clip = dirtyBounds && snapBoundsToPixels(dirtyBounds, scale)
    const strokes = clip
      ? source.findStrokes(expandBounds(clip, padding)).sort(compareZOrder)
      : appendedStrokes
    const { fadesUnlinkedInk } = source.getFilter()
    const lastStroke = strokes[strokes.length - 1]
    if (lastStroke && isAboveAll(lastStroke)) topStroke = lastStroke
    dirtyBounds = null
    appendedStrokes = []

    const changedLayers = new Map<InkTool, Bounds>()
    for (const tool of INK_LAYERS) {
      const layerStrokes = strokes.filter((stroke) => stroke.tool === tool)
      const needsClear = clip && images[tool]
      if (layerStrokes.length === 0 && !needsClear) continue
      const canvas = getSurface(tool).getCanvas()
      canvas.save()
      if (clip) canvas.clipRect(convertToRectangle(clip), ClipOp.Intersect, false)
      if (needsClear) canvas.clear(Skia.Color('transparent'))
      yield* paintStrokes(canvas, layerStrokes, scale, fadesUnlinkedInk)
      canvas.restore()
      changedLayers.set(tool, expandBounds(mergeBounds(layerStrokes), padding))
    }
    for (const [tool, strokeBounds] of changedLayers) {
      paintedBounds[tool] = mergeBounds([strokeBounds, paintedBounds[tool] ?? strokeBounds])
      images[tool]?.dispose()
      images[tool] = getSurface(tool).makeImageSnapshot()
      imageByteCount = getImageByteCount(images[tool])
    }
    isReady = true
  }

  function releaseSurfaces(): void {
    if (update) return
    surfaces.forEach((surface) => surface.dispose())
    surfaces.clear()
  }

  return {
    bounds,
    scale,
    images,
    paintedBounds,
    invalidateBounds,
    releaseSurfaces,
    isReady: () => isReady,
    isSettled: () => !update && !dirtyBounds && appendedStrokes.length === 0,
    getByteCount: () => imageByteCount * (Object.keys(images).length + surfaces.size),
    addStroke(stroke) {
      if (!doBoundsIntersect(stroke, paddedBounds)) return
      if (!isAboveAll(stroke)) return invalidateBounds(stroke)
      appendedStrokes.push(stroke)
      topStroke = stroke
    },
    runStep() {
      update ??= updateImages()
      if (update.next().done) update = null
      return !update
    },
    dispose() {
      update?.return()
      update = null
      releaseSurfaces()
      for (const image of Object.values(images)) image.dispose()
    },
  }
}

export function applyInkChange(tiles: readonly InkTile[], { removed, added }: InkChange): void {
  const isItemized = removed.length + added.length <= MAX_ITEMIZED_STROKE_COUNT
  const dirtyAreas = isItemized ? removed : [mergeBounds(removed), mergeBounds(added)]
  const addedStrokes = isItemized ? [...added].sort(compareZOrder) : []
  const changedBounds = mergeBounds([...dirtyAreas, ...addedStrokes])
  for (const tile of tiles) {
    const paddedBounds = expandBounds(tile.bounds, ANTI_ALIASING_PIXELS / tile.scale)
    if (!doBoundsIntersect(paddedBounds, changedBounds)) continue
    dirtyAreas.forEach(tile.invalidateBounds)
    addedStrokes.forEach(tile.addStroke)
  }
}

/**
 * Set `isOnWhite` if the destination is white. There a highlighter needs no tint, and the default
 * blend gives the same pixels as Darken, for which a GPU may have to copy the destination.
 */
export function drawInkPatches(
  canvas: SkCanvas,
  patches: readonly TilePatch<InkTile>[],
  tool: InkTool,
  isOnWhite = false
): void {
  drawWithPaint((paint) => {
    paint.setAntiAlias(false)
    if (!isOnWhite) paint.setBlendMode(INK_BLEND_MODES[tool])
    for (const { tile, bounds } of patches) {
      const image = tile.images[tool]
      const area = intersectBounds(bounds, tile.paintedBounds[tool] ?? bounds)
      if (!image || !area) continue
      const drawPass = (passPaint: SkPaint): void =>
        drawTilePatch(canvas, image, tile, area, passPaint)
      if (isOnWhite) drawPass(paint)
      else compositeInk(tool, paint, drawPass)
    }
  })
}
