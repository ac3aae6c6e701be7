import { existsSync, readdirSync, readFileSync } from 'node:fs'
import path from 'node:path'
import { gunzipSync } from 'node:zlib'
import type { InkDocument } from '../fixtures/InkDocument'

export function getCorpusPath(...segments: string[]) {
  const directory = process.env.CORPUS_DIRECTORY
  if (!directory || !existsSync(directory)) {
    throw new Error(`CORPUS_DIRECTORY ${directory} is not a directory. See docs/development.md.`)
  }
  return path.resolve(directory, ...segments)
}

/** Returns file names, such as `listCorpusFiles('ink', '.json.gz')`. */
export function listCorpusFiles(subdirectory: string, suffix: string) {
  return readdirSync(getCorpusPath(subdirectory)).filter((fileName) => fileName.endsWith(suffix))
}

export function readInkDocument(fileName: string): InkDocument {
  return JSON.parse(gunzipSync(readFileSync(getCorpusPath('ink', fileName))).toString())
}
