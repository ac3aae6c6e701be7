import type { PermissionStatus } from '@/services/PermissionManager'

export function createFakePermissionManager() {
  const manager = {
    status: 'undetermined' as PermissionStatus,
    promptAnswer: 'granted' as 'granted' | 'denied',
    settingsOpenCount: 0,
    checkMicrophonePermission: async () => manager.status,
    async requestMicrophonePermission() {
      if (manager.status === 'undetermined') manager.status = manager.promptAnswer
      return manager.status
    },
    openSystemSettings: async () => void manager.settingsOpenCount++,
  }
  return manager
}
