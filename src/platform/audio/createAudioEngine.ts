import type { AudioEngine } from '@/services/AudioEngine'
import type { FilePath, FileStore } from '@/services/FileStore'
import type { Spec as RecorderLifecycle } from '../specs/NativeRecorderLifecycle'
import type { Sandbox } from '../storage/createSandbox'
import { createAudioPlayer } from './createAudioPlayer'
import { createAudioRecorder } from './createAudioRecorder'
import type { Sound } from './Sound'

const PROGRESS_INTERVAL_SECONDS = 0.1
const ADTS_HEADER_BYTE_COUNT = 7
const MAX_ADTS_FRAME_BYTE_COUNT = 2 ** 13

export function createAudioEngine(
  sound: Sound,
  recorderLifecycle: RecorderLifecycle,
  sandbox: Sandbox,
  fileStore: FileStore
): AudioEngine {
  // The system parsers report a file without frames as they report any unreadable file.
  async function hasCompleteFrame(capturePath: FilePath): Promise<boolean> {
    const bytes = await fileStore.readBytes(capturePath, {
      offset: 0,
      length: MAX_ADTS_FRAME_BYTE_COUNT,
    })
    if (bytes.length < ADTS_HEADER_BYTE_COUNT) return false
    const frameByteCount = ((bytes[3] & 0b11) << 11) | (bytes[4] << 3) | (bytes[5] >> 5)
    return bytes.length >= frameByteCount
  }

  sound.setSubscriptionDuration(PROGRESS_INTERVAL_SECONDS)

  return {
    // iOS selects the ADTS container by this extension.
    format: { captureExtension: 'aac', finalExtension: 'm4a' },
    ...createAudioRecorder(sound, recorderLifecycle, sandbox),
    ...createAudioPlayer(sound, recorderLifecycle, sandbox),
    async finalizeRecording(capturePath, outputPath) {
      if (!(await hasCompleteFrame(capturePath))) return { durationMs: 0 }
      const input = sandbox.getAbsolutePath(capturePath)
      try {
        const durationMs = await sandbox.runWrite(outputPath, (output) =>
          recorderLifecycle.finalizeRecording(input, output)
        )
        // The caller deletes a capture file whose duration is 0.
        if (durationMs === 0) throw new Error(`No frame of capturePath ${capturePath} was copied`)
        return { durationMs: Math.round(durationMs) }
      } catch (error) {
        await sandbox.deletePath(outputPath)
        throw error
      }
    },
  }
}
