import { clampNumber } from '@/utils/clampNumber'
import { computeDecibels } from '../audio/computeDecibels'
import { SAMPLES_PER_MS } from '../audio/wavFormat'

const FRAME_DURATION_MS = 20
const FRAME_SAMPLE_COUNT = FRAME_DURATION_MS * SAMPLES_PER_MS
/** Kept on each side of speech, for quiet consonants. */
const PADDING_FRAME_COUNT = 5
const NOISE_FLOOR_PERCENTILE = 0.1
/** A distant speaker can be only 8 dB above the noise floor. */
const NOISE_MARGIN_DECIBELS = 4
const MIN_THRESHOLD_DECIBELS = -60

export interface CondensedAudio {
  samples: Int16Array<ArrayBuffer>
  /** Maps a time in `samples` to the time in the input. */
  getSourceTimeMs(timeMs: number): number
}

function computeSpeechThreshold(frameLevels: number[]): number {
  const sortedLevels = Float64Array.from(frameLevels).sort()
  const noiseFloor = sortedLevels[Math.floor(sortedLevels.length * NOISE_FLOOR_PERCENTILE)]
  return Math.max(MIN_THRESHOLD_DECIBELS, noiseFloor + NOISE_MARGIN_DECIBELS)
}

/** Whisper invents words in silence, and spreads the times of real words across pauses. */
export function removeSilence(input: Int16Array): CondensedAudio {
  const frames = Array.from({ length: Math.floor(input.length / FRAME_SAMPLE_COUNT) }, (_, index) =>
    input.subarray(index * FRAME_SAMPLE_COUNT, (index + 1) * FRAME_SAMPLE_COUNT)
  )
  const frameLevels = frames.map(computeDecibels)
  const threshold = computeSpeechThreshold(frameLevels)
  const keptIndexes = [...frames.keys()].filter((index) =>
    frameLevels
      .slice(Math.max(0, index - PADDING_FRAME_COUNT), index + PADDING_FRAME_COUNT + 1)
      .some((level) => level > threshold)
  )
  const samples = new Int16Array(keptIndexes.length * FRAME_SAMPLE_COUNT)
  keptIndexes.forEach((frameIndex, index) =>
    samples.set(frames[frameIndex], index * FRAME_SAMPLE_COUNT)
  )

  return {
    samples,
    getSourceTimeMs(timeMs) {
      const index = clampNumber(Math.floor(timeMs / FRAME_DURATION_MS), 0, keptIndexes.length - 1)
      return keptIndexes[index] * FRAME_DURATION_MS + (timeMs % FRAME_DURATION_MS)
    },
  }
}
