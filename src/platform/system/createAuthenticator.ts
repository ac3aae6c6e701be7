import type { GetOptions, Result } from 'react-native-keychain'
import type { AppLifecycle } from '@/services/AppLifecycle'
import type { AuthenticationPrompt, Authenticator } from '@/services/Authenticator'
import { getErrorCode } from '../getErrorCode'

type Keychain = Pick<
  typeof import('react-native-keychain'),
  | 'ACCESS_CONTROL'
  | 'ACCESSIBLE'
  | 'ERROR_CODE'
  | 'STORAGE_TYPE'
  | 'getGenericPassword'
  | 'getSupportedBiometryType'
  | 'isPasscodeAuthAvailable'
  | 'resetGenericPassword'
  | 'setGenericPassword'
>

const SENTINEL_SERVICE = 'app.inkcue.lock'
const SENTINEL_VALUE = 'inkcue-lock-sentinel'

export function createAuthenticator(
  keychain: Keychain,
  systemName: AppLifecycle['systemName']
): Authenticator {
  const { ACCESS_CONTROL, ACCESSIBLE, ERROR_CODE, STORAGE_TYPE } = keychain

  function buildOptions({ title, cancelLabel }: AuthenticationPrompt): GetOptions {
    return {
      service: SENTINEL_SERVICE,
      authenticationPrompt: { title, cancel: cancelLabel },
      // On Android, USER_PRESENCE silently selects a storage that needs no authentication.
      accessControl:
        systemName === 'ios'
          ? ACCESS_CONTROL.USER_PRESENCE
          : ACCESS_CONTROL.BIOMETRY_ANY_OR_DEVICE_PASSCODE,
    }
  }

  function isGuarded({ storage }: Result): boolean {
    return storage === 'keychain' || storage === STORAGE_TYPE.AES_GCM
  }

  return {
    async getCapability() {
      const [biometryType, hasPasscode] = await Promise.all([
        keychain.getSupportedBiometryType(),
        keychain.isPasscodeAuthAvailable(),
      ])
      return { hasEnrolledBiometrics: Boolean(biometryType), hasPasscode }
    },
    async readSentinel(prompt) {
      try {
        // A missing item resolves to false without a prompt.
        const item = await keychain.getGenericPassword(buildOptions(prompt))
        return item && isGuarded(item) && item.password === SENTINEL_VALUE
          ? 'authenticated'
          : 'missing'
      } catch (error) {
        const code = getErrorCode(error)
        if (code === ERROR_CODE.AUTH_CANCELED) return 'cancelled'
        // After the passcode was removed, Android has invalidated the key or generates one that cannot decrypt.
        return code === ERROR_CODE.AUTH_INVALIDATED || code === ERROR_CODE.INTERNAL_ERROR
          ? 'missing'
          : 'failed'
      }
    },
    async writeSentinel(prompt) {
      try {
        // Also deletes an invalidated key.
        await keychain.resetGenericPassword({ service: SENTINEL_SERVICE })
        const result = await keychain.setGenericPassword('sentinel', SENTINEL_VALUE, {
          ...buildOptions(prompt),
          accessible: ACCESSIBLE.WHEN_PASSCODE_SET_THIS_DEVICE_ONLY,
          storage: STORAGE_TYPE.AES_GCM,
        })
        return result && isGuarded(result) ? 'written' : 'failed'
      } catch (error) {
        return getErrorCode(error) === ERROR_CODE.AUTH_CANCELED ? 'cancelled' : 'failed'
      }
    },
  }
}
