import { inflateSync } from 'node:zlib'
import fc from 'fast-check'
import { expect, it } from 'vitest'
import { compressOperators } from './compressOperators'

it('produces a stream that zlib inflates to the same ASCII text', () => {
  const property = fc.property(fc.string({ unit: 'binary-ascii', size: 'large' }), (text) => {
    expect(inflateSync(compressOperators(text)).toString()).toBe(text)
  })
  fc.assert(property, { seed: 7, examples: [[''], ['\x7f'.repeat(100_000)]] })
})

it('at least halves path operators', () => {
  const path = Array.from(
    { length: 2000 },
    (_, index) => `${(index * 37) % 900} ${index % 700} l `
  ).join('')
  expect(compressOperators(path).length).toBeLessThan(path.length / 2)
})
