import type { NativeRecognitionResult } from '../specs/NativeTranscriber'

/** The clip is 7 s long. A pipe buffers only 2 s, so the writer finishes only if the recognizer reads. */
export const SELF_TEST_DURATION_MS = 7000

/** From "Good morning. Today we will talk about the weather and the water in the garden." */
const CLIP_KEYWORDS = ['morning', 'today', 'talk', 'weather', 'water', 'garden']
const MIN_KEYWORD_COUNT = 2
const WRITE_TOLERANCE_MS = 500

function isEnglish(language: string): boolean {
  return /^en([-_]|$)/.test(language)
}

/** Prefers a model that can recognize the clip's words. */
export function selectSelfTestLanguage(
  installedLanguages: readonly string[],
  language: string
): string {
  return installedLanguages.find(isEnglish) ?? language
}

/** Whether `result` comes from the clip and not from the microphone. */
export function isSelfTestPassed(
  { utterances, writtenMs }: NativeRecognitionResult,
  language: string
): boolean {
  if (writtenMs < SELF_TEST_DURATION_MS - WRITE_TOLERANCE_MS) return false
  const hasIncreasingTimes = utterances.every(
    (words) => words.length < 2 || words[words.length - 1].startMs > words[0].startMs
  )
  const text = utterances
    .flat()
    .map((word) => word.text.toLowerCase())
    .join(' ')
  const keywordCount = CLIP_KEYWORDS.filter((keyword) => text.includes(keyword)).length
  return hasIncreasingTimes && (!isEnglish(language) || keywordCount >= MIN_KEYWORD_COUNT)
}
