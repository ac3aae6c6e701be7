import { quantizeSample, SAMPLE_RATE_HZ } from '../audio/wavFormat'
import { memoizeLoader } from '../utils/memoizeLoader'
import audioUrl from './talk/audio.ogg?url'

export const loadSampleTalkSamples = memoizeLoader(async () => {
  const encodedAudio = await (await fetch(audioUrl)).arrayBuffer()
  const audio = await new OfflineAudioContext(1, 1, SAMPLE_RATE_HZ).decodeAudioData(encodedAudio)
  return new Int16Array(audio.getChannelData(0).map(quantizeSample))
})
