import type { Runtime } from '@/runtime/Runtime'
import {
  MAX_SAMPLE_VALUE,
  SAMPLES_PER_MS,
  WAV_HEADER_BYTE_SIZE,
} from '../../../dev/audio/wavFormat'

/** Returns the offsets at which a saved recording exceeds `threshold` after `minGapMs` below it. */
export default async function findSoundOnsets(
  { services }: Runtime,
  { filePath, threshold, minGapMs }: { filePath: string; threshold: number; minGapMs: number }
) {
  const bytes = await services.fileStore.readBytes(filePath)
  const onsetsMs: number[] = []
  let lastSoundMs = -Infinity
  new Int16Array(bytes.slice(WAV_HEADER_BYTE_SIZE).buffer).forEach((sample, index) => {
    if (Math.abs(sample) < threshold * MAX_SAMPLE_VALUE) return
    const offsetMs = index / SAMPLES_PER_MS
    if (offsetMs - lastSoundMs > minGapMs) onsetsMs.push(offsetMs)
    lastSoundMs = offsetMs
  })
  return onsetsMs
}
