import { availableParallelism } from 'node:os'
import { relative } from 'node:path'
import {
  GREATEST_LOWER_BOUND,
  LEAST_UPPER_BOUND,
  originalPositionFor,
  TraceMap,
} from '@jridgewell/trace-mapping'
import about from '../../src/generated/about.json'
import { OUTPUT_DIRECTORY, readText, runCommand } from './project'
import {
  isReviewed,
  REVIEWED_BUILT_INS,
  REVIEWED_NETWORK_GLOBALS,
  type ReviewedList,
} from './reviewedLists'

/**
 * Chromium and Node have these, so neither the preview nor a unit test fails on them. Iterator
 * helpers cannot be told from array methods without types: the `lib` compiler option rejects them.
 */
const MISSING_BUILT_INS = [
  /(?<![\w$.'"`])(TextDecoder|structuredClone|WebAssembly|Float16Array|SharedArrayBuffer|FinalizationRegistry|(De)?[cC]ompressionStream|ReadableStream)\b/g,
  /(?<![\w$.'"`])(crypto|Atomics|Iterator|Temporal)(?=\.\w)/g,
  /\bIntl\.(Segmenter|PluralRules|RelativeTimeFormat|ListFormat|DisplayNames|DurationFormat|Locale)\b/g,
  /\b((Object|Map)\.groupBy|Array\.fromAsync|Promise\.(withResolvers|try)|RegExp\.escape|Math\.f16round)\b/g,
  /\b(AbortSignal\.(timeout|any)|Uint8Array\.from(Base64|Hex))\b/g,
  /(?<=\.)(toSorted|[gs]etFloat16|throwIfAborted|isSubsetOf|isSupersetOf|isDisjointFrom|symmetricDifference)(?=\()/g,
]

const NETWORK_GLOBALS = [
  /(?<![\w$.'"`])(fetch(?=\()|XMLHttpRequest\b|WebSocket\b|EventSource\b)/g,
  /(?<=\b(global|globalThis|window|self|navigator)\.)(fetch|XMLHttpRequest|WebSocket|sendBeacon)\b/g,
]

export interface Bundle {
  code: string
  /** Relative to the project root. */
  sourcePaths: string[]
  /** `line` is one-based. */
  findOrigin(line: number, column: number): { path: string; line: number }
}

function getPackageName(path: string): string | undefined {
  return path.match(/.*node_modules\/((@[^/]+\/)?[^/]+)/)?.[1]
}

function findUnreviewedUses(
  bundle: Bundle,
  patterns: RegExp[],
  reviewedList: ReviewedList
): string[] {
  return bundle.code.split('\n').flatMap((text, lineIndex) => {
    if (/^\s*(\/\/|\/?\*)/.test(text)) return []
    return patterns
      .filter((pattern) => text.search(pattern) >= 0)
      .flatMap((pattern) => [...text.matchAll(pattern)])
      .flatMap((match) => {
        const origin = bundle.findOrigin(lineIndex + 1, match.index)
        return isReviewed(reviewedList, getPackageName(origin.path), match[0])
          ? []
          : [`${origin.path}:${origin.line} uses ${match[0]}`]
      })
  })
}

export function findBundleProblems(bundle: Bundle): string[] {
  return [
    ...bundle.sourcePaths
      .filter((path) => /^(dev|test|bench)\/|^src\/.*\.test\.tsx?$/.test(path))
      .map((path) => `${path} is development code`),
    ...bundle.sourcePaths
      .map(getPackageName)
      .filter((name) => name && !about.licenses.some((license) => license.name === name))
      .map((name) => `${name} is missing from scripts/bundledTransitivePackages.json`),
    ...findUnreviewedUses(bundle, MISSING_BUILT_INS, REVIEWED_BUILT_INS).map(
      (use) => `${use}, which Hermes lacks`
    ),
    ...findUnreviewedUses(bundle, NETWORK_GLOBALS, REVIEWED_NETWORK_GLOBALS).map(
      (use) => `${use}, an unreviewed network API`
    ),
  ]
}

function readBundle(bundlePath: string): Bundle {
  const sourceMap = new TraceMap(readText(`${bundlePath}.map`))

  function findOrigin(line: number, column: number): { path: string; line: number } {
    for (const bias of [GREATEST_LOWER_BOUND, LEAST_UPPER_BOUND] as const) {
      const origin = originalPositionFor(sourceMap, { line, column, bias })
      if (origin.source) return { path: relative('.', origin.source), line: origin.line }
    }
    // The lines that Babel generates at the start of a module have no mappings.
    return findOrigin(line + 1, 0)
  }

  const sourcePaths = sourceMap.sources.map((source) => relative('.', source))
  return { code: readText(bundlePath), sourcePaths, findOrigin }
}

/** Bundles as Gradle and Xcode do for a release, compiles the result and inspects it. */
export async function checkBundle(platform: 'ios' | 'android'): Promise<string[]> {
  const bundlePath = `${OUTPUT_DIRECTORY}/${platform}.js`
  await runCommand('react-native', [
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
    // Both platforms build at once.
    `--max-workers=${Math.ceil(availableParallelism() / 2)}`,
  ])
  const compilerDirectory = process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin'
  // The optimizer reports no source errors and takes most of the compile time.
  await runCommand(`node_modules/hermes-compiler/hermesc/${compilerDirectory}/hermesc`, [
    '-emit-binary',
    '-O0',
    '-w',
    `-out=${OUTPUT_DIRECTORY}/${platform}.hbc`,
    bundlePath,
  ])
  return findBundleProblems(readBundle(bundlePath))
}
