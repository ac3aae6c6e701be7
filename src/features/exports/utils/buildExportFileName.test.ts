import fc from 'fast-check'
import { expect, test } from 'vitest'
import { buildExportFileName } from './buildExportFileName'

test.each([
  ['A/B: C?', 'A B C.txt'],
  ['', 'Inkcue.txt'],
  ['预'.repeat(120), `${'预'.repeat(78)}.txt`],
  ['😀'.repeat(120), `${'😀'.repeat(59)}.txt`],
  ['../../notes', 'notes.txt'],
  ['..', 'Inkcue.txt'],
  ['.profile', 'profile.txt'],
  ['CON', '_CON.txt'],
  ['Aux. verbs', '_Aux. verbs.txt'],
  ['Re\u0301union\r\n2', 'Réunion 2.txt'],
  ['invoice\u202Efdp', 'invoicefdp.txt'],
  ['50% of C# & more', '50% of C# & more.txt'],
])('title %j gives %j', (title, expectedName) => {
  expect(buildExportFileName(title, 'txt')).toBe(expectedName)
})

test('any title gives one name of at most 255 bytes that keeps its suffix', () => {
  const title = fc.string({
    unit: fc.oneof(fc.string({ unit: 'binary', maxLength: 1 }), fc.constantFrom(...'한é./\\: ')),
    maxLength: 120,
    size: 'max',
  })
  const property = fc.property(title, (text) => {
    const fileName = buildExportFileName(text, 'vtt', 'Recording 12')
    expect(fileName).toMatch(/^[^. ][^/\\:*?"<>|\p{Cc}\p{Cs}]* - Recording 12\.vtt$/u)
    expect(Buffer.byteLength(fileName.normalize('NFD'))).toBeLessThanOrEqual(255)
  })
  fc.assert(property, { seed: 11 })
})
