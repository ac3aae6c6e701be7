import { expect, test } from 'vitest'
import { createI18n } from '@/i18n/createI18n'
import { createDateFormatter } from './createDateFormatter'

test.each([
  ['en-GB', ['Today 9:40', 'Yesterday', '4 Jan', '31 Dec 2026']],
  ['fr-FR', ['Aujourd’hui 9:40', 'Hier', '4 janv.', '31 déc. 2026']],
])('dates in %s are relative to the calendar day', (languageTag, expectedTexts) => {
  const formatDate = createDateFormatter(createI18n([languageTag]), Date.parse('2027-01-07T00:00'))
  const times = ['2027-01-07T09:40', '2027-01-06T23:59', '2027-01-04T12:00', '2026-12-31T12:00']
  expect(times.map((time) => formatDate(Date.parse(time)))).toEqual(expectedTexts)
})
