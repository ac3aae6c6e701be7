import { quantizeSample, SAMPLE_RATE_HZ } from './wavFormat'

/** Decodes the first channel of an audio file at `SAMPLE_RATE_HZ`. */
export async function decodeAudio(encodedAudio: ArrayBuffer): Promise<Int16Array<ArrayBuffer>> {
  const audio = await new OfflineAudioContext(1, 1, SAMPLE_RATE_HZ).decodeAudioData(encodedAudio)
  return new Int16Array(audio.getChannelData(0).map(quantizeSample))
}
