import { expect, test } from 'vitest'
import { createTimedWords } from '../../../../test/support/createTestTranscript'
import { combineUtterances } from './combineUtterances'

function combineInRange(utterances, decodedStartMs = 0) {
  return combineUtterances({ utterances, decodedStartMs, writtenMs: 45_000 })
}

function createUtterance(text, startMs, intervalMs = 400) {
  return createTimedWords(text, { startMs, intervalMs })
}

const ALPHA = createUtterance('alpha one', 1000)

test.each([
  [
    'a restart after a pause',
    [ALPHA, createUtterance('beta', 5000)],
    'alpha@1000 one@1400 beta@5000',
  ],
  ['a repeated utterance', [ALPHA, ALPHA], 'alpha@1000 one@1400'],
  ['an empty final result', [ALPHA, [], [{ text: '', startMs: 0 }]], 'alpha@1000 one@1400'],
  [
    'a cumulative result that revises a word',
    [ALPHA, createUtterance('Alpha won two.', 1030)],
    'Alpha@1030 won@1430 two.@1830',
  ],
  [
    'a repetition of an earlier utterance',
    [ALPHA, createUtterance('beta', 5000), ALPHA],
    'alpha@1000 one@1400 beta@5000',
  ],
  [
    'a word that is spoken twice',
    [createUtterance('no', 1000, 200), createUtterance('no', 1200, 200)],
    'no@1000 no@1200',
  ],
  [
    'a clock reset, reported twice',
    [ALPHA, createUtterance('beta', 200), createUtterance('beta', 200)],
    'alpha@1000 one@1400 beta@2000',
  ],
  [
    'a clock reset inside an utterance',
    [[...ALPHA, ...createUtterance('beta', 0)]],
    'alpha@1000 one@1400 beta@1800',
  ],
  [
    'slightly overlapping utterances',
    [createUtterance('alpha', 20_000), createUtterance('beta two', 19_900)],
    'alpha@20000 beta@20000 two@20300',
  ],
  [
    'a partial result with placeholder timings',
    [createUtterance('alpha one', 0, 11), ALPHA],
    'alpha@1000 one@1400',
  ],
  [
    'words that have only placeholder timings',
    [ALPHA, createUtterance('beta two', 0, 11)],
    'alpha@1000 one@1400 beta@1800 two@2150',
  ],
])('keeps each word once after %s', (_name, utterances, expectedWords) => {
  const words = combineInRange(utterances)
  expect(words.map((word) => `${word.text}@${word.startMs}`).join(' ')).toBe(expectedWords)
})

test('derives a missing endMs from the next word, without covering a pause', () => {
  const utterance = [
    { text: 'one', startMs: 100 },
    { text: 'two', startMs: 400 },
    { text: 'three', startMs: 44_800 },
  ]
  expect(combineInRange([utterance], 39_990)).toEqual([
    { text: 'one', startMs: 40_090, endMs: 40_390 },
    { text: 'two', startMs: 40_390, endMs: 41_090 },
    { text: 'three', startMs: 84_790, endMs: 84_990 },
  ])
})

test('splits an entry of several words and keeps punctuation with its word', () => {
  const utterance = [
    { text: ' Mais quoi ?', startMs: 1000, endMs: 2000 },
    { text: 'Rien', startMs: 2000, endMs: 2400 },
    { text: '.', startMs: 2400, endMs: 2400 },
  ]
  expect(combineInRange([utterance])).toEqual([
    { text: 'Mais', startMs: 1000, endMs: 1400 },
    { text: 'quoi ?', startMs: 1400, endMs: 2000 },
    { text: 'Rien.', startMs: 2000, endMs: 2400 },
  ])
})
