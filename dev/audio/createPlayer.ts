import type { AudioEngine, PlayerEvent } from '@/services/AudioEngine'
import { createEmitter } from '@/utils/createEmitter'
import type { SimulatedDevice } from '../device/createSimulatedDevice'
import type { BrowserFileStore } from '../storage/createFileStore'
import { createWavBlob, isCaptureFile } from './wavFormat'

const PROGRESS_INTERVAL_MS = 100

type Player = Pick<
  AudioEngine,
  'startPlayback' | 'seekPlayback' | 'setPlaybackRate' | 'stopPlayback' | 'subscribeToPlayer'
>

export function createPlayer(device: SimulatedDevice, fileStore: BrowserFileStore): Player {
  const events = createEmitter<PlayerEvent>()
  let playback: { audio: HTMLAudioElement; progressTimer: number } | null = null

  function getAudioElement(): HTMLAudioElement {
    if (!playback) throw new Error('There is no current playback: call startPlayback first')
    return playback.audio
  }

  function emitProgress(): void {
    const audio = getAudioElement()
    if (audio.seeking || audio.readyState < audio.HAVE_FUTURE_DATA) return
    events.emitEvent({ type: 'progress', positionMs: Math.round(audio.currentTime * 1000) })
  }

  function releasePlayback(): void {
    if (!playback) return
    const { audio, progressTimer } = playback
    playback = null
    clearInterval(progressTimer)
    audio.onplaying = audio.onpause = audio.onerror = null
    audio.pause()
    URL.revokeObjectURL(audio.src)
    audio.removeAttribute('src')
    audio.load()
  }

  function endPlayback(type: 'ended' | 'interrupted'): void {
    if (!playback) return
    releasePlayback()
    events.emitEvent({ type })
  }

  device.audioInterruptions.addListener(() => endPlayback('interrupted'))

  return {
    async startPlayback(path, { positionMs, rate }) {
      const file = await fileStore.getFile(path)
      releasePlayback()
      const audio = new Audio(URL.createObjectURL(isCaptureFile(file) ? createWavBlob(file) : file))
      audio.currentTime = positionMs / 1000
      audio.defaultPlaybackRate = audio.playbackRate = rate
      playback = { audio, progressTimer: window.setInterval(emitProgress, PROGRESS_INTERVAL_MS) }
      audio.onplaying = emitProgress
      // The element also pauses for the keyboard's media keys.
      audio.onpause = () => endPlayback(audio.ended ? 'ended' : 'interrupted')
      try {
        await audio.play()
        audio.onerror = () => endPlayback('interrupted')
      } catch (error) {
        // `play` also rejects when playback ends before it has started.
        if (playback?.audio !== audio) return
        releasePlayback()
        throw error
      }
    },
    async seekPlayback(positionMs) {
      getAudioElement().currentTime = positionMs / 1000
    },
    async setPlaybackRate(rate) {
      getAudioElement().playbackRate = rate
    },
    stopPlayback: async () => releasePlayback(),
    subscribeToPlayer: events.addListener,
  }
}
