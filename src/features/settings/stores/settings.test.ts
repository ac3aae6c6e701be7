import { expect, test } from 'vitest'
import { createFakeServices } from '../../../../test/fakes/createFakeServices'
import { createTestRuntime } from '../../../../test/support/createTestRuntime'
import { listNotices } from '../../../../test/support/listNotices'
import { findDefaultLanguage } from '../utils/transcriptionLanguages'
import { getSettings } from './settings'

test('a change on a full disk shows "Storage full" and leaves the stored settings intact', async () => {
  const { runtime, services } = await createTestRuntime()
  await getSettings(runtime).saveSettings({ isLeftHanded: true })
  services.disk.isFull = true
  getSettings(runtime).updateSettings({ librarySort: 'title' })
  await expect.poll(() => listNotices(runtime)).toMatchObject([{ message: 'Storage full' }])

  const relaunch = await createTestRuntime(services)
  expect(getSettings(relaunch.runtime).store.getState()).toMatchObject({
    isLeftHanded: true,
    librarySort: 'modified',
  })
})

test('an invalid preference falls back alone', async () => {
  const services = createFakeServices()
  services.settingsStore.serializedSettings =
    '{"appLockEnabled":false,"playbackRate":99,"isLeftHanded":true}'
  const { runtime } = await createTestRuntime(services)
  expect(getSettings(runtime).store.getState()).toMatchObject({
    appLockEnabled: false,
    playbackRate: 1,
    isLeftHanded: true,
  })
})

test.each([
  [['fr-CA'], 'fr-CA'],
  [['fr-BE', 'en-GB'], 'fr-FR'],
  [['zh-Hant-TW'], 'zh-TW'],
  [['zh-Hant-HK'], 'zh-TW'],
  [['zh-Hans-SG'], 'zh-CN'],
  [['is-IS', 'de'], 'de-DE'],
  [['is-IS'], 'en-US'],
])('system languages %j select the transcription language %s', (languageTags, expectedTag) => {
  expect(findDefaultLanguage(languageTags)).toBe(expectedTag)
})
