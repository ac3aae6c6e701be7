import { createStore } from 'zustand/vanilla'
import { getLock } from '@/features/lock/stores/lock'
import { createSystemSettingsAction } from '@/runtime/createSystemSettingsAction'
import type { Runtime } from '@/runtime/Runtime'
import type { PermissionStatus } from '@/services/PermissionManager'
import { memoizeByScope } from '@/utils/memoizeByScope'
import { showRecorderNotice } from '../utils/recordingNotices'

export const getMicrophoneAccess = memoizeByScope((runtime: Runtime) => {
  const { notices, i18n } = runtime
  const { appLifecycle, permissionManager } = runtime.services
  const store = createStore(() => ({ isDenied: false }))

  function storeStatus(status: PermissionStatus): void {
    // Android reports an earlier refusal as `undetermined`.
    if (status !== 'undetermined') store.setState({ isDenied: status === 'denied' })
  }

  function refreshStatus(): void {
    permissionManager.checkMicrophonePermission().then(storeStatus, notices.reportError)
  }

  function showDenialNotice(): void {
    showRecorderNotice(runtime, {
      tone: 'warning',
      message: i18n.t('recording.microphoneDenied'),
      action: createSystemSettingsAction(runtime),
    })
  }

  refreshStatus()
  runtime.onDispose(
    appLifecycle.subscribeToAppState((appState) => {
      if (appState === 'active') refreshStatus()
    })
  )

  return {
    store,
    /** Prompts if needed, explains a denial, and resolves to whether access is granted. */
    async requestAccess(): Promise<boolean> {
      let status = await permissionManager.checkMicrophonePermission()
      if (status !== 'granted') {
        status = await getLock(runtime).runSystemPrompt(() =>
          permissionManager.requestMicrophonePermission()
        )
      }
      storeStatus(status)
      if (status !== 'granted') showDenialNotice()
      return status === 'granted'
    },
  }
})
