import fc from 'fast-check'
import { expect, test } from 'vitest'
import { createStroke } from '../../../test/fixtures/createStroke'
import { countDifferences, renderPixels } from '../../../test/support/createCanvasHarness'
import { decodeStrokePoints } from '../codec/strokeCodec'
import { createPartialStroke } from './createPartialStroke'
import { paintStrokes } from './paintStrokes'

const SIZE = { width: 120, height: 120 }

function renderStrokes(strokes, scale = 1) {
  return renderPixels(SIZE, (canvas) => {
    canvas.scale(scale, scale)
    Array.from(paintStrokes(canvas, strokes, scale))
  })
}

function createRange(length: number) {
  return Array.from({ length }, (_, index) => index)
}

test('a pen line widens with pressure and has its nominal width at pressure 0.5', () => {
  const vertices = createRange(101).map((index) => [10 + index, 60, index / 100])
  const pixels = renderStrokes([createStroke(1, vertices, { width: 20 })])
  const getThickness = (x) => createRange(120).filter((y) => pixels.isDark(x, y)).length
  expect([15, 60, 105].map(getThickness)).toEqual([10, 20, 30])
})

test('a tap without pressure leaves a dot of the pen width, which is visible when zoomed out', () => {
  const dot = createStroke(1, [[60, 60, 0]], { width: 10 })
  const pixels = renderStrokes([dot])
  expect([pixels.isDark(63, 60), pixels.isDark(60, 56), pixels.isDark(64, 64)]).toEqual([
    true,
    true,
    false,
  ])
  expect(renderStrokes([dot], 0.08).bytes.some((value) => value < 240)).toBe(true)
})

test('a stroke covers its samples and paints nothing outside its bounds', () => {
  const vertex = fc.tuple(
    fc.integer({ min: 50, max: 70 }),
    fc.integer({ min: 50, max: 70 }),
    fc.constantFrom(0, 0.5, 1)
  )
  const property = fc.property(fc.array(vertex, { minLength: 1 }), (vertices) => {
    // Retracing the samples adds an exact reversal.
    const stroke = createStroke(1, [...vertices, ...vertices.toReversed()], { width: 20 })
    const pixels = renderStrokes([stroke])
    expect(vertices.filter(([x, y]) => !pixels.isDark(x, y))).toEqual([])
    const outsidePixels = createRange(120).flatMap((index) => [
      [stroke.minX - 1, index],
      [stroke.maxX, index],
      [index, stroke.minY - 1],
      [index, stroke.maxY],
    ])
    expect(outsidePixels.filter(([x, y]) => pixels.isDark(x, y))).toEqual([])
  })
  fc.assert(property, { seed: 1, numRuns: 150 })
})

test('a stroke drawn sample by sample has the shape of the saved stroke', () => {
  const vertices = createRange(400).map((index) => [
    15 + (2 + index / 40) * Math.cos(index / 16),
    15 + (2 + index / 40) * Math.sin(index / 16),
    0.5 + 0.4 * Math.sin(index / 9),
  ])
  const stroke = createStroke(1, vertices, { width: 1 })
  const partialStroke = createPartialStroke(decodeStrokePoints(stroke.points), stroke)
  const renderSamples = (sampleCount, scale = 4) =>
    renderPixels(SIZE, (canvas) => {
      canvas.scale(scale, scale)
      partialStroke.drawSamples(canvas, sampleCount, scale)
    }).bytes
  const prefix = renderSamples(150)
  for (let sampleCount = 151; sampleCount < 400; sampleCount += 37) renderSamples(sampleCount)
  // Only anti-aliasing differs, where two chunks overlap.
  expect(countDifferences(renderSamples(400), renderStrokes([stroke], 4).bytes, 96)).toBe(0)
  expect(countDifferences(renderSamples(150), prefix, 0)).toBe(0)
  // Chunks that were rasterized at another scale are not reused.
  renderSamples(140, 1)
  expect(countDifferences(renderSamples(150), prefix, 0)).toBe(0)
})

test('a partial stroke is drawn at a scale at which its image could not be allocated', () => {
  const stroke = createStroke(
    1,
    [
      [0, 0],
      [100, 100],
    ],
    { width: 0.01 }
  )
  const pixels = renderPixels(SIZE, (canvas) => {
    canvas.scale(1000, 1000)
    createPartialStroke(decodeStrokePoints(stroke.points), stroke).drawSamples(canvas, 2, 1000)
  })
  expect([pixels.isDark(60, 60), pixels.isDark(60, 80)]).toEqual([true, false])
})

test('a simplified hairline passes through its samples, on a curve and at a reversal', () => {
  const circle = createRange(300).map((index) => [
    60 + 40 * Math.cos(index / 48),
    60 + 40 * Math.sin(index / 48),
  ])
  const retracedLine = createRange(150).map((index) => [110 - Math.abs(index - 100), 5.5])
  for (const vertices of [circle, retracedLine]) {
    const { getColor } = renderStrokes([createStroke(1, vertices, { width: 0.9 })])
    const hasInk = ([x, y]) =>
      [-0.5, 0.5].some(
        (offset) => getColor(x + offset, y)[0] < 200 || getColor(x, y + offset)[0] < 200
      )
    expect(vertices.filter((vertex) => !hasInk(vertex))).toEqual([])
  }
})

test('a highlighter keeps one colour where it crosses itself, and leaves dark ink dark', () => {
  // The loop is long enough to be painted as several paths.
  const loop = createRange(600).map((index) => [
    60 + 45 * Math.sin(index / 50),
    60 + 45 * Math.sin(index / 25),
  ])
  const highlighter = createStroke(2, loop, { tool: 'highlighter', color: '#FFE566', width: 12 })
  const pixels = renderStrokes([createStroke(1, [[105, 60]]), highlighter])
  expect(pixels.getColor(60, 60)).toEqual([0xff, 0xe5, 0x66])
  expect(pixels.getColor(105, 60)).toEqual([0, 0, 0])
})

test('a black highlighter is lightened, so that text beneath it stays legible', () => {
  const pixels = renderStrokes([createStroke(1, [[60, 60]], { tool: 'highlighter', width: 12 })])
  expect(Math.min(...pixels.getColor(60, 60))).toBeGreaterThan(190)
})

test.each([1, 0.2])('a damaged stroke is skipped at scale %d', (scale) => {
  const intact = createStroke(3, [
    [20, 20],
    [100, 100],
  ])
  const damaged = [
    { ...intact, id: 1, points: Uint8Array.of(1, 200, 3) },
    { ...intact, id: 2, points: new Uint8Array() },
  ]
  const { bytes } = renderStrokes([...damaged, intact], scale)
  expect(bytes.some((value) => value < 200)).toBe(true)
  expect(countDifferences(bytes, renderStrokes([intact], scale).bytes, 0)).toBe(0)
})
