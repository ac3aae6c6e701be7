import { padNumber } from '@/utils/formatDuration'

/** `[mm:ss]`. Minutes continue past an hour: `[90:05]`. */
export function formatParagraphTimestamp(positionMs: number): string {
  return `[${padNumber(positionMs / 60_000)}:${padNumber((positionMs / 1000) % 60)}]`
}

/** `hh:mm:ss.ttt`. */
export function formatCueTimestamp(positionMs: number): string {
  const hours = padNumber(positionMs / 3_600_000)
  const minutes = padNumber((positionMs / 60_000) % 60)
  const seconds = padNumber((positionMs / 1000) % 60)
  return `${hours}:${minutes}:${seconds}.${padNumber(positionMs % 1000, 3)}`
}
