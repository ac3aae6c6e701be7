import { execFile } from 'node:child_process'
import { readdirSync, readFileSync } from 'node:fs'

export const OUTPUT_DIRECTORY = '.cache/native'
export const IOS_SOURCE_DIRECTORY = 'ios/Inkcue'
export const ANDROID_MAIN_DIRECTORY = 'android/app/src/main'

export function readText(path: string): string {
  return readFileSync(path, 'utf8')
}

/** Lists the files under `directory` whose paths match `pattern`, without nested packages or build output. */
export function listFiles(directory: string, pattern: RegExp): string[] {
  return readdirSync(directory, { withFileTypes: true }).flatMap((entry) => {
    const path = `${directory}/${entry.name}`
    if (!entry.isDirectory()) return pattern.test(path) ? [path] : []
    return /^(node_modules|build|\..*)$/.test(entry.name) ? [] : listFiles(path, pattern)
  })
}

/** Returns the first capture group of each match of the global `pattern`. */
export function findCaptures(text: string, pattern: RegExp): string[] {
  return [...text.matchAll(pattern)].map((match) => match[1])
}

/** Resolves to the standard output. Rejects with both output streams if the exit code is not 0. */
export function runCommand(command: string, args: string[]): Promise<string> {
  return new Promise((resolve, reject) => {
    execFile(command, args, { maxBuffer: 64 * 1024 ** 2 }, (error, stdout) => {
      if (!error) return resolve(stdout)
      reject(
        new Error(
          error.code === 'ENOENT' ? `${command} is not on PATH` : `${error.message}\n${stdout}`
        )
      )
    })
  })
}
