import type { TranscribeResult } from '@transcribe/transcriber'
import type { RecognizedWord } from '@/services/SpeechRecognizer'

/** Such as `[_BEG_]` and `[_TT_150]`. */
const CONTROL_TOKEN = /^\[_/
const PUNCTUATION_TOKEN = /^\p{P}+$/u

/**
 * Takes times from the tokens, and text from the segment, since a token can end inside a UTF-8
 * sequence. The library's own `max_len` word splitting emits invalid JSON and kills its thread.
 */
export function splitSegmentIntoWords(
  segment: TranscribeResult['transcription'][number]
): Required<RecognizedWord>[] {
  const intervals: { startMs: number; endMs: number }[] = []
  for (const { text, offsets = segment.offsets } of segment.tokens) {
    if (CONTROL_TOKEN.test(text)) continue
    const lastInterval = intervals.at(-1)
    if (!lastInterval || text.startsWith(' ')) {
      intervals.push({ startMs: offsets.from, endMs: offsets.to })
    } else if (!PUNCTUATION_TOKEN.test(text)) lastInterval.endMs = offsets.to
  }
  const texts = segment.text.replace(/^ /, '').split(' ')
  return intervals
    .map((interval, index) => ({ text: texts[index], ...interval }))
    .filter((word) => word.text)
}
