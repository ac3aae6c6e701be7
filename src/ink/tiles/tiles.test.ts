import fc from 'fast-check'
import { expect, test } from 'vitest'
import { createStroke } from '../../../test/fixtures/createStroke'
import { countDifferences, renderPixels } from '../../../test/support/createCanvasHarness'
import { createPageContent } from '../model/createPageContent'
import { createFilteredInk } from '../rendering/createFilteredInk'
import { NO_FILTER } from '../rendering/inkFilter'
import { INK_LAYERS } from '../rendering/inkPaint'
import { createImageCache } from './createImageCache'
import { applyInkChange, createInkTile, drawInkPatches } from './createInkTile'
import { coverRegion, listTileCells } from './tileGrid'

const PAGE_BOUNDS = { minX: 0, minY: 0, maxX: 80, maxY: 80 }
const SCALE = 1.3

function createTiledPage(content = createPageContent(1), filter = NO_FILTER, tileSize = 40) {
  content.finishLoading()
  const ink = createFilteredInk(content, filter, (change) => applyInkChange(tiles, change))
  const tiles = listTileCells(PAGE_BOUNDS, PAGE_BOUNDS, SCALE, tileSize).map((cell) =>
    createInkTile(cell, ink)
  )
  return {
    content,
    ink,
    tiles,
    applyEdit: (removed, added) =>
      content.applyEdit({
        pageId: 1,
        removed: { strokes: removed, images: [] },
        added: { strokes: added, images: [] },
      }),
    renderTiles() {
      for (const tile of tiles) while (!tile.isSettled()) tile.runStep()
      return renderPixels({ width: 104, height: 104 }, (canvas) => {
        canvas.scale(SCALE, SCALE)
        const { patches } = coverRegion(PAGE_BOUNDS, tiles)
        for (const layer of INK_LAYERS) drawInkPatches(canvas, patches, layer)
      })
    },
  }
}

const coordinate = fc.integer({ min: -5, max: 85 })
const operationArbitrary = fc.record({
  type: fc.constantFrom(
    'add',
    'add',
    'add',
    'erase',
    'restore',
    'replay',
    'fade',
    'hide',
    'step',
    'settle'
  ),
  vertices: fc.array(fc.tuple(coordinate, coordinate), { minLength: 1, maxLength: 4 }),
  style: fc.constantFrom(
    { color: '#000000', width: 0.5 },
    { color: '#FF0000', width: 5 },
    { color: '#0000FF', width: 8 },
    { tool: 'highlighter', color: '#FFFF00', width: 14 }
  ),
  recordingId: fc.constantFrom(null, 1, 1, 2),
  value: fc.nat(100),
})

test('tiles updated step by step match a fresh render', () => {
  const operationsArbitrary = fc.array(operationArbitrary, { minLength: 20, maxLength: 50 })
  const property = fc.property(operationsArbitrary, (operations) => {
    const { content, ink, tiles, applyEdit, renderTiles } = createTiledPage()
    const erasedStrokes = []
    const updateFilter = (changes) => ink.setFilter({ ...ink.getFilter(), ...changes })
    operations.forEach(({ type, vertices, style, recordingId, value }, index) => {
      const { strokes } = content.listItems()
      const targets = strokes.filter((_, strokeIndex) => strokeIndex === value % strokes.length)
      const position = recordingId && { recordingId, audioOffsetMs: value }
      if (type === 'add') applyEdit([], [createStroke(index, vertices, { ...style, ...position })])
      if (type === 'erase') erasedStrokes.push(...applyEdit(targets, []).removed.strokes)
      if (type === 'restore') applyEdit([], erasedStrokes.splice(-2))
      if (type === 'replay') updateFilter({ replayPosition: position })
      if (type === 'fade') updateFilter({ fadesUnlinkedInk: value % 2 === 0 })
      if (type === 'hide') updateFilter({ hiddenItems: new Set(targets) })
      for (const tile of tiles) {
        // A single step leaves an update suspended while the next edits arrive.
        if (type === 'step' && !tile.isSettled()) tile.runStep()
        while (type === 'settle' && !tile.isSettled()) tile.runStep()
        if (value < 20) tile.releaseSurfaces()
      }
    })
    const fresh = createTiledPage(content, ink.getFilter())
    // Skia anti-aliases a clipped edge slightly differently.
    expect(countDifferences(renderTiles().bytes, fresh.renderTiles().bytes, 64)).toBe(0)
    for (const tile of [...tiles, ...fresh.tiles]) tile.dispose()
  })
  fc.assert(property, { seed: 4, numRuns: 25 })
})

test('ink that spans tiles has no seam', () => {
  const page = createTiledPage()
  page.applyEdit(
    [],
    [
      createStroke(
        1,
        [
          [0, 40],
          [80, 40],
        ],
        { width: 200 }
      ),
    ]
  )
  const { bytes } = page.renderTiles()
  expect(bytes.filter((value, index) => index % 4 !== 3 && value > 0)).toHaveLength(0)
})

test('on a page of 20,000 strokes, an edit redraws only the tiles that it intersects', () => {
  const page = createTiledPage()
  const dots = Array.from({ length: 400 }, (_, index) =>
    createStroke(0, [[(index % 20) * 4, Math.floor(index / 20) * 4]], { width: 0.2 })
  )
  page.applyEdit(
    [],
    Array.from({ length: 20_000 }, (_, id) => ({ ...dots[id % 400], id, zOrder: id }))
  )
  page.renderTiles()
  let readStrokeCount = 0
  const { findStrokes } = page.ink
  page.ink.findStrokes = (bounds) => {
    const strokes = findStrokes(bounds)
    readStrokeCount += strokes.length
    return strokes
  }
  function findRedrawnTileIndexes(removed, added) {
    const images = page.tiles.map((tile) => tile.images.pen)
    readStrokeCount = 0
    page.applyEdit(removed, added)
    page.renderTiles()
    return page.tiles.flatMap((tile, index) => (tile.images.pen === images[index] ? [] : index))
  }

  const stroke = createStroke(20_000, [
    [10, 10],
    [40, 10],
  ])
  const movedStroke = createStroke(20_000, [
    [10, 72],
    [40, 72],
  ])
  const edits = [
    { removed: [], added: [stroke], expected: [0, 1] },
    { removed: [stroke], added: [], expected: [0, 1] },
    { removed: [], added: [stroke], expected: [0, 1] },
    { removed: [stroke], added: [movedStroke], expected: [0, 1, 6, 7] },
  ]
  edits.forEach(({ removed, added, expected }, index) => {
    expect(findRedrawnTileIndexes(removed, added)).toEqual(expected)
    expect(findRedrawnTileIndexes([], [createStroke(20_001 + index, [[45, 45]])])).toEqual([4])
    expect(readStrokeCount).toBe(0)
  })
})

test('patches and gaps partition a region, and earlier tiles take precedence', () => {
  const createCell = (minX, minY, side) => ({
    scale: 1,
    bounds: { minX, minY, maxX: minX + side, maxY: minY + side },
  })
  const tiles = [createCell(20, 20, 20), createCell(-10, -10, 60)]
  const { patches, gaps } = coverRegion(PAGE_BOUNDS, tiles)
  const sumAreas = (areas) =>
    areas.reduce((sum, { minX, minY, maxX, maxY }) => sum + (maxX - minX) * (maxY - minY), 0)
  const getDrawnArea = (tile) =>
    sumAreas(patches.filter((patch) => patch.tile === tile).map((patch) => patch.bounds))
  expect([...tiles.map(getDrawnArea), sumAreas(gaps)]).toEqual([400, 2100, 3900])
})

test('the cache evicts the least recently pinned entries, and never a pinned one', () => {
  const cache = createImageCache(20)
  const group = cache.createGroup()
  const disposedKeys = []
  const getEntry = (key) =>
    group.getEntry(key, () => ({ getByteCount: () => 10, dispose: () => disposedKeys.push(key) }))
  for (const key of ['a', 'b', 'a', 'c']) cache.evictEntries([getEntry(key)])
  expect(disposedKeys).toEqual(['b'])
  cache.evictEntries(['c', 'd', 'e'].map(getEntry))
  expect(disposedKeys).toEqual(['b', 'a'])
  expect(cache.getByteCount()).toBe(30)
})
