const MIN_SPAN_MS = 30_000
const GROWTH_FACTOR = 1.5

/** The time that an open recording's scrubber covers. It grows in steps, so that markers rarely move. */
export function getLiveTimelineSpanMs(elapsedMs: number): number {
  let spanMs = MIN_SPAN_MS
  while (spanMs < elapsedMs) spanMs *= GROWTH_FACTOR
  return spanMs
}
