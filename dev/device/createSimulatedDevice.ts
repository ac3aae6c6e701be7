import { createStore, type StoreApi } from 'zustand/vanilla'
import type { AppLifecycle, AppState } from '@/services/AppLifecycle'
import { createEmitter, type Emitter } from '@/utils/createEmitter'
import { microphoneSchema, type MicrophoneSource, type PreviewOptions } from './parsePreviewOptions'

const MICROPHONE_STORAGE_KEY = 'inkcue.microphone'

/** What the system settings and the hardware determine on a tablet. */
export interface DeviceConditions {
  /** Null until the permission dialog is answered. */
  microphone: MicrophoneSource | null
  screenLock: 'biometrics' | 'passcode' | 'none'
  recognizer: 'working' | 'slow' | 'failing' | 'unavailable'
  isStorageFull: boolean
}

/** The state that the stand-ins share, and that the developer menu and tests change. */
export interface SimulatedDevice {
  systemName: AppLifecycle['systemName']
  conditions: StoreApi<DeviceConditions>
  appState: StoreApi<AppState>
  audioInterruptions: Emitter<void>
  setAppState: (state: AppState) => void
  /** Changes the app state while `showInterface` runs, as that kind of system interface does. */
  runSystemInterface<Result>(
    kind: 'prompt' | 'picker',
    showInterface: () => Promise<Result>
  ): Promise<Result>
}

/** iOS presents pickers inside the app's own scene. */
const COVERED_APP_STATES = {
  ios: { prompt: 'inactive', picker: 'active' },
  android: { prompt: 'background', picker: 'background' },
} as const

export function createSimulatedDevice({ system, microphone }: PreviewOptions): SimulatedDevice {
  const savedMicrophone = microphoneSchema.safeParse(sessionStorage.getItem(MICROPHONE_STORAGE_KEY))
  const conditions = createStore<DeviceConditions>(() => ({
    microphone: microphone ?? savedMicrophone.data ?? null,
    screenLock: 'biometrics',
    recognizer: 'working',
    isStorageFull: false,
  }))
  const appState = createStore<AppState>(() => 'active')
  let foregroundState: AppState = 'active'

  function updateAppState(): void {
    appState.setState(document.hidden ? 'background' : foregroundState)
  }

  updateAppState()
  document.addEventListener('visibilitychange', updateAppState)
  conditions.subscribe((state) =>
    sessionStorage.setItem(MICROPHONE_STORAGE_KEY, state.microphone ?? '')
  )

  return {
    systemName: system,
    conditions,
    appState,
    audioInterruptions: createEmitter(),
    setAppState: (state) => appState.setState(state),
    async runSystemInterface(kind, showInterface) {
      foregroundState = COVERED_APP_STATES[system][kind]
      updateAppState()
      try {
        return await showInterface()
      } finally {
        foregroundState = 'active'
        updateAppState()
      }
    },
  }
}
