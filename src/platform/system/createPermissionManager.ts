import type { AppLifecycle } from '@/services/AppLifecycle'
import type { PermissionManager } from '@/services/PermissionManager'

type Permissions = Pick<
  typeof import('react-native-permissions'),
  'check' | 'openSettings' | 'request' | 'requestNotifications'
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
    async requestMicrophonePermission() {
      if ((await permissions.request(microphone)) !== 'granted') return 'denied'
      // From Android 13, the recording notification is hidden without this permission. Capture does not need it.
      if (systemName === 'android') await permissions.requestNotifications().catch(() => undefined)
      return 'granted'
    },
    openSystemSettings: () => permissions.openSettings('application'),
  }
}
