import type { AppLifecycle } from '@/services/AppLifecycle'
import type { PermissionManager } from '@/services/PermissionManager'

type Permissions = Pick<
  typeof import('react-native-permissions'),
  'check' | 'openSettings' | 'request'
>

export function createPermissionManager(
  permissions: Permissions,
  systemName: AppLifecycle['systemName']
): PermissionManager {
  const microphone =
    systemName === 'ios' ? 'ios.permission.MICROPHONE' : 'android.permission.RECORD_AUDIO'
  return {
    async checkMicrophonePermission() {
      const status = await permissions.check(microphone)
      // The library's `denied` means that a request can still prompt; a refusal is `blocked`.
      if (status === 'denied') return 'undetermined'
      return status === 'granted' ? 'granted' : 'denied'
    },
    requestMicrophonePermission: async () =>
      (await permissions.request(microphone)) === 'granted' ? 'granted' : 'denied',
    openSystemSettings: () => permissions.openSettings('application'),
  }
}
