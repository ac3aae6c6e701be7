import type { PermissionManager, PermissionStatus } from '@/services/PermissionManager'
import { getErrorMessage } from '@/utils/getErrorMessage'
import { showSystemDialog } from '../shell/showSystemDialog'
import type { SimulatedDevice } from './createSimulatedDevice'
import type { MicrophoneSource } from './parsePreviewOptions'

const TRANSCRIPTION_NOTE = import.meta.env.HAS_WHISPER_MODEL
  ? 'Whisper transcribes either one, in this browser.'
  : 'Only the sample talk gets a transcript here. To transcribe your own voice, start the preview with WHISPER_MODEL_PATH set.'

export function createPermissionManager(device: SimulatedDevice): PermissionManager {
  const { conditions } = device

  async function checkMicrophonePermission(): Promise<PermissionStatus> {
    const { microphone } = conditions.getState()
    if (microphone === 'sample') return 'granted'
    if (microphone !== 'live') return microphone ?? 'undetermined'
    const { state } = await navigator.permissions.query({ name: 'microphone' })
    return state === 'prompt' ? 'undetermined' : state
  }

  async function selectMicrophoneSource(): Promise<void> {
    const answer = await showSystemDialog<MicrophoneSource>({
      title: 'Allow Inkcue to record audio?',
      message: `The preview can record your microphone or a short sample talk. ${TRANSCRIPTION_NOTE}`,
      actions: [
        { value: 'sample', label: 'Play the sample talk' },
        { value: 'live', label: 'Use the microphone' },
        { value: 'denied', label: 'Deny' },
      ],
    })
    if (answer) conditions.setState({ microphone: answer.action })
  }

  async function requestBrowserPermission(): Promise<'granted' | 'denied'> {
    try {
      const stream = await navigator.mediaDevices.getUserMedia({ audio: true })
      for (const track of stream.getTracks()) track.stop()
      return 'granted'
    } catch (error) {
      conditions.setState({ microphone: 'denied' })
      await showSystemDialog({
        title: 'The browser has no microphone to offer',
        message: `${getErrorMessage(error)}. The sample talk works without one: choose it in the developer menu.`,
        actions: [{ value: 'close', label: 'OK' }],
      })
      return 'denied'
    }
  }

  return {
    checkMicrophonePermission,
    async requestMicrophonePermission() {
      const status = await checkMicrophonePermission()
      if (status !== 'undetermined') return status
      return device.runSystemInterface('prompt', async () => {
        if (!conditions.getState().microphone) await selectMicrophoneSource()
        const { microphone } = conditions.getState()
        if (microphone === 'live') return requestBrowserPermission()
        return microphone === 'sample' ? 'granted' : 'denied'
      })
    },
    async openSystemSettings() {
      device.setAppState('background')
      void selectMicrophoneSource().then(() => device.setAppState('active'))
    },
  }
}
