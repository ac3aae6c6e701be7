import { existsSync, readFileSync } from 'node:fs'
import { getMedian, getPercentile } from '../../bench/support/statistics'
import { getCorpusPath } from './corpusFiles'

interface ScoredWord {
  text: string
  startMs?: number
}

/** Such as `[adif]` and `<vocnoise>`. */
const ANNOTATION = /^[[<].*[\]>]$/

function normalizeWords(words: ScoredWord[]) {
  return words
    .filter(({ text }) => !ANNOTATION.test(text))
    .flatMap(({ text, startMs }) =>
      (text.toLowerCase().match(/[\p{L}\p{N}']+/gu) ?? []).map((token) => ({
        text: token,
        startMs,
      }))
    )
}

/** Returns the Levenshtein distance in words, and the equal words of one minimal alignment. */
function alignWords(expectedWords: ScoredWord[], actualWords: ScoredWord[]) {
  let row = Array.from({ length: actualWords.length + 1 }, (_, errorCount) => ({
    errorCount,
    matches: [] as [expected: ScoredWord, actual: ScoredWord][],
  }))
  for (const expectedWord of expectedWords) {
    const previousRow = row
    row = [{ ...previousRow[0], errorCount: previousRow[0].errorCount + 1 }]
    for (const [index, actualWord] of actualWords.entries()) {
      const diagonal = previousRow[index]
      if (actualWord.text === expectedWord.text) {
        row.push({ ...diagonal, matches: [...diagonal.matches, [expectedWord, actualWord]] })
        continue
      }
      const [cheapestAlignment] = [diagonal, previousRow[index + 1], row[index]].sort(
        (left, right) => left.errorCount - right.errorCount
      )
      row.push({ ...cheapestAlignment, errorCount: cheapestAlignment.errorCount + 1 })
    }
  }
  return row.at(-1)
}

/** Empty for a clip without reference timings. */
export function readReferenceTimings(clipName: string): ScoredWord[] {
  const timingsPath = getCorpusPath('speech', `${clipName}.words.json`)
  return existsSync(timingsPath) ? JSON.parse(readFileSync(timingsPath, 'utf8')) : []
}

/** Only case and punctuation are normalized, so an omitted "uh", or "Mr" for "mister", is an error. */
export function scoreTranscript(clipName: string, words: ScoredWord[]) {
  const referenceText = readFileSync(getCorpusPath('speech', `${clipName}.txt`), 'utf8')
  const expectedWords = normalizeWords(referenceText.split(/\s+/).map((text) => ({ text })))
  const actualWords = normalizeWords(words)
  const { matches } = alignWords(normalizeWords(readReferenceTimings(clipName)), actualWords)
  return {
    wordCount: expectedWords.length,
    errorCount: alignWords(expectedWords, actualWords).errorCount,
    startErrorsMs: matches.map(([expected, actual]) => Math.abs(actual.startMs - expected.startMs)),
  }
}

/** Prints and returns the totals of `scores`. */
export function reportScores(label: string, scores: ReturnType<typeof scoreTranscript>[]) {
  const wordCount = scores.reduce((total, score) => total + score.wordCount, 0)
  const errorCount = scores.reduce((total, score) => total + score.errorCount, 0)
  const startErrorsMs = scores.flatMap((score) => score.startErrorsMs)
  const wordErrorRate = errorCount / wordCount
  const medianStartErrorMs = getMedian(startErrorsMs)
  const timingReport =
    startErrorsMs.length > 0
      ? `median ${medianStartErrorMs} ms, 90th percentile ${getPercentile(startErrorsMs, 0.9)} ms (${startErrorsMs.length} words)`
      : 'no reference'
  console.log(
    `${label}: word error rate ${(100 * wordErrorRate).toFixed(1)}% (${errorCount} of ${wordCount}); word start error: ${timingReport}`
  )
  return { wordErrorRate, medianStartErrorMs }
}
