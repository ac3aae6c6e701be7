import { markdownFormat } from './markdownFormat'
import { plainTextFormat } from './plainTextFormat'
import { webVttFormat } from './webVttFormat'

export const TRANSCRIPT_FORMATS = {
  plainText: plainTextFormat,
  markdown: markdownFormat,
  webVtt: webVttFormat,
}

export type TranscriptFormatName = keyof typeof TRANSCRIPT_FORMATS
