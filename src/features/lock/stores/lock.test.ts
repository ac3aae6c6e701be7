import fc from 'fast-check'
import { afterEach, describe, expect, test, vi } from 'vitest'
import { getSettings } from '@/features/settings/stores/settings'
import { createFakeServices } from '../../../../test/fakes/createFakeServices'
import { createTestRuntime } from '../../../../test/support/createTestRuntime'
import { PROMPT_OPEN_TIMEOUT_MS, PROMPT_RETURN_TIMEOUT_MS } from '../utils/createPromptTracker'
import { getLock, isContentHidden } from './lock'

afterEach(() => void vi.useRealTimers())

async function launchLockedApp(systemName = 'ios', services = createFakeServices()) {
  services.appLifecycle.systemName = systemName
  services.settingsStore.serializedSettings = '{"appLockEnabled":true}'
  services.authenticator.hasSentinel = true
  const { runtime } = await createTestRuntime(services)
  const lock = getLock(runtime)
  return { ...services, runtime, lock, isHidden: () => isContentHidden(lock.store.getState()) }
}

describe.each(['ios', 'android'])('on %s', (systemName) => {
  test('locks at launch and on each return from the background', async () => {
    const { lock, appLifecycle, isHidden } = await launchLockedApp(systemName)
    expect(isHidden()).toBe(true)
    expect(appLifecycle.isPrivacyOverlayEnabled).toBe(true)
    await lock.unlockApp()
    appLifecycle.setAppState('inactive')
    expect(isHidden()).toBe(false)
    appLifecycle.setAppState('background')
    appLifecycle.setAppState('active')
    expect(isHidden()).toBe(true)
  })

  test.each(['cancelled', 'failed'])(
    'stays locked after a %s prompt and an immediate reopening',
    async (answer) => {
      const { lock, appLifecycle, authenticator, isHidden } = await launchLockedApp(systemName)
      authenticator.answerPrompt = async () => answer
      await lock.unlockApp()
      expect(lock.store.getState().unlockResult).toBe(answer)
      appLifecycle.setAppState('background')
      appLifecycle.setAppState('active')
      expect(isHidden()).toBe(true)
    }
  )
})

test('the passcode unlocks when biometrics are unavailable', async () => {
  const { lock, authenticator, isHidden } = await launchLockedApp()
  authenticator.capability.hasEnrolledBiometrics = false
  await lock.unlockApp()
  expect(isHidden()).toBe(false)
})

test.each([
  ['authenticated', false],
  ['cancelled', true],
])('a missing sentinel is rewritten, and a %s read decides', async (answer, expectedHidden) => {
  const { lock, authenticator, isHidden } = await launchLockedApp()
  authenticator.hasSentinel = false
  authenticator.answerPrompt = async () => answer
  await lock.unlockApp()
  expect(authenticator.hasSentinel).toBe(true)
  expect(isHidden()).toBe(expectedHidden)
})

test('a removed passcode keeps the app locked until one is set', async () => {
  const { lock, authenticator, isHidden } = await launchLockedApp()
  authenticator.capability.hasPasscode = authenticator.hasSentinel = false
  await lock.unlockApp()
  expect(lock.store.getState()).toMatchObject({ isLocked: true, unlockResult: 'noPasscode' })
  authenticator.capability.hasPasscode = true
  await lock.unlockApp()
  expect(isHidden()).toBe(false)
})

test.each([
  { isUnreadable: true },
  { serializedSettings: '{"appLo' },
  { serializedSettings: '{}' },
  { serializedSettings: '' },
])('settings %j leave the app locked', async (damage) => {
  const services = createFakeServices()
  Object.assign(services.settingsStore, damage)
  const { runtime } = await createTestRuntime(services)
  expect(getLock(runtime).store.getState().isLocked).toBe(true)
})

test('turning the lock on or off needs authentication, a passcode and a stored setting', async () => {
  const { runtime, services } = await createTestRuntime()
  const lock = getLock(runtime)
  const isEnabled = () => getSettings(runtime).store.getState().appLockEnabled

  services.authenticator.capability.hasPasscode = false
  expect(await lock.setLockEnabled(true)).toBe('noPasscode')
  services.authenticator.capability.hasPasscode = services.disk.isFull = true
  await expect(lock.setLockEnabled(true)).rejects.toThrow('No space left')
  expect(isEnabled()).toBe(false)

  services.disk.isFull = false
  await lock.setLockEnabled(true)
  services.authenticator.answerPrompt = async () => 'failed'
  await lock.setLockEnabled(false)
  expect(isEnabled()).toBe(true)
  expect(services.appLifecycle.isPrivacyOverlayEnabled).toBe(true)
})

test.each([
  ['android', 5000, 100, false],
  ['android', PROMPT_OPEN_TIMEOUT_MS + 1, 0, true],
  ['android', 5000, PROMPT_RETURN_TIMEOUT_MS + 1, true],
  ['ios', 0, 0, true],
])(
  'on %s, a prompt open for %i ms in the background and a return %i ms later: locked is %s',
  async (systemName, openMs, returnMs, expectedLocked) => {
    const { lock, appLifecycle, isHidden } = await launchLockedApp(systemName)
    await lock.unlockApp()
    vi.useFakeTimers()
    await lock.runSystemPrompt(async () => {
      appLifecycle.setAppState('background')
      vi.advanceTimersByTime(openMs)
    })
    expect(isHidden()).toBe(true)
    vi.advanceTimersByTime(returnMs)
    appLifecycle.setAppState('active')
    expect(isHidden()).toBe(expectedLocked)
  }
)

test('no sequence of lifecycle and authentication events shows content without authentication', async () => {
  const eventArbitrary = fc.constantFrom(
    ...[
      'active',
      'inactive',
      'background',
      'unlock',
      'unlock',
      'authenticated',
      'cancelled',
      'failed',
    ],
    ...[
      'throw',
      'removeSentinel',
      'togglePasscode',
      'openPermissionPrompt',
      'closePermissionPrompt',
      'disableLock',
      'wait',
    ]
  )
  const sqlDatabase = createFakeServices().sqlDatabase
  vi.useFakeTimers()
  let visibleCount = 0
  await fc.assert(
    fc.asyncProperty(
      fc.constantFrom('ios', 'android'),
      fc.array(eventArbitrary, { minLength: 20, maxLength: 60 }),
      async (systemName, events) => {
        const { runtime, lock, appLifecycle, authenticator, isHidden } = await launchLockedApp(
          systemName,
          { ...createFakeServices(), sqlDatabase }
        )
        let needsAuthentication = true
        let authenticationPrompt = null
        let closePermissionPrompt = null
        authenticator.answerPrompt = () =>
          new Promise((resolve, reject) => (authenticationPrompt = { resolve, reject }))

        for (const event of events) {
          const isEnabled = getSettings(runtime).store.getState().appLockEnabled
          const wasInBackground = appLifecycle.getAppState() === 'background'
          if (event === 'active' || event === 'inactive' || event === 'background') {
            const isBehindOwnPrompt =
              systemName === 'android' && (authenticationPrompt || closePermissionPrompt)
            if (event === 'background' && !wasInBackground && isEnabled && !isBehindOwnPrompt)
              needsAuthentication = true
            appLifecycle.setAppState(event)
          } else if (event === 'wait') {
            vi.advanceTimersByTime(PROMPT_OPEN_TIMEOUT_MS + 1)
            if (wasInBackground && isEnabled) needsAuthentication = true
          } else if (event === 'unlock') void lock.unlockApp()
          else if (event === 'disableLock') void lock.setLockEnabled(false)
          else if (event === 'removeSentinel') authenticator.hasSentinel = false
          else if (event === 'togglePasscode')
            authenticator.capability.hasPasscode = !authenticator.capability.hasPasscode
          else if (event === 'openPermissionPrompt') {
            if (!closePermissionPrompt)
              void lock.runSystemPrompt(
                () => new Promise((resolve) => (closePermissionPrompt = resolve))
              )
          } else if (event === 'closePermissionPrompt') {
            closePermissionPrompt?.()
            closePermissionPrompt = null
          } else if (authenticationPrompt) {
            if (event === 'authenticated') needsAuthentication = false
            if (event === 'throw') authenticationPrompt.reject(new Error('keystore failure'))
            else authenticationPrompt.resolve(event)
            authenticationPrompt = null
          }
          await vi.advanceTimersByTimeAsync(0)
          if (needsAuthentication) expect(isHidden()).toBe(true)
          if (!isHidden()) visibleCount++
        }
      }
    ),
    { seed: 8, numRuns: 300 }
  )
  expect(visibleCount).toBeGreaterThan(100)
})
