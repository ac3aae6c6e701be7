import { expect, test } from 'vitest'
import { SAMPLES_PER_MS } from '../audio/wavFormat'
import talkWords from '../samples/talk/words.json'
import { createSampleTalkEngine } from './createSampleTalkEngine'

const TALK_DURATION_MS = 40_000
const talkSamples = new Int16Array(TALK_DURATION_MS * SAMPLES_PER_MS).map(
  (_, index) => 8000 * Math.sin(index ** 2)
)

function recognizeRange(startMs, durationMs, contentStartMs = startMs) {
  const samples = new Int16Array(durationMs * SAMPLES_PER_MS).map(
    (_, index) => talkSamples[(contentStartMs * SAMPLES_PER_MS + index) % talkSamples.length]
  )
  return createSampleTalkEngine(talkSamples).recognizeSamples({ samples, startMs })
}

test('returns the words of a range that crosses the end of the loop, relative to its start', async () => {
  const [firstUtterance, secondUtterance] = await recognizeRange(37_000, 5000)
  expect(firstUtterance.at(-1)).toMatchObject({
    text: 'listening.',
    startMs: talkWords.at(-1).startMs - 37_000,
  })
  expect(secondUtterance[0]).toMatchObject({ text: 'Good', startMs: talkWords[0].startMs + 3000 })
})

test('does not recognize other audio', async () => {
  expect(await recognizeRange(0, 2000, 500)).toBeNull()
})
