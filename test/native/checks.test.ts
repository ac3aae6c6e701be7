import ts from 'typescript'
import { describe, expect, it } from 'vitest'
import { findBundleProblems } from './checkBundle'
import { findMissingKotlinMethods, findMissingObjectiveCMethods } from './checkCodegen'
import { checkConfiguration } from './checkConfiguration'
import { findDependencyProblems } from './checkDependencies'
import { findWorkletProblems } from './checkWorklets'
import { readText } from './project'

describe('findBundleProblems', () => {
  it.each([
    ['dev/sampleNotes.ts', '', ['dev/sampleNotes.ts is development code']],
    [
      'node_modules/axios/a.js',
      '',
      ['axios is missing from scripts/bundledTransitivePackages.json'],
    ],
    ['src/a.ts', 'new TextDecoder()', ['src/a.ts:1 uses TextDecoder, which Hermes lacks']],
    ['src/a.ts', 'rows.toSorted()', ['src/a.ts:1 uses toSorted, which Hermes lacks']],
    ['src/a.ts', '// Hermes lacks TextDecoder.', []],
    ['node_modules/fflate/a.js', 'new TextDecoder()', []],
    [
      'node_modules/fflate/a.js',
      'globalThis.fetch(url)',
      ['node_modules/fflate/a.js:1 uses fetch, an unreviewed network API'],
    ],
  ])('inspects %s containing "%s"', (path, code, expected) => {
    expect(
      findBundleProblems({ code, sourcePaths: [path], findOrigin: (line) => ({ path, line }) })
    ).toEqual(expected)
  })
})

describe('findDependencyProblems', () => {
  it.each([
    [
      'AndroidManifest.xml',
      '<uses-permission android:name="android.permission.RECORD_AUDIO" />',
      0,
    ],
    ['AndroidManifest.xml', '<uses-permission\n android:name="android.permission.INTERNET" />', 1],
    ['Sound.mm', '[NSURLSession sharedSession]', 1],
    ['Sound.kt', 'import java.net.HttpURLConnection', 1],
  ])('inspects %s containing %j', (path, text, problemCount) => {
    expect(findDependencyProblems('react-native-nitro-sound', path, text)).toHaveLength(
      problemCount
    )
  })
})

it('reports a missing FTS5 flag on each platform', () => {
  expect(checkConfiguration((path) => readText(path).replace('SQLITE_ENABLE_FTS5=1', ''))).toEqual([
    'android/gradle.properties lacks the FTS5 flag',
    'ios/Podfile lacks the FTS5 flag',
  ])
})

it('compares native methods with their spec by name and parameter types', () => {
  const protocol = '- (void)stop;\n- (void)seek:(double)timeMs;'
  expect(
    findMissingObjectiveCMethods(protocol, '- (void)stop\n{}\n- (void)seek:(int)timeMs\n{}')
  ).toEqual(['(void)seek:(double)'])
  const javaSpec = 'public abstract void stop();\npublic abstract void seek(double timeMs);'
  expect(
    findMissingKotlinMethods(javaSpec, 'override fun stop() {}\noverride fun seek(timeMs: Int) {}')
  ).toEqual(['seek(double)'])
})

describe('findWorkletProblems', () => {
  const DECLARATIONS = `
    function runPlain() {}
    function runWorklet() { 'worklet' }
    interface Handlers { handleTouch: () => void }
  `

  it.each([
    ["function runTask() { 'worklet'\n runPlain() }", 1],
    ["function runTask(callback: () => void) { 'worklet'\n runWorklet(); callback() }", 0],
    ["function runTask(values) { 'worklet'\n values.map(runPlain) }", 1],
    ['useAnimatedStyle(() => runPlain())', 1],
    ['useAnimatedReaction(() => 1, () => scheduleOnRN(runPlain))', 0],
    ['usePanGesture({ onUpdate() { runPlain() } })', 1],
    ['usePanGesture({ runOnJS: true, onUpdate: () => runPlain() })', 0],
    ['Gesture.Pan().onEnd(() => runPlain())', 1],
    ['function useDrag(onDrop: () => void) { usePanGesture({ onFinalize: () => onDrop() }) }', 1],
    [
      'const handlers: Handlers = { handleTouch: runWorklet }\n scheduleOnUI(() => handlers.handleTouch())',
      0,
    ],
    [
      'const handlers: Handlers = { handleTouch: runPlain }\n scheduleOnUI(() => handlers.handleTouch())',
      1,
    ],
  ])('inspects %j', (code, problemCount) => {
    const options = { noLib: true, types: [] }
    const getSourceFile = (path) =>
      ts.createSourceFile(path, DECLARATIONS + code, ts.ScriptTarget.Latest)
    const program = ts.createProgram(['source.ts'], options, {
      ...ts.createCompilerHost(options),
      getSourceFile,
    })
    expect(findWorkletProblems(program)).toHaveLength(problemCount)
  })
})
