import type { AudioEngine, PlayerEvent } from '@/services/AudioEngine'
import { createEmitter } from '@/utils/createEmitter'
import type { Spec as RecorderLifecycle } from '../specs/NativeRecorderLifecycle'
import type { Sandbox } from '../storage/createSandbox'
import type { Sound } from './Sound'

type AudioPlayer = Pick<
  AudioEngine,
  'startPlayback' | 'seekPlayback' | 'setPlaybackRate' | 'stopPlayback' | 'subscribeToPlayer'
>

export function createAudioPlayer(
  sound: Sound,
  recorderLifecycle: RecorderLifecycle,
  sandbox: Sandbox
): AudioPlayer {
  const events = createEmitter<PlayerEvent>()
  // In `seeked`, one more event can arrive whose position was read before the seek.
  let state: 'stopped' | 'seeking' | 'seeked' | 'playing' = 'stopped'
  let pendingStop: Promise<unknown> = Promise.resolve()

  function assertPlayback(): void {
    if (state === 'stopped') throw new Error('There is no current playback')
  }

  async function stopPlayback(): Promise<void> {
    state = 'stopped'
    recorderLifecycle.endPlayback()
    await sound.stopPlayer()
  }

  function reportTermination(type: 'ended' | 'interrupted'): void {
    if (state === 'stopped') return
    pendingStop = stopPlayback().catch(() => undefined)
    events.emitEvent({ type })
  }

  async function moveToPosition(
    positionMs: number,
    operation: () => Promise<unknown>
  ): Promise<void> {
    state = 'seeking'
    await operation()
    if (state !== 'seeking') return
    state = 'seeked'
    events.emitEvent({ type: 'progress', positionMs })
  }

  sound.addPlayBackListener(({ currentPosition }) => {
    if (state === 'playing') events.emitEvent({ type: 'progress', positionMs: currentPosition })
    if (state === 'seeked') state = 'playing'
  })
  // The patch reports a player failure as a negative position.
  sound.addPlaybackEndListener(({ currentPosition }) =>
    reportTermination(currentPosition < 0 ? 'interrupted' : 'ended')
  )
  recorderLifecycle.onPlaybackInterrupted(() => reportTermination('interrupted'))

  return {
    stopPlayback,
    subscribeToPlayer: events.addListener,
    async startPlayback(path, { positionMs, rate }) {
      state = 'stopped'
      try {
        // Android runs calls concurrently, so an unfinished stop could release the new player.
        await pendingStop
        await sound.stopPlayer()
        if (!(await recorderLifecycle.beginPlayback()))
          throw new Error('The system refused audio focus')
        // Without a player, these two calls configure the next one.
        await sound.setPlaybackSpeed(rate)
        await sound.seekToPlayer(positionMs)
        await moveToPosition(positionMs, () => sound.startPlayer(sandbox.getAbsolutePath(path)))
      } catch (error) {
        await stopPlayback()
        throw error
      }
    },
    async seekPlayback(positionMs) {
      assertPlayback()
      await moveToPosition(positionMs, () => sound.seekToPlayer(positionMs))
    },
    async setPlaybackRate(rate) {
      assertPlayback()
      await sound.setPlaybackSpeed(rate)
    },
  }
}
