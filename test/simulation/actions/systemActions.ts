import { getLock } from '@/features/lock/stores/lock'
import { getRecorder } from '@/features/recordings/stores/recorder'
import { waitForDuration } from '../../../dev/utils/waitForDuration'
import type { ActionTable } from './ActionTable'

/** Available on every screen. */
export const SYSTEM_ACTIONS: ActionTable = {
  stopRecording: { weight: 3, run: ({ runtime }) => getRecorder(runtime).stopRecording() },
  interruptAudio: {
    weight: 0.5,
    run: ({ runtime }) => runtime.services.audioEngine.interruptAudio(),
  },
  toggleLock: {
    weight: 0.7,
    isBlocking: true,
    run({ runtime, model }) {
      const isEnabled = !model.getValue('lock')
      return model.trackWrite({ lock: isEnabled }, () => getLock(runtime).setLockEnabled(isEnabled))
    },
  },
  enterBackground: {
    weight: 1,
    isBlocking: true,
    async run({ app, runtime, random }) {
      runtime.services.appLifecycle.setAppState('background')
      await waitForDuration(random.getInteger(0, 1500))
      runtime.services.appLifecycle.setAppState('active')
      await app.unlockApp()
    },
  },
}
