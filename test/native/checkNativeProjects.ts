import { mkdirSync, rmSync } from 'node:fs'
import { checkBundle } from './checkBundle'
import { checkCodegen } from './checkCodegen'
import { checkConfiguration } from './checkConfiguration'
import { checkDependencies } from './checkDependencies'
import { checkKotlinSyntax, checkPatches, checkSwiftSyntax } from './checkSyntax'
import { checkTargets } from './checkTargets'
import { checkWorklets } from './checkWorklets'
import { OUTPUT_DIRECTORY } from './project'

/** Each check returns its problems. Those that start a process come first, so that the others overlap with them. */
const CHECKS: Record<string, () => string[] | Promise<string[]>> = {
  'ios-bundle': () => checkBundle('ios'),
  'android-bundle': () => checkBundle('android'),
  dependencies: checkDependencies,
  codegen: checkCodegen,
  kotlin: checkKotlinSyntax,
  patches: checkPatches,
  swift: checkSwiftSyntax,
  targets: checkTargets,
  configuration: checkConfiguration,
  worklets: checkWorklets,
}

async function runCheck(name: string): Promise<void> {
  let problems: string[]
  try {
    if (!CHECKS[name]) throw new Error(`name must be one of ${Object.keys(CHECKS).join(', ')}`)
    problems = await CHECKS[name]()
  } catch (error) {
    problems = [String(error)]
  }
  console.log(`${problems.length > 0 ? 'FAIL' : 'ok  '} ${name}`)
  for (const problem of new Set(problems)) console.log(`     ${problem}`)
  if (problems.length > 0) process.exitCode = 1
}

rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true })
mkdirSync(OUTPUT_DIRECTORY, { recursive: true })
const selectedNames = process.argv.slice(2)
for (const name of selectedNames.length > 0 ? selectedNames : Object.keys(CHECKS))
  void runCheck(name)
