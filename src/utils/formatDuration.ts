/** The integer part of `value`, with leading zeros. */
export function padNumber(value: number, digitCount = 2): string {
  return String(Math.floor(value)).padStart(digitCount, '0')
}

/** `m:ss`, or `h:mm:ss` from one hour. */
export function formatDuration(durationMs: number): string {
  const totalSeconds = Math.floor(Math.max(0, durationMs) / 1000)
  const hours = Math.floor(totalSeconds / 3600)
  const minutes = Math.floor(totalSeconds / 60) % 60
  const seconds = padNumber(totalSeconds % 60)
  return hours > 0 ? `${hours}:${padNumber(minutes)}:${seconds}` : `${minutes}:${seconds}`
}
