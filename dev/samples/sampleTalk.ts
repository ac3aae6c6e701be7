import { decodeAudio } from '../audio/decodeAudio'
import { memoizeLoader } from '../utils/memoizeLoader'
import audioUrl from './talk/audio.ogg?url'

export const loadSampleTalkSamples = memoizeLoader(async () =>
  decodeAudio(await (await fetch(audioUrl)).arrayBuffer())
)
