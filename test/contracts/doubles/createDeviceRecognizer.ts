import { createSpeechRecognizer } from '@/platform/speech/createSpeechRecognizer'
import { FIXED_WORDS } from '../../fakes/createFakeSpeechRecognizer'
import { createDeviceStorage } from './createDeviceStorage'

const FILE_DURATION_MS = FIXED_WORDS.at(-1).endMs + 500

export const SELF_TEST_CLIP_PATH = '/app/Caches/recognizer_self_test.m4a'

export function createUtterance(text: string) {
  return text.split(' ').map((word, index) => ({ text: word, startMs: 400 * (index + 1) }))
}

/** The device's recognizer over a double of the `Transcriber` module, which recognizes `FIXED_WORDS` in any file. */
export function createDeviceRecognizer(systemName) {
  const isIos = systemName === 'ios'
  const transcriber = {
    installedLanguages: [isIos ? 'en_US' : 'en-US'],
    /** Overrides fields of the self-test's result. */
    selfTestResult: {},
    error: undefined,
    requests: [],
    cancelledRequestIds: [],
    getInstalledLanguages: async () => transcriber.installedLanguages,
    requestAuthorization: async () => true,
    getSelfTestClipPath: async () => (isIos ? null : SELF_TEST_CLIP_PATH),
    async recognizeRange(_requestId, filePath, language, startMs, durationMs) {
      transcriber.requests.push({ filePath, language })
      if (filePath === SELF_TEST_CLIP_PATH) {
        const utterances = [createUtterance('Good morning. Today we will talk')]
        return {
          utterances,
          decodedStartMs: 0,
          writtenMs: 7000,
          fileDurationMs: 7000,
          ...transcriber.selfTestResult,
        }
      }
      const endMs = Math.min(startMs + durationMs, FILE_DURATION_MS)
      const words = FIXED_WORDS.filter(
        (word) => word.startMs >= startMs && word.endMs <= endMs
      ).map((word) => ({
        text: word.text,
        startMs: word.startMs - startMs,
        ...(isIos && { endMs: word.endMs - startMs }),
      }))
      const noSpeechError = isIos
        ? { domain: 'kAFAssistantErrorDomain', code: 1110 }
        : { domain: 'SpeechRecognizer', code: 7 }
      return {
        // The final result on iOS can be empty.
        utterances: isIos ? [words, []] : [words],
        decodedStartMs: startMs,
        writtenMs: Math.max(0, endMs - startMs),
        fileDurationMs: FILE_DURATION_MS,
        error: transcriber.error ?? (words.length === 0 ? noSpeechError : undefined),
      }
    },
    cancelRequest: (requestId) => void transcriber.cancelledRequestIds.push(requestId),
  }
  return {
    transcriber,
    recognizer: createSpeechRecognizer(transcriber, createDeviceStorage(systemName).sandbox),
  }
}
