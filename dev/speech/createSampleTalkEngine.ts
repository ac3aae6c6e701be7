import { SAMPLES_PER_MS } from '../audio/wavFormat'
import talkWords from '../samples/talk/words.json'
import type { SpeechEngine } from './SpeechEngine'

/** Allows for another browser's Opus decoder, in a restored backup. */
const MAX_ERROR_ENERGY_RATIO = 0.1

/** Recognizes only the looped sample talk, by comparing samples, and returns its script's words. */
export function createSampleTalkEngine(talkSamples: Int16Array): SpeechEngine {
  const talkDurationMs = talkSamples.length / SAMPLES_PER_MS

  function isSampleTalk(samples: Int16Array, startMs: number): boolean {
    const startIndex = Math.round(startMs * SAMPLES_PER_MS)
    let talkEnergy = 0
    let errorEnergy = 0
    samples.forEach((sample, index) => {
      const expectedSample = talkSamples[(startIndex + index) % talkSamples.length]
      talkEnergy += expectedSample ** 2
      errorEnergy += (sample - expectedSample) ** 2
    })
    return errorEnergy <= talkEnergy * MAX_ERROR_ENERGY_RATIO
  }

  return {
    async recognizeSamples({ samples, startMs }) {
      if (!isSampleTalk(samples, startMs)) return null
      const durationMs = samples.length / SAMPLES_PER_MS
      const utterances = []
      for (
        let loopMs = -(startMs % talkDurationMs);
        loopMs < durationMs;
        loopMs += talkDurationMs
      ) {
        const offsetMs = Math.round(loopMs)
        const words = talkWords
          .map((word) => ({
            ...word,
            startMs: word.startMs + offsetMs,
            endMs: word.endMs + offsetMs,
          }))
          .filter((word) => word.startMs >= 0 && word.endMs <= durationMs)
        if (words.length > 0) utterances.push(words)
      }
      return utterances
    },
  }
}
