import { expect, test } from 'vitest'
import { createSpeech } from '../../../../test/fixtures/createSpeech'
import { TRANSCRIPT_FORMATS } from './transcriptFormats'

const { markdown, webVtt } = TRANSCRIPT_FORMATS

test.each([
  ['- item', '\\- item'],
  ['+ item', '\\+ item'],
  ['---', '\\---'],
  ['> quote', '\\> quote'],
  ['2027) plan', '2027\\) plan'],
  ['## title ##', '\\## title \\##'],
  ['`a` ~~b~~ _c_ | d\\', '\\`a\\` \\~\\~b\\~\\~ \\_c\\_ \\| d\\\\'],
  ['![x](y) <img>', '!\\[x\\](y) \\<img>'],
  ['&copy; &#169; $5 or $6', '\\&copy; \\&#169; \\$5 or \\$6'],
  ['https://example.com/a_b', 'https\\://example.com/a\\_b'],
  ["3.5 is > 2 (C#, R&D, follow-up), isn't it?", "3.5 is > 2 (C#, R&D, follow-up), isn't it?"],
])('Markdown writes %j as %j', (text, expectedText) => {
  expect(markdown.formatParagraph([{ text, startMs: 0, endMs: 1 }], false)).toBe(expectedText)
})

test('a WebVTT cue fits two subtitle lines', () => {
  const lines = webVtt.formatParagraph(createSpeech(100), true).split('\n')
  expect(Math.max(...lines.map((line) => line.length))).toBeLessThanOrEqual(84)
})

test('a WebVTT cue ends after its start, and by the start of the next cue', () => {
  const words = [
    { text: 'Yes.', startMs: 0, endMs: 900 },
    { text: 'No.', startMs: 800, endMs: 800 },
  ]
  expect(webVtt.formatParagraph(words, true)).toBe(
    '00:00:00.000 --> 00:00:00.800\nYes.\n\n00:00:00.800 --> 00:00:00.801\nNo.'
  )
})
