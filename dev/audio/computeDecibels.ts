import { MAX_SAMPLE_VALUE } from './wavFormat'

/** The RMS level relative to full scale. Digital silence gives `-Infinity`. */
export function computeDecibels(samples: Int16Array): number {
  const meanSquare = samples.reduce((sum, sample) => sum + sample * sample, 0) / samples.length
  return 20 * Math.log10(Math.sqrt(meanSquare) / MAX_SAMPLE_VALUE)
}
