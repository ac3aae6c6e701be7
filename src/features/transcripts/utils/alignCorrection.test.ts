import fc from 'fast-check'
import { expect, test } from 'vitest'
import { joinWords } from '@/utils/joinWords'
import { alignCorrection } from './alignCorrection'

test.each([
  ['is|fifty|thousand', 'is fifteen thousand', 'is|fifteen|thousand'],
  ['is|fifty|thousand', 'Is fifty, thousand?', 'Is|fifty,|thousand?'],
  ['is|um|fifty', 'is fifty', 'is||fifty'],
  ['is|fifty', 'it is only fifty now', 'it is only|fifty now'],
  ['the|might|oh|con|dria|here', 'the mitochondria here', 'the|mitochondria||||here'],
  ['one|two', ' one\r\n\ttwo ', 'one|two'],
  ['mais|quoi\u00A0?', 'mais quoi\u00A0?', 'mais|quoi\u00A0?'],
  ['one|two', '', '|'],
  ['|', 'back again', 'back again|'],
  ['我们|讨论|鱼蒜|问题', '我们讨论预算问题', '我们|讨论|预算|问题'],
  ['新しい|アイパッド|を', '新しいiPad Proを', '新しい|iPad Pro|を'],
  ['用|iPad|写', '用 iPad 写', '用| iPad| 写'],
  ['用| iPad| 写', '用iPad写', '用|iPad|写'],
])('aligns %s with %j', (words, correctedText, expectedWords) => {
  expect(alignCorrection(words.split('|'), correctedText).join('|')).toBe(expectedWords)
})

test('the words always read as the corrected text', () => {
  const word = fc.constantFrom('a', 'A.', 'b', 'c++', '?', '预算', '问', 'שלום', '👩‍🔬')
  const typedText = fc
    .array(fc.tuple(word, fc.constantFrom('', ' ')))
    .map((parts) => parts.flat().join('').trim())
  const property = fc.property(fc.array(word, { minLength: 1 }), typedText, (words, text) => {
    const alignedWords = alignCorrection(words, text)
    expect(alignedWords).toHaveLength(words.length)
    expect(joinWords(alignedWords)).toBe(text)
  })
  fc.assert(property, { seed: 7 })
})
