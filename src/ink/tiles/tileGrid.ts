import {
  ClipOp,
  FilterMode,
  MipmapMode,
  type SkCanvas,
  type SkImage,
  type SkPaint,
} from '@shopify/react-native-skia'
import type { Bounds } from '@/types/geometry'
import { convertToRectangle, getImageRectangle } from '../rendering/skiaResources'

/** An area of a page and the resolution of its image. */
export interface TileCell {
  /** In page coordinates. Its edges are on whole pixels. */
  readonly bounds: Bounds
  /** Pixels for each point. */
  readonly scale: number
}

/** Returns null if the bounds have no common area. */
export function intersectBounds(first: Bounds, second: Bounds): Bounds | null {
  const minX = Math.max(first.minX, second.minX)
  const maxX = Math.min(first.maxX, second.maxX)
  if (minX >= maxX) return null
  const minY = Math.max(first.minY, second.minY)
  const maxY = Math.min(first.maxY, second.maxY)
  return minY < maxY ? { minX, minY, maxX, maxY } : null
}

/** Rounds `bounds` outward to whole pixels. */
export function snapBoundsToPixels(bounds: Bounds, scale: number): Bounds {
  return {
    minX: Math.floor(bounds.minX * scale) / scale,
    minY: Math.floor(bounds.minY * scale) / scale,
    maxX: Math.ceil(bounds.maxX * scale) / scale,
    maxY: Math.ceil(bounds.maxY * scale) / scale,
  }
}

/** Divides `extent` into squares of `tileSize` pixels, and returns those that intersect `region`. */
export function listTileCells(
  extent: Bounds,
  region: Bounds,
  scale: number,
  tileSize: number
): TileCell[] {
  const area = intersectBounds(extent, region)
  if (!area) return []
  const pixelExtent = snapBoundsToPixels(extent, scale)
  const side = tileSize / scale
  const cells: TileCell[] = []
  for (let row = Math.floor(area.minY / side); row * side < area.maxY; row++) {
    for (let column = Math.floor(area.minX / side); column * side < area.maxX; column++) {
      const bounds = intersectBounds(pixelExtent, {
        minX: (column * tileSize) / scale,
        minY: (row * tileSize) / scale,
        maxX: ((column + 1) * tileSize) / scale,
        maxY: ((row + 1) * tileSize) / scale,
      })
      if (bounds) cells.push({ bounds, scale })
    }
  }
  return cells
}

/** The part of a tile that is drawn. */
export interface TilePatch<Tile> {
  tile: Tile
  bounds: Bounds
}

export interface Coverage<Tile> {
  /** They do not overlap, since tiles can be translucent. */
  patches: TilePatch<Tile>[]
  gaps: Bounds[]
}

/** Returns `outer` without `inner`, which lies inside it. */
function subtractBounds(outer: Bounds, inner: Bounds): Bounds[] {
  const { minX, minY, maxX, maxY } = outer
  return [
    { minX, minY, maxX, maxY: inner.minY },
    { minX, minY: inner.minY, maxX: inner.minX, maxY: inner.maxY },
    { minX: inner.maxX, minY: inner.minY, maxX, maxY: inner.maxY },
    { minX, minY: inner.maxY, maxX, maxY },
  ].filter((part) => part.minX < part.maxX && part.minY < part.maxY)
}

/** Covers as much of `region` as possible. Where `tiles` overlap, the earliest is used. */
export function coverRegion<Tile extends TileCell>(
  region: Bounds,
  tiles: readonly Tile[]
): Coverage<Tile> {
  const patches: TilePatch<Tile>[] = []
  const gaps = [region]
  for (const tile of tiles) {
    for (let index = gaps.length - 1; index >= 0; index--) {
      const bounds = intersectBounds(gaps[index], tile.bounds)
      if (!bounds) continue
      patches.push({ tile, bounds })
      gaps.splice(index, 1, ...subtractBounds(gaps[index], bounds))
    }
  }
  return { patches, gaps }
}

/** Draws `bounds` of the image of `cell`. With an anti-aliased `paint`, adjacent patches leave a seam. */
export function drawTilePatch(
  canvas: SkCanvas,
  image: SkImage,
  cell: TileCell,
  bounds: Bounds,
  paint: SkPaint
): void {
  const source = getImageRectangle(image)
  const destination = {
    x: cell.bounds.minX,
    y: cell.bounds.minY,
    width: source.width / cell.scale,
    height: source.height / cell.scale,
  }
  // A source subrectangle would need another shader, which Skia compiles in the first zoomed frame.
  canvas.save()
  canvas.clipRect(convertToRectangle(bounds), ClipOp.Intersect, false)
  canvas.drawImageRectOptions(image, source, destination, FilterMode.Linear, MipmapMode.None, paint)
  canvas.restore()
}
