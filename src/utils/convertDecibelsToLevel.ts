import { clampNumber } from './clampNumber'

const SILENCE_DECIBELS = -60

/** Maps decibels relative to full scale to an input level from 0 to 1. */
export function convertDecibelsToLevel(decibels: number): number {
  return clampNumber(1 - decibels / SILENCE_DECIBELS, 0, 1)
}
