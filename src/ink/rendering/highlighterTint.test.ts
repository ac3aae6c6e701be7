import { Skia } from '@shopify/react-native-skia'
import { describe, expect, test } from 'vitest'
import { createStroke } from '../../../test/fixtures/createStroke'
import { renderPixels } from '../../../test/support/createCanvasHarness'
import { decodeStrokePoints } from '../codec/strokeCodec'
import { createInkTile, drawInkPatches } from '../tiles/createInkTile'
import { createPartialStroke } from './createPartialStroke'
import { paintHighlighterTint } from './highlighterTint'
import { NO_FILTER } from './inkFilter'
import { paintStrokes } from './paintStrokes'

/** Crosses itself at (60, 60), and passes (105, 60) once. */
const LOOP = Array.from({ length: 330 }, (_, index) => [
  60 + 45 * Math.sin(index / 50),
  60 + 45 * Math.sin(index / 25),
])

const PAINTERS = {
  live(canvas, stroke) {
    const points = decodeStrokePoints(stroke.points)
    createPartialStroke(points, stroke).drawSamples(canvas, points.x.length, 1)
  },
  tiled(canvas, stroke) {
    const bounds = { minX: 0, minY: 0, maxX: 120, maxY: 120 }
    const source = { findStrokes: () => [stroke], getFilter: () => NO_FILTER }
    const tile = createInkTile({ bounds, scale: 1 }, source)
    while (!tile.isReady()) tile.runStep()
    drawInkPatches(canvas, [{ tile, bounds }], 'highlighter')
  },
  snapshot(canvas, stroke) {
    Array.from(paintHighlighterTint(canvas, [stroke], 1))
    Array.from(paintStrokes(canvas, [stroke], 1))
  },
}

describe.each(Object.entries(PAINTERS))('a %s highlighter', (_name, paintStroke) => {
  test.each([
    ['#FFFFFF', [255, 229, 102]],
    ['#000000', [89, 63, 0]],
    ['#212121', [89, 63, 33]],
  ])('turns %s into %j, also where it crosses itself', (background, expectedColor) => {
    const stroke = createStroke(1, LOOP, { tool: 'highlighter', color: '#FFE566', width: 12 })
    const { getColor } = renderPixels({ width: 120, height: 120 }, (canvas) => {
      canvas.clear(Skia.Color(background))
      paintStroke(canvas, stroke)
    })
    expect([getColor(105, 60), getColor(60, 60)]).toEqual([expectedColor, expectedColor])
  })
})
