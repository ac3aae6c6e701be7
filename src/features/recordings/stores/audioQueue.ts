import type { Runtime } from '@/runtime/Runtime'
import { createSerialQueue } from '@/utils/createSerialQueue'
import { memoizeByScope } from '@/utils/memoizeByScope'

/** Serializes the recorder's and the player's calls to `AudioEngine`, which share one audio session. */
export const getAudioQueue = memoizeByScope((_runtime: Runtime) => createSerialQueue())
