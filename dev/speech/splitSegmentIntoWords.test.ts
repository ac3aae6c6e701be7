import { expect, test } from 'vitest'
import { splitSegmentIntoWords } from './splitSegmentIntoWords'

test('joins tokens into words, without control tokens, punctuation time or broken characters', () => {
  const tokens = ['[_BEG_]', ' Dash', 'wood', ',', ' na', '\uFFFD', '\uFFFD', 've', '[_TT_40]'].map(
    (text, index) => ({ text, offsets: { from: index * 100, to: (index + 1) * 100 } })
  )
  expect(splitSegmentIntoWords({ text: ' Dashwood, naïve', tokens })).toEqual([
    { text: 'Dashwood,', startMs: 100, endMs: 300 },
    { text: 'naïve', startMs: 400, endMs: 800 },
  ])
})
