import type { AuthenticationPrompt, Authenticator } from '@/services/Authenticator'
import { showSystemDialog } from '../shell/showSystemDialog'
import type { SimulatedDevice } from './createSimulatedDevice'
import { TEST_PASSCODE } from './testPasscode'

const SENTINEL_STORAGE_KEY = 'inkcue.sentinel'

export function createAuthenticator(device: SimulatedDevice): Authenticator {
  function hasPasscode(): boolean {
    return device.conditions.getState().screenLock !== 'none'
  }

  async function requestPasscode(
    prompt: AuthenticationPrompt
  ): Promise<'authenticated' | 'cancelled' | 'failed'> {
    const answer = await device.runSystemInterface('prompt', () =>
      showSystemDialog({
        title: prompt.title,
        message: `A tablet asks for your face, fingerprint or passcode here. The test passcode is ${TEST_PASSCODE}.`,
        passcodeLabel: 'Passcode',
        actions: [
          { value: 'confirm', label: 'Confirm' },
          { value: 'cancel', label: prompt.cancelLabel },
        ],
      })
    )
    if (answer?.action !== 'confirm') return 'cancelled'
    return answer.passcode === TEST_PASSCODE ? 'authenticated' : 'failed'
  }

  return {
    getCapability: async () => ({
      hasEnrolledBiometrics: device.conditions.getState().screenLock === 'biometrics',
      hasPasscode: hasPasscode(),
    }),
    readSentinel: async (prompt) =>
      hasPasscode() && localStorage.getItem(SENTINEL_STORAGE_KEY)
        ? requestPasscode(prompt)
        : 'missing',
    async writeSentinel(prompt) {
      if (!hasPasscode()) return 'failed'
      if (device.systemName === 'android') {
        const result = await requestPasscode(prompt)
        if (result !== 'authenticated') return result
      }
      localStorage.setItem(SENTINEL_STORAGE_KEY, 'present')
      return 'written'
    },
  }
}
