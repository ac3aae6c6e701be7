import type { StylusBatch, StylusSample } from '@/services/StylusInputView'
import { clampNumber } from '@/utils/clampNumber'
import type { NativeStylusEvent } from '../specs/StylusInputViewNativeComponent'

const VALUES_PER_SAMPLE = 4

export function convertStylusEvent({
  phase,
  sampleValues,
  isEraser,
}: NativeStylusEvent): StylusBatch {
  const samples: StylusSample[] = []
  for (let index = 0; index < sampleValues.length; index += VALUES_PER_SAMPLE) {
    samples.push({
      x: sampleValues[index],
      y: sampleValues[index + 1],
      // Both systems can report more than 1.
      pressure: clampNumber(sampleValues[index + 2], 0, 1),
      // Event times and React Native's `performance.now()` are both the system uptime.
      timeMs: sampleValues[index + 3],
    })
  }
  return { phase, samples, isEraser }
}
