import { describe, expect, it, vi } from 'vitest'
import { createNativeError } from '../../../test/contracts/doubles/createDeviceStorage'
import { createAuthenticator } from './createAuthenticator'

const PROMPT = { title: 'Unlock', cancelLabel: 'Cancel' }

function createFixture(systemName = 'android') {
  const keychain = {
    ACCESS_CONTROL: {
      USER_PRESENCE: 'UserPresence',
      BIOMETRY_ANY_OR_DEVICE_PASSCODE: 'BiometryAnyOrDevicePasscode',
    },
    ACCESSIBLE: { WHEN_PASSCODE_SET_THIS_DEVICE_ONLY: 'AccessibleWhenPasscodeSetThisDeviceOnly' },
    ERROR_CODE: {
      AUTH_CANCELED: 'E_AUTH_CANCELED',
      AUTH_INVALIDATED: 'E_AUTH_INVALIDATED',
      INTERNAL_ERROR: 'E_INTERNAL_ERROR',
    },
    STORAGE_TYPE: { AES_GCM: 'KeystoreAESGCM' },
    item: false,
    getSupportedBiometryType: async () => null,
    isPasscodeAuthAvailable: async () => true,
    getGenericPassword: vi.fn(async () => keychain.item),
    resetGenericPassword: vi.fn(async () => (keychain.item = false)),
    setGenericPassword: vi.fn(async (_username, password, { accessControl, storage }) => {
      const androidStorage =
        accessControl !== 'UserPresence' && storage ? storage : 'KeystoreAESGCM_NoAuth'
      keychain.item = { password, storage: systemName === 'ios' ? 'keychain' : androidStorage }
      return keychain.item
    }),
  }
  return { keychain, authenticator: createAuthenticator(keychain, systemName) }
}

describe('createAuthenticator', () => {
  it.each([
    ['ios', 'UserPresence'],
    ['android', 'BiometryAnyOrDevicePasscode'],
  ])(
    'on %s, writes a device-only sentinel guarded by %s and reads it',
    async (systemName, accessControl) => {
      const { keychain, authenticator } = createFixture(systemName)
      expect(await authenticator.writeSentinel(PROMPT)).toBe('written')
      expect(keychain.resetGenericPassword).toHaveBeenCalledBefore(keychain.setGenericPassword)
      expect(keychain.setGenericPassword.mock.calls[0][2]).toMatchObject({
        accessControl,
        accessible: 'AccessibleWhenPasscodeSetThisDeviceOnly',
      })
      expect(await authenticator.readSentinel(PROMPT)).toBe('authenticated')
    }
  )

  it('does not authenticate when a missing sentinel resolves to false', async () => {
    expect(await createFixture().authenticator.readSentinel(PROMPT)).toBe('missing')
  })

  it.each([{ storage: 'KeystoreAESGCM_NoAuth' }, { password: 'other' }])(
    'does not authenticate an item with %o',
    async (changes) => {
      const { keychain, authenticator } = createFixture()
      await authenticator.writeSentinel(PROMPT)
      Object.assign(keychain.item, changes)
      expect(await authenticator.readSentinel(PROMPT)).toBe('missing')
    }
  )

  it('fails a write that fell back to unauthenticated storage', async () => {
    const { keychain, authenticator } = createFixture()
    keychain.setGenericPassword.mockResolvedValue({ storage: 'KeystoreAESGCM_NoAuth' })
    expect(await authenticator.writeSentinel(PROMPT)).toBe('failed')
  })

  it.each([
    ['E_AUTH_CANCELED', 'cancelled', 'cancelled'],
    ['E_AUTH_INVALIDATED', 'missing', 'failed'],
    ['E_INTERNAL_ERROR', 'missing', 'failed'],
    ['E_BIOMETRIC_LOCKOUT', 'failed', 'failed'],
    ['E_PASSCODE_NOT_SET', 'failed', 'failed'],
  ])('maps %s to %s for a read and %s for a write', async (code, readResult, writeResult) => {
    const { keychain, authenticator } = createFixture()
    keychain.getGenericPassword.mockRejectedValue(createNativeError(code))
    keychain.setGenericPassword.mockRejectedValue(createNativeError(code))
    expect(await authenticator.readSentinel(PROMPT)).toBe(readResult)
    expect(await authenticator.writeSentinel(PROMPT)).toBe(writeResult)
  })

  it('reports the passcode when no biometry type is available', async () => {
    expect(await createFixture().authenticator.getCapability()).toEqual({
      hasEnrolledBiometrics: false,
      hasPasscode: true,
    })
  })
})
