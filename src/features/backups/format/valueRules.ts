import { MAX_SEGMENT_COUNT } from '@/database/search/entryIds'
import { parseCheckpoint } from '@/features/transcripts/transcriber/checkpoint'

/**
 * Tests a JSON value other than null. Limits are wider than anything that the app writes: refusing
 * a genuine backup would be worse than showing an implausible value.
 */
export type ValueRule = (value: unknown) => boolean

/** The range of a JavaScript `Date`. Formatting a time beyond it throws. */
export const MAX_TIME_MS = 8.64e15
const MAX_COORDINATE = 1e7
const MAX_AUDIO_OFFSET_MS = 24 * 60 * 60 * 1000

export function createRangeRule(min: number, max: number): ValueRule {
  return (value) => typeof value === 'number' && value >= min && value <= max
}

export function createPatternRule(pattern: RegExp): ValueRule {
  return (value) => typeof value === 'string' && pattern.test(value)
}

/** Takes a record, so that the compiler reports a missing member of `Member`. */
export function createEnumRule<Member extends string>(members: Record<Member, true>): ValueRule {
  const names: unknown[] = Object.keys(members)
  return (value) => names.includes(value)
}

export const isText: ValueRule = (value) => typeof value === 'string'
export const isFlag = createRangeRule(0, 1)
export const isOrdinal = createRangeRule(0, 2 ** 48)
export const isTime = createRangeRule(-MAX_TIME_MS, MAX_TIME_MS)
export const isAudioOffset = createRangeRule(0, MAX_AUDIO_OFFSET_MS)
export const isCoordinate = createRangeRule(-MAX_COORDINATE, MAX_COORDINATE)
export const isLength = createRangeRule(0, MAX_COORDINATE)
export const isPageDimension = createRangeRule(1, MAX_COORDINATE)
/** A larger index would take the search entry id of another recording. */
export const isSegmentIndex = createRangeRule(0, MAX_SEGMENT_COUNT - 1)

/** The transcript panel and the Export sheet cannot open a recording whose checkpoint does not parse. */
export function isCheckpoint(value: unknown): boolean {
  try {
    parseCheckpoint(String(value))
    return typeof value === 'string'
  } catch {
    return false
  }
}
