import { readFileSync } from 'node:fs'
import { getCorpusPath } from './corpusFiles'

interface ExpectedPdf {
  pageCount: number
  needsPassword: boolean
  displayedPages: { width: number; height: number }[]
}

/** `refusal` is part of the message for a file that must not import. */
export function listExpectedPdfs() {
  const entries = JSON.parse(readFileSync(getCorpusPath('pdf', 'expected.json'), 'utf8'))
  return Object.entries<ExpectedPdf>(entries).map(([fileName, expected]) => ({
    ...expected,
    fileName,
    filePath: getCorpusPath('pdf', fileName),
    refusal:
      (expected.needsPassword && 'needs a password') ||
      (expected.pageCount > 500 && 'more than 500 pages'),
  }))
}
