import { expect, test } from 'vitest'
import { SAMPLES_PER_MS } from '../audio/wavFormat'
import { removeSilence } from './removeSilence'

function createSignal(durationMs, toneIntervals, noiseAmplitude = 0) {
  return Int16Array.from({ length: durationMs * SAMPLES_PER_MS }, (_, index) => {
    const timeMs = index / SAMPLES_PER_MS
    const isTone = toneIntervals.some(([startMs, endMs]) => timeMs >= startMs && timeMs < endMs)
    return (isTone ? 10_000 : noiseAmplitude) * Math.sin(index)
  })
}

test.each([0, 300])(
  'shortens pauses and maps times back, with noise amplitude %i',
  (noiseAmplitude) => {
    const toneIntervals = [
      [1000, 1500],
      [4000, 4200],
    ]
    const { samples, getSourceTimeMs } = removeSilence(
      createSignal(6000, toneIntervals, noiseAmplitude)
    )
    expect(samples.length / SAMPLES_PER_MS).toBe(1100)
    expect([100, 555, 800, 1000].map(getSourceTimeMs)).toEqual([1000, 1455, 4000, 4200])
  }
)

test('returns no samples for a steady hum', () => {
  expect(removeSilence(createSignal(1000, [], 2000)).samples).toHaveLength(0)
})

test.each([0, 2000])('returns no samples for %i ms of near silence', (durationMs) => {
  expect(removeSilence(createSignal(durationMs, [], 10)).samples).toHaveLength(0)
})
