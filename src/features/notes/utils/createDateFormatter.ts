import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays'
import { isSameYear } from 'date-fns/isSameYear'
import type { i18n as I18n } from 'i18next'

export type DateFormatter = (timeMs: number) => string

/** Formats as "Today 9:40", "Yesterday", "4 Jan" or "4 Jan 2025", relative to `todayMs`. */
export function createDateFormatter({ language, t }: I18n, todayMs: number): DateFormatter {
  const dayOptions = { day: 'numeric', month: 'short' } as const
  const timeFormat = new Intl.DateTimeFormat(language, { hour: 'numeric', minute: '2-digit' })
  const dayFormat = new Intl.DateTimeFormat(language, dayOptions)
  const yearFormat = new Intl.DateTimeFormat(language, { ...dayOptions, year: 'numeric' })
  return (timeMs) => {
    const ageInDays = differenceInCalendarDays(todayMs, timeMs)
    if (ageInDays === 0) return t('library.today', { time: timeFormat.format(timeMs) })
    if (ageInDays === 1) return t('library.yesterday')
    return (isSameYear(todayMs, timeMs) ? dayFormat : yearFormat).format(timeMs)
  }
}
