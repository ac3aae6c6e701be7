import { expect, test } from 'vitest'
import { createI18n } from '@/i18n/createI18n'
import { StorageFullError } from '@/services/StorageFullError'
import { createNotices } from './createNotices'

test('a later storage failure keeps the detail of the "Storage full" notice', () => {
  const { store, showNotice, reportError } = createNotices(createI18n(['en-US']))
  const expectedText = { message: 'Storage full', detail: 'Recording stopped at 0:19.' }
  showNotice({ tone: 'error', ...expectedText })
  reportError(new StorageFullError('ENOSPC'))
  expect(store.getState().notices).toMatchObject([expectedText])
})
