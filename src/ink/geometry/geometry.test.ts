import fc from 'fast-check'
import { expect, test } from 'vitest'
import { createCapsule, findCapsuleSpans, getAxisDistance } from './capsule'
import { createPolygonMask } from './createPolygonMask'
import { getBoxBounds, isPointInBox } from './orientedBox'

const pointArbitrary = fc.record({ x: fc.nat(60), y: fc.nat(60) })
const polylineArbitrary = fc
  .array(pointArbitrary, { minLength: 2, maxLength: 8 })
  .map((points) => ({ x: points.map(({ x }) => x), y: points.map(({ y }) => y) }))

test('capsule spans cover exactly the positions within the radius', () => {
  const property = fc.property(
    polylineArbitrary,
    pointArbitrary,
    pointArbitrary,
    fc.nat(12),
    ({ x, y }, from, to, radius) => {
      const capsule = createCapsule(from, to, radius)
      const spans = findCapsuleSpans({ x, y }, capsule, 1)
      for (let position = 0; position < x.length - 1; position += 1 / 32) {
        const index = Math.floor(position)
        const interpolateValue = (values) =>
          values[index] + (values[index + 1] - values[index]) * (position - index)
        const clearance =
          getAxisDistance(capsule, interpolateValue(x), interpolateValue(y)) - radius - 1
        const isCovered = spans.some(({ start, end }) => start <= position && position <= end)
        if (Math.abs(clearance) > 1e-6 && isCovered !== clearance < 0) return false
      }
      return true
    }
  )
  fc.assert(property, { seed: 1, numRuns: 1000 })
})

test('a polygon mask classifies bounds consistently with their points', () => {
  const property = fc.property(polylineArbitrary, pointArbitrary, (polygon, { x, y }) => {
    const mask = createPolygonMask(polygon, 1)
    const position = mask.classifyBounds({ minX: x, minY: y, maxX: x + 3, maxY: y + 3 })
    const results = Array.from({ length: 16 }, (_, index) =>
      mask.containsPoint(x + (index % 4), y + (index >> 2))
    )
    return (
      position === 'crossing' || results.every((isInside) => isInside === (position === 'inside'))
    )
  })
  fc.assert(property, { seed: 2, numRuns: 1000 })
})

test('a polygon mask includes an area that is circled twice, and excludes a concavity', () => {
  const doubleLoop = { x: [0, 9, 9, 0, 0, 9, 9, 0], y: [0, 0, 9, 9, 0, 0, 9, 9] }
  expect(createPolygonMask(doubleLoop, 1).containsPoint(5, 5)).toBe(true)
  const concaveMask = createPolygonMask({ x: [0, 15, 30, 30, 0], y: [0, 20, 0, 30, 30] }, 1)
  expect([3, 15, 27].map((x) => concaveMask.containsPoint(x, 10))).toEqual([true, false, true])
})

test('a rotated box is hit and bounded in its rotated position', () => {
  const box = { x: 0, y: 40, w: 100, h: 20, rotation: Math.PI / 2 }
  expect(isPointInBox({ x: 50, y: 5 }, box)).toBe(true)
  expect(isPointInBox({ x: 5, y: 50 }, box)).toBe(false)
  expect(Object.values(getBoxBounds(box))).toEqual(
    [40, 0, 60, 100].map((value) => expect.closeTo(value))
  )
})
