import type { AudioFormat } from '@/services/AudioEngine'

/** The capture file is headerless mono 16-bit PCM, so it is valid at any length. */
export const AUDIO_FORMAT: AudioFormat = { captureExtension: 'pcm', finalExtension: 'wav' }

export const SAMPLE_RATE_HZ = 16_000
export const SAMPLES_PER_MS = SAMPLE_RATE_HZ / 1000
export const MAX_SAMPLE_VALUE = 32_767
export const WAV_HEADER_BYTE_SIZE = 44

const SAMPLE_BYTE_SIZE = Int16Array.BYTES_PER_ELEMENT

export function getPcmDurationMs(pcm: Blob): number {
  return Math.floor(pcm.size / SAMPLE_BYTE_SIZE / SAMPLES_PER_MS)
}

export function quantizeSample(amplitude: number): number {
  return Math.round(Math.max(-1, Math.min(1, amplitude)) * MAX_SAMPLE_VALUE)
}

/** Drops a trailing partial sample. */
export function createWavBlob(pcm: Blob): Blob {
  const dataByteSize = pcm.size - (pcm.size % SAMPLE_BYTE_SIZE)
  const formatChunkByteSize = 16
  const pcmFormatTag = 1
  const channelCount = 1
  // Typed arrays are little-endian on every platform that has a browser, as WAV requires.
  return new Blob(
    [
      'RIFF',
      Uint32Array.of(WAV_HEADER_BYTE_SIZE - 8 + dataByteSize),
      'WAVEfmt ',
      Uint32Array.of(formatChunkByteSize),
      Uint16Array.of(pcmFormatTag, channelCount),
      Uint32Array.of(SAMPLE_RATE_HZ, SAMPLE_RATE_HZ * SAMPLE_BYTE_SIZE),
      Uint16Array.of(SAMPLE_BYTE_SIZE, SAMPLE_BYTE_SIZE * 8),
      'data',
      Uint32Array.of(dataByteSize),
      pcm.slice(0, dataByteSize),
    ],
    { type: 'audio/wav' }
  )
}

/** Returns the samples of a capture file or of a WAV file that `createWavBlob` wrote. */
export function getPcmData(file: File): Blob {
  return isCaptureFile(file) ? file : file.slice(WAV_HEADER_BYTE_SIZE)
}

export function isCaptureFile(file: File): boolean {
  return file.name.endsWith(`.${AUDIO_FORMAT.captureExtension}`)
}

export async function readSamples(
  pcm: Blob,
  startMs: number,
  durationMs: number
): Promise<Int16Array<ArrayBuffer>> {
  const [startOffset, endOffset] = [startMs, startMs + durationMs].map(
    (positionMs) => Math.round(positionMs * SAMPLES_PER_MS) * SAMPLE_BYTE_SIZE
  )
  return new Int16Array(await pcm.slice(startOffset, endOffset).arrayBuffer())
}
