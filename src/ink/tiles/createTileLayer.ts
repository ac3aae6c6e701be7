import type { Bounds } from '@/types/geometry'
import type { CacheEntry, ImageCache } from './createImageCache'
import {
  coverRegion,
  intersectBounds,
  listTileCells,
  type Coverage,
  type TileCell,
} from './tileGrid'

/** An image that takes time to produce. */
export interface RasterResource extends CacheEntry {
  /** It can be drawn, though it may be out of date. */
  isReady(): boolean
  /** No work remains: it is up to date, or has failed. */
  isSettled(): boolean
}

export interface Tile extends TileCell, RasterResource {}

/** The tiles of one kind of page content, at the current scale and at earlier ones. */
export interface TileLayer<LayerTile extends Tile> {
  /** Returns the tiles at `scale` that intersect `region`, creating the missing ones. */
  requestTiles(region: Bounds, scale: number): LayerTile[]
  /** Covers `region` with ready tiles, preferring those nearest to `scale`. */
  getCoverage(region: Bounds, scale: number): Coverage<LayerTile>
  listTiles(): LayerTile[]
  dispose(): void
}

interface TileLayerOptions<LayerTile> {
  cache: ImageCache
  /** The area that tiles cover, in page coordinates. */
  extent: Bounds
  /** Returns the side of a tile in pixels. */
  getTileSize: (scale: number) => number
  createTile: (cell: TileCell) => LayerTile
}

export function createTileLayer<LayerTile extends Tile>({
  cache,
  extent,
  getTileSize,
  createTile,
}: TileLayerOptions<LayerTile>): TileLayer<LayerTile> {
  const group = cache.createGroup<LayerTile>()

  /** Keeps the coarsest scale too, which covers the most when the user zooms out. */
  function deleteOtherScales(scale: number): void {
    const coarsestScale = Math.min(...group.listEntries().map((tile) => tile.scale))
    group.deleteEntries((tile) => tile.scale !== scale && tile.scale !== coarsestScale)
  }

  return {
    listTiles: group.listEntries,
    dispose: () => group.deleteEntries(),
    requestTiles(region, scale) {
      group.deleteEntries((tile) => tile.scale !== scale && !tile.isReady())
      const tiles = listTileCells(extent, region, scale, getTileSize(scale)).map((cell) =>
        group.getEntry(`${scale}:${cell.bounds.minX}:${cell.bounds.minY}`, () => createTile(cell))
      )
      if (tiles.length > 0 && tiles.every((tile) => tile.isReady())) deleteOtherScales(scale)
      return tiles
    },
    getCoverage(region, scale) {
      const getScaleDistance = (tile: Tile): number => Math.abs(Math.log(tile.scale / scale))
      const tiles = group
        .listEntries()
        .filter((tile) => tile.isReady())
        .sort((first, second) => getScaleDistance(first) - getScaleDistance(second))
      const area = intersectBounds(region, extent)
      return area ? coverRegion(area, tiles) : { patches: [], gaps: [] }
    },
  }
}
