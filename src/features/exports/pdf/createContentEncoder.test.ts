import { inflateSync } from 'node:zlib'
import fc from 'fast-check'
import { expect, it } from 'vitest'
import { createContentEncoder } from './createContentEncoder'

/** Each part is a text or the arguments of `writePoint`. */
function encodeParts(parts) {
  const encoder = createContentEncoder()
  for (const part of parts) {
    if (Array.isArray(part)) encoder.writePoint(part[0], part[1], part[2])
    else encoder.writeText(part)
  }
  return encoder.finishStream()
}

it('produces a stream that zlib inflates to the same text and points', () => {
  const coordinate = fc.oneof(fc.integer({ min: -100, max: 40_000 }), fc.integer())
  const partArbitrary = fc.oneof(
    fc.string({ unit: 'binary-ascii' }),
    fc.tuple(coordinate, coordinate),
    fc.tuple(coordinate, coordinate, fc.constantFrom('m', 'l', 'c'))
  )
  const property = fc.property(fc.array(partArbitrary, { size: 'medium' }), (parts) => {
    const expectedTexts = parts.map((part) => (Array.isArray(part) ? `${part.join(' ')} ` : part))
    expect(inflateSync(encodeParts(parts)).toString()).toBe(expectedTexts.join(''))
  })
  fc.assert(property, {
    seed: 7,
    examples: [[[]], [['\x7f'.repeat(100_000)]], [[[-0, 32_767]]], [[[0, 32_768]]]],
  })
})

it('at least halves path operators', () => {
  const stream = encodeParts(
    Array.from({ length: 2000 }, (_, index) => [(index * 37) % 900, index % 700, 'l'])
  )
  expect(stream.length).toBeLessThan(inflateSync(stream).length / 2)
})
