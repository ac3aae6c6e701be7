import type { RecognizedWord } from '@/services/SpeechRecognizer'
import { clampNumber } from '@/utils/clampNumber'
import { splitIntoGroups } from '@/utils/splitIntoGroups'
import type { TimedWord } from '../types'
import { getComparisonKey } from '../utils/punctuation'
import { hasPlaceholderTimings, normalizeUtterance } from './normalizeUtterance'
import type { RecognizedRange } from './recognizeChunk'
import {
  enforceTimeOrder,
  getWordMidpointMs,
  isSameWord,
  WORD_MATCH_TOLERANCE_MS,
} from './wordTiming'

/** The silence that usually precedes the first word on a restarted clock. */
const MAX_RESET_START_MS = 3000

/** A smaller step backward is jitter, which `enforceTimeOrder` removes. */
function splitAtClockResets(utterance: readonly RecognizedWord[]): RecognizedWord[][] {
  return splitIntoGroups(
    utterance,
    (group, word) => word.startMs < group[group.length - 1].startMs - WORD_MATCH_TOLERANCE_MS
  )
}

function getUtteranceKey(utterance: readonly RecognizedWord[]): string {
  return getComparisonKey(utterance.map((word) => word.text).join(''))
}

/** Drops each utterance with placeholder timings whose text also arrived with real ones. */
function removePartialResults(utterances: RecognizedWord[][]): RecognizedWord[][] {
  if (!utterances.some(hasPlaceholderTimings)) return utterances
  const timedText = getUtteranceKey(
    utterances.filter((utterance) => !hasPlaceholderTimings(utterance)).flat()
  )
  return utterances.filter(
    (utterance) =>
      !hasPlaceholderTimings(utterance) || !timedText.includes(getUtteranceKey(utterance))
  )
}

/** An utterance that starts only slightly before the last word, late in the range, has imprecise times instead. */
function isClockReset(lastWord: TimedWord, nextWord: TimedWord): boolean {
  return (
    nextWord.startMs <= lastWord.startMs &&
    nextWord.startMs <= Math.max(MAX_RESET_START_MS, lastWord.startMs / 2)
  )
}

function shiftWords(words: readonly TimedWord[], offsetMs: number): TimedWord[] {
  return words.map(({ text, startMs, endMs }) => ({
    text,
    startMs: startMs + offsetMs,
    endMs: endMs + offsetMs,
  }))
}

/** If `utterance` repeats at least half of the words in its time range, returns `words` with that range replaced. */
function applyRevision(words: TimedWord[], utterance: TimedWord[]): TimedWord[] | null {
  const [firstWord] = utterance
  const lastWord = utterance[utterance.length - 1]
  const earlierWords: TimedWord[] = []
  const laterWords: TimedWord[] = []
  let repeatedCount = 0
  let changedCount = 0
  for (const word of words) {
    const midpointMs = getWordMidpointMs(word)
    if (midpointMs < firstWord.startMs) earlierWords.push(word)
    else if (midpointMs > lastWord.endMs) laterWords.push(word)
    else if (utterance.some((candidate) => isSameWord(word, candidate))) repeatedCount++
    else changedCount++
  }
  return repeatedCount > 0 && repeatedCount >= changedCount
    ? [...earlierWords, ...utterance, ...laterWords]
    : null
}

/**
 * Returns the words of one range once each, in time order, at their positions in the file.
 * A recognizer can repeat or extend an utterance, and after a pause it can restart its text and its clock.
 */
export function combineUtterances({
  utterances,
  decodedStartMs,
  writtenMs,
}: RecognizedRange): TimedWord[] {
  const completeUtterances = removePartialResults(utterances.flatMap(splitAtClockResets))
  let words: TimedWord[] = []
  let clockOffsetMs = 0
  for (const utterance of completeUtterances.map(normalizeUtterance)) {
    if (utterance.length === 0) continue
    const revisedWords =
      applyRevision(words, utterance) ?? applyRevision(words, shiftWords(utterance, clockOffsetMs))
    if (revisedWords) {
      words = revisedWords
      continue
    }
    const lastWord = words.at(-1)
    // After a clock reset, the end of the last word is the best available estimate of the new origin.
    clockOffsetMs = lastWord && isClockReset(lastWord, utterance[0]) ? lastWord.endMs : 0
    words.push(...shiftWords(utterance, clockOffsetMs))
  }

  const getFilePositionMs = (timeMs: number): number =>
    Math.round(decodedStartMs + clampNumber(timeMs, 0, writtenMs))
  return enforceTimeOrder(
    words.map(({ text, startMs, endMs }) => ({
      text,
      startMs: getFilePositionMs(startMs),
      endMs: getFilePositionMs(endMs),
    }))
  )
}
