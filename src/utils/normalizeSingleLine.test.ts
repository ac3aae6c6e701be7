import { expect, test } from 'vitest'
import { normalizeSingleLine } from './normalizeSingleLine'

test.each([
  ['\uFEFF a\r\n\tb\0c ', 'a b c'],
  ['e\u0301', 'é'],
  ['\u200E\u200B ', ''],
  ['ab\uD83D', 'ab'],
  ['🎉'.repeat(9), '🎉'.repeat(8)],
  ['1234567 9', '1234567'],
  ['👩‍🔬', '👩‍🔬'],
])('%j becomes %j', (text, expectedLine) => {
  expect(normalizeSingleLine(text, 8)).toBe(expectedLine)
})
