import fc from 'fast-check'
import { expect, test } from 'vitest'
import { createTimedWords } from '../../../../test/support/createTestTranscript'
import { joinWordTexts } from '../utils/segmentText'
import { advanceCheckpoint, CHUNK_DURATION_MS } from './advanceCheckpoint'
import { INITIAL_CHECKPOINT, parseCheckpoint } from './checkpoint'
import { mergeOverlap } from './mergeOverlap'
import { MAX_SEGMENT_WORD_COUNT } from './splitIntoSegments'

/** Runs every chunk, with the checkpoint serialized in between, as after a relaunch. */
function transcribeChunks(fileDurationMs, getUtterances) {
  const words = []
  for (let checkpoint = INITIAL_CHECKPOINT, chunkIndex = 0; checkpoint; chunkIndex++) {
    const decodedStartMs = checkpoint.nextStartMs
    const writtenMs = Math.min(CHUNK_DURATION_MS, fileDurationMs - decodedStartMs)
    const utterances = getUtterances(decodedStartMs, decodedStartMs + writtenMs, chunkIndex)
    const result = advanceCheckpoint(checkpoint, {
      utterances,
      decodedStartMs,
      writtenMs,
      fileDurationMs,
    })
    words.push(...result.words)
    checkpoint = result.checkpoint && parseCheckpoint(JSON.stringify(result.checkpoint))
  }
  return words
}

function findInvalidWord(words, fileDurationMs) {
  return words.find((word, index) => {
    const previous = words[index - 1] ?? { startMs: 0, segmentIndex: -1 }
    return (
      !Number.isInteger(word.startMs) ||
      word.startMs < previous.startMs ||
      word.endMs < word.startMs ||
      word.endMs > fileDurationMs ||
      ![0, 1].includes(word.segmentIndex - previous.segmentIndex) ||
      word.segmentIndex === words[index - MAX_SEGMENT_WORD_COUNT]?.segmentIndex
    )
  })
}

const jitterMs = fc.integer({ min: -40, max: 40 })
const spokenWord = fc.record({
  text: fc.constantFrom('no', 'no', 'the', 'budget', 'year.', '预算'),
  durationMs: fc.integer({ min: 180, max: 900 }),
  pauseMs: fc.oneof(
    { weight: 12, arbitrary: fc.integer({ min: 0, max: 100 }) },
    { weight: 3, arbitrary: fc.integer({ min: 0, max: 4000 }) },
    { weight: 1, arbitrary: fc.integer({ min: 0, max: 60_000 }) }
  ),
  /** One for even chunks and one for odd chunks. */
  jittersMs: fc.tuple(jitterMs, jitterMs),
})

test('chunks merge into exactly the spoken words, despite jitter, repetition and words cut at the edges', () => {
  const property = fc.property(fc.array(spokenWord, { maxLength: 250, size: 'max' }), (speech) => {
    let positionMs = 100
    const timeline = speech.map((word) => ({
      ...word,
      startMs: (positionMs += word.pauseMs),
      endMs: (positionMs += word.durationMs),
    }))
    const words = transcribeChunks(positionMs + 100, (startMs, endMs, chunkIndex) => [
      timeline
        .filter((word) => word.endMs > startMs && word.startMs < endMs)
        .map((word) => ({
          text: word.startMs < startMs || word.endMs > endMs ? `fragment${chunkIndex}` : word.text,
          startMs: Math.max(0, word.startMs - startMs + word.jittersMs[chunkIndex % 2]),
          endMs: word.endMs - startMs + word.jittersMs[chunkIndex % 2],
        })),
    ])
    expect(joinWordTexts(words)).toBe(joinWordTexts(timeline))
    expect(
      words.find((word, index) => Math.abs(word.startMs - timeline[index].startMs) > 40)
    ).toBeUndefined()
    expect(findInvalidWord(words, positionMs + 100)).toBeUndefined()
  })
  fc.assert(property, { seed: 5, numRuns: 200 })
})

test('any recognizer output gives ordered words in contiguous segments', () => {
  const timeMs = fc.double({ min: 0, max: 50_000, noNaN: true })
  const entry = fc.record(
    { text: fc.constantFrom('a', 'b c', '.', '', ' '), startMs: fc.nat(50_000), endMs: timeMs },
    { requiredKeys: ['text', 'startMs'] }
  )
  const chunks = fc.array(fc.array(fc.array(entry)), { minLength: 3, maxLength: 3 })
  const property = fc.property(chunks, (utterancesByChunk) => {
    const words = transcribeChunks(110_000, (_startMs, _endMs, index) => utterancesByChunk[index])
    expect(findInvalidWord(words, 110_000)).toBeUndefined()
  })
  fc.assert(property, { seed: 5, numRuns: 200 })
})

test.each([
  ['at the midpoint if they share no word', 'a b c d', 40_500, 'w x y z', 40_500, 'a b y z'],
  ['at the midpoint if they share only an edge', 'a b c d', 40_500, 'a x y z', 40_500, 'a b y z'],
  ['with words that only the earlier one recognized', 'a b c d', 40_500, 'z', 46_000, 'a b c d z'],
  ['with words that only the later one recognized', 'a', 38_000, 'w x y z', 40_500, 'a w x y z'],
])('joins two chunks %s', (_name, earlierText, earlierMs, laterText, laterMs, expectedText) => {
  const words = mergeOverlap(
    createTimedWords(earlierText, { startMs: earlierMs, intervalMs: 1000 }),
    createTimedWords(laterText, { startMs: laterMs, intervalMs: 1000 }),
    42_500
  )
  expect(joinWordTexts(words)).toBe(expectedText)
})
