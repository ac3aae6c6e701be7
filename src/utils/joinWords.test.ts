import { expect, test } from 'vitest'
import { joinWords } from './joinWords'

test.each([
  [['The', 'budget'], 'The budget'],
  [['我们', '讨论', '预算', '问题。', '好'], '我们讨论预算问题。好'],
  [['新しい', 'iPad', 'を', '𠮷田', 'さんに'], '新しいiPadを𠮷田さんに'],
  [['예산을', '논의합니다'], '예산을 논의합니다'],
  [['نناقش', 'الميزانية'], 'نناقش الميزانية'],
  [['', 'one', '', '', 'two', ''], 'one two'],
])('joins %j as %s', (words, expectedText) => {
  expect(joinWords(words)).toBe(expectedText)
})
