import fc from 'fast-check'
import { describe, expect, test } from 'vitest'
import { quantizeSamples } from '../../../test/fixtures/encodeInkStroke'
import { getFuzzRunCount } from '../../../test/support/getFuzzRunCount'
import {
  decodeStrokePoints,
  decodeStrokePolyline,
  encodeStrokePoints,
  scaleEncodedPoints,
  translateEncodedPoints,
} from './strokeCodec'
import { createStrokePoints, MAX_DELTA, POSITION_STEP_COUNT } from './strokePoints'

const createNumberArbitrary = (min, max) =>
  fc.integer({ min: min * 1000, max: max * 1000 }).map((value) => value / 1000)

const deltaArbitrary = fc.oneof(
  { weight: 20, arbitrary: createNumberArbitrary(-2, 2) },
  { weight: 1, arbitrary: createNumberArbitrary(-900, 900) },
  { weight: 1, arbitrary: fc.constantFrom(-128, 128, 0) }
)

const samplesArbitrary = fc
  .array(fc.tuple(deltaArbitrary, deltaArbitrary, createNumberArbitrary(0, 1), deltaArbitrary), {
    minLength: 1,
    maxLength: 200,
    size: 'medium',
  })
  .map((deltas) => {
    let [x, y, timeMs] = [0, 400, 0]
    return deltas.map(([deltaX, deltaY, pressure, deltaTime]) => [
      (x += deltaX),
      (y += deltaY),
      pressure,
      (timeMs += Math.round(Math.abs(deltaTime) * 16)),
    ])
  })

const pointsArbitrary = samplesArbitrary.map(quantizeSamples)

function getMaxDelta(values) {
  return Math.max(0, ...values.slice(1).map((value, index) => Math.abs(value - values[index])))
}

describe('encoding', () => {
  test('decodes exactly the points that were shown while drawing', () => {
    const property = fc.property(pointsArbitrary, (points) => {
      const bytes = encodeStrokePoints(points)
      expect(decodeStrokePoints(bytes)).toEqual(points)
      expect(decodeStrokePolyline(bytes)).toEqual({ x: points.x, y: points.y })
    })
    fc.assert(property, { seed: 1, numRuns: 300 })
  })

  test('keeps every sample within 0.05 pt, with deltas that are exact in float16', () => {
    const property = fc.property(samplesArbitrary, (samples) => {
      const { x, y, pressure, timeMs } = quantizeSamples(samples)
      const isSampleKept = (sample) =>
        timeMs.some(
          (time, index) =>
            time === sample[3] - samples[0][3] &&
            Math.hypot(x[index] - sample[0], y[index] - sample[1]) < 0.05 &&
            Math.abs(pressure[index] - sample[2]) <= 1 / 512
        )
      expect(samples.filter((sample) => !isSampleKept(sample))).toEqual([])
      expect(getMaxDelta(x) * POSITION_STEP_COUNT).toBeLessThanOrEqual(MAX_DELTA)
      expect(getMaxDelta(y) * POSITION_STEP_COUNT).toBeLessThanOrEqual(MAX_DELTA)
      expect(getMaxDelta(timeMs)).toBeLessThanOrEqual(MAX_DELTA)
    })
    fc.assert(property, { seed: 2 })
  })

  test('does not drift over 50,000 samples', () => {
    const samples = Array.from({ length: 50_001 }, (_, index) => [
      index * 0.0137,
      9,
      0.5,
      index * 4.17,
    ])
    const points = decodeStrokePoints(encodeStrokePoints(quantizeSamples(samples)))
    expect([points.x.at(-1), points.timeMs.at(-1)]).toEqual([685, 208_500])
  })

  test('clamps pressure, and never lets time decrease', () => {
    const points = quantizeSamples([
      [0, 0, 7, 0],
      [1, 0, NaN, 20],
      [2, 0, -1, 10],
    ])
    expect(points).toMatchObject({ pressure: [1, 0, 0], timeMs: [0, 20, 20] })
  })

  test('decodes stored bytes of format version 1', () => {
    expect(decodeStrokePoints(Buffer.from('010380193f80014c10ee0300e8031620a0a4', 'hex'))).toEqual({
      x: [100, 101, 102.5],
      y: [-2, -2.5, 60],
      pressure: [0.5, 0.5, 0.75],
      timeMs: [0, 4, 9],
    })
  })

  test('rejects an empty stroke and a delta that was not split', () => {
    expect(() => encodeStrokePoints(createStrokePoints())).toThrow('pointCount')
    const points = { x: [0, 129], y: [0, 0], pressure: [0, 0], timeMs: [0, 1] }
    expect(() => encodeStrokePoints(points)).toThrow('delta 2064 at index 1 exceeds MAX_DELTA')
  })
})

describe('transforming encoded points', () => {
  test('translation equals encoding the translated points', () => {
    const offsetArbitrary = fc.integer({ min: -20_000, max: 20_000 })
    const property = fc.property(pointsArbitrary, offsetArbitrary, (points, offset) => {
      const expected = {
        ...points,
        x: points.x.map((x) => x + offset),
        y: points.y.map((y) => y - offset),
      }
      expect(translateEncodedPoints(encodeStrokePoints(points), offset, -offset)).toEqual(
        encodeStrokePoints(expected)
      )
    })
    fc.assert(property, { seed: 3 })
  })

  test('scaling equals encoding the scaled points, unless a delta must be split', () => {
    const property = fc.property(
      pointsArbitrary,
      createNumberArbitrary(0.1, 2),
      (points, scale) => {
        const expected = quantizeSamples(
          points.x.map((x, index) => [
            x * scale + 3,
            points.y[index] * scale - 4,
            points.pressure[index],
            points.timeMs[index],
          ])
        )
        const scaled = scaleEncodedPoints(encodeStrokePoints(points), scale, { x: 3, y: -4 })
        expect(scaled?.points).toEqual(
          expected.x.length === points.x.length ? encodeStrokePoints(expected) : undefined
        )
      }
    )
    fc.assert(property, { seed: 4 })
  })
})

describe('damaged input', () => {
  const bytesArbitrary = pointsArbitrary.map(encodeStrokePoints)

  test('a truncated or extended stroke, or an unknown version, decodes to null', () => {
    const property = fc.property(bytesArbitrary, fc.nat(), (bytes, length) => {
      expect(decodeStrokePoints(bytes.subarray(0, length % bytes.length))).toBeNull()
      expect(decodeStrokePoints(Uint8Array.of(...bytes, 0))).toBeNull()
      expect(decodeStrokePoints(Uint8Array.of(2, ...bytes.subarray(1)))).toBeNull()
    })
    fc.assert(property, { seed: 5 })
  })

  test('a point count of 268 million is rejected', () => {
    expect(decodeStrokePoints(Uint8Array.of(1, 255, 255, 255, 127, 0, 0, 0, 255))).toBeNull()
  })

  test('fuzzed bytes never throw, and decode to at most two bounded points a byte', () => {
    const mutationArbitrary = fc
      .tuple(
        fc.constantFrom(...fc.sample(bytesArbitrary, { seed: 6, numRuns: 40 })),
        fc.array(fc.tuple(fc.nat(), fc.nat(255)), { minLength: 1, maxLength: 4 })
      )
      .map(([original, mutations]) => {
        const bytes = original.slice()
        for (const [index, value] of mutations) bytes[index % bytes.length] = value
        return bytes
      })
    const noiseArbitrary = fc
      .uint8Array({ size: 'medium' })
      .map((bytes) => Uint8Array.of(1, ...bytes))
    const property = fc.property(fc.oneof(mutationArbitrary, noiseArbitrary), (bytes) => {
      translateEncodedPoints(bytes, 5000, -5000)
      scaleEncodedPoints(bytes, 100, { x: 0, y: 0 })
      return [decodeStrokePoints(bytes), decodeStrokePolyline(bytes)].every(
        (polyline) =>
          polyline === null ||
          (polyline.x.length <= 2 * bytes.length &&
            Math.max(getMaxDelta(polyline.x), getMaxDelta(polyline.y)) <=
              MAX_DELTA / POSITION_STEP_COUNT)
      )
    })
    fc.assert(property, {
      seed: 7,
      numRuns: getFuzzRunCount(10_000),
      // The largest coordinate that a header can hold.
      examples: [[Uint8Array.of(1, 1, 254, 255, 255, 127, 0, 0)]],
    })
  })
})
